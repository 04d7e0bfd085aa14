import { ShapeUtils, Vector2 } from 'three';

import { interpolateTable } from '../../../astronomy/interpolation';
import { convertToSitePoint } from '../../../content/monuments/expandLayout';
import { createOutline } from '../../../content/monuments/footprints';
import { computeHash } from '../../../content/monuments/hash';
import { displaceRings } from './rings';
import { interpolateStation, listPathStations, offsetStation } from './walls';

const DRAPE_STEP_M = 12;
const PATCH_LIFT_M = 0.04;
const RUIN_STEP_PER_THICKNESS = 6;
// Pairs of [width fraction, height fraction].
// prettier-ignore
const BANK_PROFILE = [[-0.5, 0], [-0.3, 0.5], [-0.12, 1], [0.12, 1], [0.3, 0.5], [0.5, 0]];

/** Shifts a local point of a part that stands on the ground by the ground's height there. */
function drapePoint(part, point, getHeightM) {
  if (!part.isOnGround) return point;
  const [eastM, northM] = convertToSitePoint(part, point);
  return [point[0], point[1], point[2] + getHeightM(eastM, northM) - part.origin[2]];
}

function subdivideStations(stations, stepM) {
  return stations.flatMap((station, index) => {
    const length = (stations[index + 1]?.distance ?? station.distance) - station.distance;
    const stepCount = Math.max(1, Math.round(length / stepM));
    return Array.from({ length: stepCount }, (_, step) =>
      interpolateStation(stations, station.distance + (length * step) / stepCount),
    );
  });
}

export function addSweep(builder, part, { getHeightM }) {
  const { profile, smooth = false } = part;
  const stations = listPathStations(part);
  const rings = (part.isOnGround ? subdivideStations(stations, DRAPE_STEP_M) : stations).map(
    (station) =>
      profile.map(([leftM, z]) => drapePoint(part, offsetStation(station, leftM, z), getHeightM)),
  );
  builder.addLoft(rings, { isSmooth: smooth, isClosed: !smooth, hasCaps: true });
}

export function addBank(builder, part, context) {
  const profile = BANK_PROFILE.map(([across, level]) => [across * part.width, level * part.height]);
  addSweep(builder, { ...part, profile, smooth: true }, context);
}

/** Returns one ring of `profile` every `stepM` along the path, scaled by the part's `heights`. */
function createProfileRings(part, profile, stepM) {
  const stations = listPathStations(part);
  const heightTable = stations.map(({ distance }, index) => [distance, part.heights?.[index] ?? 1]);
  return subdivideStations(stations, stepM).map((station) => {
    const heightFactor = interpolateTable(heightTable, station.distance);
    return profile.map(([leftM, z]) => offsetStation(station, leftM, z * heightFactor));
  });
}

export function addRuin(builder, part) {
  const { height, thickness, decay = 0.25, seed } = part;
  const halfM = thickness / 2;
  // prettier-ignore
  const profile = [[-halfM, 0], [-halfM, height], [halfM, height], [halfM, 0]];
  const rings = createProfileRings(part, profile, RUIN_STEP_PER_THICKNESS * thickness);
  const steppedRings = rings.slice(1).flatMap((endRing, index) => {
    const heightFactor = 1 - decay * computeHash(seed, index) ** 2;
    return [rings[index], endRing].map((ring) => ring.map(([x, y, z]) => [x, y, z * heightFactor]));
  });
  builder.addLoft(steppedRings, { isClosed: false, hasCaps: true });
}

export function addCliff(builder, part) {
  const { profile, displacement, smooth = true } = part;
  const rings = createProfileRings(part, profile, displacement[1] / 2);
  // The constant seed makes adjacent cliffs meet without a gap.
  displaceRings(rings, 0, ...displacement);
  builder.addLoft(rings, { isSmooth: smooth, isClosed: false });
  [rings[0], rings[rings.length - 1]].forEach((endRing) => builder.addLoft([endRing]));
}

function createClockwiseOutline(part) {
  const outline = createOutline(part).map(([x, y]) => new Vector2(x, y));
  return ShapeUtils.isClockWise(outline) ? outline : outline.reverse();
}

export function addPatch(builder, part, { getHeightM }) {
  const outline = createClockwiseOutline(part);
  const points = outline.map(({ x, y }) => drapePoint(part, [x, y, PATCH_LIFT_M], getHeightM));
  builder.addFaces(points, ShapeUtils.triangulateShape(outline, []));
}

export function addPrism(builder, part, { getMaterial }) {
  const outline = createClockwiseOutline(part);
  const rings = [0, part.height].map((z) => outline.map(({ x, y }) => [x, y, z]));
  builder.addLoft(rings, { hasCaps: false });
  if (part.topMaterial) builder.beginPart(part, getMaterial(part.topMaterial));
  if (part.holeScale) {
    const hole = rings[1].map(([x, y, z]) => [x * part.holeScale, y * part.holeScale, z]);
    builder.addLoft([rings[1], hole], { hasCaps: false });
  } else {
    builder.addFaces(rings[1], ShapeUtils.triangulateShape(outline, []));
  }
}
