import { DEG_TO_RAD } from './angles';
import { findRoot } from './findRoot';

// Sæmundsson's formula diverges below this altitude; refraction then fades to 0 at the nadir.
const FORMULA_MINIMUM_ALTITUDE_DEG = -1;
const ZENITH_CORRECTION_ARCMIN = 0.0019279;
const REFRACTION_BOUND_DEG = 0.7;
const INVERSE_TOLERANCE_DEG = 1e-10;

/** Returns the refraction in degrees at 10 °C and 1010 hPa (Sæmundsson 1986). */
export function computeRefraction(trueAltitudeDeg) {
  const altitudeDeg = Math.max(trueAltitudeDeg, FORMULA_MINIMUM_ALTITUDE_DEG);
  const argumentRad = (altitudeDeg + 10.3 / (altitudeDeg + 5.11)) * DEG_TO_RAD;
  const refractionDeg = (1.02 / Math.tan(argumentRad) + ZENITH_CORRECTION_ARCMIN) / 60;
  return (refractionDeg * (trueAltitudeDeg + 90)) / (altitudeDeg + 90);
}

/** Converts an airless altitude to the apparent altitude. */
export function applyRefraction(trueAltitudeDeg) {
  return trueAltitudeDeg + computeRefraction(trueAltitudeDeg);
}

/** Converts an apparent altitude to the airless altitude: the inverse of applyRefraction. */
export function removeRefraction(apparentAltitudeDeg) {
  return findRoot(
    (trueAltitudeDeg) => applyRefraction(trueAltitudeDeg) - apparentAltitudeDeg,
    apparentAltitudeDeg - REFRACTION_BOUND_DEG,
    apparentAltitudeDeg + REFRACTION_BOUND_DEG,
    INVERSE_TOLERANCE_DEG,
  );
}
