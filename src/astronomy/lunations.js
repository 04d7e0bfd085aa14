// Lunation 0 begins with the new Moon of 6 January 2000.
import { SYNODIC_MONTH_DAYS, findMoonPhase } from './longitudeEvents';
import { memoizeByKey } from './memoizeByKey';

const MEAN_NEW_MOON_2000_JD = 2451550.098;
// A true new Moon is within 0.6 days of the mean one.
const SEARCH_MARGIN_DAYS = 1;

/** Returns the lunation whose mean new Moon is nearest to `jdUt`. */
export function estimateLunation(jdUt) {
  return Math.round((jdUt - MEAN_NEW_MOON_2000_JD) / SYNODIC_MONTH_DAYS);
}

/** Returns the jdUt of the new Moon that begins `lunation`, within 2,000 years of the present. */
export const findNewMoon = memoizeByKey((lunation) =>
  findMoonPhase(0, MEAN_NEW_MOON_2000_JD + lunation * SYNODIC_MONTH_DAYS - SEARCH_MARGIN_DAYS),
);
