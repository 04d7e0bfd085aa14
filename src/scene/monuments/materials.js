import { parseHexColor } from '../../utils/hexColor';

/**
 * color: sRGB albedo. stain: the colour of lichen, dry grass or weathering. mottling: the strength
 * of stains and grain, 0 to 1. bump: surface relief, 0 to 1. course: masonry course height in
 * metres. finish: a key of FINISH_CODES. textureScale: an integer that enlarges all of this detail,
 * for surfaces that are seen from far away.
 */
const MATERIALS = {
  sarsen: { color: '#918c82', stain: '#5c604e', mottling: 0.9, bump: 0.8 },
  bluestone: { color: '#6c727a', stain: '#50564c', mottling: 0.8, bump: 0.7 },
  gneiss: { color: '#9a968e', stain: '#5d6253', mottling: 1, bump: 0.9, finish: 'foliated' },
  rock: { color: '#857c70', stain: '#575247', mottling: 0.9, bump: 1 },
  limestone: { color: '#cdb78f', stain: '#a08a66', mottling: 0.65, bump: 0.5 },
  limestoneBlocks: { color: '#c4b79c', stain: '#807868', mottling: 0.75, bump: 0.35, course: 0.45 },
  sandstone: { color: '#cc9c68', stain: '#a87648', mottling: 0.55, bump: 0.3, finish: 'strata' },
  sandstoneBlocks: { color: '#cba673', stain: '#a67f52', mottling: 0.6, bump: 0.3, course: 0.9 },
  graniteBlocks: { color: '#a39f95', stain: '#6b6c60', mottling: 0.75, bump: 0.45, course: 0.45 },
  redGranite: { color: '#b07f6a', stain: '#94685a', mottling: 0.4, bump: 0.15 },
  rubble: { color: '#a6957a', stain: '#73664f', mottling: 0.8, bump: 1, course: 0.24 },
  plaster: { color: '#ddd3bd', stain: '#b8ab92', mottling: 0.4, bump: 0.1 },
  earth: { color: '#8d7250', stain: '#6a573d', mottling: 0.7, bump: 0.5 },
  chalk: { color: '#c9c6b0', stain: '#7f8c55', mottling: 0.9, bump: 0.5 },
  sand: { color: '#d2b07c', stain: '#b48f5e', mottling: 0.55, bump: 0.35 },
  grass: { color: '#587434', stain: '#8a8a46', mottling: 0.8, bump: 0.6, finish: 'grass' },
  dryGrass: { color: '#9c8f55', stain: '#6f7440', mottling: 0.85, bump: 0.6, finish: 'grass' },
  ditch: { color: '#34421f', stain: '#423b26', mottling: 0.8, bump: 0.6 },
  foliage: { color: '#3f5730', stain: '#65723c', mottling: 1, bump: 0.7, finish: 'leafy' },
  forest: { color: '#36522c', stain: '#78766a', mottling: 1, bump: 0.7, finish: 'forest' },
  hills: { color: '#5a6c40', stain: '#7f7d4c', mottling: 0.9, bump: 0.5, finish: 'eroded' },
  wood: { color: '#7d5d3f', stain: '#54432f', mottling: 0.7, bump: 0.5 },
  thatch: { color: '#a88d55', stain: '#75633f', mottling: 0.8, bump: 0.7, finish: 'strata' },
  recess: { color: '#1d1813', stain: '#1d1813', mottling: 0, bump: 0 },
  water: { color: '#1f3a3c', stain: '#1f3a3c', mottling: 0, bump: 0.06, finish: 'water' },
  sea: { color: '#1c4a6b', stain: '#1c4a6b', mottling: 0, bump: 0.3, finish: 'water' },
  flame: { color: '#ff8a2a', stain: '#ff8a2a', mottling: 0, bump: 0, finish: 'unlit' },
  flameCore: { color: '#ffdf8a', stain: '#ffdf8a', mottling: 0, bump: 0, finish: 'unlit' },
  guideLine: { color: '#fbbf24', stain: '#fbbf24', mottling: 0, bump: 0, finish: 'unlit' },
};

export const FINISH_CODES = {
  matte: 0,
  strata: 1,
  carved: 2,
  water: 3,
  unlit: 4,
  grass: 5,
  foliated: 6,
  rippled: 7,
  leafy: 8,
  forest: 9,
  eroded: 10,
  stony: 11,
  varnished: 12,
};

/** Course heights are stored in one byte, in units of this length. */
export const COURSE_UNIT_M = 0.02;

const convertToByte = (fraction) => Math.round(255 * fraction);

/**
 * Returns `textureScale` and the byte arrays `color`, `stain` and `surface` of the material `name`.
 * A layout's `materials` overrides fields of a built-in material, or adds one that extends `base`.
 */
export function resolveMaterial(layout, name) {
  const overrides = layout.materials?.[name];
  const base = MATERIALS[overrides?.base ?? name];
  if (!base) throw new RangeError(`material must be built in or have a base, got "${name}"`);
  const {
    color,
    stain,
    mottling,
    bump,
    course = 0,
    finish = 'matte',
    textureScale = 1,
  } = { ...base, ...overrides };
  return {
    color: parseHexColor(color).map(convertToByte),
    stain: parseHexColor(stain).map(convertToByte),
    textureScale,
    surface: [
      convertToByte(mottling),
      convertToByte(bump),
      Math.round(course / COURSE_UNIT_M),
      FINISH_CODES[finish],
    ],
  };
}
