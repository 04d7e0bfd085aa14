import { parseJulianDay } from '../../../test/time';
import { listAnniversaryPhases } from './metonicModel';

test('the lunar eclipse of 21 January 2000 has a full Moon 19 years later', () => {
  const { year, phaseDeg } = listAnniversaryPhases(parseJulianDay('2000-01-21T04:44:00Z')).at(-1);
  expect(year).toBe(2019);
  expect(Math.abs(phaseDeg - 180)).toBeLessThan(7);
});

test('year 19 is the closest match from any starting day', () => {
  const bestIndices = Array.from({ length: 200 }, (_, index) => {
    const anniversaries = listAnniversaryPhases(
      parseJulianDay('2026-01-01T00:00:00Z') + 18.3 * index,
    );
    const offsets = anniversaries.slice(1).map(({ offsetDays }) => Math.abs(offsetDays));
    return offsets.indexOf(Math.min(...offsets)) + 1;
  });
  expect(new Set(bestIndices)).toEqual(new Set([19]));
});
