import { screen, userEvent } from '@testing-library/react-native';

import { SYDNEY } from '../../../test/places';
import { renderScreen } from '../../../test/renderApp';
import { DaylightButton } from './DaylightButton';

test('by day it shows the stars and leaves the stored setting alone', async () => {
  const { store } = await renderScreen(DaylightButton, { home: SYDNEY });
  await userEvent.press(screen.getByRole('button', { name: 'Show stars' }));
  expect(store.getState()).toMatchObject({
    layerOverrides: { daylight: false },
    settings: { layers: { daylight: true } },
  });
});

test('at night there is no button', async () => {
  await renderScreen(DaylightButton);
  expect(screen.queryByRole('button')).toBeNull();
});
