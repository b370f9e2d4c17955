import type { Quote } from '@/api/types';

import { getDisplayStatus } from '../displayStatus';

export type QuoteActionName =
  'sign' | 'resend' | 'copyLink' | 'signOnPaper' | 'edit' | 'duplicate' | 'refuse' | 'openVersion';

interface ActionNames {
  /** Null for a quote whose footer belongs to invoicing. */
  pinned: QuoteActionName | null;
  menu: QuoteActionName[];
}

export function listActionNames(quote: Quote): ActionNames {
  switch (getDisplayStatus(quote)) {
    case 'sent':
    case 'viewed':
      return { pinned: 'sign', menu: ['resend', 'copyLink', 'sign', 'signOnPaper', 'edit', 'duplicate', 'refuse'] };
    case 'expired':
      // A paper copy that was signed in time can be recorded late.
      return { pinned: 'edit', menu: ['edit', 'signOnPaper', 'duplicate'] };
    case 'refused':
      return { pinned: 'edit', menu: ['edit', 'duplicate'] };
    case 'superseded':
      // `supersededById` is null when the replacing draft was deleted.
      return { pinned: quote.supersededById ? 'openVersion' : 'edit', menu: ['duplicate'] };
    case 'withdrawn':
      return { pinned: quote.invoiceId || quote.depositInvoiceId ? null : 'duplicate', menu: ['duplicate'] };
    default:
      return { pinned: null, menu: ['copyLink', 'duplicate'] };
  }
}
