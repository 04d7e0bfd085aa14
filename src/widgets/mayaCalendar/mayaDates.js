import { convertToJulianDay } from '../../astronomy';
import {
  MAX_MAYA_DAY_COUNT,
  MAYA_EPOCH_JDN,
  computeHaabDate,
  computeLongCount,
  computeTzolkinDate,
} from '../../astronomy/mayaCalendar';
import { i18n } from '../../localization/i18n';
import { formatUniversalDate } from '../../utils/formatUniversalDate';
import { listDaysOfMonth } from '../../utils/localTime';
import { parseYear } from '../../utils/parseYear';

const t = i18n.getFixedT(null, 'widgets', 'maya');

/** The five days that follow the 18 months of the Haab. */
export const WAYEB_INDEX = 18;

export const FAMOUS_DATES = [
  { id: 'creation', jdn: 584283 },
  { id: 'leidenPlaque', jdn: 1838195 },
  { id: 'pakalBirth', jdn: 1941383 },
  { id: 'pakalDeath', jdn: 1970761 },
  { id: 'baktun13', jdn: 2456283 },
].map(({ id, jdn }) => ({ id, dayCount: jdn - MAYA_EPOCH_JDN }));

export function convertDateToDayCount({ year, month, day }) {
  return convertToJulianDay({ year, month, day, hour: 12 }) - MAYA_EPOCH_JDN;
}

export const formatCivilDate = (dayCount, width) =>
  formatUniversalDate(MAYA_EPOCH_JDN + dayCount, width);

/** "13.0.0.0.0" */
export const formatLongCount = (dayCount) => computeLongCount(dayCount).join('.');

/** "3 K’ank’in" */
export const formatHaabDate = ({ day, monthIndex }) => `${day} ${t(`monthNames.${monthIndex}`)}`;

/** "4 Ajaw 3 K’ank’in" */
export function formatCalendarRound(dayCount) {
  const { number, nameIndex } = computeTzolkinDate(dayCount);
  return `${number} ${t(`dayNames.${nameIndex}`)} ${formatHaabDate(computeHaabDate(dayCount))}`;
}

/** Returns { dayCount }, or { errorCodes: { day?, month?, year? } }. `month` is 1 to 12 or null. */
export function parseBirthday({ dayText, month, yearText }) {
  const day = Number(/^(\d{1,2})(?:st|nd|rd|th|\.)?$/i.exec(dayText.normalize('NFKC').trim())?.[1]);
  const { year, errorCode } = parseYear(yearText);
  // "14" would be read as AD 14, and give a wrong Maya date without any sign of it.
  const isYearAbbreviated = /^\d{1,3}$/.test(yearText.normalize('NFKC').trim());
  const errorCodes = {
    ...(!(day >= 1 && day <= 31) && { day: 'invalidDay' }),
    ...(month === null && { month: 'missingMonth' }),
    ...((errorCode || isYearAbbreviated) && { year: 'invalidYear' }),
  };
  if (Object.keys(errorCodes).length > 0) return { errorCodes };

  const dayCount = convertDateToDayCount({ year, month, day });
  if (!(dayCount >= 0 && dayCount <= MAX_MAYA_DAY_COUNT)) {
    return { errorCodes: { year: 'outOfRange' } };
  }
  const isDayInMonth = listDaysOfMonth(year, month).includes(day);
  return isDayInMonth ? { dayCount } : { errorCodes: { day: 'nonexistentDay' } };
}

/** Returns { [goalId]: isMet }, in the order in which the goals are offered. */
export function evaluateMayaGoals(dayCount, birthdayDayCount) {
  return {
    thirteen: computeTzolkinDate(dayCount).number === 13,
    zero: computeLongCount(dayCount).at(-1) === 0,
    birthday: dayCount === birthdayDayCount,
    wayeb: computeHaabDate(dayCount).monthIndex === WAYEB_INDEX,
  };
}
