import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';
import { queryKeys } from '@/api/queryKeys';
import type { Entitlement } from '@/api/types';
import { useEntitlement } from '@/session';

import { waitForPaywallClose } from './paywallRequest';

type RunEntitledAction = <Result>(action: () => Result | Promise<Result>) => Promise<Result | undefined>;

/**
 * Returns a function that runs an action reserved for a trial or a subscription. When the entitlement is known to be
 * expired, or the action rejects with a 402, it opens the paywall and runs the action after a purchase.
 * It resolves with the action's result, or with `undefined` when the paywall closes without a purchase.
 */
export function useEntitledAction(): RunEntitledAction {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  // Keeps the cached entitlement fresh while the caller is mounted.
  useEntitlement();

  function getCachedState(): Entitlement['state'] | undefined {
    return queryClient.getQueryData<Entitlement>(queryKeys.entitlement)?.state;
  }

  async function requestSubscription(): Promise<boolean> {
    navigation.navigate('Paywall');
    const outcome = await waitForPaywallClose();
    return outcome === 'closed' && getCachedState() === 'active';
  }

  return async (action) => {
    if (getCachedState() !== 'expired') {
      try {
        return await action();
      } catch (error) {
        if (!hasErrorCode(error, 'subscription_required')) {
          throw error;
        }
        queryClient.setQueryData<Entitlement>(
          queryKeys.entitlement,
          (entitlement) => entitlement && { ...entitlement, state: 'expired' },
        );
      }
    }
    return (await requestSubscription()) ? action() : undefined;
  };
}
