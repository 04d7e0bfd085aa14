import './src/polyfills';

import { registerRootComponent } from 'expo';
import { SystemBars } from 'react-native-edge-to-edge';

import { storeBilling } from './modules/store-billing';
import { App } from './src/App';
import { createBilling } from './src/services/billing';
import { createDeviceServices } from './src/services/createDeviceServices';

const services = createDeviceServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL });
services.billing = createBilling({ ...services, storeBilling });
services.SystemBars = SystemBars;

registerRootComponent(function Root() {
  return <App services={services} />;
});
