/** Rounds to a year whose BC or AD number is a multiple of `stepYears`, or to AD 1. */
export function roundEraYear(year, stepYears) {
  const eraYear = Math.round((year > 0 ? year : year - 1) / stepYears) * stepYears;
  return eraYear > 0 ? eraYear : eraYear + 1;
}
