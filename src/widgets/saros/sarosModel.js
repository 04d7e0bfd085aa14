import { SYNODIC_MONTH_DAYS } from '../../astronomy';
import { computeLunarShadow } from '../../astronomy/lunarShadow';
import { findNewMoon } from '../../astronomy/lunations';
import { memoizeByKey } from '../../astronomy/memoizeByKey';

export const SAROS_MONTH_COUNT = 223;

// The total eclipse of 11 July 1991, in saros series 136.
const FIRST_LUNATION = -105;
const CYCLE_PERIODS_DAYS = { phase: SYNODIC_MONTH_DAYS, node: 27.212221, distance: 27.55455 };

/**
 * Describes the new Moon `monthIndex` months after the first: the fields of computeLunarShadow,
 * `jdUt`, and `cycles`, [{ id, turnCount }], with the turns of each lunar cycle since then.
 */
export const computeNewMoon = memoizeByKey((monthIndex) => {
  const jdUt = findNewMoon(FIRST_LUNATION + monthIndex);
  const cycles = Object.entries(CYCLE_PERIODS_DAYS).map(([id, periodDays]) => ({
    id,
    turnCount: (monthIndex * SYNODIC_MONTH_DAYS) / periodDays,
  }));
  return { jdUt, cycles, ...computeLunarShadow(jdUt) };
});
