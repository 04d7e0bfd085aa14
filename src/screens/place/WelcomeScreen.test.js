import { fireEventAsync, screen } from '@testing-library/react-native';

import { createFakeLocation } from '../../../dev/fakes/location';
import { renderScreen } from '../../../test/renderApp';
import { WelcomeScreen } from './WelcomeScreen';

const pressLocationButton = () => fireEventAsync.press(screen.getByLabelText('Use my location'));

test.each(['denied', 'blocked', 'timeout', 'unavailable'])(
  'on first run, the location status %p opens the picker',
  async (status) => {
    const services = { location: createFakeLocation(status) };
    const { navigation } = await renderScreen(WelcomeScreen, { home: null, services });
    await pressLocationButton();
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'PlacePicker',
      params: { locationFailure: status },
    });
  },
);

test('a device position becomes the home place, named by the nearest city', async () => {
  const services = { location: createFakeLocation('-33.89,151.27') };
  const { store } = await renderScreen(WelcomeScreen, { home: null, services });
  await pressLocationButton();
  expect(store.getState().settings.place).toMatchObject({ name: 'Near Sydney', source: 'device' });
});
