import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { ButtonAction } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { SpringPressable } from '@/components/SpringPressable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const DEFAULT_ICONS = {
  info: 'info',
  neutral: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
} as const;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  action?: ButtonAction;
  onDismiss?: () => void;
}

export function Banner({ message, title, tone = 'info', icon = DEFAULT_ICONS[tone], action, onDismiss }: BannerProps) {
  const { t } = useTranslation();
  const { surface, text: color } = useTheme().tones[tone === 'info' ? 'accent' : tone];

  return (
    <View style={[styles.banner, { backgroundColor: surface }]}>
      <Icon name={icon} color={color} />
      <View style={styles.body}>
        <View accessible role={tone === 'danger' ? 'alert' : undefined} aria-live="polite">
          {title ? (
            <AppText variant="smallStrong" style={{ color }}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="small" style={{ color }}>
            {message}
          </AppText>
        </View>
        {action && (
          <SpringPressable
            onPress={action.onPress}
            aria-label={action.label}
            aria-busy={action.loading}
            disabled={action.loading}
            style={styles.action}
          >
            <AppText variant="smallStrong" style={[styles.actionLabel, { color }]}>
              {action.label}
            </AppText>
            {action.loading ? (
              <ActivityIndicator color={color} aria-hidden />
            ) : (
              <Icon name={action.icon ?? 'arrow-right'} size={16} color={color} />
            )}
          </SpringPressable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="x"
          iconSize={18}
          tone="secondary"
          label={t('actions.close')}
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.tile,
  },
  body: { flex: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  actionLabel: { flexShrink: 1 },
  dismissButton: { margin: -spacing.md },
});
