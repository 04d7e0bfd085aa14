import { AMESBURY, TROMSO } from '../../../../test/places';
import { TEST_NOW_JD_UT } from '../../../../test/time';
import { HORIZON_Y, layoutPanorama } from './panoramaLayout';
import { listSeasonEvents } from './seasonEvents';

const WIDTH = 326;

function layoutSuns(event, place) {
  const seasonEvents = listSeasonEvents(event, place, TEST_NOW_JD_UT);
  const { suns } = layoutPanorama({ seasonEvents, event, place, width: WIDTH });
  return Object.fromEntries(suns.map((sun) => [sun.season, sun]));
}

test('facing east, the June sunrise is left of the December sunrise', () => {
  const { juneSolstice, decemberSolstice } = layoutSuns('rise', AMESBURY);
  expect(juneSolstice.point.x).toBeLessThan(decemberSolstice.point.x);
});

test('facing west, the June sunset is right of the December sunset', () => {
  const { juneSolstice, decemberSolstice } = layoutSuns('set', AMESBURY);
  expect(juneSolstice.point.x).toBeGreaterThan(decemberSolstice.point.x);
});

test('the equinox sunrise is at the centre', () => {
  expect(layoutSuns('rise', AMESBURY).marchEquinox.point.x).toBeCloseTo(WIDTH / 2, -1);
});

test('the midnight Sun is drawn above the horizon', () => {
  expect(layoutSuns('rise', TROMSO).juneSolstice.point.y).toBeLessThan(HORIZON_Y);
});

test('the Sun of a polar night has no disc', () => {
  expect(layoutSuns('rise', TROMSO).decemberSolstice.isDiscVisible).toBe(false);
});

test.each([-90, -70, 0, 66, 89, 90])('every Sun is within the width at latitude %d°', (lat) => {
  for (const { point } of Object.values(layoutSuns('set', { ...AMESBURY, lat }))) {
    expect(Math.abs(point.x - WIDTH / 2)).toBeLessThan(WIDTH / 2);
  }
});
