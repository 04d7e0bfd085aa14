import { convertToJulianDay } from '../astronomy';
import { computeSupernovaMagnitude, getSupernovae } from './supernovae';

// The reports are listed in David Brewster's "The Martyrs of Science".
describe('the supernova of 1572', () => {
  const supernova = getSupernovae().find(({ id }) => id === '1572');

  test('is absent on 2 November, when Jerónimo Muñoz saw no new star', () => {
    const jdUt = convertToJulianDay({ year: 1572, month: 11, day: 2, hour: 20 });
    expect(computeSupernovaMagnitude(supernova, jdUt)).toBeNull();
  });

  test.each([
    [0, { year: 1573, month: 3, day: 15 }],
    [2, { year: 1573, month: 5, day: 1 }],
    [3, { year: 1573, month: 7, day: 15 }],
    [4, { year: 1573, month: 10, day: 15 }],
    [5, { year: 1574, month: 1, day: 1 }],
  ])('has Tycho’s magnitude %i on %j', (expectedMagnitude, date) => {
    const magnitude = computeSupernovaMagnitude(supernova, convertToJulianDay(date));
    expect(magnitude).toBeCloseTo(expectedMagnitude, 0);
  });
});
