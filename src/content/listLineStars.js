import { getStar } from './stars';

/** Returns the distinct stars that `lines`, [{ hipA, hipB }], join. */
export function listLineStars(lines) {
  return [...new Set(lines.flatMap(({ hipA, hipB }) => [hipA, hipB]))].map(getStar);
}
