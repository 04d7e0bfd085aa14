import { computeOrbitalElements, computeSolsticeInsolation } from '../../astronomy/orbitalCycles';

export const PRESENT_YEAR = 2000;
export const OLDEST_KYR = -140;

const LATITUDE_DEG = 65;
// The initial ice volume has decayed to under 1% of itself after this long.
const SPIN_UP_KYR = 100;
// The form is that of Imbrie and Imbrie (1980): ice relaxes toward the level that the insolation
// sets, and melts four times as fast as it grows.
const GROWTH_TIME_CONSTANT_KYR = 42.5;
const MELT_TIME_CONSTANT_KYR = 10.6;

/**
 * Returns [timeKyr, insolationWM2, iceFraction] for each millennium from OLDEST_KYR to 0 (the
 * present). `iceFraction` is scaled to run from 0 to 1 over that period.
 */
export function simulateIceHistory() {
  const rows = [];
  let iceIndex;
  for (let timeKyr = OLDEST_KYR - SPIN_UP_KYR; timeKyr <= 0; timeKyr += 1) {
    const elements = computeOrbitalElements(PRESENT_YEAR + 1000 * timeKyr);
    const insolationWM2 = computeSolsticeInsolation(elements, LATITUDE_DEG);
    iceIndex ??= -insolationWM2;
    const imbalance = -insolationWM2 - iceIndex;
    iceIndex += imbalance / (imbalance > 0 ? GROWTH_TIME_CONSTANT_KYR : MELT_TIME_CONSTANT_KYR);
    if (timeKyr >= OLDEST_KYR) rows.push([timeKyr, insolationWM2, iceIndex]);
  }
  const minimum = Math.min(...rows.map((row) => row[2]));
  const maximum = Math.max(...rows.map((row) => row[2]));
  return rows.map((row) => [row[0], row[1], (row[2] - minimum) / (maximum - minimum)]);
}
