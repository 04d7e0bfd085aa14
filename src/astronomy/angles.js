export const DEG_TO_RAD = Math.PI / 180;
export const RAD_TO_DEG = 180 / Math.PI;
export const ARCSEC_TO_RAD = DEG_TO_RAD / 3600;

/** Returns the remainder in [0, divisor); the `%` operator keeps the sign of the dividend. */
export function computeModulo(dividend, divisor) {
  const remainder = dividend % divisor;
  return remainder > 0 ? remainder : (remainder + divisor) % divisor;
}

/** Wraps an angle to [0, 360). */
export function normalizeDegrees(angleDeg) {
  return computeModulo(angleDeg, 360);
}

/** Wraps an angle to [-180, 180). */
export function normalizeSignedDegrees(angleDeg) {
  return computeModulo(angleDeg + 180, 360) - 180;
}

export function clampValue(value, minimum, maximum) {
  return Math.min(maximum, Math.max(minimum, value));
}

export function interpolateLinear(start, end, fraction) {
  return start + (end - start) * fraction;
}
