import { useTranslation } from 'react-i18next';

import { useCompany } from '@/session';

import { getBankAccountValues, requiredBankAccountSchema } from '../companySchemas';
import { BankAccountFields } from './BankAccountFields';
import { CompanyFormSheet, type CompanySheetProps } from './CompanyFormSheet';

export function IbanSheet(props: CompanySheetProps) {
  const { t } = useTranslation('settings');
  const company = useCompany();

  return (
    <CompanyFormSheet
      title={t('payment.sheetTitle')}
      message={t('payment.sheetMessage')}
      schema={requiredBankAccountSchema}
      defaultValues={getBankAccountValues(company)}
      {...props}
    >
      <BankAccountFields />
    </CompanyFormSheet>
  );
}
