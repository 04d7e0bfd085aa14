import { renderAsync } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Callout } from './Callout';

test('a callout is announced once, with its title', async () => {
  await renderAsync(<Callout title="No location" message="Choose a place instead." />);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['No location. Choose a place instead.'],
  ]);
});
