import { clampValue, interpolateLinear, normalizeDegrees } from '../../../astronomy/angles';
import { createPartPath } from '../../../content/monuments/paths';

// Sills and lintels extend this far into the wall beside them. A butt joint rasterizes as a crack.
const JOINT_OVERLAP_M = 0.04;
// The triangles of a cross-section that faces along the path, and against it.
// prettier-ignore
const FORWARD_FACE = [[0, 2, 1], [0, 3, 2]];
// prettier-ignore
const BACKWARD_FACE = [[0, 1, 2], [0, 2, 3]];

/**
 * Returns { x, y, leftX, leftY, distance } for each vertex of a part's path. (leftX, leftY) is the
 * mitred offset of one metre to the left of travel. A closed path repeats its first vertex.
 */
export function listPathStations(part) {
  const { points, isClosed } = createPartPath(part);
  const vertices = isClosed ? [...points, points[0]] : points;
  const segments = vertices.slice(1).map(([x, y], index) => {
    const [deltaX, deltaY] = [x - vertices[index][0], y - vertices[index][1]];
    const length = Math.hypot(deltaX, deltaY);
    return { length, leftX: -deltaY / length, leftY: deltaX / length };
  });
  const lastSegment = segments[segments.length - 1];
  let distance = 0;
  return vertices.map(([x, y], index) => {
    const before = segments[index - 1] ?? (isClosed ? lastSegment : segments[0]);
    const after = segments[index] ?? (isClosed ? segments[0] : lastSegment);
    const mitre = 1 + before.leftX * after.leftX + before.leftY * after.leftY;
    if (index > 0) distance += before.length;
    const leftX = (before.leftX + after.leftX) / mitre;
    const leftY = (before.leftY + after.leftY) / mitre;
    return { x, y, leftX, leftY, distance, nextSegment: after };
  });
}

/** Returns the station at `distance` metres along `stations`. */
export function interpolateStation(stations, distance) {
  let endIndex = 0;
  while (endIndex < stations.length - 1 && stations[endIndex].distance < distance) endIndex += 1;
  const end = stations[endIndex];
  if (endIndex === 0 || end.distance <= distance) return end;
  const start = stations[endIndex - 1];
  const fraction = (distance - start.distance) / (end.distance - start.distance);
  return {
    leftX: start.nextSegment.leftX,
    leftY: start.nextSegment.leftY,
    x: interpolateLinear(start.x, end.x, fraction),
    y: interpolateLinear(start.y, end.y, fraction),
    distance,
  };
}

export function offsetStation(station, leftM, z) {
  return [station.x + station.leftX * leftM, station.y + station.leftY * leftM, z];
}

function listOpenings({ openings = [], arc, height: wallHeight }, length) {
  const { fromDeg = 0, toDeg = fromDeg + 360 } = arc ?? {};
  const convertToDistance = (position) =>
    arc ? (length * normalizeDegrees(position - fromDeg)) / (toDeg - fromDeg) : position;
  return openings
    .flatMap(({ at, count = 1, spacing = 0, width, topWidth = width, sill = 0, height }) =>
      Array.from({ length: count }, (_, index) => ({
        center: convertToDistance(at + index * spacing),
        width,
        topWidth,
        sill,
        head: Math.min(sill + (height ?? wallHeight), wallHeight),
      })),
    )
    .sort((first, second) => first.center - second.center);
}

export function addWall(builder, part) {
  const { height, thickness, topThickness = thickness, footing = 0 } = part;
  const stations = listPathStations(part);
  const length = stations[stations.length - 1].distance;
  const getHalfThickness = (z) => interpolateLinear(thickness, topThickness, z / height) / 2;

  function createCrossSection(lowerDistance, upperDistance, lowerZ, upperZ) {
    const lower = interpolateStation(stations, lowerDistance);
    const upper =
      upperDistance === lowerDistance ? lower : interpolateStation(stations, upperDistance);
    const lowerHalfM = getHalfThickness(lowerZ);
    const upperHalfM = getHalfThickness(upperZ);
    return [
      offsetStation(lower, -lowerHalfM, lowerZ),
      offsetStation(upper, -upperHalfM, upperZ),
      offsetStation(upper, upperHalfM, upperZ),
      offsetStation(lower, lowerHalfM, lowerZ),
    ];
  }

  // Only exposed cross-sections get a face: the edge of a buried one shows through as a hairline.
  function addSpan(start, end, lowerZ, upperZ) {
    if (end <= start || upperZ <= lowerZ) return;
    const corners = stations
      .map(({ distance }) => distance)
      .filter((distance) => distance > start && distance < end);
    const sections = [start, ...corners, end].map((distance) =>
      createCrossSection(distance, distance, lowerZ, upperZ),
    );
    builder.addLoft(sections, { hasCaps: false });
    if (start === 0) builder.addFaces(sections[0], BACKWARD_FACE);
    if (end === length) builder.addFaces(sections[sections.length - 1], FORWARD_FACE);
  }

  /** Adds one side of an opening, from `lowerDistance` at the sill to `upperDistance` at the head. */
  function addJamb({ sill, head }, lowerDistance, upperDistance, triangles) {
    const createSection = (distance) => createCrossSection(lowerDistance, distance, sill, head);
    builder.addFaces(createSection(upperDistance), triangles);
    if (upperDistance === lowerDistance) return;
    const distances = [lowerDistance, upperDistance].sort((first, second) => first - second);
    builder.addLoft(distances.map(createSection), { hasCaps: false });
  }

  let solidStart = 0;
  for (const opening of listOpenings(part, length)) {
    const { center, width, topWidth, sill, head } = opening;
    const start = clampValue(center - width / 2, 0, length);
    const end = clampValue(center + width / 2, 0, length);
    const overlapStart = Math.max(start - JOINT_OVERLAP_M, 0);
    const overlapEnd = Math.min(end + JOINT_OVERLAP_M, length);
    const inset = Math.max(width - topWidth, 0) / 2;
    addSpan(solidStart, start, -footing, height);
    addSpan(overlapStart, overlapEnd, -footing, sill);
    addSpan(overlapStart, overlapEnd, head, height);
    if (start > 0) addJamb(opening, start, start + inset, FORWARD_FACE);
    if (end < length) addJamb(opening, end, end - inset, BACKWARD_FACE);
    solidStart = end;
  }
  addSpan(solidStart, length, -footing, height);
}
