// Planets follow Mallama and Hilton (2018); the Moon follows Allen's phase law.
import { evaluatePolynomial } from './polynomials';
import { computeDotProduct, convertEquatorialToVector, normalizeVector } from './vectors';

const SUN_MAGNITUDE_AT_1_AU = -26.74;
export const SATURN_POLE = convertEquatorialToVector(40.589, 83.537);

// Magnitude at 1 au from both the Sun and the observer, as polynomials in phase angle (degrees).
const PHASE_POLYNOMIALS = {
  moon: [0.21, 0.026, 0, 0, 4e-9],
  mercury: [-0.613, 6.328e-2, -1.6336e-3, 3.3644e-5, -3.4265e-7, 1.6893e-9, -3.0334e-12],
  venus: [-4.384, -1.044e-3, 3.687e-4, -2.814e-6, 8.938e-9],
  mars: [-1.601, 2.267e-2, -1.302e-4],
  jupiter: [-9.395, -3.7e-4, 6.16e-4],
  saturn: [-8.914, 0.026],
  uranus: [-7.15, 6.587e-3],
  neptune: [-7],
};

// Forward scattering in its clouds brightens a thin crescent of Venus.
const VENUS_CRESCENT_PHASE_ANGLE_DEG = 163.7;
const VENUS_CRESCENT_POLYNOMIAL = [236.05828, -2.81914, 8.39034e-3];

function computeRingMagnitude(position, phaseAngleDeg) {
  const sinTilt = Math.abs(computeDotProduct(normalizeVector(position), SATURN_POLE));
  return -sinTilt * (1.825 + 0.378 * Math.exp(-2.25 * phaseAngleDeg));
}

/** Returns the visual magnitude. `position` is geocentric, in the J2000 equatorial frame. */
export function computeMagnitude(body, { position, distanceAu, sunDistanceAu, phaseAngleDeg }) {
  if (body === 'sun') {
    return SUN_MAGNITUDE_AT_1_AU + 5 * Math.log10(distanceAu);
  }
  const isVenusCrescent = body === 'venus' && phaseAngleDeg > VENUS_CRESCENT_PHASE_ANGLE_DEG;
  const polynomial = isVenusCrescent ? VENUS_CRESCENT_POLYNOMIAL : PHASE_POLYNOMIALS[body];
  const discMagnitude =
    evaluatePolynomial(polynomial, phaseAngleDeg) + 5 * Math.log10(distanceAu * sunDistanceAu);
  return discMagnitude + (body === 'saturn' ? computeRingMagnitude(position, phaseAngleDeg) : 0);
}
