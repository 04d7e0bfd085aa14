import { computeReferenceEphemeris } from '../../dev/referenceEphemeris';
import { computeReferenceDifferenceSeconds } from './ephemerisComparison';

function createReference(body, dateKey) {
  return { body, dateKey, ...computeReferenceEphemeris(body, dateKey) };
}

test('reports the offset of a shifted set time', () => {
  const reference = createReference('venus', '2024-06-01');
  const setISO = new Date(Date.parse(reference.setISO) + 300_000).toISOString();

  expect(computeReferenceDifferenceSeconds({ ...reference, setISO })).toBeCloseTo(300, -1);
});

test('agrees on a day without a moonrise', () => {
  const reference = createReference('moon', '2008-09-22');

  expect(reference.riseISO).toBeNull();
  expect(computeReferenceDifferenceSeconds(reference)).toBeLessThan(10);
});

test('disagrees when only the reference lacks an event', () => {
  const reference = { ...createReference('sun', '2024-06-01'), riseISO: null };

  expect(computeReferenceDifferenceSeconds(reference)).toBeGreaterThan(5 * 3600);
});
