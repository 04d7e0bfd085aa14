// Simulates what each platform reports for a physical pose. It works with direction cosines and
// imports nothing from src/, so that it is an independent check of the app's quaternion code.
const DEG_TO_RAD = Math.PI / 180;

const computeSine = (angleDeg) => Math.sin(angleDeg * DEG_TO_RAD);
const computeCosine = (angleDeg) => Math.cos(angleDeg * DEG_TO_RAD);

function createDirection(azimuthDeg, altitudeDeg) {
  return {
    east: computeSine(azimuthDeg) * computeCosine(altitudeDeg),
    north: computeCosine(azimuthDeg) * computeCosine(altitudeDeg),
    up: computeSine(altitudeDeg),
  };
}

/** Turns the direction `start` by `angleDeg` toward the perpendicular direction `end`. */
function turnDirection(start, end, angleDeg) {
  const mixComponent = (axis) =>
    start[axis] * computeCosine(angleDeg) + end[axis] * computeSine(angleDeg);
  return { east: mixComponent('east'), north: mixComponent('north'), up: mixComponent('up') };
}

/**
 * Returns the directions of the right edge, the top edge and the screen of a phone whose back points
 * at the magnetic `headingDeg` and `altitudeDeg`, turned clockwise by `rollDeg`.
 */
function computeDeviceAxes({ headingDeg, altitudeDeg, rollDeg = 0 }) {
  const levelRight = createDirection(headingDeg + 90, 0);
  const levelTop = createDirection(headingDeg, altitudeDeg + 90);
  return {
    right: turnDirection(levelTop, levelRight, rollDeg + 90),
    top: turnDirection(levelTop, levelRight, rollDeg),
    screen: createDirection(headingDeg + 180, -altitudeDeg),
  };
}

/** CMAttitude in the frame xMagneticNorthZVertical: at zero yaw the top edge points west. */
function computeIosRotation({ right, top, screen }) {
  return {
    alpha: Math.atan2(-top.north, -top.east),
    beta: Math.asin(top.up),
    gamma: Math.atan2(-right.up, screen.up),
  };
}

/** SensorManager.getOrientation, whose azimuth and pitch expo-sensors negates. */
function computeAndroidRotation({ right, top, screen }) {
  // The matrix elements are sums of 32-bit terms near 1, so their rounding error is absolute.
  const roundElement = (value) => Math.fround(value + 1) - 1;
  const azimuth = Math.atan2(roundElement(top.east), roundElement(top.north));
  const pitch = Math.asin(-roundElement(top.up));
  const roll = Math.atan2(-roundElement(right.up), roundElement(screen.up));
  return { alpha: -Math.fround(azimuth), beta: -Math.fround(pitch), gamma: Math.fround(roll) };
}

/** Returns the part of a DeviceMotion event that the app reads. Timestamps are in seconds. */
export function createDeviceMotionEvent(pose, platform, timestampMs) {
  const computeRotation = platform === 'ios' ? computeIosRotation : computeAndroidRotation;
  return {
    rotation: { ...computeRotation(computeDeviceAxes(pose)), timestamp: timestampMs / 1000 },
  };
}

/** Returns a Magnetometer event: the ambient field along the device's axes, in microtesla. */
export function createMagnetometerEvent(pose, { strengthMicrotesla, dipDeg }, timestampMs) {
  const { right, top, screen } = computeDeviceAxes(pose);
  const [x, y, z] = [right, top, screen].map(
    ({ north, up }) =>
      strengthMicrotesla * (north * computeCosine(dipDeg) - up * computeSine(dipDeg)),
  );
  return { x, y, z, timestamp: timestampMs / 1000 };
}
