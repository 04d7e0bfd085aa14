import deepSkyObjects from './generated/deepSkyObjects.json';

/** Returns the naked-eye clusters, nebulae and galaxies, best known first. */
export function getDeepSkyObjects() {
  return deepSkyObjects;
}
