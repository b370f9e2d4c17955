import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Client } from '@/api/types';
import { Icon, type IconName } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTheme } from '@/hooks/useTheme';
import { formatPhoneNumber } from '@/lib/phone';

import { isContactMissing, type DeliveryChannel } from './channels';

interface ChannelListProps {
  client: Client;
  /** The channel whose send is in progress. */
  pendingChannel: DeliveryChannel | null;
  onSelect: (channel: DeliveryChannel) => void;
}

export function ChannelList({ client, pendingChannel, onSelect }: ChannelListProps) {
  const { t } = useTranslation(['sending', 'common']);
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const rows: { channel: DeliveryChannel; icon: IconName; subtitle: string }[] = [
    {
      channel: 'sms',
      icon: 'message-square',
      subtitle: client.phone ? formatPhoneNumber(client.phone) : t('channels.sms.missingContact'),
    },
    { channel: 'email', icon: 'mail', subtitle: client.email ?? t('channels.email.missingContact') },
    {
      channel: 'share',
      icon: 'message-circle',
      subtitle: isOnline ? t('channels.share.detail') : t('common:states.pendingConnection'),
    },
  ];

  return (
    <ListGroup>
      {rows.map(({ channel, icon, subtitle }) => (
        <ListItem
          key={channel}
          icon={icon}
          title={t(`channels.${channel}.name`)}
          subtitle={subtitle}
          accessibilityLabel={`${t(`channels.${channel}.name`)}, ${subtitle}`}
          chevron={false}
          trailing={
            channel === pendingChannel ? (
              <ActivityIndicator color={colors.accent} aria-label={t('common:states.loading')} />
            ) : (
              <Icon name={isContactMissing(client, channel) ? 'plus' : 'send'} tone="accent" />
            )
          }
          disabled={pendingChannel !== null || (channel === 'share' && !isOnline)}
          onPress={() => onSelect(channel)}
        />
      ))}
    </ListGroup>
  );
}
