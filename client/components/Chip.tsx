import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { radii, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, tone = 'neutral', icon, style }: ChipProps) {
  const { fill, text } = useTheme().tones[tone];

  return (
    <View style={[styles.container, style]}>
      <View style={[styles.chip, { backgroundColor: fill }]}>
        {icon && <Icon name={icon} size={13} color={text} />}
        <AppText variant="captionStrong" maxFontSizeMultiplier={1.5} style={[styles.label, { color: text }]}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row keeps the chip at its content width while the parent's alignment still applies.
  container: { flexDirection: 'row', maxWidth: '100%' },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
