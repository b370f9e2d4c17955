import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Quote } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { OnlineActionFooter } from '@/components/OnlineActionFooter';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatLongDate, getToday } from '@/lib/dates';

import type { IssuedKind } from '../useIssueInvoice';
import { IssueInvoiceSheet } from './IssueInvoiceSheet';

interface InvoiceQuoteActionProps {
  quote: Quote;
}

/** The footer of a signed or invoiced quote: issues its invoices, or opens them. */
export function InvoiceQuoteAction({ quote }: InvoiceQuoteActionProps) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [kindToIssue, setKindToIssue] = useState<IssuedKind | null>(null);
  const { invoiceId, depositInvoiceId, depositInvoiceAllowedFrom } = quote;
  const isDepositPending = Boolean(depositInvoiceAllowedFrom) && !depositInvoiceId;
  const openInvoice = (id: string) => navigation.navigate('InvoiceDetail', { invoiceId: id });

  function getFinalInvoiceLabel() {
    if (depositInvoiceId) {
      return t('quoteAction.balance');
    }
    return t(isDepositPending ? 'quoteAction.fullAmount' : 'quoteAction.final');
  }

  function renderDepositAction() {
    if (depositInvoiceId) {
      return (
        <Button variant="text" label={t('quoteAction.openDeposit')} onPress={() => openInvoice(depositInvoiceId)} />
      );
    }
    if (!depositInvoiceAllowedFrom) {
      return null;
    }
    if (getToday() < depositInvoiceAllowedFrom) {
      return (
        <AppText variant="small" tone="secondary" align="center">
          {t('quoteAction.depositTooEarly', { date: formatLongDate(depositInvoiceAllowedFrom) })}
        </AppText>
      );
    }
    return <Button label={t('quoteAction.deposit')} disabled={!isOnline} onPress={() => setKindToIssue('deposit')} />;
  }

  return (
    <>
      {!invoiceId && renderDepositAction()}
      {!invoiceId && !quote.withdrawnAt && (
        <OnlineActionFooter
          variant={isDepositPending ? 'outline' : 'solid'}
          icon="credit-card"
          label={getFinalInvoiceLabel()}
          onPress={() => setKindToIssue('final')}
        />
      )}
      {invoiceId ? (
        <Button icon="credit-card" label={t('quoteAction.openFinal')} onPress={() => openInvoice(invoiceId)} />
      ) : null}
      {kindToIssue && (
        <IssueInvoiceSheet
          quote={quote}
          kind={kindToIssue}
          onClose={() => setKindToIssue(null)}
          onIssued={(id) => {
            setKindToIssue(null);
            openInvoice(id);
          }}
        />
      )}
    </>
  );
}
