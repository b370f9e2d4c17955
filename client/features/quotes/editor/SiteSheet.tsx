import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSwitchRow, FormTextField } from '@/components/FormFields';
import { quoteSettingsSchema, shortTextSchema } from '@/features/settings/companySchemas';

import { DraftFormSheet, type DraftSheetProps } from './DraftFormSheet';

const siteSchema = quoteSettingsSchema
  .pick({ workStart: true, workDuration: true, wasteManagement: true })
  .extend({ title: shortTextSchema, siteAddress: shortTextSchema, urgentRepair: z.boolean() });

export function SiteSheet({ quote, onClose }: DraftSheetProps) {
  const { t } = useTranslation('editor');
  const { title, siteAddress, workStart, workDuration, wasteManagement, urgentRepair } = quote.draft;
  const form = useForm({
    resolver: zodResolver(siteSchema),
    defaultValues: { title, siteAddress, workStart, workDuration, wasteManagement, urgentRepair },
  });
  const { control } = form;

  return (
    <DraftFormSheet quote={quote} onClose={onClose} form={form} getChanges={(site) => site} title={t('site.title')}>
      <FormTextField
        control={control}
        name="title"
        label={t('site.quoteTitle')}
        placeholder={t('site.quoteTitlePlaceholder')}
      />
      <FormTextField control={control} name="siteAddress" label={t('site.address')} help={t('site.addressHelp')} />
      <FormTextField
        control={control}
        name="workStart"
        label={t('site.workStart')}
        placeholder={t('site.workStartPlaceholder')}
      />
      <FormTextField
        control={control}
        name="workDuration"
        label={t('site.workDuration')}
        placeholder={t('site.workDurationPlaceholder')}
      />
      <FormTextField
        control={control}
        name="wasteManagement"
        label={t('site.waste')}
        help={t('site.wasteHelp')}
        multiline
      />
      <FormSwitchRow
        control={control}
        name="urgentRepair"
        label={t('site.urgentRepair')}
        help={t('site.urgentRepairHelp')}
      />
    </DraftFormSheet>
  );
}
