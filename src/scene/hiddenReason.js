import { DEG_TO_RAD, addScaledVector, normalizeVector } from '../astronomy';
import { getSkyObject } from '../content/skyObjects';
import { computeMoonOpacity, isBelowSkyline } from './appearance';
import { getApparentDirection } from './skyState';

const ZENITH = [0, 0, 1];
// The stars that outline most figures are about this bright.
const FIGURE_MAGNITUDE = 2.4;

function isOutshone(frame, { id, record }) {
  if (id === 'moon') return computeMoonOpacity(frame) === 0 && frame.sky.solarObscuration === 0;
  const { pointSources, lighting } = frame.sky;
  const magnitude = record?.lines
    ? FIGURE_MAGNITUDE
    : (pointSources.find((source) => source.id === id)?.magnitude ?? record?.mag ?? -Infinity);
  return lighting.nightFraction < 1 && magnitude > lighting.limitingMagnitude;
}

/**
 * Returns why `frame` does not show the selected object: 'belowHorizon', 'outshone' or 'occluded'.
 * Returns null if it does, or without a selection. A figure is too large to count as occluded.
 */
export function findHiddenReason(frame) {
  const { inputs, sky, surfaces, isOccluded } = frame;
  if (!inputs.selectedObjectId) return null;
  const object = getSkyObject(inputs.selectedObjectId);
  const center = getApparentDirection(sky, object.id);
  const radiusRad = (sky.bodies[object.id]?.angularRadiusDeg ?? 0) * DEG_TO_RAD;
  const upperLimb = normalizeVector(addScaledVector(center, ZENITH, radiusRad));
  if (isBelowSkyline(frame, upperLimb)) return 'belowHorizon';
  if (isOutshone(frame, object)) return 'outshone';
  if (object.record?.lines || !surfaces || surfaces.isEyeMoving) return null;
  return isOccluded(upperLimb) && isOccluded(center) ? 'occluded' : null;
}
