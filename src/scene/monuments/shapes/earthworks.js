import { ShapeUtils, Vector2 } from 'three';

import { interpolateTable } from '../../../astronomy/interpolation';
import { convertToSitePoint } from '../../../content/monuments/expandLayout';
import { createOutline } from '../../../content/monuments/footprints';
import { displaceRings } from './rings';
import { interpolateStation, listPathStations, offsetStation } from './walls';

const DRAPE_STEP_M = 12;
const PATCH_LIFT_M = 0.04;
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

export function addCliff(builder, part) {
  const { profile, heights, displacement, smooth = true } = part;
  const stations = listPathStations(part);
  const heightTable = stations.map(({ distance }, index) => [distance, heights?.[index] ?? 1]);
  const rings = subdivideStations(stations, displacement[1] / 2).map((station) => {
    const heightFactor = interpolateTable(heightTable, station.distance);
    return profile.map(([leftM, z]) => offsetStation(station, leftM, z * heightFactor));
  });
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
  builder.addFaces(rings[1], ShapeUtils.triangulateShape(outline, []));
}
