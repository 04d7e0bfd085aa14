import {
  Box3,
  BufferAttribute,
  BufferGeometry,
  DataTexture,
  Group,
  LinearFilter,
  LinearMipmapLinearFilter,
  LineSegments,
  Mesh,
  RepeatWrapping,
  ShaderMaterial,
  DoubleSide,
  Sphere,
  Vector3,
} from 'three';

import { computeSeparationDeg } from '../../astronomy/vectors';
import { computeHash } from '../../content/monuments/hash';
import { buildSiteMeshes } from './buildSiteMeshes';
import { resolveMaterial } from './materials';
import { createShadowMap } from './shadowMap';
import { buildSkylineMesh } from './skylineMesh';
import {
  NOISE_TEXTURE_SIZE,
  OUTLINE_FRAGMENT_SHADER,
  SURFACE_FRAGMENT_SHADER,
  SURFACE_VERTEX_SHADER,
} from './surfaceShader';

const DEFAULT_DETAIL_RADIUS_M = 80;
const DEFAULT_HAZE_DISTANCE_M = 9000;
const FAR_SHADOW_MARGIN_M = new Vector3(150, 150, 10);
const NEAR_SHADOW_MARGIN_M = new Vector3(60, 60, 2);
// Smaller movements of the light do not render the shadow maps again.
const SHADOW_TOLERANCE_DEG = 0.01;
// The zenith map is tilted slightly, because its camera's up vector is the zenith.
const ZENITH_DIRECTION = [0, -0.001, 1];

function createGeometry(attributes, indices) {
  const geometry = new BufferGeometry();
  Object.entries(attributes).forEach(([name, attribute]) => geometry.setAttribute(name, attribute));
  geometry.setIndex(new BufferAttribute(indices, 1));
  // Nothing is culled or sorted by distance; a preset sphere saves three's pass over the vertices.
  geometry.boundingSphere = new Sphere();
  return geometry;
}

function createSurfaceGeometry({ positions, normals, colors, stains, surfaces, indices }) {
  const attributes = {
    position: new BufferAttribute(positions, 3),
    normal: new BufferAttribute(normals, 3),
    aColor: new BufferAttribute(colors, 4, true),
    aStain: new BufferAttribute(stains, 4, true),
    aSurface: new BufferAttribute(surfaces, 4, true),
  };
  return createGeometry(attributes, indices);
}

let noiseBytes;

function createNoiseTexture() {
  noiseBytes ??= new Uint8Array(
    new Uint32Array(NOISE_TEXTURE_SIZE ** 2).map((_, index) => computeHash(3, index) * 2 ** 32)
      .buffer,
  );
  return Object.assign(new DataTexture(noiseBytes, NOISE_TEXTURE_SIZE, NOISE_TEXTURE_SIZE), {
    wrapS: RepeatWrapping,
    wrapT: RepeatWrapping,
    magFilter: LinearFilter,
    minFilter: LinearMipmapLinearFilter,
    generateMipmaps: true,
    needsUpdate: true,
  });
}

