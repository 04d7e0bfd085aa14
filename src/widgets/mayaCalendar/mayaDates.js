import { convertToJulianDay } from '../../astronomy';
import {
  MAX_MAYA_DAY_COUNT,
  MAYA_EPOCH_JDN,
  computeHaabDate,
  computeLongCount,
  computeTzolkinDate,
} from '../../astronomy/mayaCalendar';
import { formatUniversalDate } from '../../utils/formatUniversalDate';
import { listDaysOfMonth } from '../../utils/localTime';
import { parseYear } from '../../utils/parseYear';

// prettier-ignore
export const DAY_NAMES = [
  'Imix', 'Ik’', 'Ak’bal', 'K’an', 'Chikchan', 'Kimi', 'Manik’', 'Lamat', 'Muluk', 'Ok',
  'Chuwen', 'Eb', 'Ben', 'Ix', 'Men', 'Kib', 'Kaban', 'Etz’nab', 'Kawak', 'Ajaw',
];

// prettier-ignore
export const MONTH_NAMES = [
  'Pop', 'Wo', 'Sip', 'Sotz’', 'Sek', 'Xul', 'Yaxk’in', 'Mol', 'Ch’en', 'Yax',
  'Sak', 'Keh', 'Mak', 'K’ank’in', 'Muwan', 'Pax', 'K’ayab', 'Kumk’u', 'Wayeb',
];
export const WAYEB_INDEX = MONTH_NAMES.indexOf('Wayeb');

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

/** "4 Ajaw 3 K’ank’in" */
export function formatCalendarRound(dayCount) {
  const { number, nameIndex } = computeTzolkinDate(dayCount);
  const { day, monthIndex } = computeHaabDate(dayCount);
  return `${number} ${DAY_NAMES[nameIndex]} ${day} ${MONTH_NAMES[monthIndex]}`;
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
