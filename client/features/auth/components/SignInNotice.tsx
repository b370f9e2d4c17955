import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errorMessages';
import { hasErrorCode, isApiFailure } from '@/api/errors';
import { Banner } from '@/components/Banner';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/session';

interface SignInNoticeProps {
  error: Error | null;
  onRetry: () => void;
}

/** Says why the last attempt failed, or why the user must sign in again. */
export function SignInNotice({ error, onRetry }: SignInNoticeProps) {
  const { t } = useTranslation(['common', 'auth', 'errors']);
  const { status } = useSession();
  const isOnline = useIsOnline();

  if (!isOnline || hasErrorCode(error, 'network_error')) {
    return (
      <Banner
        tone="warning"
        icon="wifi-off"
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
        action={error ? { label: t('actions.retry'), icon: 'refresh-cw', onPress: onRetry } : undefined}
      />
    );
  }
  if (error) {
    return <Banner tone="danger" message={isApiFailure(error) ? getErrorMessage(error) : t('auth:providerFailure')} />;
  }
  return status === 'expired' ? <Banner message={t('errors:codes.invalid_session')} /> : null;
}
