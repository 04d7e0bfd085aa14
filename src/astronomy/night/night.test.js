import { AMESBURY, BERLIN, KIRITIMATI, TROMSO } from '../../../test/places';
import { parseJulianDay } from '../../../test/time';
import { computeTonight } from '../../../test/tonight';
import { formatDayMonth } from '../../utils/formatTime';
import { createNight, findTonightIndex } from './night';

const SUVA = { lat: -18.14, lon: 178.44, elevationM: 0, timeZone: 'Pacific/Fiji' };
const PAGO_PAGO = { lat: -14.28, lon: -170.7, elevationM: 0, timeZone: 'Pacific/Pago_Pago' };

test.each([
  ['in the afternoon', AMESBURY, '2026-12-14T14:00:00Z', '14 December'],
  ['at 01:00', AMESBURY, '2026-12-15T01:00:00Z', '14 December'],
  ['just before sunrise', AMESBURY, '2026-12-15T08:03:00Z', '14 December'],
  ['just after sunrise', AMESBURY, '2026-12-15T08:06:00Z', '15 December'],
  ['west of the date line', SUVA, '2027-03-10T08:00:00Z', '10 March'],
  ['east of the date line', PAGO_PAGO, '2027-03-10T08:00:00Z', '9 March'],
  ['at UTC+14 in the western hemisphere', KIRITIMATI, '2027-03-10T08:00:00Z', '10 March'],
])('%s, tonight has the date of its evening', (_description, place, nowIso, expectedDate) => {
  expect(formatDayMonth(computeTonight(nowIso, place).night.noonJdUt, place)).toBe(expectedDate);
});

test.each([TROMSO.lat, 90, -90])('tonight has never ended, all year at latitude %d', (lat) => {
  const place = { ...TROMSO, lat };
  const startJdUt = parseJulianDay('2027-01-01T00:00:00Z');
  for (let nowJdUt = startJdUt; nowJdUt < startJdUt + 365; nowJdUt += 0.93) {
    const remainingDays = createNight(findTonightIndex(nowJdUt, place), place).endJdUt - nowJdUt;
    expect(remainingDays).toBeGreaterThan(0);
    expect(remainingDays).toBeLessThan(2);
  }
});

test.each([
  { place: TROMSO, date: '2027-06-21', expectedKind: 'midnightSun' },
  { place: BERLIN, date: '2027-06-21', expectedKind: 'twilight' },
  { place: AMESBURY, date: '2026-12-23', expectedKind: 'moonlit' },
  { place: AMESBURY, date: '2026-12-09', expectedKind: 'dark' },
])('darkness at $place.name on $date is $expectedKind', ({ place, date, expectedKind }) => {
  expect(computeTonight(`${date}T20:00:00Z`, place).darkness.kind).toBe(expectedKind);
});

test('mountains do not move the evening list into bright twilight', () => {
  const { night } = computeTonight('2026-12-14T14:00:00Z', { ...AMESBURY, skyline: [[0, 10]] });
  // The almanac's sunset is at 15:59.
  expect(night.eveningJdUt).toBeCloseTo(parseJulianDay('2026-12-14T16:59:30Z'), 3);
});
