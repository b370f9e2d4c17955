import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toDataResult } from '@/api/dataResult';
import { Banner } from '@/components/Banner';
import { DataPlaceholder } from '@/components/DataPlaceholder';
import { ListGroup } from '@/components/ListGroup';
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
  const query = useComplianceDocuments();
  const documents = query.data;
  const [editedType, setEditedType] = useState<DocumentType | null>(null);

  if (!documents) {
    return <DataPlaceholder result={toDataResult(query, documents)} />;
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
