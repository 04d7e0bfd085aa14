import { interpolateTable } from '../astronomy/interpolation';
import supernovae from './supernovae.json';

/** Returns the historical supernovae. `lightCurve` rows are [days after peakJd, magnitude]. */
export function getSupernovae() {
  return supernovae;
}

/** Returns the estimated magnitude at `jdUt`, or null when the star is too faint to see. */
export function computeSupernovaMagnitude({ peakJd, lightCurve }, jdUt) {
  const ageDays = jdUt - peakJd;
  const isVisible = ageDays >= lightCurve[0][0] && ageDays <= lightCurve[lightCurve.length - 1][0];
  return isVisible ? interpolateTable(lightCurve, ageDays) : null;
}
