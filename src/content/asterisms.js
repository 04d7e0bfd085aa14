import asterismRows from './asterisms.json';

const asterisms = asterismRows.map(({ paths, ...fields }) => ({
  ...fields,
  lines: paths.flatMap((hips) => hips.slice(1).map((hipB, index) => ({ hipA: hips[index], hipB }))),
}));

/** Returns the well-known star patterns that are not constellations: { id, name, aliases, lines }. */
export function getAsterisms() {
  return asterisms;
}
