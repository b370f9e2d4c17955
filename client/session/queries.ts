import { useQuery } from '@tanstack/react-query';

import { getCompanyQuery, getComplianceDocumentsQuery, getEntitlementQuery, getTradesQuery } from '@/api/queries';
import type { Company, Trade } from '@/api/types';

import { useApi } from './SessionProvider';

/** For the screens that follow onboarding, where the company is always cached. */
export function useCompany(): Company {
  const { data: company } = useQuery(getCompanyQuery(useApi()));
  if (!company) {
    throw new Error('useCompany requires a completed onboarding');
  }
  return company;
}

export function useTrades() {
  return useQuery(getTradesQuery(useApi()));
}

/** Returns undefined until the table of trades has loaded once. */
export function useCompanyTrade(): Trade | undefined {
  const company = useCompany();
  return useTrades().data?.find(({ code }) => code === company.trade);
}

export function useEntitlement() {
  return useQuery(getEntitlementQuery(useApi()));
}

export function useComplianceDocuments() {
  return useQuery(getComplianceDocumentsQuery(useApi()));
}
