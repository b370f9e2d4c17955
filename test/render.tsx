import {
  CommonActions,
  NavigationContainerRefContext,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { act, render, renderHook, waitFor } from '@testing-library/react-native';
import { createRef, use, useImperativeHandle, type PropsWithChildren, type ReactElement, type Ref } from 'react';

import { getCompanyQuery } from '@/api/queries';
import { AppContent, AppProviders } from '@/App';
import type { RootStackParamList } from '@/navigation/routes';
import { useApi, useSession } from '@/session';

import { createTestServices, type TestServices } from './services';

type Navigation = NavigationContainerRef<ParamListBase> | undefined;

/** Renders a component that needs no account, inside the app's providers. */
export async function renderWithServices(element: ReactElement, services = createTestServices()) {
  function Providers({ children }: PropsWithChildren) {
    return <AppProviders services={services}>{children}</AppProviders>;
  }

  return { ...(await render(element, { wrapper: Providers })), services };
}

function AppContentWithNavigation({ ref }: { ref: Ref<Navigation> }) {
  const navigation = use(NavigationContainerRefContext);
  useImperativeHandle(ref, () => navigation);
  return <AppContent />;
}

/** Renders the whole app for the services of `setUpAccount`, and opens a route. A tab is `'Tabs', { screen }`. */
export async function renderScreen<Name extends keyof RootStackParamList>(
  services: TestServices,
  name: Name,
  params?: RootStackParamList[Name],
) {
  const navigationRef = createRef<Navigation>();
  await renderWithServices(<AppContentWithNavigation ref={navigationRef} />, services);
  await waitFor(() => expect(navigationRef.current?.isReady()).toBe(true));
  await act(() => navigationRef.current?.dispatch(CommonActions.navigate(name, params)));
  return { getCurrentRoute: () => navigationRef.current?.getCurrentRoute() };
}

function CompanyGuard({ children }: PropsWithChildren) {
  return useQuery(getCompanyQuery(useApi())).data ? children : null;
}

function AccountGuard({ children }: PropsWithChildren) {
  return useSession().account ? <CompanyGuard>{children}</CompanyGuard> : null;
}

/** Renders a component that needs an account, beside the app's screens, for the services of `setUpAccount`. */
export async function renderSignedIn(element: ReactElement, services: TestServices): Promise<void> {
  await renderWithServices(
    <>
      <AppContent />
      <AccountGuard>{element}</AccountGuard>
    </>,
    services,
  );
}

/** Renders a hook that needs a signed-in account, without any screen. */
export async function renderAccountHook<Result>(services: TestServices, useResult: () => Result) {
  function Providers({ children }: PropsWithChildren) {
    return (
      <AppProviders services={services}>
        <AccountGuard>{children}</AccountGuard>
      </AppProviders>
    );
  }

  const view = await renderHook(useResult, { wrapper: Providers });
  await waitFor(() => expect(view.result.current).not.toBeNull());
  return view;
}
