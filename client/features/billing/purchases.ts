import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { unwrapResponse } from '@/api/client';
import { getErrorMessage } from '@/api/errorMessages';
import { hasErrorCode, isApiFailure, isRetryable } from '@/api/errors';
import { queryKeys } from '@/api/queryKeys';
import { useToast } from '@/components/Toast';
import { useServices, type StorePurchase } from '@/services';
import { useApi } from '@/session';

/** About eight minutes with the default backoff. The store delivers the purchase again at the next launch. */
const MAX_ACTIVATION_RETRY_COUNT = 20;

/** The transaction is finished only after the server has accepted it, so a failure cannot lose a payment. */
function useRegisterPurchase(): (purchase: StorePurchase) => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { billing } = useServices();

  return async (purchase) => {
    const entitlement = await unwrapResponse(api.POST('/entitlement/purchases', { body: purchase }));
    // Closing the store's sheet refocuses the app, which starts a read that predates the purchase.
    await queryClient.cancelQueries({ queryKey: queryKeys.entitlement });
    queryClient.setQueryData(queryKeys.entitlement, entitlement);
    // The subscription is active either way, and the store delivers an unfinished transaction again.
    await billing.finishPurchase(purchase).catch((error) => console.warn('finishPurchase failed', error));
  };
}

/** Registers a paid purchase. It waits for the network and retries, also after its component has unmounted. */
export function useActivatePurchase() {
  return useMutation({
    mutationFn: useRegisterPurchase(),
    networkMode: 'online',
    retry: (failureCount, error) =>
      failureCount < MAX_ACTIVATION_RETRY_COUNT && isApiFailure(error) && isRetryable(error),
  });
}

/** Activates the purchases that the store delivers outside the paywall: unfinished, approved later, or renewed. */
export function usePurchaseListener(): void {
  const { billing } = useServices();
  const { mutate: activatePurchase } = useActivatePurchase();

  useEffect(() => billing.subscribeToPurchases((purchase) => activatePurchase(purchase)), [billing, activatePurchase]);
}

/** Reports its outcome in a toast. */
export function useRestorePurchases() {
  const { t } = useTranslation('billing');
  const { billing } = useServices();
  const showToast = useToast();
  const registerPurchase = useRegisterPurchase();

  return useMutation({
    async mutationFn() {
      for (const purchase of await billing.restore()) {
        try {
          await registerPurchase(purchase);
          return 'restored' as const;
        } catch (error) {
          if (!hasErrorCode(error, 'purchase_inactive', 'invalid_purchase')) {
            throw error;
          }
        }
      }
      return 'empty' as const;
    },
    onSuccess: (outcome) =>
      showToast({ message: t(`restoration.${outcome}`), tone: outcome === 'restored' ? 'success' : undefined }),
    onError: (error) =>
      showToast({ message: isApiFailure(error) ? getErrorMessage(error) : t('storeUnavailable'), tone: 'danger' }),
  });
}

export function useOpenSubscriptionManagement(): () => Promise<void> {
  const { t } = useTranslation('billing');
  const { billing } = useServices();
  const showToast = useToast();

  return () =>
    billing.openSubscriptionManagement().catch(() => showToast({ message: t('storeUnavailable'), tone: 'danger' }));
}
