// Involute spur gears. A gear is { center, toothCount, pitchRadius }; two gears mesh when their
// pitch circles touch and pitchRadius / toothCount is equal.
import { DEG_TO_RAD, RAD_TO_DEG } from '../../astronomy/angles';
import { computePolarPoint } from '../../components/svg/geometry';
import { listIntegers, sampleRange } from '../../utils/ranges';

// A steep pressure angle and stub teeth let 13 teeth run inside 20 without tip interference.
const PRESSURE_ANGLE_RAD = 27 * DEG_TO_RAD;
// In modules (pitch diameter / tooth count).
const ADDENDUM = 0.58;
const ROOT_CLEARANCE = 0.14;
// As a fraction of the circular pitch, for each gear of a pair.
const BACKLASH = 0.03;
const FLANK_SEGMENT_COUNT = 4;
// Near the axle a small movement subtends a large angle, so the lever has a minimum length.
const MIN_LEVER_LENGTH = 30;

const computeInvolute = (angleRad) => Math.tan(angleRad) - angleRad;

/**
 * Returns the outline of teeth `firstIndex` to `lastIndex`, with tooth 0 at `rotationDeg`.
 * If `gear.isInternal`, it is the hole of a ring gear, and its teeth are the ring's gaps.
 */
export function createGearOutline(
  gear,
  { rotationDeg = 0, firstIndex = 0, lastIndex = gear.toothCount - 1 } = {},
) {
  const { center, toothCount, pitchRadius, isInternal } = gear;
  const gearModule = (2 * pitchRadius) / toothCount;
  const innerRadius = pitchRadius - gearModule * (ADDENDUM + (isInternal ? 0 : ROOT_CLEARANCE));
  const outerRadius = pitchRadius + gearModule * (ADDENDUM + (isInternal ? ROOT_CLEARANCE : 0));
  const baseRadius = pitchRadius * Math.cos(PRESSURE_ANGLE_RAD);
  const pitchDeg = 360 / toothCount;
  const pitchHalfWidthDeg = (pitchDeg * (0.5 + (isInternal ? BACKLASH : -BACKLASH))) / 2;

  const flank = sampleRange(innerRadius, outerRadius, FLANK_SEGMENT_COUNT, (radius) => {
    const profileAngleRad = Math.acos(Math.min(1, baseRadius / radius));
    const taperRad = computeInvolute(profileAngleRad) - computeInvolute(PRESSURE_ANGLE_RAD);
    return { radius, offsetDeg: pitchHalfWidthDeg - taperRad * RAD_TO_DEG };
  });
  const tooth = [
    ...flank.map(({ radius, offsetDeg }) => ({ radius, offsetDeg: -offsetDeg })),
    ...flank.slice().reverse(),
  ];

  return listIntegers(firstIndex, lastIndex)
    .map((index) =>
      tooth.map(({ radius, offsetDeg }) =>
        computePolarPoint(center, radius, rotationDeg + index * pitchDeg + offsetDeg),
      ),
    )
    .flat();
}

/** Returns the teeth by which `movement` of a finger at `point` turns `gear` clockwise. */
export function computeToothTravel({ center, toothCount }, point, movement) {
  const leverX = point.x - center.x;
  const leverY = point.y - center.y;
  const squaredLength = Math.max(leverX ** 2 + leverY ** 2, MIN_LEVER_LENGTH ** 2);
  const rotationRad = (leverX * movement.y - leverY * movement.x) / squaredLength;
  return (rotationRad * toothCount) / (2 * Math.PI);
}
