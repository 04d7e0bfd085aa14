import { AppState, Platform } from 'react-native';

import { createDeviceMotion } from './createDeviceMotion';

jest.mock('expo-sensors', () => require('../../../dev/fakes/motion').createFakeSensors());

const { getListenerCount } = jest.requireMock('expo-sensors');

const startSensors = (onAttitude = () => {}) =>
  createDeviceMotion().subscribe({ onAttitude, onField() {} });

function resumeApp() {
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  AppState.addEventListener.mockClear();
});

afterEach(() => jest.useRealTimers());

test('a resume after the sensors were stopped adds one listener and removes it', () => {
  const stopSensors = startSensors();
  stopSensors();
  resumeApp();
  expect(getListenerCount()).toBe(1);
  jest.advanceTimersByTime(100);
  expect(getListenerCount()).toBe(0);
});

test('a resume does not interrupt a subscription', () => {
  const onAttitude = jest.fn();
  const stopSensors = startSensors(onAttitude);
  resumeApp();
  jest.advanceTimersByTime(100);
  stopSensors();
  expect(onAttitude).toHaveBeenCalledTimes(10);
});

test('a resume before the first subscription starts no sensor', () => {
  createDeviceMotion();
  resumeApp();
  expect(getListenerCount()).toBe(0);
});
