import { convertToCalendarDate } from './calendar';
import { computeYearName, listChineseMonths } from './chineseCalendar';

const YEARS = Array.from({ length: 61 }, (_, index) => 1984 + index);

// The new Moons of 2027 and 2030 fall within eight minutes of midnight in China.
test.each([
  [1984, 2, 2],
  [1985, 2, 20],
  [2000, 2, 5],
  [2023, 1, 22],
  [2026, 2, 17],
  [2027, 2, 6],
  [2030, 2, 3],
  [2034, 2, 19],
])('New Year of %d is the published date, month %d day %d', (year, month, day) => {
  expect(convertToCalendarDate(listChineseMonths(year)[0].startDay)).toMatchObject({
    year,
    month,
    day,
  });
});

test('the leap months from 1984 to 2044 are the published ones', () => {
  const leapMonths = YEARS.flatMap((year) =>
    listChineseMonths(year)
      .filter(({ isLeap }) => isLeap)
      .map(({ number }) => `${year}:${number}`),
  );
  expect(leapMonths.join(' ')).toBe(
    '1984:10 1987:6 1990:5 1993:3 1995:8 1998:5 2001:4 2004:2 2006:7 2009:5 2012:4 2014:9 ' +
      '2017:6 2020:4 2023:2 2025:6 2028:5 2031:3 2033:11 2036:6 2039:5 2042:2 2044:7',
  );
});

test('months of 29 or 30 days follow each other without a gap', () => {
  const months = YEARS.flatMap(listChineseMonths);
  const endDays = months.map(({ startDay, dayCount }) => startDay + dayCount);
  expect(new Set(months.map(({ dayCount }) => dayCount))).toEqual(new Set([29, 30]));
  expect(endDays.slice(0, -1)).toEqual(months.slice(1).map(({ startDay }) => startDay));
});

test.each([
  [1984, 'jiazi', 0, 0],
  [1911, 'xinhai', 7, 11],
  [2044, 'jiazi', 0, 0],
])('%d is %s', (year, name, stemIndex, branchIndex) => {
  expect(computeYearName(year)).toEqual({ stemIndex, branchIndex });
});
