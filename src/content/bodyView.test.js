import { AMESBURY, SYDNEY } from '../../test/places';
import { parseJulianDay } from '../../test/time';
import { formatDayMonth } from '../utils/formatTime';
import { findBodyViewOnDate } from './bodyView';

test.each([
  ['a new Moon at 02:56', 'moon', '2027-02-07T02:56+11:00', SYDNEY, '7 February'],
  ['a first quarter at 07:35', 'moon', '2027-01-16T07:35+11:00', SYDNEY, '16 January'],
  ['an evening crescent at 10:15', 'moon', '2027-01-11T10:15Z', AMESBURY, '11 January'],
  ['an evening elongation at 06:00', 'mercury', '2027-02-03T06:00Z', AMESBURY, '3 February'],
])('%s is shown above the horizon on its own date', (_, body, isoText, place, expectedDate) => {
  const view = findBodyViewOnDate(body, parseJulianDay(isoText), place);
  expect(formatDayMonth(view.jdUt, place)).toBe(expectedDate);
  expect(view.altitudeDeg).toBeGreaterThan(0);
});

test('a full Moon at 23:17 is shown in the same night', () => {
  const fullMoonJdUt = parseJulianDay('2027-01-22T23:17+11:00');
  const view = findBodyViewOnDate('moon', fullMoonJdUt, SYDNEY);
  expect(Math.abs(view.jdUt - fullMoonJdUt)).toBeLessThan(3 / 24);
});
