import { DEG_TO_RAD } from './angles';

/** Returns the lit fraction of the Moon's disc at `elongationDeg` from the Sun. */
export function computeIlluminatedFraction(elongationDeg) {
  return (1 - Math.cos(elongationDeg * DEG_TO_RAD)) / 2;
}

/**
 * Returns the fields of computeMoonAppearance for a diagram of `phaseDeg`. A waxing Moon is lit on
 * the right for a northern observer, and on the left for a southern one.
 */
export function computePhaseAppearance(phaseDeg, isSouthern) {
  const isWaxing = phaseDeg < 180;
  const isLitOnRight = isWaxing !== isSouthern;
  return {
    illuminatedFraction: computeIlluminatedFraction(phaseDeg),
    brightLimbAngleDeg: isLitOnRight ? 90 : 270,
    northAngleDeg: isSouthern ? 180 : 0,
  };
}
