// Seeded property tests that render whole screens, at sites and poles too.
import { act, fireEvent, screen } from '@testing-library/react-native';

import { convertJulianDayToUnixMs } from '../src/astronomy';
import { listSkyObjects } from '../src/content/skyObjects';
import { MoonExplorerScreen } from '../src/screens/explorers/MoonExplorerScreen';
import { SunExplorerScreen } from '../src/screens/explorers/SunExplorerScreen';
import { SkyScreen } from '../src/screens/sky/SkyScreen';
import { TonightScreen } from '../src/screens/tonight/TonightScreen';
import { listInvalidValues } from './invalidValues';
import { listNativePropErrors } from './nativeProps';
import { createRandomSkyGenerator, listRandomNights, listRandomSkies } from './randomSky';
import { renderScreen } from './renderApp';
import { createTestClock } from './storeServices';

const CASE_COUNT = 12;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function listScreenErrors() {
  const texts = screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string')
    .flatMap(({ children, props }) => [...children, props.accessibilityLabel])
    .filter((value) => typeof value === 'string');
  return [...listInvalidValues(texts), ...listNativePropErrors()];
}

describe.each([TonightScreen, SunExplorerScreen, MoonExplorerScreen])('%p', (Screen) => {
  test.each(listRandomNights(31, CASE_COUNT))(
    'is valid at $place.name on Julian Day $jdUt',
    async ({ jdUt, place }) => {
      const clock = { ...createTestClock(), getNowMs: () => convertJulianDayToUnixMs(jdUt) };
      await renderScreen(Screen, { home: place, pro: true, services: { clock } });
      await act(() => jest.advanceTimersByTimeAsync(200));
      expect(listScreenErrors()).toEqual([]);
    },
  );
});

describe.each([/^Events$/, /^Change date/])(
  'Sky View with an info card and the sheet %p',
  (buttonName) => {
    const { getRandomElement } = createRandomSkyGenerator(32);

    test.each(listRandomSkies(33, CASE_COUNT))(
      'is valid at $place.name on Julian Day $jdUt',
      async ({ jdUt, place }) => {
        const { store } = await renderScreen(SkyScreen, { pro: true });
        const selectedObjectId = getRandomElement(listSkyObjects()).id;
        const preset = { jd: jdUt, place, azDeg: 0, altDeg: 20, fovDeg: 60, selectedObjectId };
        act(() => store.getState().applySkyPreset(preset));
        fireEvent.press(screen.getByRole('button', { name: buttonName }));
        expect(listScreenErrors()).toEqual([]);
      },
    );
  },
);
