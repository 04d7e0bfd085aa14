import constellationRows from './generated/constellations.json';

const constellations = constellationRows.map(({ segments, ...fields }) => ({
  ...fields,
  lines: segments.map(([hipA, hipB]) => ({ hipA, hipB })),
}));
const constellationsById = new Map(constellations.map((entry) => [entry.id, entry]));

/**
 * Returns the 88 constellations as { id, name, genitive, meaning, rank, lines, raJ2000, decJ2000 }.
 * The position is the anchor of the label. `rank` runs from 1 (prominent) to 3 (faint).
 */
export function getConstellations() {
  return constellations;
}

/** Returns the constellation with the IAU abbreviation `id`, such as 'Ori', or undefined. */
export function getConstellation(id) {
  return constellationsById.get(id);
}
