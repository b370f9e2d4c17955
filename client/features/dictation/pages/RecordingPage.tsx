import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { useConfirm } from '@/components/ConfirmDialog';
import { EmptyState } from '@/components/EmptyState';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

import { AnalysisPanel } from '../components/AnalysisPanel';
import { DictationPage } from '../components/DictationPage';
import { LiveQuote } from '../components/LiveQuote';
import { LiveTranscript } from '../components/LiveTranscript';
import { RecordingControls } from '../components/RecordingControls';
import type { RecordingSession } from '../recording/recordingSession';
import { AnalysisPage } from './AnalysisPage';

interface RecordingPageProps {
  session: RecordingSession;
  onDiscard: () => void;
}

/** Shows the recording, and keeps its live lines on screen during the analysis that follows. */
export function RecordingPage({ session, onDiscard }: RecordingPageProps) {
  const { t } = useTranslation(['dictation', 'common']);
  const confirm = useConfirm();
  const partialResult = useStore(session.store, (state) => state.partialResult);
  // A socket can stay open long after the phone has lost the network.
  const isOnline = useIsOnline();
  const isLive = useStore(session.store, (state) => state.isLive) && isOnline;
  const isStopped = useStore(session.store, (state) => state.isStopped);
  const notLiveNotice = { title: t('recording.notLiveTitle'), message: t('recording.notLiveMessage') };

  usePreventRemove(!isStopped, async () => {
    const isConfirmed = await confirm({
      title: t('recording.discardTitle'),
      message: t('recording.discardMessage'),
      confirmLabel: t('common:discard.confirm'),
      cancelLabel: t('recording.resume'),
      destructive: true,
    });
    if (isConfirmed) {
      await session.discardRecording();
      onDiscard();
    }
  });

  if (isStopped && !(isLive && partialResult)) {
    return <AnalysisPage />;
  }
  return (
    <DictationPage scrollable={false}>
      {isLive || partialResult ? (
        <View style={styles.content}>
          {isLive ? (
            <LiveTranscript transcript={partialResult?.transcript ?? ''} showCaret={!isStopped} />
          ) : (
            <Banner icon="mic" {...notLiveNotice} />
          )}
          <LiveQuote {...partialResult} />
        </View>
      ) : (
        <ScrollView contentContainerStyle={styles.notice}>
          <EmptyState icon="mic" {...notLiveNotice} />
        </ScrollView>
      )}
      {isStopped ? <AnalysisPanel /> : <RecordingControls session={session} />}
    </DictationPage>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  notice: { flexGrow: 1 },
});
