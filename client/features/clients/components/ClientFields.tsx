import { useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { FormChoicePills, FormTextField } from '@/components/FormFields';

import type { ClientFormOutput, ClientFormValues } from '../clientSchema';

const CLIENT_KINDS = ['person', 'business'] as const;

interface ClientFieldsProps {
  control: Control<ClientFormValues, unknown, ClientFormOutput>;
}

/** The fields of `clientSchema`, preceded by the form's root error. */
export function ClientFields({ control }: ClientFieldsProps) {
  const { t } = useTranslation('clientForm');
  const kind = useWatch({ control, name: 'kind' });
  const rootError = useFormState({ control }).errors.root?.message;
  // Autofill would propose the details of the phone's owner, not those of the client.
  const inputProps = { control, autoComplete: 'off', autoCorrect: false } as const;

  return (
    <>
      {rootError ? <Banner tone="danger" message={rootError} /> : null}
      <FormChoicePills
        control={control}
        name="kind"
        label={t('kind')}
        options={CLIENT_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
      />
      <FormTextField {...inputProps} name="name" label={t(`name.${kind}`)} autoCapitalize="words" />
      <FormTextField {...inputProps} name="phone" label={t('phone')} keyboardType="phone-pad" />
      <FormTextField
        {...inputProps}
        name="email"
        label={t('email')}
        keyboardType="email-address"
        autoCapitalize="none"
      />
      <FormTextField {...inputProps} name="address" label={t('address')} multiline />
      {kind === 'business' && (
        <>
          <FormTextField {...inputProps} name="siren" label={t('siren')} keyboardType="number-pad" />
          <FormTextField
            {...inputProps}
            name="vatNumber"
            label={t('vatNumber')}
            help={t('vatNumberHelp')}
            autoCapitalize="characters"
          />
        </>
      )}
    </>
  );
}
