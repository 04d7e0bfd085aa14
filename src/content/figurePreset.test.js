import { AMESBURY, SYDNEY, TROMSO } from '../../test/places';
import { TEST_NOW_ISO, parseJulianDay } from '../../test/time';
import { computeHorizontalPosition, createAstronomicalTime } from '../astronomy';
import { getConstellation, getConstellations } from './constellations';
import { createFigurePreset } from './figurePreset';
import { computeObjectState } from './skyObjects';

function createPreset(constellationId, homePlace = AMESBURY, nowIso = TEST_NOW_ISO) {
  return createFigurePreset(getConstellation(constellationId).lines, {
    homePlace,
    nowJdUt: parseJulianDay(nowIso),
    viewport: { width: 390, height: 844 },
  });
}

test('Orion is shown tonight on a December night in England', () => {
  expect(createPreset('Ori').jd).toBeCloseTo(parseJulianDay('2026-12-15T00:00Z'), 1);
});

test('Gemini, behind the June Sun, is shown on a later night with the reason', () => {
  const preset = createPreset('Gem', AMESBURY, '2026-06-21T12:00Z');
  expect(preset.caption).toMatch(/This is your sky on \d+ August/);
});

test('Crux, which never rises in England, is shown from the south with the reason', () => {
  expect(createPreset('Cru').caption).toMatch(/This is the sky from Cape Town/);
});

test.each([
  { homePlace: AMESBURY, nowIso: TEST_NOW_ISO },
  { homePlace: SYDNEY, nowIso: TEST_NOW_ISO },
  { homePlace: TROMSO, nowIso: '2026-06-21T12:00Z' },
  { homePlace: { ...AMESBURY, name: 'South Pole', lat: -90 }, nowIso: TEST_NOW_ISO },
])(
  'each of the 88 is shown well up in a dark sky from $homePlace.name',
  ({ homePlace, nowIso }) => {
    const hiddenConstellations = getConstellations().filter(({ id }) => {
      const { jd, place = homePlace } = createPreset(id, homePlace, nowIso);
      const time = createAstronomicalTime(jd);
      const isDark = computeHorizontalPosition('sun', time, place).altitudeDeg < -11.9;
      return !isDark || computeObjectState(`constellation:${id}`, time, place).altitudeDeg < 9.9;
    });
    expect(hiddenConstellations).toEqual([]);
  },
);
