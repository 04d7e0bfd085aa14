import { act, screen } from '@testing-library/react-native';

import { SYDNEY } from '../../../test/places';
import { renderScreen } from '../../../test/renderApp';
import { TEST_NOW_JD_UT } from '../../../test/time';
import { PresetCaption } from './PresetCaption';

const CAPTION = 'Orion is rising.';

const renderCaption = () =>
  renderScreen(() => <PresetCaption caption={CAPTION} jdUt={TEST_NOW_JD_UT} />);

test('a caption hides at another place', async () => {
  const { store } = await renderCaption();
  expect(screen.getByText(CAPTION)).toBeOnTheScreen();

  act(() => store.getState().visitPlace(SYDNEY));

  expect(screen.queryByText(CAPTION)).toBeNull();
});

test('a caption hides only while the user has an object selected', async () => {
  const { store } = await renderCaption();

  act(() => store.getState().selectObject('mars'));
  expect(screen.queryByText(CAPTION)).toBeNull();

  act(() => store.getState().selectObject(null));
  expect(screen.getByText(CAPTION)).toBeOnTheScreen();
});
