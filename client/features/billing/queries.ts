import { queryOptions, useQuery } from '@tanstack/react-query';

import { unwrapResponse, type ApiClient } from '@/api/client';
import { queryKeys } from '@/api/queryKeys';
import type { Schemas } from '@/api/types';
import { useApi } from '@/session';

export type Entitlement = Schemas['EntitlementRead'];

export function getEntitlementQuery(api: ApiClient) {
  return queryOptions({ queryKey: queryKeys.entitlement, queryFn: () => unwrapResponse(api.GET('/entitlement')) });
}

export function useEntitlement() {
  return useQuery(getEntitlementQuery(useApi()));
}
