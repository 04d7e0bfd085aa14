import { AMESBURY, DALLAS, SYDNEY } from '../../../../test/places';
import { parseJulianDay } from '../../../../test/time';
import { computeTonight } from '../../../../test/tonight';
import { selectHeadline } from './headline';

function selectHeadlineKind(nowIso, place) {
  return selectHeadline(computeTonight(nowIso, place), parseJulianDay(nowIso)).kind;
}

// The eclipse of 8 April 2024 was total at Dallas at 13:42.
test.each([
  ['2024-04-07T23:00-05:00', false],
  ['2024-04-08T05:00-05:00', true],
  ['2024-04-08T09:00-05:00', true],
  ['2024-04-08T14:15-05:00', true],
  ['2024-04-08T16:00-05:00', false],
])('at %s, a solar eclipse as the headline in Dallas is %s', (nowIso, isExpected) => {
  expect(selectHeadlineKind(nowIso, DALLAS) === 'solarEclipse').toBe(isExpected);
});

test('a solar eclipse that misses the place is not its headline', () => {
  expect(selectHeadlineKind('2024-04-09T03:00+10:00', SYDNEY)).not.toBe('solarEclipse');
});

// Venus rises at 02:52.
test.each([
  ['2027-01-10T01:00+11:00', 'risingPlanet'],
  ['2027-01-10T04:30+11:00', 'risenPlanet'],
])('at %s in Sydney, the morning star has the kind %s', (nowIso, expectedKind) => {
  expect(selectHeadlineKind(nowIso, SYDNEY)).toBe(expectedKind);
});

// Venus sinks below 5° within minutes of becoming visible, or of `nowIso`.
test.each([
  ['2027-11-22T12:00Z', AMESBURY],
  ['2027-11-25T12:00Z', AMESBURY],
  ['2027-10-29T20:30+11:00', SYDNEY],
])('at %s, an evening star that is about to be lost is not the headline', (nowIso, place) => {
  const { objectIds } = selectHeadline(computeTonight(nowIso, place), parseJulianDay(nowIso));
  expect(objectIds).not.toEqual(['venus']);
});
