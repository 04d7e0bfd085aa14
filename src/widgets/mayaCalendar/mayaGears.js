// The three wheels of the Calendar Round. All mesh on one horizontal line, where the date is read.
import { computeModulo } from '../../astronomy/angles';
import { computeTzolkinDate } from '../../astronomy/mayaCalendar';
import { computeDistance } from '../../components/svg/geometry';
import { computeToothTravel } from '../parts/gearGeometry';

export const GEARS_HEIGHT = 262;
export const READING_Y = GEARS_HEIGHT / 2;

/** The outer teeth of the ring of 20 day names. `direction` is 1 if days turn a gear clockwise. */
export const NAME_GEAR = {
  center: { x: 62, y: READING_Y },
  toothCount: 20,
  pitchRadius: 146,
  direction: -1,
};

export const NAME_GEAR_HOLE = { ...NAME_GEAR, pitchRadius: 76, isInternal: true };

/** Returns the gear of `toothCount` teeth that meshes with `gear` at the right of its centre. */
function createMeshingGear(gear, toothCount) {
  const pitchRadius = (gear.pitchRadius * toothCount) / gear.toothCount;
  const side = gear.isInternal ? -1 : 1;
  const center = { x: gear.center.x + gear.pitchRadius + side * pitchRadius, y: READING_Y };
  return { center, toothCount, pitchRadius, direction: -side * gear.direction };
}

export const NUMBER_GEAR = createMeshingGear(NAME_GEAR_HOLE, 13);
export const HAAB_GEAR = createMeshingGear(NAME_GEAR, 365);

export const HAAB_PITCH_DEG = 360 / HAAB_GEAR.toothCount;
/** Outline options for the visible teeth of the Haab' wheel, with a gap on the reading line. */
export const HAAB_VISIBLE_TEETH = {
  rotationDeg: 180 + HAAB_PITCH_DEG / 2,
  firstIndex: -5,
  lastIndex: 4,
};

/**
 * Returns each wheel's clockwise rotation at a fractional `dayCount`. Tooth 0 of the small wheels
 * carries 1 and Imix. The Haab' wheel's rotation is relative to the nearest whole day.
 */
export function computeGearRotations(dayCount) {
  const epoch = computeTzolkinDate(0);
  const computeRotationDeg = ({ toothCount, direction }, toothIndex) =>
    (direction * 360 * computeModulo(toothIndex, toothCount)) / toothCount;
  return {
    numberDeg: computeRotationDeg(NUMBER_GEAR, dayCount + epoch.number - 1),
    nameDeg: computeRotationDeg(NAME_GEAR, dayCount + epoch.nameIndex),
    haabDeg: HAAB_GEAR.direction * HAAB_PITCH_DEG * (dayCount - Math.round(dayCount)),
  };
}

export function findGearAtPoint(point) {
  const containsPoint = (gear) => computeDistance(point, gear.center) <= gear.pitchRadius;
  return [NUMBER_GEAR, HAAB_GEAR].find(containsPoint) ?? NAME_GEAR;
}

/** Returns the days that pass when a finger at `point` moves `gear` by `movement`. */
export function convertMovementToDays(gear, point, movement) {
  return gear.direction * computeToothTravel(gear, point, movement);
}
