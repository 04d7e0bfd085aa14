// A skyline is a list of [azimuthDeg, apparentAltitudeDeg] in ascending azimuth, linear between
// its points and across north.
import { normalizeDegrees, normalizeSignedDegrees } from './angles';

export const FLAT_SKYLINE = [[0, 0]];

/** Returns the equivalent of azimuthDeg in the 360° that start at the skyline's first point. */
function wrapAzimuth(skyline, azimuthDeg) {
  return azimuthDeg - 360 * Math.floor((azimuthDeg - skyline[0][0]) / 360);
}

/** Returns the index of the last point at or before azimuthDeg, across north if necessary. */
function findPointIndex(skyline, azimuthDeg) {
  const wrappedAzimuthDeg = wrapAzimuth(skyline, azimuthDeg);
  let index = 0;
  let endIndex = skyline.length;
  while (endIndex - index > 1) {
    const middleIndex = (index + endIndex) >> 1;
    if (skyline[middleIndex][0] <= wrappedAzimuthDeg) index = middleIndex;
    else endIndex = middleIndex;
  }
  return index;
}

/** Returns the skyline's apparent altitude in degrees at azimuthDeg. */
export function interpolateSkyline(skyline, azimuthDeg) {
  const index = findPointIndex(skyline, azimuthDeg);
  const start = skyline[index];
  const end = skyline[index + 1] ?? [skyline[0][0] + 360, skyline[0][1]];
  const fraction = (wrapAzimuth(skyline, azimuthDeg) - start[0]) / (end[0] - start[0]);
  return start[1] + fraction * (end[1] - start[1]);
}

/** Returns the altitudes of the points on the shorter arc between two azimuths. */
export function listPointAltitudes(skyline, firstAzimuthDeg, secondAzimuthDeg) {
  const arcDeg = normalizeSignedDegrees(secondAzimuthDeg - firstAzimuthDeg);
  const startAzimuthDeg = arcDeg < 0 ? secondAzimuthDeg : firstAzimuthDeg;
  const startIndex = findPointIndex(skyline, startAzimuthDeg);
  const altitudesDeg = [];
  for (let offset = 1; offset <= skyline.length; offset += 1) {
    const point = skyline[(startIndex + offset) % skyline.length];
    if (normalizeDegrees(point[0] - startAzimuthDeg) > Math.abs(arcDeg)) break;
    altitudesDeg.push(point[1]);
  }
  return altitudesDeg;
}
