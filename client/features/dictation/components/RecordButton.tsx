import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';

interface RecordButtonProps {
  action: 'start' | 'stop';
  /** Ignores presses. */
  busy?: boolean;
  onPress: () => void;
}

export function RecordButton({ action, busy, onPress }: RecordButtonProps) {
  const { t } = useTranslation('dictation');
  const { colors, tones } = useTheme();
  const size = useIsCompactHeight() ? 64 : 88;
  const isStart = action === 'start';
  const backgroundColor = isStart ? colors.primary : colors.destructive;

  return (
    <SpringPressable
      aria-label={t(`actions.${action}`)}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      pressedScale={0.9}
      haptic="medium"
      style={[styles.ring, { backgroundColor: tones[isStart ? 'accent' : 'danger'].fill }]}
    >
      <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
        {isStart ? (
          <Icon name="mic" size={size * 0.42} tone="onPrimary" />
        ) : (
          <View style={[styles.stopIcon, { backgroundColor: colors.onPrimary }]} />
        )}
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 10, borderRadius: radii.pill },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  stopIcon: { width: '32%', height: '32%', borderRadius: 6 },
});
