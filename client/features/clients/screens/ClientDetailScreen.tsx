import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errorMessages';
import type { Client } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { StackPage } from '@/components/StackPage';
import { useEntitledAction } from '@/features/billing/useEntitledAction';
import type { RootScreenProps } from '@/navigation/routes';
import { useRejectedSave } from '@/sync/useRejectedSave';

import { ClientHistoryList } from '../components/ClientHistoryList';
import { ClientProfileCard } from '../components/ClientProfileCard';
import { ContactDetails } from '../components/ContactDetails';
import { MissingClientPage } from '../components/MissingClientPage';
import { useClient } from '../queries';
import { useConfirmClientDeletion } from '../useConfirmClientDeletion';

export function ClientDetailScreen({ route }: RootScreenProps<'ClientDetail'>) {
  const result = useClient(route.params.clientId);

  return result.data ? <ClientPage client={result.data} /> : <MissingClientPage result={result} />;
}

function ClientPage({ client }: { client: Client }) {
  const { t } = useTranslation('clients');
  const navigation = useNavigation();
  const runEntitledAction = useEntitledAction();
  const rejectedSave = useRejectedSave(client.id);
  const confirmDeletion = useConfirmClientDeletion(client);
  const openForm = () => navigation.navigate('ClientForm', { clientId: client.id });
  const openDictation = () => runEntitledAction(() => navigation.navigate('Dictation', { clientId: client.id }));

  return (
    <StackPage
      title={t('detail.title')}
      scrollable={false}
      rightAction={
        <>
          <IconButton icon="trash-2" iconSize={20} label={t('deletion.action')} onPress={confirmDeletion} />
          <IconButton icon="edit-2" iconSize={20} label={t('detail.edit')} onPress={openForm} />
        </>
      }
      footer={<Button icon="mic" label={t('detail.dictate')} onPress={openDictation} />}
    >
      <ClientHistoryList
        clientId={client.id}
        header={
          <>
            {rejectedSave && (
              <Banner
                tone="danger"
                title={t('rejection.title')}
                message={getErrorMessage(rejectedSave.failure)}
                action={{ label: t('rejection.fix'), onPress: openForm }}
              />
            )}
            <ClientProfileCard client={client} />
            <ContactDetails client={client} onEdit={openForm} />
          </>
        }
      />
    </StackPage>
  );
}
