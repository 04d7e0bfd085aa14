import { normalizeDegrees } from '../astronomy';
import { i18n } from '../localization/i18n';

// The phase advances by up to 14.4° a day, so each principal phase names at least one night.
const PRINCIPAL_PHASE_TOLERANCE_DEG = 7.5;

/** Numbers the eight named phases of computeMoonPhase (0° new, 180° full) from 0, new Moon. */
export function getMoonPhaseIndex(phaseDeg) {
  const shiftedDeg = normalizeDegrees(phaseDeg + PRINCIPAL_PHASE_TOLERANCE_DEG);
  const isPrincipal = shiftedDeg % 90 <= 2 * PRINCIPAL_PHASE_TOLERANCE_DEG;
  return 2 * Math.floor(shiftedDeg / 90) + (isPrincipal ? 0 : 1);
}

/** Names a phase, such as "Waxing crescent". */
export function formatMoonPhase(phaseDeg) {
  return i18n.t(`moonPhases.${getMoonPhaseIndex(phaseDeg)}`);
}
