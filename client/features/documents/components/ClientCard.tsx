import type { Client } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { joinTextLines } from '@/lib/text';

interface ClientCardProps {
  client: Pick<Client, 'name' | 'address'>;
  onPress?: () => void;
}

export function ClientCard({ client, onPress }: ClientCardProps) {
  return (
    <ListGroup>
      <ListItem
        title={client.name}
        subtitle={joinTextLines(client.address)}
        leading={<Avatar name={client.name} />}
        onPress={onPress}
      />
    </ListGroup>
  );
}
