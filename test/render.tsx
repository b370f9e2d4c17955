import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { ServicesProvider } from '@/services';

import { createTestServices } from './services';

export async function renderWithServices(element: ReactElement, services = createTestServices()) {
  function Providers({ children }: { children: ReactNode }) {
    return <ServicesProvider services={services}>{children}</ServicesProvider>;
  }

  return { ...(await render(element, { wrapper: Providers })), services };
}
