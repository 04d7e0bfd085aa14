import { TROPICAL_YEAR_DAYS } from '../../astronomy';

// From Samonios to Cantlos.
const MONTH_DAY_COUNTS = [30, 29, 30, 29, 30, 30, 29, 30, 29, 29, 30, 29];
const EQUOS_INDEX = 8;
const ORDINARY_MONTH_COUNT = 60;
const INTERCALATION_INTERVAL = 30;
// The length of Equos is disputed. This reconstruction gives it 30 days in these years.
const LONG_EQUOS_YEARS = [1, 5];

/**
 * Lists the 62 months in the plaque's order as { nameIndex, yearNumber, dayCount, isIntercalary,
 * slotIndex, slotCount }. The plaque has 16 columns of 4 slots; an intercalary month fills two, and
 * has no `nameIndex`.
 */
function listColignyMonths() {
  const months = [];
  let slotIndex = 0;
  function addMonth(month) {
    const slotCount = month.isIntercalary ? 2 : 1;
    months.push({ ...month, slotIndex, slotCount });
    slotIndex += slotCount;
  }

  for (let index = 0; index < ORDINARY_MONTH_COUNT; index += 1) {
    const yearNumber = Math.floor(index / 12) + 1;
    if (index % INTERCALATION_INTERVAL === 0) {
      addMonth({ yearNumber, dayCount: 30, isIntercalary: true });
    }
    const nameIndex = index % 12;
    const isLongEquos = nameIndex === EQUOS_INDEX && LONG_EQUOS_YEARS.includes(yearNumber);
    const dayCount = isLongEquos ? 30 : MONTH_DAY_COUNTS[nameIndex];
    addMonth({ nameIndex, yearNumber, dayCount, isIntercalary: false });
  }
  return months;
}

export const COLIGNY_MONTHS = listColignyMonths();

/** Returns how many days late month `monthIndex` ends, if 12 named months should fill a year. */
export function computeSolarDriftDays(monthIndex, hasIntercalation) {
  const months = COLIGNY_MONTHS.slice(0, monthIndex + 1);
  return months.reduce((driftDays, { dayCount, isIntercalary }) => {
    if (isIntercalary) return hasIntercalation ? driftDays + dayCount : driftDays;
    return driftDays + dayCount - TROPICAL_YEAR_DAYS / 12;
  }, 0);
}
