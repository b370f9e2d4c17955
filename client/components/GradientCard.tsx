import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface GradientCardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Text, icons and buttons inside it take the `onPrimary` tone or variant. */
export function GradientCard({ children, style }: GradientCardProps) {
  const { colors, shadows } = useTheme();

  return (
    <LinearGradient
      colors={[colors.primary, colors.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, { boxShadow: shadows.primary }, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg, borderRadius: radii.card },
});
