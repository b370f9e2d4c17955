import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { ChooserHost } from './ChooserHost';
import { createDevServices } from './services';

const services = createDevServices();

registerRootComponent(() => (
  <>
    <App services={services} />
    <ChooserHost />
  </>
));
