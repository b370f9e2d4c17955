import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errorMessages';
import { Banner } from '@/components/Banner';
import { ErrorState } from '@/components/ErrorState';
import { ListGroup } from '@/components/ListGroup';
import { OfflineState } from '@/components/OfflineState';
import { SkeletonList } from '@/components/Skeleton';
import { StackPage } from '@/components/StackPage';
import { useComplianceDocuments } from '@/session';

import { DocumentRow } from '../documents/DocumentRow';
import { DocumentSheet } from '../documents/DocumentSheet';
import { DOCUMENT_TYPES, type DocumentType } from '../documents/documentTypes';

export function ComplianceDocumentsScreen() {
  const { t } = useTranslation('settings');

  return (
    <StackPage title={t('documents.title')}>
      <DocumentList />
    </StackPage>
  );
}

function DocumentList() {
  const { t } = useTranslation('settings');
  const { data: documents, error, isPaused, refetch } = useComplianceDocuments();
  const [editedType, setEditedType] = useState<DocumentType | null>(null);

  if (!documents) {
    if (isPaused) {
      return <OfflineState />;
    }
    return error ? <ErrorState message={getErrorMessage(error)} onRetry={() => refetch()} /> : <SkeletonList />;
  }
  const findDocument = (type: DocumentType) => documents.find((document) => document.type === type);

  return (
    <>
      <Banner icon="paperclip" message={t('documents.message')} />
      <ListGroup>
        {DOCUMENT_TYPES.map(({ type, icon }) => (
          <DocumentRow
            key={type}
            type={type}
            icon={icon}
            document={findDocument(type)}
            onPress={() => setEditedType(type)}
          />
        ))}
      </ListGroup>
      {editedType && (
        <DocumentSheet
          key={editedType}
          type={editedType}
          document={findDocument(editedType)}
          onClose={() => setEditedType(null)}
        />
      )}
    </>
  );
}
