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
  Object.assign(light.shadow.camera, { near: 0, far: 2 * CASTER_RANGE_M });
  return light;
}

/** Returns the { min, max } of the projection of `box` on the unit vector [x, y, z]. */
function projectBox({ min, max }, x, y, z) {
  const center = (x * (min.x + max.x) + y * (min.y + max.y) + z * (min.z + max.z)) / 2;
  const extent =
    Math.abs(x) * (max.x - min.x) + Math.abs(y) * (max.y - min.y) + Math.abs(z) * (max.z - min.z);
  return { min: center - extent / 2, max: center + extent / 2 };
}

/** Aims `light` at `box` from the unit vector `direction`, and schedules its map's rendering. */
function fitLightToBox(light, direction, box) {
  const { camera } = light.shadow;
  const [x, y, z] = direction;
  light.position.fromArray(direction).multiplyScalar(CASTER_RANGE_M);
  light.updateMatrix();
  // The right and up axes of the shadow camera, which three aims at the origin.
  const cosAltitude = Math.hypot(x, y);
  const horizontal = projectBox(box, -y / cosAltitude, x / cosAltitude, 0);
  const vertical = projectBox(box, (-x * z) / cosAltitude, (-y * z) / cosAltitude, cosAltitude);
  camera.left = horizontal.min;
  camera.right = horizontal.max;
  camera.bottom = vertical.min;
  camera.top = vertical.max;
  camera.updateProjectionMatrix();
  light.shadow.needsUpdate = true;
}

function isSameDirection(mapDirection, direction) {
  return (
    mapDirection !== null && computeSeparationDeg(mapDirection, direction) < DIRECTION_TOLERANCE_DEG
  );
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
  const bounds = new Box3();
  // The light direction of each map's content, or null if the content is invalid.
  let nearDirection = null;
  let farDirection = null;
  let isNearScheduled = false;

  return {
    lights,

    /** Sets the Box3 of the shadow casters. Call setEye afterwards. */
    setBounds(casterBounds) {
      bounds.copy(casterBounds);
      farDirection = null;
    },

    setEye(eyePosition, detailRadiusM) {
      const eye = new Vector3(...eyePosition);
      nearBox
        .setFromCenterAndSize(eye, new Vector3(2 * detailRadiusM, 2 * detailRadiusM, Infinity))
        .intersect(bounds.clone().expandByPoint(eye).expandByVector(NEAR_MARGIN_M));
      nearDirection = null;
    },

    /**
     * Schedules the outdated maps. Under a moving light the near and far maps alternate, to bound
     * the cost of a frame. Returns true if one remains for the next frame.
     */
    scheduleRendering(direction) {
      const hasEyeMoved = nearDirection === null;
      const isNearOutdated = !isSameDirection(nearDirection, direction);
      const isFarOutdated = !isSameDirection(farDirection, direction);
      isNearScheduled = hasEyeMoved || (isNearOutdated && !(isNearScheduled && isFarOutdated));
      if (hasEyeMoved) fitLightToBox(zenithLight, ZENITH_DIRECTION, nearBox);
      if (isNearScheduled) {
        fitLightToBox(nearLight, direction, nearBox);
        nearDirection = direction;
      } else if (isFarOutdated) {
        fitLightToBox(farLight, direction, bounds.clone().expandByVector(FAR_MARGIN_M));
        farDirection = direction;
      }
      return isNearOutdated && isFarOutdated;
    },

    /** The textures are null until three has rendered the first shadow pass. */
    getUniformValues() {
      const farShadow = (farDirection ? farLight : nearLight).shadow;
      return {
        nearShadowMap: nearLight.shadow.map?.depthTexture ?? null,
        farShadowMap: farShadow.map?.depthTexture ?? null,
        zenithMap: zenithLight.shadow.map?.depthTexture ?? null,
        nearShadowMatrix: nearLight.shadow.matrix,
        farShadowMatrix: farShadow.matrix,
        zenithMatrix: zenithLight.shadow.matrix,
      };
    },
  };
}
