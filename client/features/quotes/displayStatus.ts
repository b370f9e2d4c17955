import type { QuoteRow, QuoteStatus } from '@/api/types';

export type DisplayStatus = QuoteStatus | 'superseded' | 'withdrawn';
export type QuoteStatusFields = Pick<QuoteRow, 'status' | 'revokedAt' | 'withdrawnAt'>;

/** A replaced or withdrawn quote keeps its stored status, which no longer describes it. */
export function getDisplayStatus({ status, revokedAt, withdrawnAt }: QuoteStatusFields): DisplayStatus {
  if (withdrawnAt) {
    return 'withdrawn';
  }
  return revokedAt ? 'superseded' : status;
}

export function isAwaitingAnswer(quote: QuoteStatusFields): boolean {
  const status = getDisplayStatus(quote);
  return status === 'sent' || status === 'viewed';
}
