import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { unwrapResponse } from '@/api/client';
import type { Quote } from '@/api/types';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAccount } from '@/session';
import { invalidateQuotes } from '@/sync/queryCache';

/** Clears the badge of a client's answer once the screen that shows it is in front. */
export function useMarkAnswerSeen({ id, hasUnseenAnswer }: Quote): void {
  const { api, queryClient } = useAccount();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { mutate: markSeen } = useMutation({
    mutationFn: () => unwrapResponse(api.POST('/quotes/{id}/seen', { params: { path: { id } } })),
    onSuccess: () => invalidateQuotes(queryClient),
  });

  useEffect(() => {
    if (hasUnseenAnswer && isFocused && isOnline) {
      markSeen();
    }
  }, [hasUnseenAnswer, isFocused, isOnline, markSeen]);
}
