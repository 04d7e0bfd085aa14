/** Joins `details` with middle dots. Non-breaking spaces make a long line wrap between details. */
export function joinDetails(details) {
  return details.map((detail) => detail.replaceAll(' ', '\u00a0')).join('\u00a0· ');
}
