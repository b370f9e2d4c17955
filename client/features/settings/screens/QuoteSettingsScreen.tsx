import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormFields';
import { SectionTitle } from '@/components/SectionTitle';
import { useCompany } from '@/session';

import { quoteSettingsSchema } from '../companySchemas';
import { CompanyFormPage } from '../components/CompanyFormPage';
import { FirstSequenceField } from '../components/FirstSequenceField';
import { useCompanyForm } from '../useCompanyForm';

export function QuoteSettingsScreen() {
  const { t } = useTranslation('settings');
  const company = useCompany();
  const { form, submitForm } = useCompanyForm({
    schema: quoteSettingsSchema,
    defaultValues: {
      ...company,
      validityDays: String(company.validityDays),
      firstQuoteSequence: String(company.firstQuoteSequence),
    },
  });
  const { control } = form;

  return (
    <CompanyFormPage title={t('quote.title')} form={form} submitForm={submitForm}>
      <FormTextField
        control={control}
        name="validityDays"
        label={t('quote.validityDays')}
        suffix={t('days')}
        keyboardType="number-pad"
      />
      <FormTextField
        control={control}
        name="conditions"
        label={t('quote.conditions')}
        placeholder={t('quote.conditionsPlaceholder')}
        help={t('quote.defaultHelp')}
        multiline
      />

      <SectionTitle>{t('quote.mediatorSection')}</SectionTitle>
      <FormTextField
        control={control}
        name="mediatorName"
        label={t('quote.mediatorName')}
        help={t('quote.mediatorHelp')}
      />
      <FormTextField control={control} name="mediatorAddress" label={t('quote.mediatorAddress')} />
      <FormTextField
        control={control}
        name="mediatorWebsite"
        label={t('quote.mediatorWebsite')}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />

      <SectionTitle>{t('quote.workSection')}</SectionTitle>
      <FormTextField
        control={control}
        name="workStart"
        label={t('quote.workStart')}
        placeholder={t('quote.workStartPlaceholder')}
      />
      <FormTextField
        control={control}
        name="workDuration"
        label={t('quote.workDuration')}
        placeholder={t('quote.workDurationPlaceholder')}
      />
      <FormTextField
        control={control}
        name="wasteManagement"
        label={t('quote.wasteManagement')}
        help={t('quote.wasteManagementHelp')}
        multiline
      />

      <SectionTitle>{t('quote.numberingSection')}</SectionTitle>
      <FirstSequenceField name="firstQuoteSequence" editable={company.isFirstQuoteSequenceEditable} />
    </CompanyFormPage>
  );
}
