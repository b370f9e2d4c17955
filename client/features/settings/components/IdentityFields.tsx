import { useEffect, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormCheckbox, FormChoicePills, FormTextField } from '@/components/FormFields';

import { needsVatNumber, type IdentityValues } from '../companySchemas';
import { useVatNumberProposal } from '../queries';

const LEGAL_FORMS = ['micro', 'EI', 'EURL', 'SARL', 'SASU', 'SAS', 'SA', 'SNC', 'SCOP'] as const;

/** Fills the VAT number from the SIRET, unless the user has typed another one. */
function useVatNumberAutofill(): void {
  const { control, getValues, setValue } = useFormContext<IdentityValues>();
  const proposal = useVatNumberProposal(useWatch({ control, name: 'siret' }));
  const previousProposalRef = useRef('');

  useEffect(() => {
    if (proposal) {
      if (['', previousProposalRef.current].includes(getValues('vatNumber'))) {
        setValue('vatNumber', proposal, { shouldValidate: true });
      }
      previousProposalRef.current = proposal;
    }
  }, [proposal, getValues, setValue]);
}

export function IdentityFields() {
  const { t } = useTranslation('settings');
  const { control } = useFormContext<IdentityValues>();
  const [siretPending, vatExempt] = useWatch({ control, name: ['siretPending', 'vatExempt'] });
  useVatNumberAutofill();

  return (
    <>
      <FormChoicePills
        control={control}
        name="legalForm"
        label={t('identity.legalForm')}
        options={LEGAL_FORMS.map((value) => ({
          value,
          label: value === 'micro' ? t('identity.microEnterprise') : value,
        }))}
      />
      <View>
        {!siretPending && (
          <FormTextField
            control={control}
            name="siret"
            label={t('identity.siret')}
            placeholder={t('identity.siretPlaceholder')}
            keyboardType="number-pad"
          />
        )}
        <FormCheckbox control={control} name="siretPending" label={t('identity.siretPending')} />
      </View>
      <FormTextField
        control={control}
        name="address"
        label={t('identity.address')}
        placeholder={t('identity.addressPlaceholder')}
        autoComplete="street-address"
        multiline
      />
      <FormChoicePills
        control={control}
        name="vatExempt"
        label={t('identity.vatQuestion')}
        help={vatExempt ? t('identity.vatExemptHelp') : undefined}
        options={[
          { value: false, label: t('identity.yes') },
          { value: true, label: t('identity.no') },
        ]}
      />
      {needsVatNumber({ vatExempt, siretPending }) && (
        <FormTextField
          control={control}
          name="vatNumber"
          label={t('identity.vatNumber')}
          help={t('identity.vatNumberHelp')}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
    </>
  );
}
