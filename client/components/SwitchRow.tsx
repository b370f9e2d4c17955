import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { SpringPressable } from '@/components/SpringPressable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const THUMB_TRAVEL = 20;

export interface SwitchRowProps {
  label: string;
  help?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SwitchRow({ label, help, value, onChange, disabled, style }: SwitchRowProps) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <SpringPressable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={help}
      disabled={disabled}
      pressedScale={1}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {help ? (
          <AppText variant="small" tone="secondary">
            {help}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.borderStrong }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.onPrimary }, thumbStyle]} />
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
  text: { flex: 1 },
  track: { padding: 2, borderRadius: radii.pill },
  thumb: { width: 27, height: 27, marginRight: THUMB_TRAVEL, borderRadius: radii.pill },
});
