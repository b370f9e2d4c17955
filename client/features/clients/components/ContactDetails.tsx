import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Client } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { SpringPressable } from '@/components/SpringPressable';
import { sizes, spacing } from '@/constants/theme';
import { formatPhoneNumber } from '@/lib/phone';
import { joinTextLines } from '@/lib/text';

interface ContactDetailsProps {
  client: Client;
  onEdit: () => void;
}

export function ContactDetails({ client, onEdit }: ContactDetailsProps) {
  const { t } = useTranslation('clients');
  const details = [
    { field: 'phone', icon: 'phone', text: formatPhoneNumber(client.phone ?? '') },
    { field: 'email', icon: 'mail', text: client.email },
    { field: 'address', icon: 'map-pin', text: joinTextLines(client.address) },
  ] as const;

  return (
    <ListGroup>
      {details.map(({ field, icon, text }) =>
        text ? (
          <DetailRow key={field} icon={icon} text={text} />
        ) : (
          <SpringPressable key={field} onPress={onEdit} style={styles.row}>
            <Icon name="plus" size={18} tone="accent" />
            <AppText variant="smallStrong" tone="accent" style={styles.text}>
              {t(`detail.add.${field}`)}
            </AppText>
          </SpringPressable>
        ),
      )}
      {client.siren ? <DetailRow icon="briefcase" text={t('detail.siren', { value: client.siren })} /> : null}
      {client.vatNumber ? <DetailRow icon="hash" text={t('detail.vatNumber', { value: client.vatNumber })} /> : null}
    </ListGroup>
  );
}

function DetailRow({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} tone="secondary" />
      <AppText variant="small" selectable style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
