import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SpringPressable } from '@/components/SpringPressable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export const PILL_INSET = 3;

interface PillProps {
  label: string;
  count?: number;
  accessibilityLabel?: string;
  selected: boolean;
  onPress: () => void;
  /** Shares the free width of the row, so the pill needs less padding. */
  grow?: boolean;
}

/** The radio button of `FilterPills` and `ChoicePills`. Its touch target includes the gap around the outline. */
export function Pill({ label, count, accessibilityLabel, selected, onPress, grow }: PillProps) {
  const { colors } = useTheme();
  const outlineColors = selected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.borderStrong };

  return (
    <SpringPressable
      role="radio"
      aria-checked={selected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.target, grow && styles.growingTarget]}
    >
      <View style={[styles.outline, outlineColors, { paddingHorizontal: grow ? spacing.sm : spacing.lg }]}>
        <AppText variant="smallStrong" tone={selected ? 'onPrimary' : 'default'} align="center">
          {label}
          {count !== undefined && (
            <AppText variant="small" tone={selected ? 'onPrimary' : 'secondary'}>{` ${count}`}</AppText>
          )}
        </AppText>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, padding: PILL_INSET },
  growingTarget: { flexGrow: 1, maxWidth: '100%' },
  outline: {
    minHeight: sizes.touchTarget - 2 * PILL_INSET,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
});
