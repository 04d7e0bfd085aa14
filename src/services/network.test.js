import NetInfo from '@react-native-community/netinfo';

import { createDeviceNetwork } from './network';

test('disables the reachability requests to a third party', () => {
  createDeviceNetwork();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [false, true],
  [true, false],
  [null, false],
])('isConnected %s gives isOffline %s', async (isConnected, expected) => {
  NetInfo.refresh.mockResolvedValueOnce({ isConnected });

  expect(await createDeviceNetwork().isOffline()).toBe(expected);
});
