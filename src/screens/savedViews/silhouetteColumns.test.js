import { getSiteMeshes } from '../../../test/monumentRays';
import { convertHorizontalToVector } from '../../astronomy';
import { getSite } from '../../content/sites';
import { computeHitDistanceM } from '../../scene/monuments/rayCast';
import { listSilhouetteColumns } from './silhouetteColumns';

const NORTH_COLUMN = { azDeg: 0, stepDeg: 1, columnCount: 1 };

/** `corners` run anticlockwise as seen from the eye. */
function createQuadMesh(corners) {
  return { positions: corners.flat(), indices: [0, 1, 2, 0, 2, 3] };
}

test('a lintel hides its own altitudes and leaves the gap below it open', () => {
  const topM = 10 * Math.sqrt(3);
  // prettier-ignore
  const lintel = createQuadMesh([[-1, 10, 10], [2, 10, 10], [2, 10, topM], [-1, 10, topM]]);
  expect(listSilhouetteColumns([lintel], [0, 0, 0], NORTH_COLUMN)[0].spans).toEqual([[45, 60]]);
});

test('a roof over the eye hides the sky up to the zenith', () => {
  // prettier-ignore
  const roof = createQuadMesh([[-5, -4, 3], [-5, 3, 3], [6, 3, 3], [6, -4, 3]]);
  expect(listSilhouetteColumns([roof], [0, 0, 0], NORTH_COLUMN)[0].spans).toEqual([[45, 90]]);
});

test('a wall behind the eye hides nothing', () => {
  // prettier-ignore
  const wall = createQuadMesh([[-5, -4, -2], [-5, -4, 9], [6, -4, 9], [6, -4, -2]]);
  expect(listSilhouetteColumns([wall], [0, 0, 0], NORTH_COLUMN)[0].spans).toEqual([]);
});

test.each(['stonehenge', 'giza', 'chichen-itza'])(
  'at %s, the silhouette agrees with a ray cast from every viewpoint',
  (siteId) => {
    const { monument } = getSiteMeshes(siteId);
    const agreements = getSite(siteId).viewpoints.flatMap(({ position, azDeg }) =>
      listSilhouetteColumns([monument], position, { azDeg, stepDeg: 2.3, columnCount: 25 }).flatMap(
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
