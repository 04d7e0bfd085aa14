// The outline of meshes against the sky, as columns of azimuth. Each column is the cut of the
// meshes by one vertical plane through the eye, so gaps and doorways stay open.
import { DEG_TO_RAD, RAD_TO_DEG, normalizeSignedDegrees } from '../../astronomy';

const ROWS_PER_DEGREE = 8;
const ROW_COUNT = 90 * ROWS_PER_DEGREE;

function createColumn(azimuthDeg) {
  const azimuthRad = azimuthDeg * DEG_TO_RAD;
  // The extra row stays empty, and ends the last run.
  const rows = new Uint8Array(ROW_COUNT + 1);
  return { azimuthDeg, east: Math.sin(azimuthRad), north: Math.cos(azimuthRad), rows };
}

function fillRows({ rows }, lowDeg, highDeg) {
  const endIndex = Math.min(ROW_COUNT, Math.round(highDeg * ROWS_PER_DEGREE));
  if (endIndex > 0) rows.fill(1, Math.max(0, Math.round(lowDeg * ROWS_PER_DEGREE)), endIndex);
}

/** Returns the altitude at which an edge cuts the column's plane, beyond ±90° behind the eye. */
function findCutAltitudeDeg({ east, north }, start, end) {
  const startSide = start.x * north - start.y * east;
  const endSide = end.x * north - end.y * east;
  if (startSide < 0 === endSide < 0) return null;
  const fraction = startSide / (startSide - endSide);
  const x = start.x + fraction * (end.x - start.x);
  const y = start.y + fraction * (end.y - start.y);
  return Math.atan2(start.z + fraction * (end.z - start.z), x * east + y * north) * RAD_TO_DEG;
}

function fillTriangle(column, a, b, c) {
  // A plane cuts two edges of a triangle, or none.
  const firstDeg = findCutAltitudeDeg(column, a, b) ?? findCutAltitudeDeg(column, b, c);
  if (firstDeg === null) return;
  const secondDeg = findCutAltitudeDeg(column, c, a) ?? findCutAltitudeDeg(column, b, c);
  const lowDeg = Math.min(firstDeg, secondDeg);
  const highDeg = Math.max(firstDeg, secondDeg);
  const isPassingBehindEye = highDeg - lowDeg > 180;
  if (isPassingBehindEye) fillRows(column, highDeg, 90);
  else fillRows(column, lowDeg, highDeg);
}

/** Returns [lowDeg, highDeg] for each run of filled rows. */
function listSpans({ rows }) {
  const spans = [];
  let startIndex = rows.indexOf(1);
  while (startIndex !== -1) {
    const endIndex = rows.indexOf(0, startIndex);
    spans.push([startIndex / ROWS_PER_DEGREE, endIndex / ROWS_PER_DEGREE]);
    startIndex = rows.indexOf(1, endIndex);
  }
  return spans;
}

/**
 * Returns { azimuthDeg, spans } for `columnCount` azimuths, `stepDeg` apart and centred on `azDeg`.
 * `spans` are the altitude ranges above 0° that `meshes` hide from `eyePosition`.
 */
export function computeSilhouette(meshes, eyePosition, { azDeg, stepDeg, columnCount }) {
  const centerIndex = (columnCount - 1) / 2;
  const columns = Array.from({ length: columnCount }, (_, index) =>
    createColumn(azDeg + (index - centerIndex) * stepDeg),
  );

  function createVertex(positions, index) {
    const x = positions[3 * index] - eyePosition[0];
    const y = positions[3 * index + 1] - eyePosition[1];
    const z = positions[3 * index + 2] - eyePosition[2];
    const offsetDeg = normalizeSignedDegrees(Math.atan2(x, y) * RAD_TO_DEG - azDeg);
    return { x, y, z, columnPosition: centerIndex + offsetDeg / stepDeg };
  }

  function addTriangle(a, b, c) {
    if (a.z <= 0 && b.z <= 0 && c.z <= 0) return;
    const left = Math.min(a.columnPosition, b.columnPosition, c.columnPosition);
    const right = Math.max(a.columnPosition, b.columnPosition, c.columnPosition);
    // Such a triangle is overhead or behind the eye, and its corners do not bound its azimuths.
    const isWrapping = (right - left) * stepDeg > 180;
    const lastIndex = isWrapping ? columnCount - 1 : Math.min(columnCount - 1, right);
    for (
      let index = isWrapping ? 0 : Math.max(0, Math.ceil(left));
      index <= lastIndex;
      index += 1
    ) {
      fillTriangle(columns[index], a, b, c);
    }
  }

  for (const { positions, indices } of meshes) {
    const vertices = Array.from({ length: positions.length / 3 }, (_, index) =>
      createVertex(positions, index),
    );
    for (let index = 0; index < indices.length; index += 3) {
      addTriangle(
        vertices[indices[index]],
        vertices[indices[index + 1]],
        vertices[indices[index + 2]],
      );
    }
  }
  return columns.map((column) => ({ azimuthDeg: column.azimuthDeg, spans: listSpans(column) }));
}
