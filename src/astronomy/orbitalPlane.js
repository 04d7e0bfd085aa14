import { convertJ2000EclipticToEquatorial } from './precession';

/**
 * Returns the x and y axes of an inclined plane as J2000 equatorial unit vectors, where
 * q + ip = sin(i/2)·exp(iΩ) is the plane's inclination to the J2000 ecliptic.
 */
export function computePlaneAxes(q, p) {
  const cosine = Math.sqrt(1 - p * p - q * q);
  return {
    xAxis: convertJ2000EclipticToEquatorial([1 - 2 * p * p, 2 * p * q, -2 * p * cosine]),
    yAxis: convertJ2000EclipticToEquatorial([2 * p * q, 1 - 2 * q * q, 2 * q * cosine]),
  };
}

/** Returns the vector that has the coordinates `x` and `y` in the plane of the axes. */
export function convertPlaneToVector({ xAxis, yAxis }, x, y) {
  return [x * xAxis[0] + y * yAxis[0], x * xAxis[1] + y * yAxis[1], x * xAxis[2] + y * yAxis[2]];
}
