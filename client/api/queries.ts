import { queryOptions } from '@tanstack/react-query';

import { unwrapOptionalResponse, type ApiClient } from './client';
import { queryKeys } from './queryKeys';

/** The data is null until onboarding creates the company. */
export function getCompanyQuery(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.company,
    queryFn: () => unwrapOptionalResponse(api.GET('/company'), 'company_not_found'),
  });
}
