import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { queryKeys } from '@/api/queryKeys';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services';
import { useAccount } from '@/session';
import { invalidateQuotes } from '@/sync/queryCache';

import { registerPushToken } from './pushRegistration';

/** Call it from a component rendered after the navigator, because the tap that launched the app arrives at once. */
export function usePushNotifications(): void {
  const navigation = useNavigation();
  const { push } = useServices();
  const { api, queryClient } = useAccount();
  const isOnline = useIsOnline();

  // The server deletes a token with its session, so each session registers it again.
  useEffect(() => {
    if (isOnline) {
      void registerPushToken(api, push, { canPrompt: false });
    }
  }, [api, push, isOnline]);

  useEffect(() => {
    function refreshDocuments() {
      invalidateQuotes(queryClient);
      // A withdrawal also pauses the reminders of the quote's invoices.
      void queryClient.invalidateQueries({ queryKey: queryKeys.invoices });
    }

    const unsubscribeFromNotifications = push.subscribeToNotifications(refreshDocuments);
    const unsubscribeFromTaps = push.subscribeToTaps(({ quoteId }) => {
      refreshDocuments();
      if (typeof quoteId === 'string') {
        navigation.navigate('QuoteDetail', { quoteId });
      }
    });
    return () => {
      unsubscribeFromNotifications();
      unsubscribeFromTaps();
    };
  }, [navigation, push, queryClient]);
}
