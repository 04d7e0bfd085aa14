import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { createDeviceLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2, High: 4 },
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  hasServicesEnabledAsync: jest.fn(async () => true),
  getCurrentPositionAsync: jest.fn(),
}));

const { requestPosition } = createDeviceLocation();

afterEach(() => jest.useRealTimers());

test('a fix without an altitude is at sea level', async () => {
  const coords = { latitude: 51.18, longitude: -1.83, altitude: null };
  Location.getCurrentPositionAsync.mockResolvedValueOnce({ coords });
  expect((await requestPosition()).position).toEqual({ lat: 51.18, lon: -1.83, elevationM: 0 });
});

test.each([
  [true, 'denied'],
  [false, 'blocked'],
])('a refusal with canAskAgain %p is %p', async (canAskAgain, status) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain });
  expect(await requestPosition()).toEqual({ status });
});

test('Android requests high accuracy, so that GPS works without a network', async () => {
  await requestPosition();
  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith({
    accuracy: Platform.select({ android: Location.Accuracy.High, ios: Location.Accuracy.Low }),
    mayShowUserSettingsDialog: false,
  });
});

test('the settings dialog is allowed while location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  await requestPosition();
  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: true }),
  );
});

test('a failed fix is unavailable', async () => {
  Location.getCurrentPositionAsync.mockRejectedValueOnce(new Error('location services are off'));
  expect(await requestPosition()).toEqual({ status: 'unavailable' });
});

test('a fix that never arrives times out after 15 s', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
  const request = requestPosition();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await request).toEqual({ status: 'timeout' });
});
