import { computeDotProduct, convertHorizontalToVector } from '../../astronomy';
import { getMonumentLayout } from '../../content/monumentLayouts';
import { getSites } from '../../content/sites';
import { buildSiteMeshes } from './buildSiteMeshes';
import { computeHitDistanceM } from './rayCast';

const SOUTH = [0, -1, 0];
const DOWN = [0, 0, -1];
const WEST_TO_EAST = [
  [-5, 0],
  [5, 0],
];

function buildPart(part) {
  const parts = [{ ...part, natural: false }];
  return buildSiteMeshes({ ground: { material: 'grass' }, material: 'sarsen', parts }).monument;
}

// Every shape is 4 m high. A face with reversed winding would let the ray pass.
describe.each([
  { shape: 'box', size: [4, 4, 4] },
  { shape: 'stone', size: [4, 4, 4], roughness: 0 },
  { shape: 'column', size: [4, 4, 4] },
  { shape: 'mound', size: [4, 4, 4], top: [1, 1] },
  { shape: 'mountain', size: [4, 4, 4], roughness: 0 },
  { shape: 'lotusTower', size: [4, 4, 4] },
  { shape: 'ellipsoid', at: [0, 0, 2], size: [4, 4, 4] },
  { shape: 'steppedPyramid', size: [4, 4, 4], top: [1, 1], tiers: 3 },
  { shape: 'prism', size: [4, 4], height: 4 },
  { shape: 'wall', path: WEST_TO_EAST, thickness: 4, height: 4 },
  { shape: 'ruin', path: WEST_TO_EAST, thickness: 4, height: 4, decay: 0 },
  { shape: 'bank', path: WEST_TO_EAST, width: 4, height: 4 },
])('$shape', (part) => {
  test('has its top at the stated height', () => {
    expect(10 - computeHitDistanceM(buildPart(part), [0.004, 0.003, 10], DOWN)).toBeCloseTo(4, 1);
  });

  test('has a front that faces outward', () => {
    const frontY = 10 - computeHitDistanceM(buildPart(part), [0.01, 10, 1], SOUTH);
    expect(frontY).toBeGreaterThan(1);
    expect(frontY).toBeLessThan(2.001);
  });
});

test.each([
  [{ shape: 'tree', at: [0, 190] }, 'plants'],
  [{ shape: 'tree', at: [0, 210] }, 'distantPlants'],
  [{ shape: 'tree', natural: false }, 'monument'],
  [{ shape: 'stone', natural: true }, 'landscape'],
])('%j belongs to the %s mesh', (node, meshName) => {
  const parts = [{ ...node, size: [4, 4, 4] }];
  const meshes = buildSiteMeshes({ ground: { material: 'grass' }, material: 'sarsen', parts });
  expect(Object.keys(meshes).filter((name) => meshes[name].indices.length > 0)).toEqual([
    'ground',
    meshName,
  ]);
});

test('a prism with holeScale has a top only outside the hole', () => {
  const mesh = buildPart({ shape: 'prism', size: [4, 4], height: 4, holeScale: 0.5 });
  expect([0.9, 1.1].map((x) => computeHitDistanceM(mesh, [x, 0, 10], DOWN))).toEqual([Infinity, 6]);
});

test('the faces of a mirrored part point outward', () => {
  const mesh = buildPart({ shape: 'box', at: [5, 0], size: [2, 2, 2], mirror: true });
  expect(computeHitDistanceM(mesh, [-5, 10, 1], SOUTH)).toBeCloseTo(9);
});

test('the smooth normals of a part and of its mirror image point outward', () => {
  const { positions, normals } = buildPart({ shape: 'ellipsoid', size: [2, 2, 2], mirror: true });
  const outwardComponents = Array.from({ length: positions.length / 3 }, (_, index) =>
    computeDotProduct(positions.subarray(3 * index), normals.subarray(3 * index)),
  );
  expect(Math.min(...outwardComponents)).toBeGreaterThan(0);
});

test.each([
  ['through the window', 61, 1.5, false],
  ['below the window sill', 61, 0.9, true],
  ['above the window head', 61, 2.1, true],
  ['beside the window', 70, 1.5, true],
])('a ray %s (%d°, %d m) hits a curved wall: %s', (_, azimuthDeg, heightM, isBlocked) => {
  const openings = [{ at: 61, width: 1, sill: 1, height: 1 }];
  const mesh = buildPart({
    shape: 'wall',
    arc: { radius: 5 },
    height: 3,
    thickness: 0.5,
    openings,
  });
  const direction = convertHorizontalToVector(azimuthDeg, 0);
  expect(computeHitDistanceM(mesh, [0, 0, heightM], direction) < Infinity).toBe(isBlocked);
});

test.each([
  [{ shape: 'dome' }, 'shape must name a known shape, got "dome"'],
  [{ shape: 'box', material: 'jade' }, 'material must be built in or have a base, got "jade"'],
])('%j is refused', (part, message) => {
  expect(() => buildPart(part)).toThrow(message);
});

test.each(getSites())('$name has only finite vertices', (site) => {
  const meshes = Object.values(buildSiteMeshes(getMonumentLayout(site.id)));
  expect(meshes.every(({ positions }) => positions.every(Number.isFinite))).toBe(true);
});
