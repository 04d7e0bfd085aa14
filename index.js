import './src/polyfills';

import { registerRootComponent } from 'expo';

import { storeBilling } from './modules/store-billing';
import { App } from './src/App';
import { createBilling } from './src/services/billing';
import { createDeviceServices } from './src/services/createDeviceServices';

const services = createDeviceServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL });
services.billing = createBilling({ ...services, storeBilling });

registerRootComponent(function Root() {
  return <App services={services} />;
});
