import type { DataResult } from '@/api/dataResult';
import { getErrorMessage } from '@/api/errorMessages';
import { ErrorState } from '@/components/ErrorState';
import { OfflineState } from '@/components/OfflineState';
import { SkeletonList } from '@/components/Skeleton';

interface DataPlaceholderProps {
  result: DataResult<unknown>;
}

/** The loading, offline or error state of `result`. It renders nothing once there is data. */
export function DataPlaceholder({ result }: DataPlaceholderProps) {
  switch (result.status) {
    case 'loading':
      return <SkeletonList />;
    case 'offline':
      return <OfflineState onRetry={result.refetch} />;
    case 'error':
      return <ErrorState message={getErrorMessage(result.error)} onRetry={result.refetch} />;
    case 'ready':
      return null;
  }
}
