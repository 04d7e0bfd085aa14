// The outline of meshes against the sky, as columns of azimuth. Each column is the cut of the
// meshes by one vertical plane through the eye, so gaps and doorways stay open.
import { DEG_TO_RAD, RAD_TO_DEG } from '../../astronomy';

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

function isFrontFacing(a, b, c) {
  return (
    a.x * (b.y * c.z - b.z * c.y) + a.y * (b.z * c.x - b.x * c.z) + a.z * (b.x * c.y - b.y * c.x) <
    0
  );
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
 * `spans` are the altitude ranges above 0° that the front faces of `meshes` hide from `eyePosition`.
 */
export function listSilhouetteColumns(meshes, eyePosition, { azDeg, stepDeg, columnCount }) {
  const centerIndex = (columnCount - 1) / 2;
  const columns = Array.from({ length: columnCount }, (_, index) =>
    createColumn(azDeg + (index - centerIndex) * stepDeg),
  );

  const [eyeX, eyeY, eyeZ] = eyePosition;
  const { east, north } = createColumn(azDeg);
  const columnsPerRadian = RAD_TO_DEG / stepDeg;

  function listVertices(positions) {
    const vertices = [];
    for (let offset = 0; offset < positions.length; offset += 3) {
      const x = positions[offset] - eyeX;
      const y = positions[offset + 1] - eyeY;
      const z = positions[offset + 2] - eyeZ;
      const offsetRad = Math.atan2(x * north - y * east, x * east + y * north);
      // The first column to the right of the vertex.
      vertices.push({
        x,
        y,
        z,
        columnIndex: Math.ceil(centerIndex + offsetRad * columnsPerRadian),
      });
    }
    return vertices;
  }

  function addTriangle(a, b, c) {
    const left = Math.min(a.columnIndex, b.columnIndex, c.columnIndex);
    const right = Math.max(a.columnIndex, b.columnIndex, c.columnIndex);
    // Such a triangle is overhead or behind the eye, and its corners do not bound its azimuths.
    const isWrapping = (right - left) * stepDeg > 180;
    const startIndex = isWrapping ? 0 : Math.max(0, left);
    const endIndex = isWrapping ? columnCount : Math.min(columnCount, right);
    if (startIndex >= endIndex || !isFrontFacing(a, b, c)) return;
    for (let index = startIndex; index < endIndex; index += 1)
      fillTriangle(columns[index], a, b, c);
  }

  for (const { positions, indices } of meshes) {
    const vertices = listVertices(positions);
    for (let index = 0; index < indices.length; index += 3) {
      const a = vertices[indices[index]];
      const b = vertices[indices[index + 1]];
      const c = vertices[indices[index + 2]];
      // Most triangles lie below the horizon or between two columns.
      if (a.z <= 0 && b.z <= 0 && c.z <= 0) continue;
      if (a.columnIndex !== b.columnIndex || a.columnIndex !== c.columnIndex) addTriangle(a, b, c);
    }
  }
  return columns.map((column) => ({ azimuthDeg: column.azimuthDeg, spans: listSpans(column) }));
}
