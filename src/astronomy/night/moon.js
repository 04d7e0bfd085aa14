import { computeBodyState } from '../bodies';
import { createAstronomicalTime } from '../deltaT';
import { computeMoonPhase, findMoonPhase, findPreviousMoonPhase } from '../longitudeEvents';
import { computeIlluminatedFraction } from '../phaseAppearance';
import { findUpIntervals } from '../riseSet';
import {
  DAYS_PER_HOUR,
  computeDurationDays,
  intersectIntervals,
  invertIntervals,
} from './intervals';
import { ASTRONOMICAL_TWILIGHT_ALTITUDE_DEG, findDarkIntervals } from './night';
import { computeNightBodies } from './planets';
import { findPass } from './viewing';

const PRINCIPAL_PHASES_DEG = [0, 90, 180, 270];
const MIN_DARK_WINDOW_DAYS = DAYS_PER_HOUR / 4;

/**
 * Returns the fields of computeNightBodies, and `illuminatedFraction` (at midnight), `upIntervals`
 * and `pass`.
 */
export function computeNightMoon(night) {
  const [moon] = computeNightBodies(['moon'], night);
  return {
    ...moon,
    illuminatedFraction: computeIlluminatedFraction(moon.elongationDeg),
    upIntervals: findUpIntervals('moon', moon.track, night.place.skyline, night),
    pass: findPass('moon', moon.track, night, moon.bestView.jdUt),
  };
}

/** Returns { phaseDeg, illuminatedFraction, ageDays } at `jdUt`. Age is from the true new Moon. */
export function computeMoonPhaseState(jdUt, place) {
  const { elongationDeg } = computeBodyState('moon', createAstronomicalTime(jdUt), place);
  return {
    phaseDeg: computeMoonPhase(jdUt),
    illuminatedFraction: computeIlluminatedFraction(elongationDeg),
    ageDays: jdUt - findPreviousMoonPhase(0, jdUt),
  };
}

/** Returns the next four principal phases as { phaseDeg, jdUt }, in time order. */
export function listNextMoonPhases(startJdUt) {
  return PRINCIPAL_PHASES_DEG.map((phaseDeg) => ({
    phaseDeg,
    jdUt: findMoonPhase(phaseDeg, startJdUt),
  })).sort((first, second) => first.jdUt - second.jdUt);
}

/**
 * Returns { kind, darkWindow }. `darkWindow` is the longest interval with neither twilight nor
 * Moon, if `kind` is 'dark', and null if it is 'moonlit', 'twilight' or 'midnightSun'.
 */
export function computeDarkness(night, moon) {
  const isLongEnough = (interval) => computeDurationDays(interval) >= MIN_DARK_WINDOW_DAYS;
  const darkIntervals = findDarkIntervals(night, ASTRONOMICAL_TWILIGHT_ALTITUDE_DEG).filter(
    isLongEnough,
  );
  if (darkIntervals.length === 0) {
    return { kind: night.isMidnightSun ? 'midnightSun' : 'twilight', darkWindow: null };
  }
  const [darkWindow = null] = intersectIntervals(
    darkIntervals,
    invertIntervals(moon.upIntervals, night),
  )
    .filter(isLongEnough)
    .sort((first, second) => computeDurationDays(second) - computeDurationDays(first));
  return { kind: darkWindow ? 'dark' : 'moonlit', darkWindow };
}
