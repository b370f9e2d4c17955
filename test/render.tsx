import {
  CommonActions,
  NavigationContainerRefContext,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { act, render, waitFor } from '@testing-library/react-native';
import { createRef, use, useImperativeHandle, type PropsWithChildren, type ReactElement, type Ref } from 'react';

import { AppContent, AppProviders } from '@/App';
import type { RootStackParamList } from '@/navigation/routes';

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
