import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { setServerErrors } from '@/api/errorMessages';
import { useConfirm } from '@/components/ConfirmDialog';
import { FormDateField, FormTextField } from '@/components/FormFields';
import { IconButton } from '@/components/IconButton';
import { SaveFooter } from '@/components/SaveFooter';
import { Sheet } from '@/components/Sheet';
import { getToday } from '@/lib/dates';
import { DocumentFileField } from './DocumentFileField';
import { StoredFilePreview } from './DocumentFilePreview';
import { documentSchema, newDocumentSchema, type DocumentValues } from './documentSchema';
import { getDocumentPath, type ComplianceDocument, type DocumentType } from './documentTypes';
import { useDeleteDocument, useSaveDocument } from './mutations';

const EMPTY_VALUES: DocumentValues = {
  file: null,
  expiresAt: null,
  insurerName: '',
  policyNumber: '',
  coverageArea: '',
};

interface DocumentSheetProps {
  type: DocumentType;
  document: ComplianceDocument | undefined;
  onClose: () => void;
}

export function DocumentSheet({ type, document, onClose }: DocumentSheetProps) {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { mutateAsync: saveDocument } = useSaveDocument(type, document?.id);
  const { mutateAsync: deleteDocument } = useDeleteDocument(type);
  const form = useForm<DocumentValues>({
    resolver: zodResolver(document ? documentSchema : newDocumentSchema),
    defaultValues: { ...EMPTY_VALUES, ...document },
  });
  const { control } = form;
  const expiresAt = useWatch({ control, name: 'expiresAt' });
  const title = t(`documents.types.${type}.name`);

  const showError = (error: unknown) => setServerErrors(form, error);
  const submitForm = form.handleSubmit((values) => saveDocument(values).then(onClose, showError));

  async function confirmDeletion(documentId: string) {
    const isConfirmed = await confirm({
      title: t('documents.deleteTitle'),
      message: t('documents.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await deleteDocument(documentId).then(onClose, showError);
    }
  }

  const storedFilePreview = document && (
    <StoredFilePreview
      document={document}
      onOpenPdf={() =>
        navigation.navigate('PdfPreview', { path: getDocumentPath(document), title, fileName: document.fileName })
      }
    />
  );

  return (
    <Sheet
      visible
      title={title}
      dirty={form.formState.isDirty}
      onClose={onClose}
      headerAction={
        document && (
          <IconButton
            icon="trash-2"
            iconSize={20}
            tone="danger"
            label={t('documents.delete')}
            onPress={() => confirmDeletion(document.id)}
          />
        )
      }
      footer={<SaveFooter control={control} onPress={() => submitForm()} />}
    >
      <DocumentFileField
        control={control}
        name="file"
        help={t(storedFilePreview ? 'documents.replaceHelp' : 'documents.fileHelp')}
        storedFilePreview={storedFilePreview}
      />
      <FormDateField
        control={control}
        name="expiresAt"
        label={t('documents.expiresAt')}
        help={expiresAt && expiresAt < getToday() ? t('documents.pastExpiryHelp') : undefined}
        clearable
      />
      {type === 'decennale' && (
        <>
          <FormTextField
            control={control}
            name="insurerName"
            label={t('documents.insurerName')}
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="policyNumber"
            label={t('documents.policyNumber')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name="coverageArea"
            label={t('documents.coverageArea')}
            placeholder={t('documents.coverageAreaPlaceholder')}
            help={t('documents.insurerHelp')}
          />
        </>
      )}
    </Sheet>
  );
}
