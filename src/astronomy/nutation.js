import { ARCSEC_TO_RAD, DEG_TO_RAD, RAD_TO_DEG } from './angles';
import { computeLunarNodeLongitude, computeSolarMeanLongitude } from './moonTheory';
import { computeMeanAxes } from './precession';
import {
  addScaledVector,
  computeCrossProduct,
  computeDotProduct,
  normalizeVector,
} from './vectors';

/**
 * Returns the axes of computeMeanAxes after the two main nutation terms (good to 0.5″), and the
 * equation of the equinoxes, which is apparent minus mean sidereal time.
 */
export function computeTrueAxes(jdTt) {
  const nodeRad = computeLunarNodeLongitude(jdTt) * DEG_TO_RAD;
  const solarRad = 2 * computeSolarMeanLongitude(jdTt) * DEG_TO_RAD;
  const longitudeRad = (-17.2 * Math.sin(nodeRad) - 1.32 * Math.sin(solarRad)) * ARCSEC_TO_RAD;
  const obliquityRad = (9.2 * Math.cos(nodeRad) + 0.57 * Math.cos(solarRad)) * ARCSEC_TO_RAD;

  const { equatorPole: meanPole, eclipticPole, equinox: meanEquinox } = computeMeanAxes(jdTt);
  const equatorPole = normalizeVector(
    addScaledVector(
      addScaledVector(meanPole, computeCrossProduct(meanPole, eclipticPole), longitudeRad),
      computeCrossProduct(meanPole, meanEquinox),
      obliquityRad,
    ),
  );
  return {
    equatorPole,
    eclipticPole,
    equinox: normalizeVector(computeCrossProduct(equatorPole, eclipticPole)),
    equationOfEquinoxesDeg: longitudeRad * computeDotProduct(meanPole, eclipticPole) * RAD_TO_DEG,
  };
}
