import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation, type NavigationAction } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { setServerErrors } from '@/api/errorMessages';
import type { Client } from '@/api/types';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/ConfirmDialog';
import { StackPage } from '@/components/StackPage';
import { useToast } from '@/components/Toast';
import { spacing } from '@/constants/theme';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { RootScreenProps } from '@/navigation/routes';
import { useRejectedSave } from '@/sync/useRejectedSave';

import { clientSchema, toClientFormValues } from '../clientSchema';
import { ClientFields } from '../components/ClientFields';
import { MissingClientPage } from '../components/MissingClientPage';
import { useClient, useClientCommands } from '../queries';

export function ClientFormScreen({ route }: RootScreenProps<'ClientForm'>) {
  const clientId = route.params?.clientId;

  return clientId ? <ExistingClientForm clientId={clientId} /> : <ClientForm />;
}

function ExistingClientForm({ clientId }: { clientId: string }) {
  const result = useClient(clientId);

  return result.data ? <ClientForm key={clientId} client={result.data} /> : <MissingClientPage result={result} />;
}

function ClientForm({ client }: { client?: Client }) {
  const { t } = useTranslation(['clients', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { saveClient } = useClientCommands();
  const rejectedSave = useRejectedSave(client?.id);
  const form = useForm({ resolver: zodResolver(clientSchema), defaultValues: toClientFormValues(client) });
  const { getValues, setError, formState } = form;
  const { allowNavigation } = useUnsavedChangesGuard(formState.isDirty);

  const failure = rejectedSave?.failure;
  useEffect(() => {
    if (failure) {
      setServerErrors({ getValues, setError }, failure);
    }
  }, [failure, getValues, setError]);

  function leaveForm(action: NavigationAction) {
    allowNavigation();
    // The user may have left during a slow save.
    if (navigation.isFocused()) {
      navigation.dispatch(action);
    }
  }

  function handleSaved({ id }: Client) {
    leaveForm(client ? StackActions.pop() : StackActions.replace('ClientDetail', { clientId: id }));
    showToast({ message: t('form.saved'), tone: 'success' });
  }

  const submitForm = form.handleSubmit((values) =>
    saveClient(values, client?.id).then(handleSaved, (error) => setServerErrors(form, error)),
  );

  async function discardRejectedSave() {
    const isConfirmed = await confirm({
      title: t('common:discard.title'),
      message: t(rejectedSave?.isNew ? 'rejection.discardNew' : 'rejection.discardEdit'),
      confirmLabel: t('common:discard.confirm'),
      destructive: true,
    });
    if (isConfirmed) {
      leaveForm(rejectedSave?.isNew ? StackActions.popToTop() : StackActions.pop());
      rejectedSave?.discardChange();
    }
  }

  return (
    <StackPage
      title={t(client ? 'form.editTitle' : 'form.createTitle')}
      contentStyle={styles.content}
      footer={<Button label={t('common:actions.save')} loading={formState.isSubmitting} onPress={submitForm} />}
    >
      <ClientFields control={form.control} />
      {rejectedSave && (
        <Button variant="destructiveText" label={t('rejection.discard')} onPress={discardRejectedSave} />
      )}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
