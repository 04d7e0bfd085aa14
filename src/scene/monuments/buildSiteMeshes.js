import { expandLayout, PLANT_SHAPES, SITE_FRAME } from '../../content/monuments/expandLayout';
import { createHeightFunction } from '../../content/monuments/terrain';
import { resolveMaterial } from './materials';
import { createMeshBuilder } from './meshBuilder';
import {
  addBox,
  addColumn,
  addHouse,
  addLotusTower,
  addStairs,
  addSteppedPyramid,
} from './shapes/buildings';
import { addBank, addCliff, addPatch, addPrism, addRuin, addSweep } from './shapes/earthworks';
import { addEllipsoid, addLoft, addMound, addMountain, addStone } from './shapes/natural';
import { addPalisade } from './shapes/palisade';
import { addShrub, addTree, addTuft } from './shapes/plants';
import { createRoundRings } from './shapes/rings';
import { addWall } from './shapes/walls';

const SHAPE_BUILDERS = {
  bank: addBank,
  box: addBox,
  cliff: addCliff,
  column: addColumn,
  ellipsoid: addEllipsoid,
  house: addHouse,
  loft: addLoft,
  lotusTower: addLotusTower,
  mound: addMound,
  mountain: addMountain,
  palisade: addPalisade,
  patch: addPatch,
  prism: addPrism,
  ruin: addRuin,
  shrub: addShrub,
  stairs: addStairs,
  steppedPyramid: addSteppedPyramid,
  stone: addStone,
  sweep: addSweep,
  tree: addTree,
  tuft: addTuft,
  wall: addWall,
};

const DEFAULT_GROUND_RADIUS_M = 2500;
const MESH_NAMES = ['ground', 'pool', 'landscape', 'plants', 'distantPlants', 'monument'];
const PLANT_SHADOW_RADIUS_M = 200;

/** Adds a polar grid whose cells grow with the distance from the origin. */
function addGround(builder, ground, { getHeightM, getMaterial }) {
  const { radius = DEFAULT_GROUND_RADIUS_M, levels } = ground;
  const [ringCount, pointCount] = levels ? [56, 80] : [4, 48];
  const sections = Array.from({ length: ringCount }, (_, index) => {
    const fraction = 1 - index / (ringCount - 1);
    const diameter = 2 * radius * (0.08 * fraction + 0.42 * fraction ** 3 + 0.5 * fraction ** 12);
    return [0, diameter, diameter];
  });
  const rings = createRoundRings(sections, pointCount);
  rings.forEach((ring) => ring.forEach((point) => (point[2] = getHeightM(point[0], point[1]))));
  builder.beginPart({ ...SITE_FRAME, seed: 0 }, getMaterial(ground.material));
  builder.addLoft(rings, { isSmooth: true, hasCaps: false });
}

function createBuildContext(layout) {
  const materials = {};
  return {
    getHeightM: createHeightFunction(layout.ground),
    getMaterial: (name) => (materials[name] ??= resolveMaterial(layout, name)),
  };
}

function selectMeshName({ shape, origin, reflective, isNatural }) {
  if (reflective) return 'pool';
  if (!isNatural) return 'monument';
  if (!PLANT_SHAPES.includes(shape)) return 'landscape';
  return Math.hypot(origin[0], origin[1]) > PLANT_SHADOW_RADIUS_M ? 'distantPlants' : 'plants';
}

function addPart(builder, part, context) {
  const addShape = SHAPE_BUILDERS[part.shape];
  if (!addShape) throw new RangeError(`shape must name a known shape, got "${part.shape}"`);
  builder.beginPart(part, context.getMaterial(part.material));
  addShape(builder, part, context);
}

/**
 * Returns the vertex arrays of the meshes of `layout`: `ground`, `pool` (reflective water),
 * `landscape` (natural rock), `plants`, `distantPlants` (which cast no shadow) and `monument`.
 */
export function buildSiteMeshes(layout) {
  const context = createBuildContext(layout);
  const builders = Object.fromEntries(MESH_NAMES.map((name) => [name, createMeshBuilder()]));
  addGround(builders.ground, layout.ground, context);
  expandLayout(layout).forEach((part) => addPart(builders[selectMeshName(part)], part, context));
  return Object.fromEntries(MESH_NAMES.map((name) => [name, builders[name].buildArrays()]));
}

/** Returns the vertex arrays of a viewpoint's guide lines, or of the rock that was later cut away. */
export function buildConditionalMesh(layout, { viewpointId, isBuilt }) {
  const context = createBuildContext(layout);
  const builder = createMeshBuilder();
  const nodes = isBuilt ? layout.guides?.[viewpointId] : layout.beforeBuilding;
  expandLayout({ ...layout, parts: nodes ?? [] }).forEach((part) =>
    addPart(builder, part, context),
  );
  return builder.buildArrays();
}
