import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Quote } from '@/api/types';
import { ActionMenuSheet } from '@/components/ActionMenuSheet';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { StackPage } from '@/components/StackPage';
import { sizes } from '@/constants/theme';
import { ClientCard } from '@/features/documents/components/ClientCard';
import { DocumentTotalCard } from '@/features/documents/components/DocumentTotalCard';
import { InvoiceQuoteAction } from '@/features/invoices/components/InvoiceQuoteAction';
import { PaperSignatureSheet } from '@/features/signature/components/PaperSignatureSheet';
import { formatLongDate } from '@/lib/dates';
import { formatPhoneNumber } from '@/lib/phone';
import type { SendChannel } from '@/sync/types';

import { QuoteStatusChip } from '../components/QuoteStatusChip';
import { QuoteSyncBanner } from '../components/QuoteSyncBanner';
import { isAwaitingAnswer } from '../displayStatus';
import type { QuoteView } from '../queries';
import { SendSheet } from '../sending/SendSheet';
import { listActionNames } from './actionNames';
import { DeliveryRetry } from './DeliveryRetry';
import { QuoteContent } from './QuoteContent';
import { QuoteDocuments } from './QuoteDocuments';
import { QuoteTimeline } from './QuoteTimeline';
import { useDeliveryPolling } from './useDeliveryPolling';
import { useMarkAnswerSeen } from './useMarkAnswerSeen';
import { useQuoteActions, type DetailSheet } from './useQuoteActions';

/** A failure matters only while it is the latest send of a quote that the client can still sign. */
function findFailedDelivery(quote: Quote): { channel: SendChannel; recipient: string } | null {
  const [delivery] = quote.deliveries;
  if (!isAwaitingAnswer(quote) || delivery?.state !== 'failed' || delivery.channel === 'share') {
    return null;
  }
  return { channel: delivery.channel, recipient: formatPhoneNumber(delivery.recipient) };
}

interface QuoteDetailProps {
  view: QuoteView;
  /** The issued quote: `view.serverQuote`. */
  quote: Quote;
}

export function QuoteDetail({ view, quote }: QuoteDetailProps) {
  const { t } = useTranslation(['quoteDetail', 'common']);
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<DetailSheet | null>(null);
  const { actions, isPending } = useQuoteActions(quote, setSheet);
  useMarkAnswerSeen(quote);
  useDeliveryPolling(quote);
  const { client } = view;
  const { pinned, menu } = listActionNames(quote);
  const failedDelivery = findFailedDelivery(quote);
  const validUntil = isAwaitingAnswer(quote) ? quote.validUntil : null;
  const closeSheet = () => setSheet(null);

  function renderFooter() {
    if (failedDelivery && client) {
      return <DeliveryRetry quote={view} client={client} channel={failedDelivery.channel} />;
    }
    return pinned ? <Button {...actions[pinned]} disabled={isPending} /> : <InvoiceQuoteAction quote={quote} />;
  }

  return (
    <StackPage
      title={quote.number ?? t('title')}
      rightAction={
        isPending ? (
          <ActivityIndicator aria-label={t('common:states.loading')} style={styles.indicator} />
        ) : (
          <IconButton icon="more-horizontal" label={t('common:actions.more')} onPress={() => setSheet('menu')} />
        )
      }
      footer={renderFooter()}
    >
      <QuoteSyncBanner quote={view} />
      {failedDelivery && (
        <Banner
          tone="danger"
          title={t('notices.failedDeliveryTitle')}
          message={t('notices.failedDelivery', { recipient: failedDelivery.recipient })}
        />
      )}
      {quote.revokedAt ? <Banner tone="neutral" message={t('notices.superseded')} /> : null}
      {quote.withdrawnAt ? <Banner tone="danger" message={t('notices.withdrawn')} /> : null}
      <DocumentTotalCard
        statusChip={<QuoteStatusChip quote={quote} />}
        totalTTC={quote.totalTTC}
        totalHT={quote.totalHT}
        caption={validUntil && t('validUntil', { date: formatLongDate(validUntil) })}
      />
      {client && (
        <ClientCard client={client} onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })} />
      )}
      <QuoteTimeline quote={quote} />
      <QuoteDocuments quote={quote} />
      <QuoteContent quote={quote} />
      <ActionMenuSheet
        visible={sheet === 'menu'}
        title={quote.number ?? t('title')}
        actions={menu.map((name) => actions[name])}
        onClose={closeSheet}
      />
      {sheet === 'send' && client && <SendSheet quote={view} client={client} onClose={closeSheet} />}
      {sheet === 'paperSignature' && <PaperSignatureSheet quote={quote} onClose={closeSheet} />}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  indicator: { width: sizes.touchTarget },
});
