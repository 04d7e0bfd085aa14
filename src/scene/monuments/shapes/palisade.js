import { computeSignedHash } from '../../../content/monuments/hash';
import { createRoundRings } from './rings';
import { interpolateStation, listPathStations } from './walls';

const POST_SIDE_COUNT = 5;
const HEIGHT_VARIATION = 0.1;
const SHADE_VARIATION = 0.16;
const MAX_LEAN_RAD = 0.018;

/** Adds pointed posts along a path. They share one set of rings and differ in their frames. */
export function addPalisade(builder, part, { getMaterial }) {
  const { height, thickness, spacing, matrix, origin, seed } = part;
  const material = getMaterial(part.material);
  const stations = listPathStations(part);
  const length = stations[stations.length - 1].distance;
  const gapCount = Math.round(length / spacing);
  // prettier-ignore
  const sections = [[0, thickness, thickness], [height - thickness, 0.88 * thickness, 0.88 * thickness], [height, 0, 0]];
  const rings = createRoundRings(sections, POST_SIDE_COUNT);

  for (let index = 0; index <= gapCount; index += 1) {
    const { x, y } = interpolateStation(stations, (length * index) / gapCount);
    const variation = computeSignedHash(seed, index);
    const sine = Math.sin(100 * variation);
    const cosine = Math.cos(100 * variation);
    const post = {
      origin: [
        origin[0] + matrix[0] * x + matrix[1] * y,
        origin[1] + matrix[3] * x + matrix[4] * y,
        origin[2],
      ],
      // prettier-ignore
      matrix: [cosine, sine, MAX_LEAN_RAD * sine, -sine, cosine, MAX_LEAN_RAD * cosine, 0, 0, 1 + HEIGHT_VARIATION * variation],
      seed: seed + index,
      shade: 1 + SHADE_VARIATION * sine,
    };
    builder.beginPart(post, material);
    builder.addLoft(rings, { hasCaps: false });
  }
}
