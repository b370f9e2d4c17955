import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { addDays, formatLongDate, getToday } from '@/lib/dates';
import { formatPercent } from '@/lib/format';
import { joinTextLines } from '@/lib/text';

import type { QuoteView } from '../queries';

const OPTIONS = [
  { type: 'terms', icon: 'calendar' },
  { type: 'pricing', icon: 'percent' },
  { type: 'site', icon: 'map-pin' },
] as const;

interface DraftOptionsProps {
  quote: QuoteView;
  onOpen: (type: (typeof OPTIONS)[number]['type']) => void;
}

function joinSummaryParts(parts: (string | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The rows that open the draft's optional settings, each with its current value. */
export function DraftOptions({ quote, onOpen }: DraftOptionsProps) {
  const { t } = useTranslation(['editor', 'documents']);
  const { validityDays, discountPercent, depositPercent, title, siteAddress, urgentRepair } = quote.draft;
  const canReverseCharge = quote.client?.kind === 'business' && quote.vatRegime !== 'exempt';

  const pricingSummary = joinSummaryParts([
    Number(discountPercent) > 0 && t('documents:totals.discount', { percent: formatPercent(discountPercent) }),
    Number(depositPercent) > 0 && t('documents:totals.deposit', { percent: formatPercent(depositPercent) }),
    quote.vatRegime === 'reverse_charge' && t('pricing.reverseCharge'),
  ]);
  const siteSummary = joinSummaryParts([urgentRepair && t('site.urgentRepair'), title, joinTextLines(siteAddress)]);
  const summaries = {
    terms: t('terms.summary', { date: formatLongDate(addDays(getToday(), validityDays)) }),
    pricing: pricingSummary || t(canReverseCharge ? 'pricing.businessSummary' : 'pricing.summary'),
    site: siteSummary || t('site.summary'),
  };

  return (
    <ListGroup>
      {OPTIONS.map(({ type, icon }) => (
        <ListItem
          key={type}
          icon={icon}
          title={t(`${type}.title`)}
          subtitle={summaries[type]}
          onPress={quote.isEditable ? () => onOpen(type) : undefined}
        />
      ))}
    </ListGroup>
  );
}
