import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useAnnouncement } from './useAnnouncement';

function listAnnouncements([firstMessage, ...laterMessages], options) {
  AccessibilityInfo.announceForAccessibility.mockClear();
  const { rerender } = renderHook((message) => useAnnouncement(message, options), {
    initialProps: firstMessage,
  });
  laterMessages.forEach((message) => rerender(message));
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

test('a message is announced once each time it appears', () => {
  expect(listAnnouncements(['Saved', 'Saved', null, 'Saved'])).toEqual(['Saved', 'Saved']);
});

test('isSilentOnMount skips only the first message', () => {
  expect(listAnnouncements(['Saved', 'Failed', 'Saved'], { isSilentOnMount: true })).toEqual([
    'Failed',
    'Saved',
  ]);
});
