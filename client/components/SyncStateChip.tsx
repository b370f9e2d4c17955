import { getErrorMessage } from '@/api/errorMessages';
import { Chip } from '@/components/Chip';
import { PendingConnectionChip } from '@/components/PendingConnectionChip';
import type { SyncState } from '@/sync/syncState';

interface SyncStateChipProps {
  syncState: SyncState;
}

/** Tells why a record has not reached the server. It renders nothing while the sync proceeds normally. */
export function SyncStateChip({ syncState }: SyncStateChipProps) {
  switch (syncState.status) {
    case 'waiting':
      return <PendingConnectionChip />;
    case 'rejected':
      return <Chip tone="danger" icon="alert-circle" label={getErrorMessage(syncState.failure)} />;
    default:
      return null;
  }
}
