import { useMutation } from '@tanstack/react-query';

import { useServices, type PlanId } from '@/services';

import { useActivatePurchase } from './purchases';

type CheckoutNotice = 'cancelled' | 'pending' | 'failed' | 'activationDelayed' | 'activationFailed';

interface Checkout {
  purchasePlan: (planId: PlanId) => void;
  isBusy: boolean;
  /** Why the last attempt has not activated the subscription. */
  notice: CheckoutNotice | null;
}

/** Takes the payment in the store, then activates the purchase on the server. */
export function useCheckout(): Checkout {
  const { billing } = useServices();
  const activation = useActivatePurchase();
  const payment = useMutation({
    mutationFn: (planId: PlanId) => billing.purchase(planId),
    onMutate: () => activation.reset(),
    onSuccess(outcome) {
      if (outcome.status === 'purchased') {
        activation.mutate(outcome.purchase);
      }
    },
  });

  function getNotice(): CheckoutNotice | null {
    if (payment.isError) {
      return 'failed';
    }
    if (payment.data && payment.data.status !== 'purchased') {
      return payment.data.status;
    }
    if (activation.isError) {
      return 'activationFailed';
    }
    return activation.isPaused || activation.failureCount > 0 ? 'activationDelayed' : null;
  }

  return { purchasePlan: payment.mutate, isBusy: payment.isPending || activation.isPending, notice: getNotice() };
}
