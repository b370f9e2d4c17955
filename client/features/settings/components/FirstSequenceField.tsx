import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormFields';

interface FirstSequenceFieldProps {
  name: 'firstQuoteSequence' | 'firstInvoiceSequence';
  editable: boolean;
}

export function FirstSequenceField({ name, editable }: FirstSequenceFieldProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'numbering' });
  const { control } = useFormContext();

  return (
    <FormTextField
      control={control}
      name={name}
      label={t(name)}
      help={t(editable ? 'editableHelp' : 'lockedHelp')}
      editable={editable}
      keyboardType="number-pad"
    />
  );
}
