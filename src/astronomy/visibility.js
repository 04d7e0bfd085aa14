import { interpolateTable } from './interpolation';

// [Sun altitude in degrees, faintest visible magnitude]. A drawing rule, not a photometric model:
// Venus shows by day, first-magnitude stars by the end of civil twilight, and all at -18°.
const LIMITING_MAGNITUDES = [
  [-18, 6.5],
  [-15, 6],
  [-12, 5.1],
  [-9, 3.8],
  [-6, 2],
  [-3, -0.5],
  [0, -2.8],
  [5, -3.5],
];

/** Returns the magnitude of the faintest point source that the unaided eye sees in a clear sky. */
export function computeLimitingMagnitude(sunAltitudeDeg) {
  return interpolateTable(LIMITING_MAGNITUDES, sunAltitudeDeg);
}
