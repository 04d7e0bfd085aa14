// A rotation is a unit quaternion { x, y, z, w }. A rotation vector is [x, y, z] along the
// right-handed axis, and its length is the angle in degrees.
import { DEG_TO_RAD, RAD_TO_DEG, computeVectorLength, scaleVector } from '../../astronomy';

/** Returns a × b, the rotation that applies `b` first. */
export function multiplyQuaternions(a, b) {
  return {
    x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
    y: a.w * b.y - a.x * b.z + a.y * b.w + a.z * b.x,
    z: a.w * b.z + a.x * b.y - a.y * b.x + a.z * b.w,
    w: a.w * b.w - a.x * b.x - a.y * b.y - a.z * b.z,
  };
}

function invertQuaternion({ x, y, z, w }) {
  return { x: -x, y: -y, z: -z, w };
}

export function createQuaternion(rotationVectorDeg) {
  const angleDeg = computeVectorLength(rotationVectorDeg);
  if (angleDeg === 0) return { x: 0, y: 0, z: 0, w: 1 };
  const halfAngleRad = (angleDeg * DEG_TO_RAD) / 2;
  const [x, y, z] = scaleVector(rotationVectorDeg, Math.sin(halfAngleRad) / angleDeg);
  return { x, y, z, w: Math.cos(halfAngleRad) };
}

/** Returns the rotation vector, in the fixed frame, of the shortest turn from `start` to `end`. */
export function computeRotationBetween(start, end) {
  const { x, y, z, w } = multiplyQuaternions(end, invertQuaternion(start));
  const halfAngleSine = Math.hypot(x, y, z);
  if (halfAngleSine === 0) return [0, 0, 0];
  const angleDeg = 2 * Math.atan2(halfAngleSine, Math.abs(w)) * RAD_TO_DEG;
  return scaleVector([x, y, z], (w < 0 ? -angleDeg : angleDeg) / halfAngleSine);
}

export function rotateVector(quaternion, [x, y, z]) {
  const product = multiplyQuaternions(quaternion, { x, y, z, w: 0 });
  const rotated = multiplyQuaternions(product, invertQuaternion(quaternion));
  return [rotated.x, rotated.y, rotated.z];
}
