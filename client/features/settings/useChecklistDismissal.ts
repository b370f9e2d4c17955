import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/api/queryKeys';
import { useServices } from '@/services';
import { useAccount } from '@/session';
import { createAccountStorage } from '@/session/accountStorage';

const STORAGE_KEY = 'checklistDismissed';

/** `isDismissed` is undefined until the phone's storage has been read. */
export function useChecklistDismissal(): { isDismissed: boolean | undefined; dismissChecklist: () => void } {
  const queryClient = useQueryClient();
  const storage = createAccountStorage(useServices().storage, useAccount().userId);

  const { data: isDismissed } = useQuery({
    queryKey: queryKeys.checklistDismissal,
    queryFn: async () => (await storage.getItem(STORAGE_KEY)) !== null,
    networkMode: 'always',
    staleTime: 'static',
  });
  const { mutate } = useMutation({
    mutationFn: () => storage.setItem(STORAGE_KEY, 'true'),
    onMutate: () => queryClient.setQueryData(queryKeys.checklistDismissal, true),
  });

  return { isDismissed, dismissChecklist: () => mutate() };
}
