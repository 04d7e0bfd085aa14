/**
 * Draw order, back to front. Sky materials use no depth buffer, so this alone decides occlusion.
 * The values from `ground` to `ground + 9` are for the terrain and monuments.
 */
export const RENDER_ORDER = {
  atmosphere: 0,
  milkyWay: 1,
  deepSky: 2,
  lines: 3,
  stars: 4,
  sun: 5,
  moon: 6,
  planets: 7,
  ground: 10,
  overlayShapes: 20,
  labels: 21,
  fade: 22,
};
