import { renderAsync } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { Callout } from './Callout';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', [['No location. Choose a place instead.']]],
  ['android', []],
])(
  'a callout is announced only where there is no live region: %s',
  async (platform, expectedCalls) => {
    jest.replaceProperty(Platform, 'OS', platform);
    AccessibilityInfo.announceForAccessibility.mockClear();
    await renderAsync(<Callout title="No location" message="Choose a place instead." />);
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(expectedCalls);
  },
);
