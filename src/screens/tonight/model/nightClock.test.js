import { AMESBURY } from '../../../../test/places';
import { parseJulianDay } from '../../../../test/time';
import { computeTonight } from '../../../../test/tonight';
import { computeClockChangeMinutes, listHourTicks } from './nightClock';

const DELHI = { lat: 28.61, lon: 77.21, elevationM: 0, timeZone: 'Asia/Kolkata' };

test.each([
  ['2026-10-24', -60],
  ['2027-03-27', 60],
  ['2027-03-28', 0],
])('the clocks change on the night of %s by %i minutes', (date, expectedMinutes) => {
  const { night } = computeTonight(`${date}T20:00:00Z`, AMESBURY);
  expect(computeClockChangeMinutes(night)).toBe(expectedMinutes);
});

test('hour ticks follow the clock when it goes back', () => {
  const { night } = computeTonight('2026-10-24T20:00:00Z', AMESBURY);
  expect(listHourTicks(night).map(({ hour }) => hour)).toEqual([18, 20, 22, 0, 1, 3, 5]);
});

test('hour ticks are whole local hours in a half-hour zone', () => {
  const { night } = computeTonight('2027-01-09T15:00:00Z', DELHI);
  expect(listHourTicks(night)[0]).toEqual({
    hour: 18,
    jdUt: expect.closeTo(parseJulianDay('2027-01-09T18:00:00+05:30'), 6),
  });
});
