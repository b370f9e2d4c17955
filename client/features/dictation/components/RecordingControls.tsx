import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { spacing } from '@/constants/theme';

import { MAX_RECORDING_SECONDS, type RecordingSession } from '../recording/recordingSession';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { ControlPanel } from './ControlPanel';
import { LevelMeter } from './LevelMeter';
import { RecordButton } from './RecordButton';

const COUNTDOWN_SECONDS = 20;
const METER_SIZES = { regular: { barCount: 36, height: 52 }, compact: { barCount: 18, height: 28 } };

function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

interface RecordingControlsProps {
  session: RecordingSession;
}

export function RecordingControls({ session }: RecordingControlsProps) {
  const { t } = useTranslation('dictation', { keyPrefix: 'recording' });
  const isCompact = useIsCompactHeight();
  const elapsedSeconds = useStore(session.store, (state) => state.elapsedSeconds);
  // A locked screen would interrupt the recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const meterSize = METER_SIZES[isCompact ? 'compact' : 'regular'];
  const remainingSeconds = MAX_RECORDING_SECONDS - elapsedSeconds;
  const isEnding = remainingSeconds <= COUNTDOWN_SECONDS;
  const elapsed = formatDuration(elapsedSeconds);
  const maximum = formatDuration(MAX_RECORDING_SECONDS);

  return (
    <ControlPanel>
      <View style={[styles.indicators, isCompact && styles.compactIndicators]}>
        <LevelMeter key={meterSize.barCount} store={session.store} {...meterSize} />
        <View accessible role="timer" aria-label={t('timer', { elapsed, maximum })} style={styles.timer}>
          <AppText variant={isCompact ? 'title' : 'amount'} tone={isEnding ? 'danger' : 'default'} tabular>
            {elapsed}
          </AppText>
          <AppText tone="secondary" maxFontSizeMultiplier={1.2}>
            / {maximum}
          </AppText>
        </View>
      </View>
      <RecordButton action="stop" onPress={session.stopRecording} />
      <AppText variant="small" tone={isEnding ? 'danger' : 'secondary'} align="center">
        {isEnding ? t('remaining', { count: remainingSeconds }) : t('hint')}
      </AppText>
    </ControlPanel>
  );
}

const styles = StyleSheet.create({
  indicators: { alignItems: 'center', gap: spacing.md },
  compactIndicators: { flexDirection: 'row' },
  timer: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
