import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { createUploadOptions, unwrapResponse } from '@/api/client';
import { queryKeys } from '@/api/queryKeys';
import { useServices } from '@/services';
import { useApi } from '@/session';

import type { DocumentValues } from './documentSchema';
import type { ComplianceDocument, DocumentType } from './documentTypes';

async function replaceCachedDocument(
  queryClient: QueryClient,
  type: DocumentType,
  document: ComplianceDocument | null,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey: queryKeys.complianceDocuments });
  queryClient.setQueryData<ComplianceDocument[]>(queryKeys.complianceDocuments, (cachedDocuments = []) =>
    cachedDocuments.filter((cachedDocument) => cachedDocument.type !== type).concat(document ?? []),
  );
}

/** Uploads a new file with its metadata, or updates only the metadata of `documentId`. */
export function useSaveDocument(type: DocumentType, documentId: string | undefined) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { files } = useServices();

  return useMutation({
    async mutationFn({ file, ...metadata }: DocumentValues) {
      if (file) {
        const fields = {
          ...metadata,
          type,
          expiresAt: metadata.expiresAt ?? undefined,
          file: await files.createUploadPart(file),
        };
        return unwrapResponse(api.POST('/compliance-documents', createUploadOptions(fields)));
      }
      if (!documentId) {
        throw new Error(`A new document of type=${type} requires a file`);
      }
      return unwrapResponse(
        api.PATCH('/compliance-documents/{id}', { params: { path: { id: documentId } }, body: metadata }),
      );
    },
    onSuccess: (document) => replaceCachedDocument(queryClient, type, document),
  });
}

export function useDeleteDocument(type: DocumentType) {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (id: string) => unwrapResponse(api.DELETE('/compliance-documents/{id}', { params: { path: { id } } })),
    onSuccess: () => replaceCachedDocument(queryClient, type, null),
  });
}
