import { NavigationContainer } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/errorMessages';
import { getCompanyQuery } from '@/api/queries';
import { DesignSystemProvider } from '@/components/DesignSystemProvider';
import { ErrorState } from '@/components/ErrorState';
import { OfflineState } from '@/components/OfflineState';
import { usePurchaseListener } from '@/features/billing/purchases';
import { usePushNotifications } from '@/features/notifications/usePushNotifications';
import { RootNavigator } from '@/navigation/RootNavigator';
import { useNavigationTheme } from '@/navigation/useNavigationTheme';
import { ServicesProvider, type Services } from '@/services';
import { SessionProvider, useApi, useSession } from '@/session';
import { useOfflinePrefetch } from '@/sync/useOfflinePrefetch';
import { useSyncNotices } from '@/sync/useSyncNotices';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  return (
    <AppProviders services={services}>
      <AppContent />
    </AppProviders>
  );
}

export function AppProviders({ services, children }: PropsWithChildren<AppProps>) {
  const navigationTheme = useNavigationTheme();

  return (
    <ServicesProvider services={services}>
      <SessionProvider>
        <NavigationContainer theme={navigationTheme}>
          <DesignSystemProvider>{children}</DesignSystemProvider>
        </NavigationContainer>
      </SessionProvider>
    </ServicesProvider>
  );
}

export function AppContent() {
  const { t } = useTranslation('errors');
  const { status, restoreSession } = useSession();

  switch (status) {
    case 'loading':
      return <LoadingIndicator />;
    case 'failed':
      return <ErrorState message={t('storageUnreadable')} onRetry={restoreSession} />;
    case 'signedOut':
    case 'expired':
      return <RootNavigator stage="signedOut" />;
    case 'signedIn':
      return <SignedInContent />;
  }
}

function SignedInContent() {
  const { data: company, error, isPaused, refetch } = useQuery(getCompanyQuery(useApi()));

  if (company !== undefined) {
    return (
      <>
        <RootNavigator stage={company ? 'ready' : 'onboarding'} />
        {company && <SyncEffects />}
      </>
    );
  }
  if (isPaused) {
    return <OfflineState />;
  }
  return error ? <ErrorState message={getErrorMessage(error)} onRetry={() => refetch()} /> : <LoadingIndicator />;
}

function SyncEffects() {
  useOfflinePrefetch();
  useSyncNotices();
  usePurchaseListener();
  usePushNotifications();
  return null;
}

function LoadingIndicator() {
  const { t } = useTranslation();

  return <ActivityIndicator size="large" aria-label={t('states.loading')} style={StyleSheet.absoluteFill} />;
}
