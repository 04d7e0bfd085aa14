import { AMESBURY, SYDNEY, TROMSO } from '../../../../test/places';
import { TEST_NOW_ISO, parseJulianDay } from '../../../../test/time';
import { computeTonight } from '../../../../test/tonight';
import { formatDayMonth } from '../../../utils/formatTime';
import { findNextShower } from './showers';

function findActiveShower(name, date, place = AMESBURY) {
  return computeTonight(`${date}T14:00:00Z`, place).showers.find((shower) => shower.name === name);
}

test.each([
  ['2026-12-27', false],
  ['2026-12-28', true],
  ['2027-01-01', true],
  ['2027-01-12', true],
  ['2027-01-13', false],
])('the range 12-28 to 01-12 is inclusive and crosses New Year: %s is %s', (date, isActive) => {
  expect(findActiveShower('Quadrantids', date) !== undefined).toBe(isActive);
});

test('the strongest shower comes first', () => {
  expect(computeTonight(TEST_NOW_ISO, AMESBURY).showers[0]).toMatchObject({
    name: 'Geminids',
    nightsUntilPeak: 0,
  });
});

test.each([
  ['Quadrantids', '2026-01-03'],
  ['Lyrids', '2026-04-22'],
  ['Perseids', '2026-08-13'],
  ['Geminids', '2026-12-14'],
])('the %s peak on %s, as in the IMO calendar', (name, date) => {
  const { peakJdUt } = findActiveShower(name, date);
  expect(Math.abs(peakJdUt - parseJulianDay(`${date}T12:00:00Z`))).toBeLessThan(0.5);
});

test.each([
  { name: 'Geminids', date: '2026-12-14', place: AMESBURY, expected: [] },
  { name: 'Geminids', date: '2024-12-14', place: AMESBURY, expected: ['moonlight'] },
  { name: 'Eta Lyrids', date: '2027-05-10', place: SYDNEY, expected: ['lowRadiant'] },
  { name: 'Ursids', date: '2026-12-22', place: SYDNEY, expected: ['belowHorizon'] },
  { name: 'Perseids', date: '2026-08-12', place: TROMSO, expected: ['brightSky'] },
  { name: 'Quadrantids', date: '2027-01-09', place: SYDNEY, expected: ['brightSky'] },
])(
  'the $name of $date at $place.name are limited by $expected',
  ({ name, date, place, expected }) => {
    expect(findActiveShower(name, date, place).limitations).toEqual(expected);
  },
);

test.each([
  { place: SYDNEY, expected: ['Alpha Centaurids', '8 February'] },
  { place: AMESBURY, expected: ['Lyrids', '22 April'] },
])('the next shower at $place.name is one that rises there', ({ place, expected }) => {
  const { shower, peakJdUt } = findNextShower(computeTonight('2026-01-20T14:00:00Z', place).night);
  expect([shower.name, formatDayMonth(peakJdUt, place)]).toEqual(expected);
});
