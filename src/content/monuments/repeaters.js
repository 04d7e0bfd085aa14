import { interpolateLinear } from '../../astronomy/angles';
import { computeHash } from './hash';
import { computeArcPoint } from './paths';

const createSlots = (count, createSlot) =>
  Array.from({ length: count }, (_, index) => createSlot(index));

function listRingSlots({ count, radius, fromDeg = 0, toDeg }) {
  const stepDeg = toDeg === undefined ? 360 / count : (toDeg - fromDeg) / (count - 1);
  return createSlots(count, (index) => {
    const azimuthDeg = fromDeg + index * stepDeg;
    return { offset: computeArcPoint(radius, azimuthDeg), azimuthDeg };
  });
}

function listRowSlots({ count, step }) {
  return createSlots(count, (index) => ({ offset: step.map((length) => length * index) }));
}

function listGridSlots({ counts: [columnCount, rowCount], step: [stepX, stepY] }) {
  return createSlots(columnCount * rowCount, (index) => ({
    offset: [
      ((index % columnCount) - (columnCount - 1) / 2) * stepX,
      (Math.floor(index / columnCount) - (rowCount - 1) / 2) * stepY,
    ],
  }));
}

function listScatterSlots({ count, radius: [inner, outer], fromDeg = 0, toDeg = 360 }, seed) {
  return createSlots(count, (index) => ({
    offset: computeArcPoint(
      interpolateLinear(inner, outer, computeHash(seed + 1, index)),
      interpolateLinear(fromDeg, toDeg, (index + computeHash(seed + 2, index)) / count),
    ),
    azimuthDeg: 360 * computeHash(seed + 3, index),
  }));
}

/** Returns the { offset, azimuthDeg? } of each instance of `node`, relative to `node.at`. */
export function listRepeaterSlots(node, seed) {
  if (node.ring) return listRingSlots(node.ring);
  if (node.row) return listRowSlots(node.row);
  if (node.grid) return listGridSlots(node.grid);
  if (node.scatter) return listScatterSlots(node.scatter, seed);
  return [{ offset: [0, 0] }];
}
