import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Chip } from '@/components/Chip';
import { spacing } from '@/constants/theme';
import { useEntitledAction } from '@/features/billing/useEntitledAction';
import { useClients } from '@/features/clients/queries';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PermissionStatus } from '@/services';

import { DictationGuide } from '../components/DictationGuide';
import { DictationPage } from '../components/DictationPage';
import { IdleControls, type IconAction } from '../components/IdleControls';

interface IdlePageProps {
  clientId?: string;
  permission: PermissionStatus | null;
  /** Rejects when the microphone is unavailable. */
  onRecord: () => Promise<void>;
  onType: () => void;
  blankQuoteAction?: IconAction;
}

export function IdlePage({ clientId, permission, onRecord, onType, blankQuoteAction }: IdlePageProps) {
  const { t } = useTranslation('dictation');
  const runEntitledAction = useEntitledAction();
  const isOnline = useIsOnline();
  const client = useClients().data?.find(({ id }) => id === clientId);
  const [microphoneState, setMicrophoneState] = useState<'closed' | 'opening' | 'unavailable'>('closed');

  function startRecording() {
    setMicrophoneState('opening');
    onRecord().catch(() => setMicrophoneState('unavailable'));
  }

  return (
    <DictationPage scrollable={false}>
      <ScrollView contentContainerStyle={styles.content}>
        {microphoneState === 'unavailable' && (
          <Banner
            tone="danger"
            icon="mic-off"
            title={t('microphone.unavailableTitle')}
            message={t('microphone.unavailableMessage')}
          />
        )}
        {!isOnline && <Banner tone="neutral" icon="wifi-off" message={t('idle.offline')} />}
        {client && <Chip tone="accent" icon="user" label={client.name} />}
        <DictationGuide hasClient={client !== undefined} />
      </ScrollView>
      <IdleControls
        hint={t(permission === 'undetermined' ? 'microphone.prompt' : 'idle.hint')}
        busy={permission !== 'granted' || microphoneState === 'opening'}
        onRecord={() => runEntitledAction(startRecording)}
        onType={onType}
        blankQuoteAction={blankQuoteAction}
      />
    </DictationPage>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
});
