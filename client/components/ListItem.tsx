import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { SpringPressable } from '@/components/SpringPressable';
import { spacing, type Tone } from '@/constants/theme';

interface ListItemProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  iconTone?: Tone;
  /** Replaces the icon tile, for example with an `Avatar`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to `true` when `onPress` is set. */
  chevron?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function ListItem({
  title,
  subtitle,
  icon,
  iconTone,
  leading,
  trailing,
  onPress,
  chevron = onPress !== undefined,
  destructive,
  disabled,
  accessibilityLabel,
}: ListItemProps) {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={destructive ? 'danger' : iconTone} />)}
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText variant="bodyStrong" tone={destructive ? 'danger' : 'default'} numberOfLines={3}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="small" tone="secondary" numberOfLines={3}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {chevron && <Icon name="chevron-right" tone="secondary" />}
    </>
  );

  if (!onPress) {
    return <View style={styles.item}>{content}</View>;
  }
  return (
    <SpringPressable aria-label={accessibilityLabel} onPress={onPress} disabled={disabled} style={styles.item}>
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // The trailing element wraps under the text when it would leave the text less than its flexBasis.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 104 },
  trailing: { maxWidth: '100%' },
});
