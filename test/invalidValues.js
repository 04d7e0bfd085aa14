// The last two alternatives match an unfilled placeholder and a missing translation's key.
const INVALID_TEXT_PATTERN = /^$|NaN|Infinity|undefined|null|Invalid|\{\{|[a-z]\.[a-z\d-]/;

/** Returns each non-finite number and each invalid text within `value`, at any depth. */
export function listInvalidValues(value) {
  if (typeof value === 'number') return Number.isFinite(value) ? [] : [value];
  if (typeof value === 'string') return INVALID_TEXT_PATTERN.test(value) ? [value] : [];
  return Object.values(value ?? {}).flatMap(listInvalidValues);
}
