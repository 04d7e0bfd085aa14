import {
  AlwaysDepth,
  BackSide,
  BufferAttribute,
  BufferGeometry,
  CustomBlending,
  DoubleSide,
  LineSegments,
  Mesh,
  OneFactor,
  ShaderMaterial,
  Sphere,
} from 'three';

import { RENDER_ORDER } from '../renderOrder';
import {
  OUTLINE_FRAGMENT_SHADER,
  SURFACE_FRAGMENT_SHADER,
  SURFACE_VERTEX_SHADER,
} from './shaders/surface';

const SHADOW_CASTER_NAMES = ['monument', 'landscape', 'plants'];

/** Wraps the result of a mesh builder's buildArrays. */
export function createSiteGeometry({ positions, normals, colors, stains, surfaces, indices }) {
  const geometry = new BufferGeometry()
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setAttribute('normal', new BufferAttribute(normals, 3))
    .setAttribute('baseColor', new BufferAttribute(colors, 4, true))
    .setAttribute('stainColor', new BufferAttribute(stains, 4, true))
    .setAttribute('surfaceParameters', new BufferAttribute(surfaces, 4, true))
    .setIndex(new BufferAttribute(indices, 1));
  // Nothing is culled or sorted by distance; a preset sphere saves three's pass over the vertices.
  geometry.boundingSphere = new Sphere();
  return geometry;
}

/** Returns the objects that draw any site, by name and in draw order, with empty geometries. */
export function createSiteObjects(uniforms) {
  const createMaterial = (options) =>
    new ShaderMaterial({
      uniforms,
      vertexShader: SURFACE_VERTEX_SHADER,
      fragmentShader: SURFACE_FRAGMENT_SHADER,
      shadowSide: DoubleSide,
      ...options,
    });
  const createOutlineMaterial = (options) =>
    createMaterial({
      fragmentShader: OUTLINE_FRAGMENT_SHADER,
      blending: CustomBlending,
      blendSrc: OneFactor,
      polygonOffset: true,
      polygonOffsetFactor: 1,
      polygonOffsetUnits: 2,
      ...options,
    });
  const createMesh = (material) => new Mesh(undefined, material);
  const surfaceMaterial = createMaterial();
  // Discarding fragments disables early depth rejection, so only plants use this variant.
  const plantMaterial = createMaterial({ defines: { HAS_LEAF_GAPS: true } });
  const reflectionMaterial = createMaterial({
    uniforms: { ...uniforms, eyePosition: uniforms.reflectedEyePosition },
    defines: { IS_REFLECTION: true, HAS_LEAF_GAPS: true },
    side: BackSide,
  });

  const objects = {
    ground: createMesh(surfaceMaterial),
    skyline: createMesh(
      createMaterial({
        uniforms: { ...uniforms, eyePosition: { value: [0, 0, 0] } },
        defines: { IS_SKYLINE: true, IS_AT_FAR_PLANE: true },
        depthWrite: false,
      }),
    ),
    // The pool resets the ground's depth, so the reflections below ground level show only there.
    pool: createMesh(
      createMaterial({ defines: { IS_AT_FAR_PLANE: true }, depthFunc: AlwaysDepth }),
    ),
    reflectedMonument: createMesh(reflectionMaterial),
    reflectedPlants: createMesh(reflectionMaterial),
    monument: createMesh(surfaceMaterial),
    landscape: createMesh(surfaceMaterial),
    plants: createMesh(plantMaterial),
    distantPlants: createMesh(plantMaterial),
    // Writes no depth, so the outline of a rock-cut temple shows through the uncut rock.
    conditionalParts: createMesh(createMaterial({ depthWrite: false })),
    outlineDepth: createMesh(createOutlineMaterial({ colorWrite: false })),
    outlineFaces: createMesh(createOutlineMaterial()),
    outlineEdges: new LineSegments(
      undefined,
      createOutlineMaterial({ defines: { IS_EDGE: true } }),
    ),
  };
  Object.entries(objects).forEach(([name, object], index, entries) => {
    object.name = name;
    object.frustumCulled = false;
    object.castShadow = SHADOW_CASTER_NAMES.includes(name);
    object.renderOrder = RENDER_ORDER.ground + index / entries.length;
  });
  return objects;
}

/**
 * Switches `objects` to logarithmic depth if `depthBitCount` is below 24, as on some Android
 * devices. Writing gl_FragDepth disables early depth rejection, so it is avoided otherwise.
 */
export function selectDepthEncoding(objects, depthBitCount) {
  if (depthBitCount >= 24) return;
  Object.values(objects)
    .filter(({ material }) => !material.defines.IS_AT_FAR_PLANE)
    .forEach(({ material }) => {
      material.defines.HAS_LOG_DEPTH = true;
      material.needsUpdate = true;
    });
}
