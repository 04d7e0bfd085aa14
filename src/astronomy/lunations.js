// Lunation 0 begins with the new Moon of 6 January 2000.
import { normalizeSignedDegrees } from './angles';
import { SYNODIC_MONTH_DAYS, computeMoonPhase, findMoonPhase } from './longitudeEvents';
import { memoizeByKey } from './memoizeByKey';

const MEAN_NEW_MOON_2000_JD = 2451550.098;
// A true new Moon is within 0.6 days of the mean one.
const SEARCH_MARGIN_DAYS = 1;
// The phase advances slowest at apogee and fastest at perigee.
const PHASE_RATE_LIMITS_DEG_PER_DAY = [10.5, 14.6];

const computeMeanNewMoon = (lunation) => MEAN_NEW_MOON_2000_JD + lunation * SYNODIC_MONTH_DAYS;

/** Returns the lunation whose mean new Moon is nearest to `jdUt`. */
export function estimateLunation(jdUt) {
  return Math.round((jdUt - MEAN_NEW_MOON_2000_JD) / SYNODIC_MONTH_DAYS);
}

/** Returns the jdUt of the new Moon that begins `lunation`, within 2,000 years of the present. */
export const findNewMoon = memoizeByKey((lunation) =>
  findMoonPhase(0, computeMeanNewMoon(lunation) - SEARCH_MARGIN_DAYS),
);

/** Returns two jdUt, in either order, that enclose findNewMoon(lunation). It needs no search. */
export function bracketNewMoon(lunation) {
  const meanJdUt = computeMeanNewMoon(lunation);
  const phaseDeg = normalizeSignedDegrees(computeMoonPhase(meanJdUt));
  return PHASE_RATE_LIMITS_DEG_PER_DAY.map((degreesPerDay) => meanJdUt - phaseDeg / degreesPerDay);
}
