import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button, type ButtonAction } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { radii, spacing, type Tone } from '@/constants/theme';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useTheme } from '@/hooks/useTheme';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
  /** Rendered under the action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'accent', action, children }: EmptyStateProps) {
  const { tones } = useTheme();
  const isCompact = useIsCompactHeight();

  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View style={[styles.illustration, isCompact && styles.compactIllustration]}>
        <View style={[styles.outerCircle, { backgroundColor: tones[tone].fill }]} />
        <IconTile icon={icon} tone={tone} size={isCompact ? 68 : 100} iconSize={isCompact ? 28 : 40} round />
      </View>
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText tone="secondary" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  illustration: { width: 140, height: 140, alignItems: 'center', justifyContent: 'center', marginBottom: spacing.md },
  compactContainer: { paddingVertical: spacing.sm },
  compactIllustration: { width: 96, height: 96, marginBottom: spacing.xs },
  outerCircle: { position: 'absolute', inset: 0, borderRadius: radii.pill, opacity: 0.45 },
  message: { maxWidth: 320 },
  action: { marginTop: spacing.lg, paddingHorizontal: spacing.xxl },
});
