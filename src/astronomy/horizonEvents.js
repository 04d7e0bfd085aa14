import { DEG_TO_RAD } from './angles';
import { MINUTES_PER_DAY, SECONDS_PER_DAY } from './calendar';
import { computeDiurnalDirection } from './diurnalCircle';
import { computeAngularRadius } from './bodies';
import { findRoot } from './findRoot';
import { applyRefraction } from './refraction';
import { interpolateSkyline } from './skyline';
import { createBodyTracks } from './tracks';
import { computeVectorLength, convertVectorToHorizontal } from './vectors';

const TOLERANCE_DAYS = 0.1 / SECONDS_PER_DAY;
const MINIMUM_STEP_DAYS = 5 / MINUTES_PER_DAY;
// The sky turns 361° a day. Twice that bounds the closing rate on skyline slopes of up to 60°.
const MAXIMUM_CLEARANCE_RATE_DEG_PER_DAY = 722;
const TRANSIT_STEP_DAYS = 0.25;

const MEAN_DISCS = {
  sun: { angularRadiusDeg: 0.2666, parallaxDeg: 0.0024 },
  moon: { angularRadiusDeg: 0.259, parallaxDeg: 0.9507 },
};

/** Converts `track` to a computePosition for the searches below. Without `body` it is a point. */
export function createTrackPositionFunction(track, body = null) {
  return (jdUt) => {
    const position = track(jdUt);
    const { azimuthDeg, altitudeDeg } = convertVectorToHorizontal(position);
    const angularRadiusDeg = body ? computeAngularRadius(body, computeVectorLength(position)) : 0;
    return { azimuthDeg, altitudeDeg, angularRadiusDeg };
  };
}

/** Returns the computePosition of `body`, valid for 30 h from `startJdUt`. */
export function createBodyPositionFunction(body, startJdUt, observer) {
  const interval = { startJdUt, endJdUt: startJdUt + 1 + TRANSIT_STEP_DAYS };
  return createTrackPositionFunction(createBodyTracks([body], interval, observer)[body], body);
}

/** Returns the apparent altitude of the upper limb above the skyline, in degrees. */
export function computeLimbClearanceDeg(position, skyline) {
  const { azimuthDeg, altitudeDeg, angularRadiusDeg = 0 } = position;
  return applyRefraction(altitudeDeg + angularRadiusDeg) - interpolateSkyline(skyline, azimuthDeg);
}

/**
 * Returns the jdUt of the first gleam (event 'rise') or last gleam ('set') over `skyline` in the
 * 24 h from startJdUt, or null for none. computePosition(jdUt) returns the airless
 * { azimuthDeg, altitudeDeg, angularRadiusDeg? }; without a radius, the event is the centre's.
 */
export function findSkylineEvent(event, computePosition, skyline, startJdUt) {
  const computeClearance = (jdUt) => computeLimbClearanceDeg(computePosition(jdUt), skyline);
  const computeAltitudeDeg = (jdUt) => computePosition(jdUt).altitudeDeg;
  // The last gleam is the first gleam with time reversed.
  const [originJdUt, direction] = event === 'rise' ? [startJdUt, 1] : [startJdUt + 1, -1];

  let elapsedDays = 0;
  let clearanceDeg = computeClearance(originJdUt);
  while (elapsedDays < 1) {
    const previousJdUt = originJdUt + direction * elapsedDays;
    const wasHidden = clearanceDeg < 0;
    const safeStepDays = Math.abs(clearanceDeg) / MAXIMUM_CLEARANCE_RATE_DEG_PER_DAY;
    elapsedDays = Math.min(1, elapsedDays + Math.max(safeStepDays, MINIMUM_STEP_DAYS));
    const jdUt = originJdUt + direction * elapsedDays;
    clearanceDeg = computeClearance(jdUt);
    // A climbing body that passes behind a tower has not set, and the reverse is no rise.
    if (
      wasHidden &&
      clearanceDeg >= 0 &&
      computeAltitudeDeg(jdUt) > computeAltitudeDeg(previousJdUt)
    ) {
      return findRoot(computeClearance, previousJdUt, jdUt, TOLERANCE_DAYS);
    }
  }
  return null;
}

/** Returns the jdUt of the first upper transit in the 30 h from startJdUt, or null for none. */
export function findMeridianCrossing(computePosition, startJdUt) {
  const computeEastComponent = (jdUt) => {
    const { azimuthDeg, altitudeDeg } = computePosition(jdUt);
    return Math.sin(azimuthDeg * DEG_TO_RAD) * Math.cos(altitudeDeg * DEG_TO_RAD);
  };
  for (let jdUt = startJdUt; jdUt <= startJdUt + 1; jdUt += TRANSIT_STEP_DAYS) {
    const nextJdUt = jdUt + TRANSIT_STEP_DAYS;
    if (computeEastComponent(jdUt) > 0 && computeEastComponent(nextJdUt) <= 0) {
      return findRoot(computeEastComponent, jdUt, nextJdUt, TOLERANCE_DAYS);
    }
  }
  return null;
}

function computeDiurnalPosition(body, declinationDeg, latitudeDeg, daysSinceLowerTransit) {
  const { angularRadiusDeg, parallaxDeg } = MEAN_DISCS[body];
  const { azimuthDeg, altitudeDeg } = convertVectorToHorizontal(
    computeDiurnalDirection(declinationDeg, latitudeDeg, 360 * (daysSinceLowerTransit - 0.5)),
  );
  return {
    azimuthDeg,
    altitudeDeg: altitudeDeg - parallaxDeg * Math.cos(altitudeDeg * DEG_TO_RAD),
    angularRadiusDeg,
  };
}

/**
 * Returns the azimuth in degrees of the first or last gleam of `body` ('sun' or 'moon') at its
 * mean distance and a constant geocentric declination, or null if it never crosses the skyline.
 */
export function computeGleamAzimuth({ body, event, declinationDeg, latitudeDeg, skyline }) {
  const computePosition = (days) => computeDiurnalPosition(body, declinationDeg, latitudeDeg, days);
  const eventDays = findSkylineEvent(event, computePosition, skyline, 0);
  return eventDays === null ? null : computePosition(eventDays).azimuthDeg;
}
