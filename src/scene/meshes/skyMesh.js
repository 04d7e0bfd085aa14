import {
  BufferAttribute,
  BufferGeometry,
  CustomBlending,
  DoubleSide,
  DynamicDrawUsage,
  InstancedBufferGeometry,
  InstancedInterleavedBuffer,
  InterleavedBufferAttribute,
  Mesh,
  OneFactor,
  OneMinusSrcAlphaFactor,
  ShaderMaterial,
  Sphere,
} from 'three';
import { RENDER_ORDER } from '../renderOrder';

const QUAD_CORNERS = [-1, -1, 0, 1, -1, 0, 1, 1, 0, -1, 1, 0];
const QUAD_INDICES = [0, 1, 2, 0, 2, 3];

/** Creates a geometry from a map of attribute name to [Float32Array, component count]. */
export function createGeometry(attributes) {
  const geometry = new BufferGeometry();
  for (const [name, [values, size]] of Object.entries(attributes)) {
    geometry.setAttribute(name, new BufferAttribute(values, size));
  }
  return geometry;
}

function setQuadVertices(geometry) {
  geometry.setAttribute('position', new BufferAttribute(new Float32Array(QUAD_CORNERS), 3));
  return geometry.setIndex(QUAD_INDICES);
}

/**
 * Creates an object that its vertex shader positions. `geometry` defaults to a quad whose
 * `position.xy` spans [-1, 1]. The fragment shader writes premultiplied alpha: an alpha of 0 adds
 * light, and the surface, which expo-gl composites over the app, stays opaque.
 */
export function createSkyMesh({
  geometry = setQuadVertices(new BufferGeometry()),
  ObjectClass = Mesh,
  renderOrder,
  ...materialOptions
}) {
  const material = new ShaderMaterial({
    ...materialOptions,
    blending: CustomBlending,
    blendSrc: OneFactor,
    blendDst: OneMinusSrcAlphaFactor,
    depthTest: false,
    depthWrite: false,
    side: DoubleSide,
    forceSinglePass: true,
    // three draws transparent materials last, so overlays must be transparent to cover monuments.
    transparent: renderOrder > RENDER_ORDER.ground,
  });
  // three would otherwise pass over every vertex to compute a sort distance.
  geometry.boundingSphere = new Sphere();
  const object = new ObjectClass(geometry, material);
  return Object.assign(object, { renderOrder, frustumCulled: false, matrixAutoUpdate: false });
}

/**
 * Creates one draw call of quads. `attributeSizes` maps each per-instance attribute to its
 * component count, in the order in which `setInstances(values)` receives them, interleaved.
 */
export function createQuadBatch({ attributeSizes, ...meshOptions }) {
  const stride = Object.values(attributeSizes).reduce((sum, size) => sum + size);
  const object = createSkyMesh(meshOptions);
  object.visible = false;
  let buffer = null;

  // three fixes the instance capacity of a geometry at its first draw, so growth replaces it.
  function allocateGeometry(valueCount) {
    buffer = new InstancedInterleavedBuffer(new Float32Array(valueCount), stride);
    buffer.setUsage(DynamicDrawUsage);
    object.geometry.dispose();
    object.geometry = setQuadVertices(new InstancedBufferGeometry());
    let offset = 0;
    for (const [name, size] of Object.entries(attributeSizes)) {
      object.geometry.setAttribute(name, new InterleavedBufferAttribute(buffer, size, offset));
      offset += size;
    }
  }

  function setInstances(values) {
    object.visible = values.length > 0;
    if (!object.visible) return;
    if (!buffer || buffer.array.length < values.length) allocateGeometry(values.length * 2);
    buffer.array.set(values);
    buffer.needsUpdate = true;
    object.geometry.instanceCount = values.length / stride;
  }

  return { object, setInstances };
}
