import { convertHorizontalToVector } from '../../astronomy';
import { getMonumentLayout } from '../../content/monumentLayouts';
import { getSite } from '../../content/sites';
import { buildSiteMeshes } from '../../scene/monuments/buildSiteMeshes';
import { computeHitDistanceM } from '../../scene/monuments/rayCast';
import { computeSilhouette } from './silhouette';

const NORTH_COLUMN = { azDeg: 0, stepDeg: 1, columnCount: 1 };

/** `corners` run anticlockwise as seen from the eye. */
function createQuadMesh(corners) {
  return { positions: corners.flat(), indices: [0, 1, 2, 0, 2, 3] };
}

test('a lintel hides its own altitudes and leaves the gap below it open', () => {
  const topM = 10 * Math.sqrt(3);
  // prettier-ignore
  const lintel = createQuadMesh([[-1, 10, 10], [2, 10, 10], [2, 10, topM], [-1, 10, topM]]);
  expect(computeSilhouette([lintel], [0, 0, 0], NORTH_COLUMN)[0].spans).toEqual([[45, 60]]);
});

test('a roof over the eye hides the sky up to the zenith', () => {
  // prettier-ignore
  const roof = createQuadMesh([[-5, -4, 3], [-5, 3, 3], [6, 3, 3], [6, -4, 3]]);
  expect(computeSilhouette([roof], [0, 0, 0], NORTH_COLUMN)[0].spans).toEqual([[45, 90]]);
});

test('a wall behind the eye hides nothing', () => {
  // prettier-ignore
  const wall = createQuadMesh([[-5, -4, -2], [-5, -4, 9], [6, -4, 9], [6, -4, -2]]);
  expect(computeSilhouette([wall], [0, 0, 0], NORTH_COLUMN)[0].spans).toEqual([]);
});

test.each(['stonehenge', 'giza', 'chichen-itza'])(
  'at %s, the silhouette agrees with a ray cast from every viewpoint',
  (siteId) => {
    const { monument } = buildSiteMeshes(getMonumentLayout(siteId));
    const agreements = getSite(siteId).viewpoints.flatMap(({ position, azDeg }) =>
      computeSilhouette([monument], position, { azDeg, stepDeg: 2.3, columnCount: 25 }).flatMap(
        ({ azimuthDeg, spans }) =>
          [1.06, 3.06, 6.06, 12.06].map((altitudeDeg) => {
            const direction = convertHorizontalToVector(azimuthDeg, altitudeDeg);
            const isHit = computeHitDistanceM(monument, position, direction) < Infinity;
            return isHit === spans.some(([low, high]) => low <= altitudeDeg && altitudeDeg < high);
          }),
      ),
    );
    expect(agreements.filter(Boolean).length / agreements.length).toBeGreaterThan(0.99);
  },
);
