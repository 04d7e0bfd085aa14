import {
  MAX_MAYA_DAY_COUNT,
  computeHaabDate,
  computeLongCount,
  computeTzolkinDate,
} from './mayaCalendar';

function findPeriod(computeDate) {
  const firstDate = JSON.stringify(computeDate(0));
  let dayCount = 1;
  while (JSON.stringify(computeDate(dayCount)) !== firstDate) dayCount += 1;
  return dayCount;
}

test("the Tzolk'in repeats after 260 days", () => {
  expect(findPeriod(computeTzolkinDate)).toBe(260);
});

test('the Calendar Round repeats after 18,980 days', () => {
  expect(findPeriod((day) => [computeTzolkinDate(day), computeHaabDate(day)])).toBe(18980);
});

test('0 Pop follows the fifth day of Wayeb', () => {
  expect([16, 17].map(computeHaabDate)).toEqual([
    { day: 4, monthIndex: 18 },
    { day: 0, monthIndex: 0 },
  ]);
});

test.each([
  [0, '13.0.0.0.0'],
  [359, '13.0.0.17.19'],
  [360, '13.0.1.0.0'],
  [144000, '1.0.0.0.0'],
  [1871999, '12.19.19.17.19'],
  [MAX_MAYA_DAY_COUNT, '19.19.19.17.19'],
])('day %i has the Long Count %s', (dayCount, expected) => {
  expect(computeLongCount(dayCount).join('.')).toBe(expected);
});
