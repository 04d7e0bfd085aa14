import { interpolateLinear } from '../../../astronomy/angles';
import { computeHash } from '../../../content/monuments/hash';
import { computeArcPoint } from '../../../content/monuments/paths';
import { createRoundRings, createSphereProfile, displaceRings, scaleProfile } from './rings';

const LOBE_VARIANT_COUNT = 16;
const CROWN_PROFILE = createSphereProfile(4);
// prettier-ignore
const CONIFER_PROFILE = [[0.15, 1], [0.45, 0.45], [0.43, 0.72], [0.72, 0.22], [0.7, 0.42], [1, 0]];

const unitLobes = [];

/** Returns an irregular ball of foliage of `size`, with its base at [x, y, z]. */
function createLobeRings(seed, [width, depth, height], [x, y, z]) {
  const variant = seed % LOBE_VARIANT_COUNT;
  unitLobes[variant] ??= displaceRings(
    createRoundRings(scaleProfile(CROWN_PROFILE, [1, 1, 1]), 7),
    variant,
    0.13,
    0.2,
  );
  return unitLobes[variant].map((ring) =>
    ring.map((point) => [x + point[0] * width, y + point[1] * depth, z + point[2] * height]),
  );
}

function addBroadleafCrown(builder, { size: [width, depth, height], seed, detail = 1 }) {
  const lobeCount = [1, 4, 9][detail];
  const lobeScale = [1, 0.62, 0.46][detail];
  for (let index = 0; index < lobeCount; index += 1) {
    const spread = index === 0 ? 0 : (1 - lobeScale) * (0.4 + 0.3 * computeHash(seed, index));
    const [x, y] = computeArcPoint([width * spread, depth * spread], index * 137.5);
    const lobeHeight = 0.85 * lobeScale * height;
    const drop = index === 0 ? 0 : 0.25 + 0.5 * computeHash(seed + 1, index);
    const lobeSize = [width * lobeScale, depth * lobeScale, lobeHeight];
    const rings = createLobeRings(seed + index, lobeSize, [
      x,
      y,
      (height - lobeHeight) * (1 - drop),
    ]);
    builder.addLoft(rings, { isSmooth: true });
  }
}

function addPalmCrown(builder, { size: [width, , height], seed }) {
  const FROND_COUNT = 14;
  for (let index = 0; index < FROND_COUNT; index += 1) {
    const [x, y] = computeArcPoint(width / 2, index * 137.5);
    const rise = interpolateLinear(-0.3, 1.5, index / FROND_COUNT) + 0.2 * computeHash(seed, index);
    const reach = 1 - 0.25 * Math.abs(rise - 0.3);
    // prettier-ignore
    const rings = [[0, 0.02], [0.55, 0.13], [1, 0.01]].map(([along, halfWidth]) => {
      const z = height + (width / 2) * (rise * along - 0.65 * along * along - 0.6);
      return [-halfWidth, halfWidth].map((side) => [
        x * along * reach + y * side,
        y * along * reach - x * side,
        z + 0.3 * width * side,
      ]);
    });
    builder.addLoft(rings);
  }
}

export function addTree(builder, part, { getMaterial }) {
  const { size, style = 'broadleaf', detail = 1 } = part;
  const [width, , height] = size;
  const trunkWidth = 0.07 * width;
  const trunkHeight = style === 'palm' ? height - 0.3 * width : 0.6 * height;
  const trunkSections = [
    [-1, trunkWidth, trunkWidth],
    [trunkHeight, 0.6 * trunkWidth, 0.6 * trunkWidth],
  ];
  builder.beginPart(part, getMaterial('wood'));
  builder.addLoft(createRoundRings(trunkSections, 3 + detail), { isSmooth: true, hasCaps: false });
  builder.beginPart(part, getMaterial('foliage'));
  if (style === 'palm') addPalmCrown(builder, part);
  else if (style === 'broadleaf') addBroadleafCrown(builder, part);
  else builder.addLoft(createRoundRings(scaleProfile(CONIFER_PROFILE, size), 6));
}

export function addShrub(builder, { size: [width, depth, height], seed }) {
  const rings = createLobeRings(seed, [width, depth, 1.4 * height], [0, 0, -0.45 * height]);
  builder.addLoft(rings.slice(1), { isSmooth: true });
}

export function addTuft(builder, { size: [width, depth, height], seed, blades = 12 }) {
  const points = [];
  const triangles = [];
  for (let index = 0; index < blades; index += 1) {
    const spread = 0.15 + 0.85 * computeHash(seed, index);
    const [x, y] = computeArcPoint([width / 2, depth / 2], index * 137.5);
    const first = points.length;
    points.push(
      [0.3 * spread * x - 0.035 * y, 0.3 * spread * y + 0.035 * x, 0],
      [0.3 * spread * x + 0.035 * y, 0.3 * spread * y - 0.035 * x, 0],
      [spread * x, spread * y, height * (1 - 0.5 * spread * spread)],
    );
    triangles.push([first, first + 1, first + 2], [first, first + 2, first + 1]);
  }
  builder.addFaces(points, triangles);
}
