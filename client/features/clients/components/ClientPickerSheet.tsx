import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { setServerErrors } from '@/api/errorMessages';
import type { Client } from '@/api/types';
import { Button } from '@/components/Button';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';

import { clientSchema, toClientFormValues } from '../clientSchema';
import { useClientCommands } from '../queries';
import { ClientFields } from './ClientFields';
import { ClientPickerOptions } from './ClientPickerOptions';

interface ClientPickerSheetProps {
  selectedClient: Client | null;
  /** For example a dictated name. It also becomes the name of a new client. */
  initialSearch: string;
  /** Called instead of `onClose`, with an existing or a newly created client. */
  onSelect: (client: Client) => void;
  onClose: () => void;
}

/** Searches the clients or creates one. The sheet is open while the component is mounted. */
export function ClientPickerSheet({ selectedClient, initialSearch, onSelect, onClose }: ClientPickerSheetProps) {
  const { t } = useTranslation('clientForm');
  const { saveClient } = useClientCommands();
  const [search, setSearch] = useState(initialSearch);
  const [isCreating, setIsCreating] = useState(false);
  const form = useForm({ resolver: zodResolver(clientSchema), defaultValues: toClientFormValues() });
  const { isDirty, isSubmitting } = form.formState;

  function startCreation() {
    form.reset(toClientFormValues({ name: search.trim() }));
    setIsCreating(true);
  }

  const submitForm = form.handleSubmit((values) =>
    saveClient(values).then(onSelect, (error) => setServerErrors(form, error)),
  );

  return (
    <Sheet
      visible
      fullHeight
      title={t(isCreating ? 'picker.create' : 'picker.title')}
      dirty={isDirty}
      onClose={onClose}
      header={!isCreating && <SearchField value={search} onChangeText={setSearch} placeholder={t('picker.search')} />}
      footer={isCreating && <Button label={t('picker.submit')} loading={isSubmitting} onPress={submitForm} />}
    >
      {isCreating ? (
        <ClientFields control={form.control} />
      ) : (
        <ClientPickerOptions
          search={search.trim()}
          selectedClient={selectedClient}
          onSelect={onSelect}
          onCreate={startCreation}
        />
      )}
    </Sheet>
  );
}
