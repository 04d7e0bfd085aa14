import { act, screen } from '@testing-library/react-native';

import { SYDNEY } from '../../../test/places';
import { renderScreen } from '../../../test/renderApp';
import { TEST_NOW_JD_UT } from '../../../test/time';
import { PresetCaption } from './PresetCaption';

const CAPTION = 'Orion is rising.';

test('a caption hides at another place', async () => {
  const { store } = await renderScreen(() => (
    <PresetCaption caption={CAPTION} jdUt={TEST_NOW_JD_UT} />
  ));
  expect(screen.getByText(CAPTION)).toBeOnTheScreen();

  act(() => store.getState().visitPlace(SYDNEY));

  expect(screen.queryByText(CAPTION)).toBeNull();
});
