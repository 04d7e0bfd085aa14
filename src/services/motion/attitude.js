// An attitude is the rotation from device axes (x right, y top, z out of the screen) to east, north
// and up. The line of sight is the device's −z axis.
import { RAD_TO_DEG, convertVectorToHorizontal } from '../../astronomy';
import { createQuaternion, multiplyQuaternions, rotateVector } from './quaternions';

// Core Motion's reference frame has x toward magnetic north; Android's has x east and y north.
const IOS_YAW_OFFSET_DEG = 90;

// At a pitch of ±90°, yaw and roll are each the arctangent of two rounding errors.
const MAX_PITCH_RAD = Math.PI / 2 - 0.001;

/**
 * Converts DeviceMotion's `rotation`, in radians, to an attitude relative to magnetic north. Returns
 * null for angles that are not finite or are in gimbal lock. `platform` is 'ios' or 'android'.
 */
export function computeMagneticAttitude({ alpha, beta, gamma }, platform) {
  if (![alpha, beta, gamma].every(Number.isFinite) || Math.abs(beta) > MAX_PITCH_RAD) return null;
  const yawOffsetDeg = platform === 'ios' ? IOS_YAW_OFFSET_DEG : 0;
  return [
    createQuaternion([0, 0, alpha * RAD_TO_DEG + yawOffsetDeg]),
    createQuaternion([beta * RAD_TO_DEG, 0, 0]),
    createQuaternion([0, gamma * RAD_TO_DEG, 0]),
  ].reduce(multiplyQuaternions);
}

/** Turns `attitude` about the vertical, so that its heading increases by `offsetDeg`. */
export function addHeadingOffset(attitude, offsetDeg) {
  return multiplyQuaternions(createQuaternion([0, 0, -offsetDeg]), attitude);
}

/** Returns the { azimuthDeg, altitudeDeg } at which the back of the device points. */
export function computeLineOfSight(attitude) {
  return convertVectorToHorizontal(rotateVector(attitude, [0, 0, -1]));
}
