import { Group } from 'three';

/** Groups `objects`, and stops three from recomputing their matrices in every frame. */
export function createStaticGroup(...objects) {
  const group = new Group().add(...objects);
  group.traverse((object) => (object.matrixAutoUpdate = false));
  return group;
}
