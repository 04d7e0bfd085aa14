import { interpolateLinear } from '../../../astronomy/angles';
import { computeHash, computeSignedHash } from '../../../content/monuments/hash';
import { computeFractalNoise } from '../noise';
import { createRoundRings, createSphereProfile, displaceRings, scaleProfile } from './rings';

// Indexed by `detail`. The lowest level is below the base, so stones meet sloping ground.
const STONE_RESOLUTIONS = [
  { pointCount: 8, levels: [-0.06, 0.7, 1] },
  { pointCount: 8, levels: [-0.06, 0.3, 0.62, 0.9, 1] },
  { pointCount: 16, levels: [-0.04, 0.07, 0.22, 0.38, 0.54, 0.7, 0.84, 0.95, 1] },
];

export function addStone(builder, part) {
  const { size, seed, taper = 0.15, roughness = 0.5, squareness = 0.7, slant = 0 } = part;
  const { detail = 1 } = part;
  const [width, depth, height] = size;
  const isLying = 2 * height < Math.max(width, depth);
  const { pointCount } = STONE_RESOLUTIONS[detail];
  const { levels } = STONE_RESOLUTIONS[isLying ? Math.min(detail, 1) : detail];
  const profile = levels.map((level) => {
    const shoulder = (1 - squareness) * 0.7 * Math.max(level, 0) ** 8;
    return [level, (1 - taper * level) * (1 - shoulder)];
  });
  const rings = createRoundRings(scaleProfile(profile, size), pointCount, squareness);
  const topSlope = (slant * Math.sign(computeSignedHash(seed, 1))) / width;
  rings.forEach((ring) => ring.forEach((point) => (point[2] *= 1 + topSlope * point[0])));
  const amplitude = 0.22 * roughness * Math.min(width, depth, height);
  const wavelength = 0.45 * Math.cbrt(width * depth * height);
  builder.addLoft(displaceRings(rings, seed, amplitude, wavelength), { isSmooth: true });
}

export function addMound(builder, { size: [width, depth, height], top = [0, 0] }) {
  const SLOPE_RING_COUNT = 8;
  const sections = Array.from({ length: SLOPE_RING_COUNT }, (_, index) => {
    const fraction = index / (SLOPE_RING_COUNT - 1);
    return [
      height * Math.sin((fraction * Math.PI) / 2),
      interpolateLinear(width, top[0], fraction),
      interpolateLinear(depth, top[1], fraction),
    ];
  });
  const rings = createRoundRings([...sections, [height, 0, 0]], width > 20 ? 48 : 16);
  builder.addLoft(rings, { isSmooth: true, hasCaps: false });
}

export function addMountain(builder, { size, seed, roughness = 0.5, sharpness = 0.5 }) {
  const RING_COUNT = 20;
  const [width, depth, height] = size;
  const phase = 60 * computeHash(seed, 0);
  const profile = Array.from({ length: RING_COUNT }, (_, index) => {
    const radius = 1 - index / (RING_COUNT - 1);
    const domeLevel = (1 + Math.cos(Math.PI * radius)) / 2;
    return [interpolateLinear(domeLevel, (1 - radius) ** 1.3, sharpness), radius];
  });
  const rings = createRoundRings(scaleProfile(profile, size), 48);
  rings.forEach((ring, ringIndex) => {
    // The weight is zero at the base and the summit, which keeps the stated height exact.
    const weight = 0.35 * roughness * height * Math.sin(Math.PI * profile[ringIndex][1]);
    ring.forEach((point) => {
      const noise = computeFractalNoise(phase + (6 * point[0]) / width, (6 * point[1]) / depth);
      point[2] += weight * (0.4 - 2 * Math.abs(noise));
    });
  });
  builder.addLoft(rings, { isSmooth: true, hasCaps: false });
}

export function addLoft(builder, part) {
  const { sections, sides = 12, squareness = 0, smooth = true, displacement, seed } = part;
  const rings = createRoundRings(sections, sides, squareness);
  if (displacement) displaceRings(rings, seed, ...displacement);
  builder.addLoft(rings, { isSmooth: smooth });
}

export function addEllipsoid(builder, { size, sides = 8, squareness = 0 }) {
  const sections = scaleProfile(createSphereProfile(Math.ceil(sides / 2) + 1), size, -size[2] / 2);
  builder.addLoft(createRoundRings(sections, sides, squareness), { isSmooth: true });
}
