// The daily path across the sky of a point at a constant declination.
import { DEG_TO_RAD, RAD_TO_DEG, clampValue } from './angles';

// The airless altitude of the Sun's centre at almanac sunrise: 34′ of refraction, 16′ of radius.
export const SUNRISE_ALTITUDE_DEG = -50 / 60;

/** Returns the declination at `argumentDeg` past the ascending node of an inclined great circle. */
export function computeOrbitDeclination(argumentDeg, inclinationDeg) {
  const sine = Math.sin(argumentDeg * DEG_TO_RAD) * Math.sin(inclinationDeg * DEG_TO_RAD);
  return Math.asin(sine) * RAD_TO_DEG;
}

/** Returns the airless ENU unit vector at `hourAngleDeg`. */
export function computeDiurnalDirection(declinationDeg, latitudeDeg, hourAngleDeg) {
  const latitudeRad = latitudeDeg * DEG_TO_RAD;
  const polarComponent = Math.sin(declinationDeg * DEG_TO_RAD);
  const circleRadius = Math.cos(declinationDeg * DEG_TO_RAD);
  const meridianComponent = circleRadius * Math.cos(hourAngleDeg * DEG_TO_RAD);
  return [
    -circleRadius * Math.sin(hourAngleDeg * DEG_TO_RAD),
    polarComponent * Math.cos(latitudeRad) - meridianComponent * Math.sin(latitudeRad),
    polarComponent * Math.sin(latitudeRad) + meridianComponent * Math.cos(latitudeRad),
  ];
}

/** Returns the hour angle of setting past `altitudeDeg`: 0 if never above it, 180 if always. */
export function computeSettingHourAngle(declinationDeg, latitudeDeg, altitudeDeg) {
  const declinationRad = declinationDeg * DEG_TO_RAD;
  const latitudeRad = latitudeDeg * DEG_TO_RAD;
  const cosine =
    (Math.sin(altitudeDeg * DEG_TO_RAD) - Math.sin(latitudeRad) * Math.sin(declinationRad)) /
    (Math.cos(latitudeRad) * Math.cos(declinationRad));
  return Math.acos(clampValue(cosine, -1, 1)) * RAD_TO_DEG;
}

export function computeDayLengthHours(sunDeclinationDeg, latitudeDeg) {
  return (24 * computeSettingHourAngle(sunDeclinationDeg, latitudeDeg, SUNRISE_ALTITUDE_DEG)) / 180;
}

/** Returns the airless altitude at upper transit, which is negative in a polar night. */
export function computeTransitAltitude(declinationDeg, latitudeDeg) {
  return 90 - Math.abs(latitudeDeg - declinationDeg);
}
