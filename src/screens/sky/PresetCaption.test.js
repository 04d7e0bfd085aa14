import { act, screen } from '@testing-library/react-native';

import { SYDNEY, TEST_NOW_ISO } from '../../../test/places';
import { renderScreen } from '../../../test/renderApp';
import { parseJulianDay } from '../../../test/time';
import { PresetCaption } from './PresetCaption';

const CAPTION = 'Orion is rising.';

test('a caption hides at another place', async () => {
  const { store } = await renderScreen(() => (
    <PresetCaption caption={CAPTION} jdUt={parseJulianDay(TEST_NOW_ISO)} />
  ));
  expect(screen.getByText(CAPTION)).toBeOnTheScreen();

  act(() => store.getState().visitPlace(SYDNEY));

  expect(screen.queryByText(CAPTION)).toBeNull();
});
