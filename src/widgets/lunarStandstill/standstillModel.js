// The Moon's mean orbit in the equatorial frame of date: x at the March equinox, z north.
// `epochYear` is a fractional year. `cycleDeg` is the Moon's angle past its northernmost point.
import {
  DEG_TO_RAD,
  RAD_TO_DEG,
  clampValue,
  computeCrossProduct,
  computeLunarNodeLongitude,
  computeObliquity,
  convertEpochYearToJulianDay,
  findRoot,
} from '../../astronomy';
import { computeOrbitDeclination } from '../../astronomy/diurnalCircle';
import { computeGleamAzimuth } from '../../astronomy/gleamAzimuth';
import { interpolateTable } from '../../astronomy/interpolation';
import { LUNAR_INCLINATION_DEG } from '../../astronomy/physicalConstants';
import { listIntegers, sampleRange } from '../../utils/ranges';
import { computeCircleVector } from '../parts/orthographicView';

export const FIRST_YEAR = 2022;
export const LAST_YEAR = 2047;

const STONEHENGE_LATITUDE_DEG = 51.179;
// The limits change so slowly near a standstill that it lasts about a year on each side.
const STANDSTILL_RADIUS_YEARS = 1;

const computeNodeDeg = (epochYear) =>
  computeLunarNodeLongitude(convertEpochYearToJulianDay(epochYear));

/** Returns [{ kind, epochYear }]: the mean ascending node is at 0° ('major') or 180° ('minor'). */
export function findStandstills(firstYear, lastYear) {
  const computeNodeSine = (epochYear) => Math.sin(computeNodeDeg(epochYear) * DEG_TO_RAD);
  return listIntegers(firstYear, lastYear)
    .map((year) => findRoot(computeNodeSine, year, year + 1, 1e-4))
    .filter((epochYear) => epochYear !== null)
    .map((epochYear) => ({
      kind: Math.cos(computeNodeDeg(epochYear) * DEG_TO_RAD) > 0 ? 'major' : 'minor',
      epochYear,
    }));
}

export const STANDSTILLS = findStandstills(FIRST_YEAR, LAST_YEAR);

export function computeRiseAzimuth(body, declinationDeg) {
  return computeGleamAzimuth({
    body,
    event: 'rise',
    declinationDeg,
    latitudeDeg: STONEHENGE_LATITUDE_DEG,
  });
}

// Rows of [declinationDeg, azimuthDeg]. A frame needs 15 moonrises, each a search of its own.
const MOONRISE_ROWS = sampleRange(-30, 30, 30, (declinationDeg) => [
  declinationDeg,
  computeRiseAzimuth('moon', declinationDeg),
]);
const INVERSE_MOONRISE_ROWS = MOONRISE_ROWS.map(([a, b]) => [b, a]).reverse();

export const getMoonriseAzimuth = (declinationDeg) =>
  interpolateTable(MOONRISE_ROWS, declinationDeg);

/** Returns the great circle that `plane` becomes when inclined about its point at `nodeDeg`. */
function inclinePlane(plane, nodeDeg, inclinationDeg) {
  const meridian = {
    xAxis: computeCircleVector(plane, nodeDeg + 90),
    yAxis: computeCrossProduct(plane.xAxis, plane.yAxis),
  };
  return {
    xAxis: computeCircleVector(plane, nodeDeg),
    yAxis: computeCircleVector(meridian, inclinationDeg),
  };
}

// The obliquity changes by 0.003° over the whole range.
export const OBLIQUITY_DEG = computeObliquity(convertEpochYearToJulianDay(FIRST_YEAR));
export const EQUATOR = { xAxis: [1, 0, 0], yAxis: [0, 1, 0] };
export const ECLIPTIC = inclinePlane(EQUATOR, 0, OBLIQUITY_DEG);

function getStageName(epochYear, nodeDeg) {
  const standstill = STANDSTILLS.find(
    (candidate) => Math.abs(candidate.epochYear - epochYear) <= STANDSTILL_RADIUS_YEARS,
  );
  // The node's longitude decreases with time.
  return standstill?.kind ?? (Math.sin(nodeDeg * DEG_TO_RAD) > 0 ? 'widening' : 'narrowing');
}

/** `limitDeg` is the month's greatest declination, reached at `northernmostDeg` on `orbit`. */
export function computeStandstillState(epochYear) {
  const nodeDeg = computeNodeDeg(epochYear);
  const orbit = inclinePlane(ECLIPTIC, nodeDeg, LUNAR_INCLINATION_DEG);
  const limitDeg = Math.asin(Math.hypot(orbit.xAxis[2], orbit.yAxis[2])) * RAD_TO_DEG;
  return {
    nodeDeg,
    orbit,
    limitDeg,
    northernmostDeg: Math.atan2(orbit.yAxis[2], orbit.xAxis[2]) * RAD_TO_DEG,
    northAzimuthDeg: getMoonriseAzimuth(limitDeg),
    southAzimuthDeg: getMoonriseAzimuth(-limitDeg),
    stageName: getStageName(epochYear, nodeDeg),
  };
}

export const computeMoonDeclination = (limitDeg, cycleDeg) =>
  computeOrbitDeclination(90 + cycleDeg, limitDeg);

/**
 * Returns the `cycleDeg` whose moonrise is nearest to `azimuthDeg`. The Moon stays on its present
 * half of the orbit until it reaches a limit.
 */
export function findCycleAngle(limitDeg, azimuthDeg, previousCycleDeg) {
  const declinationRad = interpolateTable(INVERSE_MOONRISE_ROWS, azimuthDeg) * DEG_TO_RAD;
  const cosine = Math.sin(declinationRad) / Math.sin(limitDeg * DEG_TO_RAD);
  const southboundDeg = Math.acos(clampValue(cosine, -1, 1)) * RAD_TO_DEG;
  return previousCycleDeg < 180 ? southboundDeg : (360 - southboundDeg) % 360;
}

/** Returns { [goalId]: isMet }, in the order in which the goals are offered. */
export function evaluateStandstillGoals({ stageName, limitDeg }, cycleDeg) {
  return {
    southLimit: Math.abs(cycleDeg - 180) < 12,
    narrowest: stageName === 'minor',
    widest: stageName === 'major',
    matchSun: Math.abs(limitDeg - OBLIQUITY_DEG) < 0.6,
  };
}
