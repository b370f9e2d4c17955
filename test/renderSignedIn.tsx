import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';

import { getCompanyQuery } from '@/api/queries';
import { AppContent } from '@/App';
import { useApi, useSession } from '@/session';

import { renderWithServices } from './render';
import type { TestServices } from './services';

function CompanyGate({ children }: PropsWithChildren) {
  return useQuery(getCompanyQuery(useApi())).data ? children : null;
}

function SessionGate({ children }: PropsWithChildren) {
  return useSession().account && <CompanyGate>{children}</CompanyGate>;
}

/** Renders a component that needs an account, beside the app's screens, for the services of `setUpAccount`. */
export async function renderSignedIn(element: ReactElement, services: TestServices): Promise<void> {
  await renderWithServices(
    <>
      <AppContent />
      <SessionGate>{element}</SessionGate>
    </>,
    services,
  );
}
