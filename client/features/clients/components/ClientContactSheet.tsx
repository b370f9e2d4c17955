import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { setServerErrors } from '@/api/errorMessages';
import type { Client } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormFields';
import { Sheet } from '@/components/Sheet';

import { clientSchema, toClientFormValues } from '../clientSchema';
import { useClientCommands } from '../queries';

const KEYBOARD_TYPES = { phone: 'phone-pad', email: 'email-address' } as const;

interface ClientContactSheetProps {
  client: Client;
  field: 'phone' | 'email';
  /** Defaults to "Continuer". */
  submitLabel?: string;
  /** Called instead of `onClose` after a save. It must unmount the sheet. */
  onSaved: (client: Client) => void;
  onClose: () => void;
}

/** Asks for the phone number or the e-mail address that a message needs, and saves it on the client. */
export function ClientContactSheet({ client, field, submitLabel, onSaved, onClose }: ClientContactSheetProps) {
  const { t } = useTranslation(['clientForm', 'common']);
  const { saveClient } = useClientCommands();
  const schema = clientSchema.refine((values) => values[field], {
    path: [field],
    error: t('common:validation.required'),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: toClientFormValues(client) });
  const { errors, isDirty, isSubmitting } = form.formState;
  const hiddenError = Object.entries(errors).find(([name]) => name !== field)?.[1].message;
  const submitForm = form.handleSubmit((values) =>
    saveClient(values, client.id).then(onSaved, (error) => setServerErrors(form, error)),
  );

  return (
    <Sheet
      visible
      title={client.name}
      dirty={isDirty}
      onOpened={() => form.setFocus(field)}
      onClose={onClose}
      footer={
        <Button label={submitLabel ?? t('common:actions.continue')} loading={isSubmitting} onPress={submitForm} />
      }
    >
      {hiddenError ? <Banner tone="danger" message={hiddenError} /> : null}
      <FormTextField
        control={form.control}
        name={field}
        label={t(field)}
        help={t('contactHelp')}
        keyboardType={KEYBOARD_TYPES[field]}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
