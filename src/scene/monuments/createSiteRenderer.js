import { Box3, Vector3 } from 'three';

import { getMonumentLayout } from '../../content/monumentLayouts';
import { createStaticGroup } from '../meshes/staticGroup';
import { createUniforms, setUniforms } from '../uniforms';
import { buildConditionalMesh, buildSiteMeshes } from './buildSiteMeshes';
import { computeSiteLighting } from './lighting';
import { resolveMaterial } from './materials';
import { computeBounds } from './meshMath';
import { createNoiseTexture } from './noiseTexture';
import { computeNearestHitM } from './rayCast';
import { createShadowMaps } from './shadowMaps';
import { createSiteGeometry, createSiteObjects, selectDepthEncoding } from './siteObjects';
import { buildSkylineMesh } from './skylineMesh';

const DEFAULT_DETAIL_RADIUS_M = 80;
const DEFAULT_HAZE_DISTANCE_M = 9000;
const BUILT_OBJECT_NAMES = ['pool', 'reflectedMonument', 'reflectedPlants', 'monument'];
const REFLECTION_OBJECT_NAMES = ['reflectedMonument', 'reflectedPlants'];
const OUTLINE_OBJECT_NAMES = ['outlineDepth', 'outlineFaces', 'outlineEdges'];

const ZERO_VECTOR = [0, 0, 0];
const NO_FIRELIGHT = { at: ZERO_VECTOR, range: 0 };
const INITIAL_UNIFORM_VALUES = {
  eyePosition: ZERO_VECTOR,
  glarePosition: ZERO_VECTOR,
  reflectedEyePosition: ZERO_VECTOR,
  lightDirection: ZERO_VECTOR,
  directColor: ZERO_VECTOR,
  skylightColor: ZERO_VECTOR,
  glowDirection: ZERO_VECTOR,
  glowColor: ZERO_VECTOR,
  groundAlbedo: ZERO_VECTOR,
  firePosition: ZERO_VECTOR,
  fireColor: ZERO_VECTOR,
  fireRangeM: 0,
  mistOpacity: 0,
  poolHeightM: 0,
  backlight: 0,
  saturation: 1,
  hazeDistanceM: DEFAULT_HAZE_DISTANCE_M,
};

function assignGeometries(objects, meshes, skylineMesh) {
  const monument = createSiteGeometry(meshes.monument);
  const plants = createSiteGeometry(meshes.plants);
  const geometries = {
    ground: createSiteGeometry(meshes.ground),
    skyline: createSiteGeometry(skylineMesh),
    pool: createSiteGeometry(meshes.pool),
    reflectedMonument: monument,
    reflectedPlants: plants,
    monument,
    landscape: createSiteGeometry(meshes.landscape),
    plants,
    distantPlants: createSiteGeometry(meshes.distantPlants),
    outlineDepth: monument,
    outlineFaces: monument,
    outlineEdges: createSiteGeometry({ ...meshes.monument, indices: meshes.monument.edgeIndices }),
  };
  Object.entries(geometries).forEach(([name, geometry]) =>
    replaceGeometry(objects[name], geometry),
  );
}

function replaceGeometry(object, geometry) {
  object.geometry.dispose();
  object.geometry = geometry;
}

function updateVisibility(objects, isBuilt) {
  const hasPool = objects.pool.geometry.index.count > 0;
  const hiddenNames = [
    ...(isBuilt ? OUTLINE_OBJECT_NAMES : BUILT_OBJECT_NAMES),
    ...(hasPool ? [] : REFLECTION_OBJECT_NAMES),
  ];
  Object.values(objects).forEach((object) => {
    object.visible = object.geometry.index.count > 0 && !hiddenNames.includes(object.name);
  });
}

/**
 * Draws one site at a time: its ground, skyline and monument. Changing site replaces geometries
 * only, so the shaders are compiled and the shadow maps are allocated once.
 */
