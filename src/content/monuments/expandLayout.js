import { DEG_TO_RAD } from '../../astronomy/angles';
import { addVectors, multiplyMatrices, transformVector } from '../../astronomy/vectors';
import { computeHash, computeSignedHash } from './hash';
import { listRepeaterSlots } from './repeaters';
import { createHeightFunction } from './terrain';

export const SITE_FRAME = { matrix: [1, 0, 0, 0, 1, 0, 0, 0, 1], origin: [0, 0, 0] };
const MIRROR_MATRIX = [-1, 0, 0, 0, 1, 0, 0, 0, 1];
export const PLANT_SHAPES = ['tree', 'shrub', 'tuft'];
const NATURAL_SHAPES = [...PLANT_SHAPES, 'mountain'];

const deriveSeed = (seed, index) => Math.floor(computeHash(seed, index) * 2 ** 30);

function computeSineCosine(angleDeg) {
  return [Math.sin(angleDeg * DEG_TO_RAD), Math.cos(angleDeg * DEG_TO_RAD)];
}

/** Composes scale, roll, pitch and azimuth, applied in that order. */
function computeLocalMatrix(node, slot, seed) {
  const { azimuthDeg = 0, pitchDeg, rollDeg, scale = 1, vary = 0 } = node;
  const [scaleX, scaleY, scaleZ] = Array.isArray(scale) ? scale : [scale, scale, scale];
  const planFactor = 1 + vary * computeSignedHash(seed, -1);
  const heightFactor = 1 + vary * computeSignedHash(seed, -2);
  let matrix = [scaleX * planFactor, 0, 0, 0, scaleY * planFactor, 0, 0, 0, scaleZ * heightFactor];
  if (rollDeg) {
    const [sine, cosine] = computeSineCosine(rollDeg);
    matrix = multiplyMatrices([cosine, 0, sine, 0, 1, 0, -sine, 0, cosine], matrix);
  }
  if (pitchDeg) {
    const [sine, cosine] = computeSineCosine(pitchDeg);
    matrix = multiplyMatrices([1, 0, 0, 0, cosine, sine, 0, -sine, cosine], matrix);
  }
  const [sine, cosine] = computeSineCosine(azimuthDeg + (slot.azimuthDeg ?? 0));
  return multiplyMatrices([cosine, sine, 0, -sine, cosine, 0, 0, 0, 1], matrix);
}

function placeInstance(context, node, slot, parent, seed) {
  const { at = [0, 0] } = node;
  const { offset } = slot;
  const position = [at[0] + offset[0], at[1] + offset[1], (at[2] ?? 0) + (offset[2] ?? 0)];
  const origin = addVectors(parent.origin, transformVector(parent.matrix, position));
  const isOnGround = parent.origin === SITE_FRAME.origin && at.length === 2;
  if (isOnGround) origin[2] += context.getHeightM(origin[0], origin[1]);
  return {
    origin,
    matrix: multiplyMatrices(parent.matrix, computeLocalMatrix(node, slot, seed)),
    material: node.material ?? parent.material,
    isNatural: node.natural ?? (parent.isNatural || NATURAL_SHAPES.includes(node.shape)),
    isOnPlan: node.plan ?? parent.isOnPlan ?? true,
    isMirrored: parent.isMirrored ?? false,
    isOnGround,
    seed,
  };
}

function getChildren(context, node) {
  if (!node.use) return node.parts;
  const children = context.definitions[node.use];
  if (!children) throw new RangeError(`use must name a definition, got "${node.use}"`);
  return children;
}

function mirrorFrame(frame) {
  const matrix = multiplyMatrices(frame.matrix, MIRROR_MATRIX);
  return { ...frame, matrix, isMirrored: !frame.isMirrored };
}

function expandNode(context, node, parent, seed) {
  if (node.copies) {
    node.copies.forEach((overrides, index) => {
      const copy = { ...node, copies: undefined, ...overrides };
      expandNode(context, copy, parent, deriveSeed(seed, index));
    });
    return;
  }
  const children = getChildren(context, node);
  const frames = node.mirror ? [parent, mirrorFrame(parent)] : [parent];
  listRepeaterSlots(node, seed).forEach((slot, slotIndex) => {
    if (node.skip?.includes(slotIndex)) return;
    frames.forEach((frame, frameIndex) => {
      const instanceSeed = deriveSeed(seed, 2 * slotIndex + frameIndex);
      const placement = placeInstance(context, node, slot, frame, instanceSeed);
      if (children) expandNodes(context, children, placement, instanceSeed);
      else context.parts.push({ ...node, ...placement });
    });
  });
}

function expandNodes(context, nodes, parent, seed) {
  nodes.forEach((node, index) => expandNode(context, node, parent, deriveSeed(seed, index)));
}

/**
 * Resolves the groups, definitions and repeaters of `layout` into a flat list of parts. A part has
 * its node's fields plus { origin, matrix, material, seed, isNatural, isOnPlan, isOnGround,
 * isMirrored }; a local point p lies at origin + matrix · p in site metres (east, north, up).
 */
export function expandLayout(layout) {
  const context = {
    definitions: layout.definitions ?? {},
    getHeightM: createHeightFunction(layout.ground),
    parts: [],
  };
  expandNodes(context, layout.parts, { ...SITE_FRAME, material: layout.material }, 1);
  return context.parts;
}

/** Converts a point of the local frame of `part` to site coordinates. */
export function convertToSitePoint(part, [x, y, z = 0]) {
  return addVectors(part.origin, transformVector(part.matrix, [x, y, z]));
}
