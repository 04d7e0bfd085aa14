// `dayCount` is the integer number of days since the Maya creation date, 4 Ajaw 8 Kumk'u.
import { computeModulo } from './angles';

/** The Julian Day Number of day count 0, by the Goodman–Martínez–Thompson correlation. */
export const MAYA_EPOCH_JDN = 584283;

export const LONG_COUNT_UNITS = [
  { id: 'baktun', dayCount: 144000, radix: 20 },
  { id: 'katun', dayCount: 7200, radix: 20 },
  { id: 'tun', dayCount: 360, radix: 20 },
  { id: 'winal', dayCount: 20, radix: 18 },
  { id: 'kin', dayCount: 1, radix: 20 },
];

/** 19.19.19.17.19, the last date that five digits can write. */
export const MAX_MAYA_DAY_COUNT = 20 * 144000 - 1;

/** Returns five digits, most significant first. Inscriptions write b'ak'tun 0 as 13. */
export function computeLongCount(dayCount) {
  const [baktun, ...lowerDigits] = LONG_COUNT_UNITS.map(
    (unit) => Math.floor(dayCount / unit.dayCount) % unit.radix,
  );
  return [baktun === 0 ? 13 : baktun, ...lowerDigits];
}

/** `number` runs from 1 to 13, and `nameIndex` from 0 (Imix) to 19 (Ajaw). */
export function computeTzolkinDate(dayCount) {
  return {
    number: computeModulo(dayCount + 3, 13) + 1,
    nameIndex: computeModulo(dayCount + 19, 20),
  };
}

/** `day` runs from 0 to 19, and `monthIndex` from 0 (Pop) to 18 (Wayeb, of five days). */
export function computeHaabDate(dayCount) {
  const dayOfYear = computeModulo(dayCount + 348, 365);
  return { day: dayOfYear % 20, monthIndex: Math.floor(dayOfYear / 20) };
}
