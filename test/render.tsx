import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { AppProviders } from '@/App';

import { createTestServices } from './services';

/** Renders a component that needs no account, inside the app's providers. */
export async function renderWithServices(element: ReactElement, services = createTestServices()) {
  function Providers({ children }: PropsWithChildren) {
    return <AppProviders services={services}>{children}</AppProviders>;
  }

  return { ...(await render(element, { wrapper: Providers })), services };
}
