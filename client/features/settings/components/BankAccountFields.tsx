import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormFields';

import type { BankAccountValues } from '../companySchemas';

export function BankAccountFields() {
  const { t } = useTranslation('settings');
  const { control, setFocus } = useFormContext<BankAccountValues>();

  return (
    <>
      <FormTextField
        control={control}
        name="iban"
        label={t('payment.iban')}
        placeholder={t('payment.ibanPlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('bic')}
      />
      <FormTextField
        control={control}
        name="bic"
        label={t('payment.bic')}
        help={t('payment.bicHelp')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}
