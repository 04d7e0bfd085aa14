// The modern rules, which use true positions and the civil day of 120° E.
import { computeModulo } from './angles';
import { createAstronomicalTimeFromTt } from './deltaT';
import { TROPICAL_YEAR_DAYS, findSolarLongitude } from './longitudeEvents';
import { bracketNewMoon, estimateLunation, findNewMoon } from './lunations';
import { memoizeByKey } from './memoizeByKey';

const UTC_OFFSET_DAYS = 8 / 24;
const DECEMBER_SOLSTICE_1999_JD = 2451534.82;

const convertToDayNumber = (jdUt) => Math.round(jdUt + UTC_OFFSET_DAYS);

/** Only a new Moon near midnight needs its exact instant. */
const findMonthStartDay = memoizeByKey((lunation) => {
  const [day, otherDay] = bracketNewMoon(lunation).map(convertToDayNumber);
  return day === otherDay ? day : convertToDayNumber(findNewMoon(lunation));
});

/** Principal terms are 30° of solar longitude apart. Term 0 is the December solstice of 1999. */
const findPrincipalTermDay = memoizeByKey((termIndex) => {
  const nearJdTt = DECEMBER_SOLSTICE_1999_JD + (termIndex * TROPICAL_YEAR_DAYS) / 12;
  const jdTt = findSolarLongitude(270 + 30 * termIndex, nearJdTt);
  return convertToDayNumber(createAstronomicalTimeFromTt(jdTt).jdUt);
});

function findContainingLunation(dayNumber) {
  const lunation = estimateLunation(dayNumber);
  return findMonthStartDay(lunation) <= dayNumber ? lunation : lunation - 1;
}

/** Lists the months from the month 11 that precedes `year` up to the next month 11. */
function listSolsticeYearMonths(year) {
  const termDays = Array.from({ length: 13 }, (_, index) =>
    findPrincipalTermDay(12 * (year - 2000) + index),
  );
  const firstLunation = findContainingLunation(termDays[0]);
  const monthCount = findContainingLunation(termDays[12]) - firstLunation;
  const months = Array.from({ length: monthCount }, (_, index) => {
    const startDay = findMonthStartDay(firstLunation + index);
    const endDay = findMonthStartDay(firstLunation + index + 1);
    const principalTermDays = termDays.filter((day) => day >= startDay && day < endDay);
    return { startDay, dayCount: endDay - startDay, principalTermDays };
  });
  const leapIndex =
    monthCount === 13
      ? months.findIndex((month) => month.principalTermDays.length === 0)
      : Infinity;

  return months.map((month, index) => ({
    ...month,
    number: ((index + (index < leapIndex ? 10 : 9)) % 12) + 1,
    isLeap: index === leapIndex,
  }));
}

/**
 * Lists the months of the Chinese year that begins in the Gregorian `year`, as
 * { number, isLeap, startDay, dayCount, principalTermDays }. Days are Julian Day Numbers.
 */
export function listChineseMonths(year) {
  const findNewYearIndex = (months) => months.findIndex((month) => month.number === 1);
  const months = listSolsticeYearMonths(year);
  const nextMonths = listSolsticeYearMonths(year + 1);
  return [
    ...months.slice(findNewYearIndex(months)),
    ...nextMonths.slice(0, findNewYearIndex(nextMonths)),
  ];
}

/** Returns the sexagenary name of `year`. Stem 0 is jia and branch 0 is zi. */
export function computeYearName(year) {
  return { stemIndex: computeModulo(year - 4, 10), branchIndex: computeModulo(year - 4, 12) };
}
