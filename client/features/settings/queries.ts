import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { createUploadOptions, unwrapResponse } from '@/api/client';
import { queryKeys } from '@/api/queryKeys';
import type { Schemas } from '@/api/types';
import { useServices } from '@/services';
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
    queryKey: queryKeys.vatNumberProposal(siret),
    queryFn: () => unwrapResponse(api.GET('/company/vat-number-proposal', { params: { query: { siret } } })),
    enabled: siret.length === SIRET_LENGTH,
    staleTime: 'static',
  });

  return data?.vatNumber ?? null;
}

/** Downloads an image once for each `versionId`. It stays idle while `versionId` is null. */
export function useImageFile(path: string, versionId: string | null) {
  const api = useApi();

  return useQuery({
    queryKey: queryKeys.imageFile(versionId),
    queryFn: () => api.downloadFile(path, `${versionId}.jpg`),
    enabled: versionId !== null,
    staleTime: 'static',
  });
}

/** `upload` opens the photo library first. */
export function useLogoMutation() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { files } = useServices();

  async function uploadLogo(): Promise<void> {
    const image = await files.pickImage();
    if (image) {
      await unwrapResponse(
        api.PUT('/company/logo', createUploadOptions({ file: await files.createUploadPart(image) })),
      );
    }
  }

  async function deleteLogo(): Promise<void> {
    await unwrapResponse(api.DELETE('/company/logo'));
  }

  return useMutation({
    mutationFn: (operation: 'upload' | 'delete') => (operation === 'upload' ? uploadLogo() : deleteLogo()),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.company }),
  });
}
