import { parseJulianDay } from '../../../test/time';
import { createAstronomicalTime } from '../../astronomy';
import { getSitePlace } from '../../content/sites';
import { listObjectsUp } from './listObjectsUp';

// At the June solstice, the Sun clears the mountains about an hour after the almanac's 06:10.
test.each([
  ['06:40', false],
  ['08:00', true],
])('at %s in June, the Sun is up at Machu Picchu: %s', (clockTime, isExpected) => {
  const time = createAstronomicalTime(parseJulianDay(`2026-06-21T${clockTime}-05:00`));
  const sections = listObjectsUp(time, getSitePlace('machu-picchu'));
  expect(sections.some(({ objectIds }) => objectIds.includes('sun'))).toBe(isExpected);
});
