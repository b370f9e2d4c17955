import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { queryKeys } from '@/api/queryKeys';
import type { Schemas } from '@/api/types';
import { useApi } from '@/session';

export type CompanyUpdate = Schemas['CompanyUpdate'];

const SIRET_LENGTH = 14;

export function useUpdateCompany() {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (body: CompanyUpdate) => unwrapResponse(api.PATCH('/company', { body })),
    async onSuccess(company) {
      // A read that started before the update would overwrite its result.
      await queryClient.cancelQueries({ queryKey: queryKeys.company });
      queryClient.setQueryData(queryKeys.company, company);
      // The totals of drafts depend on `vatExempt`.
      void queryClient.invalidateQueries({ queryKey: queryKeys.quotes });
    },
  });
}

/** Returns the VAT number that derives from `siretText`, once it is a complete and valid SIRET. */
export function useVatNumberProposal(siretText: string): string | null {
  const api = useApi();
  const siret = siretText.replace(/\D/g, '');
  const { data } = useQuery({
    queryKey: ['vatNumberProposal', siret],
    queryFn: () => unwrapResponse(api.GET('/company/vat-number-proposal', { params: { query: { siret } } })),
    enabled: siret.length === SIRET_LENGTH,
    staleTime: 'static',
  });

  return data?.vatNumber ?? null;
}

export function useComplianceDocuments() {
  const api = useApi();

  return useQuery({
    queryKey: queryKeys.complianceDocuments,
    queryFn: () => unwrapResponse(api.GET('/compliance-documents')),
  });
}