export function createSiteRenderer({ uniforms: sceneUniforms, requestFrame }) {
  const shadowMaps = createShadowMaps();
  const noiseTexture = createNoiseTexture();
  const uniforms = {
    ...sceneUniforms,
    ...createUniforms({
      ...INITIAL_UNIFORM_VALUES,
      ...shadowMaps.getUniformValues(),
      noiseTexture,
    }),
  };
  const objects = createSiteObjects(uniforms);
  const bounds = new Box3();
  let layout = null;
  let meshes = null;
  let opaqueMeshes = [];
  let depthBitCount = null;
  let previous = {};

  // The ground is drawn first: after the shadow pass, and with the screen's framebuffer bound.
  objects.ground.onBeforeRender = (renderer) => {
    setUniforms(uniforms, shadowMaps.getUniformValues());
    if (depthBitCount !== null) return;
    const gl = renderer.getContext();
    depthBitCount = gl.getParameter(gl.DEPTH_BITS);
    selectDepthEncoding(objects, depthBitCount);
  };

  function loadSite(site) {
    layout = getMonumentLayout(site.id);
    meshes = buildSiteMeshes(layout);
    assignGeometries(objects, meshes, buildSkylineMesh(layout, site.skyline));
    const { minimum, maximum } = computeBounds(meshes.monument.positions);
    bounds.set(new Vector3(...minimum), new Vector3(...maximum));
    const groundColor = resolveMaterial(layout, layout.ground.material).color;
    setUniforms(uniforms, {
      groundAlbedo: groundColor.map((byte) => (byte / 255) ** 2.2),
      hazeDistanceM: layout.ground.hazeDistance ?? DEFAULT_HAZE_DISTANCE_M,
    });
  }

  function moveEye(eyePosition) {
    const [eastM, northM, upM] = eyePosition;
    const poolHeightM = objects.pool.geometry.attributes.position.array[2] ?? 0;
    setUniforms(uniforms, {
      eyePosition,
      glarePosition: eyePosition,
      poolHeightM,
      reflectedEyePosition: [eastM, northM, 2 * poolHeightM - upM],
    });
    shadowMaps.setEye(eyePosition, layout.detailRadius ?? DEFAULT_DETAIL_RADIUS_M);
  }

  return {
    object: createStaticGroup(...shadowMaps.lights, ...Object.values(objects)),

    /** `state` is { site, viewpointId, eyePosition, isBuilt, sky }; fields compare by identity. */
    update(state) {
      const hasChanged = (...names) => names.some((name) => state[name] !== previous[name]);
      if (hasChanged('site')) loadSite(state.site);
      if (hasChanged('site', 'viewpointId', 'isBuilt')) {
        const conditionalMesh = buildConditionalMesh(layout, state);
        const { monument, ...surroundings } = meshes;
        opaqueMeshes = [...Object.values(surroundings), state.isBuilt ? monument : conditionalMesh];
        replaceGeometry(objects.conditionalParts, createSiteGeometry(conditionalMesh));
        updateVisibility(objects, state.isBuilt);
        const firelight = (state.isBuilt && layout.firelight) || NO_FIRELIGHT;
        setUniforms(uniforms, { firePosition: firelight.at, fireRangeM: firelight.range });
      }
      if (hasChanged('site', 'isBuilt')) shadowMaps.setBounds(bounds);
      if (hasChanged('site', 'eyePosition', 'isBuilt')) moveEye(state.eyePosition);
      if (hasChanged('site', 'sky'))
        setUniforms(uniforms, computeSiteLighting(state.sky, state.site.skyline));
      if (shadowMaps.scheduleRendering(uniforms.lightDirection.value)) requestFrame();
      previous = state;
    },

    getOpaqueMeshes: () => opaqueMeshes,

    /** Returns the distance along a ray to the nearest opaque surface, or Infinity. */
    computeHitDistanceM: (...ray) => computeNearestHitM(opaqueMeshes, ...ray),

    dispose() {
      Object.values(objects).forEach(({ geometry, material }) => {
        geometry.dispose();
        material.dispose();
      });
      shadowMaps.lights.forEach((light) => light.dispose());
      noiseTexture.dispose();
    },
  };
}
