import { listChineseMonths } from '../../astronomy/chineseCalendar';
import { listIntegers } from '../../utils/ranges';
import { NEW_YEAR_DAY_RANGE, listNewYears } from './chineseModel';

const listDaysOfYear = (year) =>
  listNewYears(year, listChineseMonths(year)).map(({ dayOfYear }) => dayOfYear);

test('the leap year 2025 moves New Year from 29 January to 17 February', () => {
  expect(listDaysOfYear(2025)).toEqual([28, 47]);
});

test('every New Year from 1984 to 2045 is inside NEW_YEAR_DAY_RANGE', () => {
  const [first, last] = NEW_YEAR_DAY_RANGE;
  const daysOfYear = listIntegers(1984, 2044).flatMap(listDaysOfYear);
  expect(daysOfYear.filter((day) => day < first || day > last)).toEqual([]);
});
