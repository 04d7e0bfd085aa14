import {
  SYNODIC_MONTH_DAYS,
  TROPICAL_YEAR_DAYS,
  computeMoonPhase,
  convertToCalendarDate,
  normalizeSignedDegrees,
} from '../../astronomy';

export const METONIC_YEAR_COUNT = 19;

/**
 * Lists { year, phaseDeg, offsetDays } at `jdUt` and at each of the next 19 tropical years.
 * `offsetDays` is the Moon's age minus its age at `jdUt`, within half a month.
 */
export function listAnniversaryPhases(jdUt) {
  const firstPhaseDeg = computeMoonPhase(jdUt);
  const firstYear = convertToCalendarDate(jdUt).year;
  return Array.from({ length: METONIC_YEAR_COUNT + 1 }, (_, yearIndex) => {
    const phaseDeg = computeMoonPhase(jdUt + yearIndex * TROPICAL_YEAR_DAYS);
    const offsetDays =
      (normalizeSignedDegrees(phaseDeg - firstPhaseDeg) / 360) * SYNODIC_MONTH_DAYS;
    return { year: firstYear + yearIndex, phaseDeg, offsetDays };
  });
}
