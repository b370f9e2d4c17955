import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ApiFailure } from '@/api/errors';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PendingConnectionChip } from '@/components/PendingConnectionChip';

import { DeleteDictationButton } from '../components/DeleteDictationButton';
import { DictationPage } from '../components/DictationPage';
import type { PendingDictationView } from '../queries';

function getWaitReason(failure: ApiFailure | null) {
  switch (failure?.code) {
    case 'network_error':
      return 'offline';
    case 'subscription_required':
      return 'subscription';
    case 'daily_limit_reached':
      return 'dailyLimit';
    default:
      return 'unavailable';
  }
}

interface WaitingPageProps {
  dictation: PendingDictationView;
  onDictateMore: () => void;
  onDiscard: () => void;
}

/** A dictation that the outbox resumes by itself, with the network, the server or a subscription. */
export function WaitingPage({ dictation, onDictateMore, onDiscard }: WaitingPageProps) {
  const { t } = useTranslation(['dictation', 'common', 'billing']);
  const navigation = useNavigation();
  const reason = getWaitReason(dictation.failure);

  return (
    <DictationPage
      rightAction={<DeleteDictationButton dictationId={dictation.id} onDiscard={onDiscard} />}
      footer={
        reason === 'subscription' ? (
          <Button label={t('billing:upgrade')} onPress={() => navigation.navigate('Paywall')} />
        ) : (
          <>
            <Button variant="outline" icon="mic" label={t('actions.dictateMore')} onPress={onDictateMore} />
            <Button label={t('common:actions.done')} onPress={navigation.goBack} />
          </>
        )
      }
    >
      <EmptyState icon="check" title={t('waiting.title')} message={t(`waiting.${reason}`)}>
        {reason === 'offline' && <PendingConnectionChip />}
      </EmptyState>
    </DictationPage>
  );
}
