import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { unwrapResponse } from '@/api/client';
import { toDataResult } from '@/api/dataResult';
import { queryKeys } from '@/api/queryKeys';
import { Button } from '@/components/Button';
import { DataPlaceholder } from '@/components/DataPlaceholder';
import { EmptyState } from '@/components/EmptyState';
import { StackPage } from '@/components/StackPage';
import { SuccessState } from '@/components/SuccessState';
import { isAwaitingAnswer } from '@/features/quotes/displayStatus';
import { useQuote } from '@/features/quotes/queries';
import type { RootScreenProps } from '@/navigation/routes';
import { useApi } from '@/session';

import { SignatureForm } from '../components/SignatureForm';

/** Shows the server's copy of the quote, so the revision that is signed is the one that the client read. */
export function SignatureScreen({ route, navigation }: RootScreenProps<'Signature'>) {
  const { quoteId } = route.params;
  const { t } = useTranslation(['signature', 'common']);
  const api = useApi();
  const quoteResult = useQuote(quoteId);
  const quote = quoteResult.data?.serverQuote;
  const isSignable = quote ? quote.status === 'draft' || isAwaitingAnswer(quote) : false;
  const approvalQuery = useQuery({
    queryKey: queryKeys.approvalStatements(quoteId, quote?.revision),
    queryFn: () => unwrapResponse(api.GET('/quotes/{id}/approval-statements', { params: { path: { id: quoteId } } })),
    enabled: isSignable,
    // The statements also depend on the client and the company, whose changes leave `revision` as it is.
    gcTime: 0,
  });

  // The outcome comes from the quote, not from the request, so a signature whose response was lost ends here too.
  if (quote?.signedAt && quote.number && !quote.withdrawnAt) {
    const email = quote.client?.email;
    return (
      <StackPage leftAction="none" footer={<Button label={t('common:actions.done')} onPress={navigation.goBack} />}>
        <SuccessState
          title={t('success.title', { number: quote.number })}
          message={email ? t('success.messageWithCopy', { email }) : t('success.message')}
        />
      </StackPage>
    );
  }
  if (quote && isSignable && approvalQuery.data) {
    // A drawing must not carry over to content that another phone has changed.
    return <SignatureForm key={`${quote.revision}:${quote.totalTTC}`} quote={quote} approval={approvalQuery.data} />;
  }
  return (
    <StackPage title={t('title')} leftAction="close">
      <DataPlaceholder result={isSignable ? toDataResult(approvalQuery, approvalQuery.data) : quoteResult} />
      {quoteResult.status === 'ready' && !isSignable && (
        <EmptyState icon="slash" tone="neutral" title={t('unavailable.title')} message={t('unavailable.message')} />
      )}
    </StackPage>
  );
}
