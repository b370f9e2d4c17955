import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createUploadOptions, unwrapResponse } from '@/api/client';
import { getErrorMessage } from '@/api/errorMessages';
import type { Quote } from '@/api/types';
import { FormDateField } from '@/components/FormFields';
import { OnlineActionFooter } from '@/components/OnlineActionFooter';
import { Sheet } from '@/components/Sheet';
import { useToast } from '@/components/Toast';
import { useQuoteMutation } from '@/features/quotes/useQuoteMutation';
import { DocumentFileField } from '@/features/settings/documents/DocumentFileField';
import { i18n } from '@/i18n';
import { getToday } from '@/lib/dates';
import { triggerHaptic } from '@/lib/haptics';
import { useServices, type LocalFile } from '@/services';
import { useApi } from '@/session';

const paperSignatureSchema = z.object({
  signedOn: z.iso.date(),
  photo: z.custom<LocalFile | null>().pipe(z.custom<LocalFile>(Boolean, i18n.t('signature:paper.photoRequired'))),
});

interface PaperSignatureSheetProps {
  quote: Quote;
  onClose: () => void;
}

export function PaperSignatureSheet({ quote, onClose }: PaperSignatureSheetProps) {
  const { t } = useTranslation('signature', { keyPrefix: 'paper' });
  const api = useApi();
  const { files } = useServices();
  const showToast = useToast();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(paperSignatureSchema),
    defaultValues: { signedOn: getToday(), photo: null },
  });
  const { mutate, isPending, error } = useQuoteMutation(
    async ({ signedOn, photo }: z.output<typeof paperSignatureSchema>) => {
      const uploadOptions = createUploadOptions({ signedOn, file: await files.createUploadPart(photo) });
      return unwrapResponse(
        api.POST('/quotes/{id}/paper-signature', { params: { path: { id: quote.id } }, ...uploadOptions }),
      );
    },
  );

  function handleSuccess() {
    triggerHaptic('success');
    showToast({ message: t('saved'), tone: 'success' });
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('title')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <OnlineActionFooter
          label={t('submit')}
          loading={isPending}
          errorMessage={error && getErrorMessage(error)}
          onPress={handleSubmit((values) => mutate(values, { onSuccess: handleSuccess }))}
        />
      }
    >
      <FormDateField
        control={control}
        name="signedOn"
        label={t('date')}
        minimumDate={quote.issueDate ?? undefined}
        maximumDate={getToday()}
      />
      <DocumentFileField control={control} name="photo" label={t('photo')} help={t('photoHelp')} imagesOnly />
    </Sheet>
  );
}
