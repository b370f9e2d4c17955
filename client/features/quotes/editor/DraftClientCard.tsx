import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { ClientCard } from '@/features/documents/components/ClientCard';

import type { QuoteView } from '../queries';

interface DraftClientCardProps {
  quote: QuoteView;
  onPress?: () => void;
}

export function DraftClientCard({ quote, onPress }: DraftClientCardProps) {
  const { t } = useTranslation('editor');
  const { dictatedClientName } = quote.draft;

  if (quote.client) {
    return <ClientCard client={quote.client} onPress={onPress} />;
  }
  return (
    <ListGroup>
      <ListItem
        title={t('client.choose')}
        subtitle={dictatedClientName ? t('client.dictated', { name: dictatedClientName }) : t('client.required')}
        leading={<IconTile icon="user-plus" round />}
        onPress={onPress}
      />
    </ListGroup>
  );
}
