import { AMESBURY } from '../../../test/places';
import { parseJulianDay } from '../../../test/time';
import { createSavedView } from '../../../test/userRecords';
import { suggestViewName } from './suggestViewName';

test.each([
  ['Orion, Amesbury', {}],
  ['Sirius, Amesbury', { selectedObjectId: 'star:32349' }],
  ['Moon, Amesbury', { jd: parseJulianDay('2026-12-14T18:00Z'), azDeg: 205, altDeg: 20 }],
  ['Sunrise, Amesbury', { jd: parseJulianDay('2026-12-14T08:05Z'), azDeg: 128, altDeg: 5 }],
  ['Sunset, Amesbury', { jd: parseJulianDay('2026-12-14T15:58Z'), azDeg: 232, altDeg: 5 }],
  ['Daytime sky, Amesbury', { jd: parseJulianDay('2026-12-14T12:00Z'), azDeg: 0 }],
  ['Orion', { place: { ...AMESBURY, name: 'x'.repeat(40) } }],
])('suggests "%s"', (expectedName, overrides) => {
  expect(suggestViewName(createSavedView(overrides))).toBe(expectedName);
});
