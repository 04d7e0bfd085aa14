import { computeBodyState } from '../bodies';
import { createAstronomicalTime } from '../deltaT';
import { computeMoonPhase, findMoonPhase, findPreviousMoonPhase } from '../longitudeEvents';
import { computeIlluminatedFraction } from '../phaseAppearance';
import { HOUR_DAYS, computeDurationDays, intersectIntervals, invertIntervals } from './intervals';
import { ASTRONOMICAL_DARKNESS_DEG, findDarkIntervals } from './night';
import { describeBodies } from './planets';
import { findPass, findUpIntervals } from './viewing';

const PRINCIPAL_PHASES_DEG = [0, 90, 180, 270];
const MIN_DARK_WINDOW_DAYS = HOUR_DAYS / 4;

/** Returns the fields of describeBodies, and `illumination` (at midnight), `upIntervals`, `pass`. */
export function describeMoon(night) {
  const [moon] = describeBodies(['moon'], night);
  return {
    ...moon,
    illumination: computeIlluminatedFraction(moon.elongationDeg),
    upIntervals: findUpIntervals('moon', moon.track, night),
    pass: findPass('moon', moon.track, night, moon.bestView.jdUt),
  };
}

/** Returns { phaseDeg, illumination, ageDays } at `jdUt`. Age counts from the true new Moon. */
export function describeMoonPhase(jdUt, place) {
  const { elongationDeg } = computeBodyState('moon', createAstronomicalTime(jdUt), place);
  return {
    phaseDeg: computeMoonPhase(jdUt),
    illumination: computeIlluminatedFraction(elongationDeg),
    ageDays: jdUt - findPreviousMoonPhase(0, jdUt),
  };
}

/** Returns the next four principal phases as { phaseDeg, jdUt }, in time order. */
export function listNextMoonPhases(startJdUt) {
  return PRINCIPAL_PHASES_DEG.map((phaseDeg) => ({
    phaseDeg,
    jdUt: findMoonPhase(phaseDeg, startJdUt),
  })).sort((a, b) => a.jdUt - b.jdUt);
}

/**
 * Returns { kind, darkWindow }. `darkWindow` is the longest interval with neither twilight nor
 * Moon, if `kind` is 'dark', and null if it is 'moonlit', 'twilight' or 'midnightSun'.
 */
export function describeDarkness(night, moon) {
  const isLongEnough = (interval) => computeDurationDays(interval) >= MIN_DARK_WINDOW_DAYS;
  const sunlessIntervals = findDarkIntervals(night, ASTRONOMICAL_DARKNESS_DEG).filter(isLongEnough);
  if (sunlessIntervals.length === 0) {
    return { kind: night.isMidnightSun ? 'midnightSun' : 'twilight', darkWindow: null };
  }
  const [darkWindow = null] = intersectIntervals(
    sunlessIntervals,
    invertIntervals(moon.upIntervals, night),
  )
    .filter(isLongEnough)
    .sort((a, b) => computeDurationDays(b) - computeDurationDays(a));
  return { kind: darkWindow ? 'dark' : 'moonlit', darkWindow };
}
