import { Box3, DirectionalLight, Vector3 } from 'three';

import { computeSeparationDeg } from '../../astronomy/vectors';

// Shadow casters are captured up to this distance from the origin, along the light's direction.
const CASTER_RANGE_M = 4000;
const FAR_MARGIN_M = new Vector3(150, 150, 10);
const NEAR_MARGIN_M = new Vector3(60, 60, 2);
// A smaller movement of the light does not render the maps again.
const DIRECTION_TOLERANCE_DEG = 0.01;
// Tilted slightly, because the shadow camera's up vector is the zenith.
const ZENITH_DIRECTION = [0, -0.001, 1];

function createShadowLight(resolution) {
  const light = new DirectionalLight();
  light.castShadow = true;
  light.shadow.autoUpdate = false;
  light.shadow.mapSize.set(resolution, resolution);
  // With z up, the map's rows are level, so a low Sun gets a fine vertical resolution.
  light.shadow.camera.up.set(0, 0, 1);
  return light;
}

/** Aims `light` at `box` from the unit vector `direction`, and schedules its map's rendering. */
function fitLightToBox(light, direction, box) {
  const { camera } = light.shadow;
  light.position.fromArray(direction).multiplyScalar(CASTER_RANGE_M);
  camera.position.copy(light.position);
  camera.lookAt(0, 0, 0);
  camera.updateMatrixWorld();
  const { min, max } = box.clone().applyMatrix4(camera.matrixWorldInverse);
  Object.assign(camera, { left: min.x, right: max.x, bottom: min.y, top: max.y });
  Object.assign(camera, { near: 0, far: 2 * CASTER_RANGE_M });
  camera.updateProjectionMatrix();
  light.shadow.needsUpdate = true;
}

/**
 * Creates three orthographic depth maps: the direct light near the eye, the direct light over the
 * whole site, and the view from the zenith for ambient occlusion. three renders them into 24-bit
 * depth textures inside the frame's one gl.render call, with no call that expo-gl lacks.
 */
export function createShadowMaps() {
  const lights = [2048, 1024, 1024].map(createShadowLight);
  const [nearLight, farLight, zenithLight] = lights;
  const nearBox = new Box3();
  const farBox = new Box3();
  let renderedDirection = null;

  return {
    lights,

    /** Centres the sharp region on `eyePosition`. `bounds` is the Box3 of the monument. */
    setRegion(bounds, eyePosition, detailRadiusM) {
      const eye = new Vector3(...eyePosition);
      farBox.copy(bounds).expandByVector(FAR_MARGIN_M);
      nearBox
        .setFromCenterAndSize(eye, new Vector3(2 * detailRadiusM, 2 * detailRadiusM, Infinity))
        .intersect(bounds.clone().expandByPoint(eye).expandByVector(NEAR_MARGIN_M));
      fitLightToBox(zenithLight, ZENITH_DIRECTION, nearBox);
      renderedDirection = null;
    },

    setLightDirection(direction) {
      const isCurrent =
        renderedDirection !== null &&
        computeSeparationDeg(direction, renderedDirection) < DIRECTION_TOLERANCE_DEG;
      if (isCurrent) return;
      fitLightToBox(nearLight, direction, nearBox);
      fitLightToBox(farLight, direction, farBox);
      renderedDirection = direction;
    },

    /** The textures are null until three has rendered the first shadow pass. */
    getUniformValues: () => ({
      uNearShadowMap: nearLight.shadow.map?.depthTexture ?? null,
      uFarShadowMap: farLight.shadow.map?.depthTexture ?? null,
      uZenithMap: zenithLight.shadow.map?.depthTexture ?? null,
      uNearShadowMatrix: nearLight.shadow.matrix,
      uFarShadowMatrix: farLight.shadow.matrix,
      uZenithMatrix: zenithLight.shadow.matrix,
    }),
  };
}
