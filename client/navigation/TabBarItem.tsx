import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { TabParamList } from '@/navigation/routes';

const MAX_BADGE_COUNT = 9;

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Quotes: 'file-text',
  Invoices: 'credit-card',
  Clients: 'users',
  Library: 'book-open',
  Settings: 'settings',
};

interface TabBarItemProps {
  routeName: keyof TabParamList;
  selected: boolean;
  badgeCount: number;
  onPress: () => void;
}

export function TabBarItem({ routeName, selected, badgeCount, onPress }: TabBarItemProps) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const label = t(`tabs.${routeName}`);
  const tone = selected ? 'accent' : 'secondary';

  return (
    <SpringPressable
      role="tab"
      aria-selected={selected}
      aria-label={badgeCount > 0 ? t('tabs.labelWithBadge', { label, count: badgeCount }) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.item}
    >
      <View style={styles.icon}>
        {selected && <View style={[styles.indicator, { backgroundColor: tones.accent.fill }]} />}
        <Icon name={TAB_ICONS[routeName]} size={22} tone={tone} />
        {badgeCount > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.destructive }]}>
            <AppText variant="captionStrong" tone="onPrimary" allowFontScaling={false}>
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="tabLabel" tone={tone} allowFontScaling={false}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  // Widths start from the content, because "Bibliothèque" is wider than one fifth of a 320-point screen.
  item: { flexGrow: 1, minWidth: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
  icon: { width: 48, height: 32, alignItems: 'center', justifyContent: 'center' },
  indicator: { position: 'absolute', inset: 0, borderRadius: radii.pill },
  badge: {
    position: 'absolute',
    top: -2,
    left: 28,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
});
