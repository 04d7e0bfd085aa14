import { SYDNEY } from '../../test/places';
import { parseJulianDay } from '../../test/time';
import { createNearestNight } from '../astronomy/night/night';
import { formatClockTime } from '../utils/formatTime';
import { findBestConstellations } from './bestConstellations';

const night = createNearestNight(parseJulianDay('2027-01-10T00:00+11:00'), SYDNEY);

const findConstellationsAfter = (localIsoText) =>
  findBestConstellations(night, parseJulianDay(`${localIsoText}+11:00`));

test.each([
  ['the evening', '2027-01-09T15:00', '22:00'],
  ['that time', '2027-01-10T01:00', '01:00'],
  // astronomy-engine gives 04:50:57.
  ['nautical dawn', '2027-01-10T05:30', '04:50'],
])('the list describes %s when earliestJdUt is %s in Sydney', (_, localIsoText, expectedTime) => {
  expect(formatClockTime(findConstellationsAfter(localIsoText).jdUt, SYDNEY)).toBe(expectedTime);
});

test('by 04:00 on a January night in Sydney, Crux has replaced Orion', () => {
  const names = findConstellationsAfter('2027-01-10T04:00').constellations.map(
    ({ record }) => record.name,
  );
  expect(names).toContain('Crux');
  expect(names).not.toContain('Orion');
});
