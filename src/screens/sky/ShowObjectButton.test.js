import { act, screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../../test/renderApp';
import { ShowObjectButton } from './ShowObjectButton';

const ANTARES_ID = 'star:80763';

const renderButton = (objectId) =>
  renderScreen(() => <ShowObjectButton objectId={objectId} hiddenReason="belowHorizon" />);
const pressButton = () => userEvent.press(screen.getByRole('button', { name: 'Show me' }));

test('it dismisses the notice that the object is below the horizon', async () => {
  const { store } = await renderButton('jupiter');
  act(() => store.getState().showNotice('Jupiter: below the horizon.', 'warning'));
  await pressButton();
  expect(store.getState().notice).toBeNull();
});

test('for a star beside the Sun, it turns daylight off and leaves the stored setting alone', async () => {
  const { store } = await renderButton(ANTARES_ID);
  await pressButton();
  expect(store.getState()).toMatchObject({
    layerOverrides: { daylight: false },
    settings: { layers: { daylight: true } },
  });
});
