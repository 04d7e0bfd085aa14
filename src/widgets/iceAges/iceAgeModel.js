import { clampValue } from '../../astronomy';
import { interpolateTable } from '../../astronomy/interpolation';
import { computeOrbitalElements, computeSolsticeInsolation } from '../../astronomy/orbitalCycles';

const LATITUDE_DEG = 65;
const SAMPLE_INTERVAL_KYR = 2;

// The median of the sea level stack of Spratt and Lisiecki (2016), Climate of the Past 12, 1079,
// from the present backward. Its standard deviation is 4 to 16 m.
const SEA_LEVELS_M = [
  3, 1, -1, -6, -14, -30, -53, -78, -100, -114, -123, -129, -130, -126, -117, -110, -103, -101, -99,
  -95, -87, -81, -78, -78, -76, -73, -70, -74, -80, -86, -88, -88, -86, -82, -77, -64, -52, -41,
  -34, -32, -34, -34, -35, -41, -47, -46, -45, -40, -32, -24, -23, -28, -35, -42, -47, -48, -45,
  -36, -24, -12, -4, -1, -6, -19, -43, -71, -102, -120, -125, -125, -120,
];

const SEA_LEVEL_ROWS = SEA_LEVELS_M.map((levelM, index) => [
  -index * SAMPLE_INTERVAL_KYR,
  levelM,
]).reverse();
const LOWEST_SEA_LEVEL_M = Math.min(...SEA_LEVELS_M);

export const OLDEST_KYR = SEA_LEVEL_ROWS[0][0];

/** `timeKyr` is thousands of years from AD 2000. `iceFraction` is 1 at the lowest sea level. */
export function computeClimate(timeKyr) {
  const elements = computeOrbitalElements(2000 + 1000 * timeKyr);
  const seaLevelM = interpolateTable(SEA_LEVEL_ROWS, timeKyr);
  return {
    insolationWM2: computeSolsticeInsolation(elements, LATITUDE_DEG),
    seaLevelM,
    iceFraction: clampValue(seaLevelM / LOWEST_SEA_LEVEL_M, 0, 1),
  };
}
