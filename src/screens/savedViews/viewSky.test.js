import { parseJulianDay } from '../../../test/time';
import { getSitePlace } from '../../content/sites';
import { computeViewSky } from './viewSky';

test('a stored view of a site omits a Sun that is behind its mountains', () => {
  const storedPlace = { ...getSitePlace('machu-picchu'), skyline: undefined };
  // Half an hour after the almanac's sunrise, the Sun is 6° high and the ridge 14°.
  const view = { jd: parseJulianDay('2026-06-21T11:42Z'), place: storedPlace, layers: {} };
  const { sunAltitudeDeg, visibleBodies } = computeViewSky(view);
  expect(sunAltitudeDeg).toBeCloseTo(6, 0);
  expect(visibleBodies.map(({ id }) => id)).not.toContain('sun');
});
