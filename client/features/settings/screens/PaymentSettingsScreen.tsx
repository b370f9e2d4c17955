import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormFields';
import { SectionTitle } from '@/components/SectionTitle';
import { useCompany } from '@/session';

import { getBankAccountValues, paymentSettingsSchema } from '../companySchemas';
import { BankAccountFields } from '../components/BankAccountFields';
import { CompanyFormPage } from '../components/CompanyFormPage';
import { FirstSequenceField } from '../components/FirstSequenceField';
import { useCompanyForm } from '../useCompanyForm';

export function PaymentSettingsScreen() {
  const { t } = useTranslation('settings');
  const company = useCompany();
  const { form, submitForm } = useCompanyForm({
    schema: paymentSettingsSchema,
    defaultValues: {
      ...getBankAccountValues(company),
      paymentTermsDays: String(company.paymentTermsDays),
      firstInvoiceSequence: String(company.firstInvoiceSequence),
    },
  });

  return (
    <CompanyFormPage title={t('payment.title')} form={form} submitForm={submitForm}>
      <BankAccountFields />
      <SectionTitle>{t('payment.invoiceSection')}</SectionTitle>
      <FormTextField
        control={form.control}
        name="paymentTermsDays"
        label={t('payment.termsDays')}
        help={t('payment.termsDaysHelp')}
        suffix={t('days')}
        keyboardType="number-pad"
      />
      <FirstSequenceField name="firstInvoiceSequence" editable={company.isFirstInvoiceSequenceEditable} />
    </CompanyFormPage>
  );
}
