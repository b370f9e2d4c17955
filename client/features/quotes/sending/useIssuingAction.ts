import type { QuoteStatus } from '@/api/types';
import { useEntitledAction } from '@/features/billing/useEntitledAction';

/** Like `useEntitledAction` for a draft. A quote that is already issued can be sent or signed without a subscription. */
export function useIssuingAction(status: QuoteStatus): ReturnType<typeof useEntitledAction> {
  const runEntitledAction = useEntitledAction();

  return status === 'draft' ? runEntitledAction : async (action) => action();
}
