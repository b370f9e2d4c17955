import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ConfirmDialog';
import { triggerHaptic } from '@/lib/haptics';
import { useAccount } from '@/session';
import type { DictationTarget } from '@/sync/dictationCommands';

import { startRecordingSession, type AutoStopReason, type RecordingSession } from './recordingSession';

/** Binds a recording to the calling screen: unmounting releases the microphone and keeps the audio. */
export function useRecordingSession(onStart: (dictationId: string) => void) {
  const { t } = useTranslation('dictation', { keyPrefix: 'autoStop' });
  const navigation = useNavigation();
  const account = useAccount();
  const confirm = useConfirm();
  const [session, setSession] = useState<RecordingSession | null>(null);

  useEffect(() => () => void session?.detachRecording(), [session]);

  // A toast would expire while the user is on a call, or still speaking without looking at the screen.
  function reportAutoStop(reason: AutoStopReason) {
    triggerHaptic('medium');
    void confirm({ title: t(reason), message: t('message'), confirmLabel: t('confirm'), cancelLabel: null });
  }

  /** Rejects when the microphone is unavailable. */
  async function startRecording(target: DictationTarget): Promise<void> {
    const newSession = await startRecordingSession(account, target, reportAutoStop);
    if (navigation.isFocused()) {
      setSession(newSession);
      onStart(newSession.dictationId);
    } else {
      // The screen was closed while the microphone was opening.
      await newSession.discardRecording();
    }
  }

  return { session, startRecording };
}
