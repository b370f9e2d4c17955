import { StatusBar } from 'expo-status-bar';

import { ServicesProvider, type Services } from '@/services';

type AppProps = { services: Services };

export function App({ services }: AppProps) {
  return (
    <ServicesProvider services={services}>
      <StatusBar />
    </ServicesProvider>
  );
}
