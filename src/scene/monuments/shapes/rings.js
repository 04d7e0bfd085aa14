import { computeHash } from '../../../content/monuments/hash';
import { createRectangle } from '../../../content/monuments/paths';
import { computeNoiseVector } from '../noise';

const UNIT_SQUARE = createRectangle(1, 1);

const unitRingCache = new Map();

/** Returns a superellipse of unit width: a circle at `squareness` 0, nearly a square at 1. */
function getUnitRing(pointCount, squareness) {
  const key = `${pointCount}:${squareness}`;
  if (!unitRingCache.has(key)) {
    const exponent = 1 - 0.85 * squareness;
    const shapeCoordinate = (value) => (Math.sign(value) * Math.abs(value) ** exponent) / 2;
    const points = Array.from({ length: pointCount }, (_, index) => {
      const angleRad = (2 * Math.PI * index) / pointCount;
      return [shapeCoordinate(Math.sin(angleRad)), shapeCoordinate(Math.cos(angleRad))];
    });
    unitRingCache.set(key, points);
  }
  return unitRingCache.get(key);
}

/** Scales `unitRing` into one horizontal ring per section [z, width, depth, y = 0, x = 0]. */
export function createScaledRings(unitRing, sections) {
  return sections.map(([z, width, depth, y = 0, x = 0]) =>
    unitRing.map((point) => [x + point[0] * width, y + point[1] * depth, z]),
  );
}

export function createRoundRings(sections, pointCount, squareness = 0) {
  return createScaledRings(getUnitRing(pointCount, squareness), sections);
}

export function createSquareRings(sections) {
  return createScaledRings(UNIT_SQUARE, sections);
}

/** Converts a profile of [height fraction, width fraction] pairs to sections of `size`. */
export function scaleProfile(profile, [width, depth, height], baseZ = 0) {
  return profile.map(([level, scale]) => [baseZ + level * height, scale * width, scale * depth]);
}

export function createSphereProfile(ringCount) {
  return Array.from({ length: ringCount }, (_, index) => {
    const angleRad = (Math.PI * (index + 0.3)) / (ringCount - 0.4);
    return [(1 - Math.cos(angleRad)) / 2, Math.sin(angleRad)];
  });
}

/** Moves each point of `rings` by smooth noise of up to `amplitude`, with features `wavelength`. */
export function displaceRings(rings, seed, amplitude, wavelength) {
  const phase = 60 * computeHash(seed, 0);
  rings.forEach((ring) =>
    ring.forEach((point) => {
      const u = phase + (point[0] + 0.8 * point[1]) / wavelength;
      const v = (point[2] - 0.6 * point[1]) / wavelength;
      const noise = computeNoiseVector(u, v);
      point[0] += amplitude * noise[0];
      point[1] += amplitude * noise[1];
      point[2] += 0.6 * amplitude * noise[2];
    }),
  );
  return rings;
}
