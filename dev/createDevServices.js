import { createDeviceServices } from '../src/services/createDeviceServices';
import { createFakeClock } from './fakes/clock';
import { createFakeLocation } from './fakes/location';

/** The device's services, with the fakes that `options` ask for. */
export function createDevServices(options) {
  const services = createDeviceServices();
  if (options.now) services.clock = createFakeClock(options.now, services.clock);
  if (options.location) services.location = createFakeLocation(options.location);
  return services;
}
