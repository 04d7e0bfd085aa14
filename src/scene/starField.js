import { computeStarMotion, transformVector } from '../astronomy';
import { getStars } from '../content/stars';
import { convertCatalogToApparent } from './skyState';

// Covers the refraction, which the coarse test ignores.
const CONE_MARGIN_RAD = 0.012;

let catalogStarField = null;

/** Packs the J2000 positions and velocities of `records` as two arrays of x, y, z triples. */
export function createStarField(records) {
  const positions = new Float32Array(records.length * 3);
  const velocities = new Float32Array(records.length * 3);
  records.forEach((record, index) => {
    const { position, velocityPerYear } = computeStarMotion(record);
    positions.set(position, index * 3);
    velocities.set(velocityPerYear, index * 3);
  });
  return { records, positions, velocities };
}

/** Returns the star field of the whole catalogue, brightest first. */
export function getCatalogStarField() {
  catalogStarField ??= createStarField(getStars());
  return catalogStarField;
}

/**
 * Returns { record, direction } with the apparent ENU direction of each record within about
 * `radiusRad` of the ENU vector `axis`. The search stops at the first record fainter than
 * `magnitudeLimit`. The optional `strip`, { normal, halfWidthRad }, also leaves out the records
 * further than that from the plane with the ENU vector `normal`.
 */
export function findRecordsInCone(
  { records, positions, velocities },
  sky,
  { axis, radiusRad, magnitudeLimit = Infinity, strip },
) {
  const [axisX, axisY, axisZ] = transformVector(sky.inverseSkyMatrix, axis);
  const minimumCosine = Math.cos(radiusRad + CONE_MARGIN_RAD);
  const [normalX, normalY, normalZ] = strip
    ? transformVector(sky.inverseSkyMatrix, strip.normal)
    : [];
  const maximumSine = strip && Math.sin(strip.halfWidthRad + CONE_MARGIN_RAD);
  const years = sky.elapsedYears;
  const matches = [];
  for (let index = 0; index < records.length; index += 1) {
    if (records[index].mag > magnitudeLimit) break;
    const offset = index * 3;
    const x = positions[offset] + velocities[offset] * years;
    const y = positions[offset + 1] + velocities[offset + 1] * years;
    const z = positions[offset + 2] + velocities[offset + 2] * years;
    const axialLength = x * axisX + y * axisY + z * axisZ;
    if (axialLength < 0) continue;
    const length = Math.sqrt(x * x + y * y + z * z);
    if (axialLength < minimumCosine * length) continue;
    if (strip && Math.abs(x * normalX + y * normalY + z * normalZ) > maximumSine * length) continue;
    const direction = convertCatalogToApparent(sky, [x / length, y / length, z / length]);
    matches.push({ record: records[index], direction });
  }
  return matches;
}
