import { Box3, DirectionalLight, Vector3 } from 'three';

// Shadow casters are captured up to this distance from the origin, along the light's direction.
const CASTER_RANGE_M = 4000;

/**
 * Returns an orthographic depth map. three renders it within the frame's single gl.render call,
 * into a 24-bit depth texture, and only after fitToBox. It uses no call that expo-gl lacks.
 */
export function createShadowMap(resolution) {
  const light = new DirectionalLight();
  const { shadow } = light;
  const lightSpaceBox = new Box3();
  light.castShadow = true;
  shadow.autoUpdate = false;
  shadow.mapSize.set(resolution, resolution);
  // With z up, the map's rows are level, so a low Sun gets a fine vertical resolution.
  shadow.camera.up = new Vector3(0, 0, 1);

  return {
    light,
    /** Maps site coordinates to texture coordinates and depth. */
    matrix: shadow.matrix,
    getTexture: () => shadow.map.depthTexture,

    /** Aims the map at `box` from the unit vector `direction`, and schedules its rendering. */
    fitToBox(direction, box) {
      const { camera } = shadow;
      light.position.fromArray(direction).multiplyScalar(CASTER_RANGE_M);
      camera.position.copy(light.position);
      camera.lookAt(0, 0, 0);
      camera.updateMatrixWorld();
      const { min, max } = lightSpaceBox.copy(box).applyMatrix4(camera.matrixWorldInverse);
      Object.assign(camera, { left: min.x, right: max.x, bottom: min.y, top: max.y });
      Object.assign(camera, { near: 0, far: 2 * CASTER_RANGE_M });
      camera.updateProjectionMatrix();
      shadow.needsUpdate = true;
    },
  };
}
