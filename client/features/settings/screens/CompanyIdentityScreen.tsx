import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormFields';
import { SectionTitle } from '@/components/SectionTitle';
import { formatPriceInput } from '@/lib/format';
import { formatPhoneNumber } from '@/lib/phone';
import { useCompany } from '@/session';

import { companyProfileSchema, getIdentityValues, SOLE_TRADER_FORMS } from '../companySchemas';
import { CompanyFormPage } from '../components/CompanyFormPage';
import { IdentityFields } from '../components/IdentityFields';
import { LogoCard } from '../components/LogoCard';
import { useCompanyForm } from '../useCompanyForm';

export function CompanyIdentityScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'identity' });
  const company = useCompany();
  const { form, submitForm } = useCompanyForm({
    schema: companyProfileSchema,
    defaultValues: {
      ...getIdentityValues(company),
      name: company.name,
      shareCapital: company.shareCapital === null ? '' : formatPriceInput(company.shareCapital),
      rcsCity: company.rcsCity,
      phone: formatPhoneNumber(company.phone ?? ''),
      email: company.email ?? '',
    },
  });
  const { control } = form;
  const legalForm = useWatch({ control, name: 'legalForm' });

  return (
    <CompanyFormPage title={t('title')} form={form} submitForm={submitForm}>
      <LogoCard />
      <FormTextField
        control={control}
        name="name"
        label={t('name')}
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="organizationName"
      />
      <IdentityFields />
      {legalForm && !SOLE_TRADER_FORMS.includes(legalForm) && (
        <>
          <SectionTitle>{t('registrationSection')}</SectionTitle>
          <FormTextField
            control={control}
            name="shareCapital"
            label={t('shareCapital')}
            suffix="€"
            keyboardType="decimal-pad"
          />
          <FormTextField control={control} name="rcsCity" label={t('rcsCity')} autoCapitalize="words" />
        </>
      )}
      <SectionTitle>{t('contactSection')}</SectionTitle>
      <FormTextField control={control} name="phone" label={t('phone')} keyboardType="phone-pad" autoComplete="tel" />
      <FormTextField
        control={control}
        name="email"
        label={t('email')}
        help={t('emailHelp')}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </CompanyFormPage>
  );
}
