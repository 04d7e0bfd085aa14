import { Body, Observer, SearchRiseSet } from 'astronomy-engine';

import { createTestStore } from '../../../../test/createTestStore';
import { parseJulianDay } from '../../../../test/time';
import { computeTonight } from '../../../../test/tonight';
import { computeHorizontalPosition, createAstronomicalTime } from '../../../astronomy';
import { getSitePlace, getSites } from '../../../content/sites';
import { findObjectRiseSet } from '../../../content/skyObjectEvents';

const JUNE_SOLSTICE_ISO = '2026-06-21T02:00Z';
const MINUTE_DAYS = 1 / 1440;

test('with Machu Picchu as the stored home, the June Sun rises over its 13.7° ridge', async () => {
  const { store } = await createTestStore({ home: getSitePlace('machu-picchu') });
  const { place } = store.getState().settings;
  const sunrise = createAstronomicalTime(
    computeTonight(JUNE_SOLSTICE_ISO, place).night.sunriseJdUt,
  );
  expect(computeHorizontalPosition('sun', sunrise, place).altitudeDeg).toBeCloseTo(13.7, 0);
});

test.each(getSites().map(({ id }) => id))('at %s, Tonight and Sky View agree on sunrise', (id) => {
  const place = getSitePlace(id);
  const { night } = computeTonight(JUNE_SOLSTICE_ISO, place);
  const { riseJdUt } = findObjectRiseSet('sun', night.midnightJdUt, place);
  expect(Math.abs(night.sunriseJdUt - riseJdUt)).toBeLessThan(MINUTE_DAYS);
});

test('the morning Sun passing behind a tower at Chankillo is not a sunset', () => {
  const place = getSitePlace('chankillo');
  const { setJdUt } = findObjectRiseSet('sun', 2461736.20847, place);
  const { azimuthDeg } = computeHorizontalPosition('sun', createAstronomicalTime(setJdUt), place);
  expect(azimuthDeg).toBeGreaterThan(180);
});

test('a new Moon that is behind the skyline at dusk lists the rise and set of that day', () => {
  const place = getSitePlace('giza');
  const observer = new Observer(place.lat, place.lon, 0);
  const { events } = computeTonight('2027-05-06T12:00Z', place).moon.pass;
  [1, -1].forEach((direction, index) => {
    const { date } = SearchRiseSet(Body.Moon, observer, direction, new Date('2027-05-06'), 1);
    const levelHorizonJdUt = parseJulianDay(date.toISOString());
    expect(Math.abs(events[index].jdUt - levelHorizonJdUt)).toBeLessThan(30 * MINUTE_DAYS);
  });
});
