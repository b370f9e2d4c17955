import { useQuery } from '@tanstack/react-query';

import { getCompanyQuery } from '@/api/queries';
import type { Company } from '@/api/types';

import { useApi } from './SessionProvider';

/** For the screens that follow onboarding, where the company is always cached. */
export function useCompany(): Company {
  const { data: company } = useQuery(getCompanyQuery(useApi()));
  if (!company) {
    throw new Error('useCompany requires a completed onboarding');
  }
  return company;
}
