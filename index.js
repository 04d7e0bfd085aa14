import './src/polyfills';

import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createDeviceServices } from './src/services/createDeviceServices';

const services = createDeviceServices();

registerRootComponent(function Root() {
  return <App services={services} />;
});
