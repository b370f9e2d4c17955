import { useTranslation } from 'react-i18next';

import { useCompany } from '@/session';

import { getIdentityValues, requiredIdentitySchema } from '../companySchemas';
import { CompanyFormSheet, type CompanySheetProps } from './CompanyFormSheet';
import { IdentityFields } from './IdentityFields';

export function IdentitySheet(props: CompanySheetProps) {
  const { t } = useTranslation('settings');
  const company = useCompany();

  return (
    <CompanyFormSheet
      title={t('identity.sheetTitle')}
      message={t('identity.sheetMessage')}
      schema={requiredIdentitySchema}
      defaultValues={getIdentityValues(company)}
      {...props}
    >
      <IdentityFields />
    </CompanyFormSheet>
  );
}