export function createSiteModel({ layout, skyline, sceneUniforms, renderOrder }) {
  const meshes = buildSiteMeshes(layout);
  const bounds = new Box3().setFromArray(meshes.monument.positions).expandByPoint(new Vector3());
  const [nearShadow, farShadow, zenithMap] = [2048, 1024, 1024].map(createShadowMap);
  const groundColor = resolveMaterial(layout, layout.ground.material).color;
  const uniforms = {
    ...sceneUniforms,
    uEyePosition: { value: new Vector3(NaN) },
    uLightDirection: { value: [0, 0, -1] },
    uDirectColor: { value: null },
    uSkylightColor: { value: null },
    uGlowDirection: { value: null },
    uGlowColor: { value: null },
    uGroundAlbedo: { value: groundColor.map((byte) => (byte / 255) ** 2.2) },
    uHazeDistanceM: { value: layout.ground.hazeDistance ?? DEFAULT_HAZE_DISTANCE_M },
    uNoiseTexture: { value: createNoiseTexture() },
    uNearShadowMap: { value: null },
    uFarShadowMap: { value: null },
    uZenithMap: { value: null },
    uNearShadowMatrix: { value: nearShadow.matrix },
    uFarShadowMatrix: { value: farShadow.matrix },
    uZenithMatrix: { value: zenithMap.matrix },
  };
  const group = new Group().add(nearShadow.light, farShadow.light, zenithMap.light);
  const drawables = [];
  function addDrawable(ObjectClass, geometry, options) {
    const material = new ShaderMaterial({
      uniforms,
      vertexShader: SURFACE_VERTEX_SHADER,
      fragmentShader: SURFACE_FRAGMENT_SHADER,
      transparent: true,
      shadowSide: DoubleSide,
      ...options,
    });
    const object = new ObjectClass(geometry, material);
    object.frustumCulled = false;
    object.renderOrder = renderOrder + drawables.length / 10;
    drawables.push(object);
    group.add(object);
    return object;
  }
  addDrawable(Mesh, createSurfaceGeometry(buildSkylineMesh(layout, skyline)), {
    uniforms: { ...uniforms, uEyePosition: { value: [0, 0, 0] } },
    defines: { IS_SKYLINE: true },
    depthTest: false,
  });
  const [ground, landscape, monument] = [meshes.ground, meshes.landscape, meshes.monument].map(
    (arrays) => addDrawable(Mesh, createSurfaceGeometry(arrays)),
  );
  landscape.castShadow = true;
  monument.castShadow = true;
  ground.onBeforeRender = () => {
    uniforms.uNearShadowMap.value = nearShadow.getTexture();
    uniforms.uFarShadowMap.value = farShadow.getTexture();
    uniforms.uZenithMap.value = zenithMap.getTexture();
  };
  const fragmentShader = OUTLINE_FRAGMENT_SHADER;
  const edgeGeometry = createGeometry(monument.geometry.attributes, meshes.monument.edgeIndices);
  const outlines = [
    addDrawable(Mesh, monument.geometry, { fragmentShader, colorWrite: false }),
    addDrawable(Mesh, monument.geometry, { fragmentShader }),
    addDrawable(LineSegments, edgeGeometry, { fragmentShader, defines: { IS_EDGE: true } }),
  ];
  const detailRadiusM = layout.detailRadius ?? DEFAULT_DETAIL_RADIUS_M;
  const farBox = bounds.clone().expandByVector(FAR_SHADOW_MARGIN_M);
  const nearLimit = bounds.clone().expandByVector(NEAR_SHADOW_MARGIN_M);

  return {
    object: group,
    update({ eyePosition, lighting, isBuilt }) {
      const eye = new Vector3(...eyePosition);
      const hasViewChanged =
        !eye.equals(uniforms.uEyePosition.value) || isBuilt !== monument.visible;
      const nearBox = new Box3()
        .setFromCenterAndSize(eye, new Vector3(2 * detailRadiusM, 2 * detailRadiusM, Infinity))
        .intersect(nearLimit.clone().expandByPoint(eye));
      if (hasViewChanged) zenithMap.fitToBox(ZENITH_DIRECTION, nearBox);
      if (
        hasViewChanged ||
        computeSeparationDeg(lighting.direction, uniforms.uLightDirection.value) >
          SHADOW_TOLERANCE_DEG
      ) {
        nearShadow.fitToBox(lighting.direction, nearBox);
        farShadow.fitToBox(lighting.direction, farBox);
        uniforms.uLightDirection.value = lighting.direction;
      }
      monument.visible = isBuilt;
      outlines.forEach((outline) => (outline.visible = !isBuilt));
      uniforms.uEyePosition.value = eye;
      uniforms.uDirectColor.value = lighting.directColor;
      uniforms.uSkylightColor.value = lighting.skyColor;
      uniforms.uGlowDirection.value = lighting.glowDirection;
      uniforms.uGlowColor.value = lighting.glowColor;
    },
    dispose() {
      drawables.forEach(({ geometry, material }) => {
        geometry.dispose();
        material.dispose();
      });
      [nearShadow, farShadow, zenithMap].forEach(({ light }) => light.dispose());
      uniforms.uNoiseTexture.value.dispose();
    },
  };
}
