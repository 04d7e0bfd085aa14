const UNIX_EPOCH_JD = 2440587.5;
const MS_PER_DAY = 86_400_000;

/** The Julian Day of an ISO 8601 instant, computed independently of the app's calendar. */
export function parseJulianDay(isoText) {
  return UNIX_EPOCH_JD + Date.parse(isoText) / MS_PER_DAY;
}

/** The default "now" of every test: a Geminid night with a waxing crescent Moon. */
export const TEST_NOW_ISO = '2026-12-14T21:10:00Z';
export const TEST_NOW_JD_UT = parseJulianDay(TEST_NOW_ISO);
