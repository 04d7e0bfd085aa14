import { convertToJulianDay } from '../../astronomy';

/** New Year falls from 21 January to 20 February, in days after 1 January. */
export const NEW_YEAR_DAY_RANGE = [20, 50];

/** Lists { year, dayNumber, dayOfYear } for the New Years that begin and end the `months` of `year`. */
export function listNewYears(year, months) {
  const lastMonth = months.at(-1);
  return [months[0].startDay, lastMonth.startDay + lastMonth.dayCount].map((dayNumber, index) => ({
    year: year + index,
    dayNumber,
    dayOfYear: dayNumber - convertToJulianDay({ year: year + index, month: 1, day: 1, hour: 12 }),
  }));
}
