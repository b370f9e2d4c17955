import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Client } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import { radii, spacing } from '@/constants/theme';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useTheme } from '@/hooks/useTheme';

interface ContactShortcutsProps {
  client: Client;
}

export function ContactShortcuts({ client }: ContactShortcutsProps) {
  const { t } = useTranslation('clients');
  const { tones } = useTheme();
  const openUrl = useOpenUrl();
  // Until it is synced, a phone number is stored as it was typed.
  const phone = client.phone?.replace(/\(0\)|[^\d+]/g, '');
  const email = client.email?.split('@').map(encodeURIComponent).join('@');
  const shortcuts = [
    { icon: 'phone', label: t('detail.call'), url: phone && `tel:${phone}` },
    { icon: 'message-square', label: t('detail.sms'), url: phone && `sms:${phone}` },
    { icon: 'mail', label: t('detail.email'), url: email && `mailto:${email}` },
  ] as const;

  return (
    <View style={styles.row}>
      {shortcuts.map(({ icon, label, url }) => {
        const { fill, text: color } = tones[url ? 'accent' : 'neutral'];
        return (
          <SpringPressable
            key={icon}
            aria-label={label}
            disabled={!url}
            onPress={() => url && openUrl(url)}
            style={[styles.shortcut, { backgroundColor: fill }]}
          >
            <Icon name={icon} color={color} />
            <AppText variant="captionStrong" maxFontSizeMultiplier={1.5} style={{ color }}>
              {label}
            </AppText>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  shortcut: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md, borderRadius: radii.tile },
});
