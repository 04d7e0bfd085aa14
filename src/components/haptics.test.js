import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { triggerSelectionHaptic } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

afterEach(() => jest.clearAllMocks());

test('Android plays the system tick instead of a timed vibration', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  triggerSelectionHaptic();
  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith('clock-tick');
  expect(Haptics.selectionAsync).not.toHaveBeenCalled();
});

test('iOS plays the selection feedback', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  triggerSelectionHaptic();
  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});
