import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/api/queryKeys';
import { useServices } from '@/services';

export function usePlans() {
  const { billing } = useServices();

  return useQuery({ queryKey: queryKeys.plans, queryFn: () => billing.getPlans() });
}
