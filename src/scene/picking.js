import { computeSeparationDeg } from '../astronomy';
import { getSkyObject } from '../content/skyObjects';
import {
  computeDiscRadiusPt,
  computeMoonOpacity,
  computeSkylineClearanceDeg,
  computeStarMagnitudeLimit,
  listVisibleDeepSkyObjects,
} from './appearance';
import { convertAngleToPoints, unprojectPoint } from './camera/projection';
import { createRectangle, hasOverlap } from './labels/labelLayout';
import { getApparentDirection } from './skyState';
import { findRecordsInCone, getCatalogStarField } from './starField';

const TAP_RADIUS_PT = 24;
export const CENTER_RADIUS_PT = 40;
const DIRECT_HIT_RADIUS_PT = 6;
// A finger is imprecise, so one magnitude of brightness outweighs this much distance.
const POINTS_PER_MAGNITUDE = 4;
// Stars this faint need a direct hit; otherwise no tap could land on empty sky to deselect.
const FAINT_STAR_MAGNITUDE = 4;
// In the ranking, the Sun and the Moon count as no brighter than Venus.
const BRIGHTEST_RANKED_MAGNITUDE = -3;

function listTargets(frame, axis, radiusPt) {
  const { sky, view } = frame;
  const discIds = computeMoonOpacity(frame) > 0 ? ['sun', 'moon'] : ['sun'];
  const stars = findRecordsInCone(getCatalogStarField(), sky, {
    axis,
    radiusRad: radiusPt / view.focalLengthPt,
    magnitudeLimit: computeStarMagnitudeLimit(frame),
  });
  return [
    ...discIds.map((id) => ({
      id,
      direction: sky.bodies[id].apparentDirection,
      magnitude: BRIGHTEST_RANKED_MAGNITUDE,
      discRadiusPt: computeDiscRadiusPt(frame, id),
    })),
    ...sky.pointSources.filter(({ magnitude }) => magnitude <= sky.lighting.limitingMagnitude),
    ...listVisibleDeepSkyObjects(frame).map(({ id, mag }) => ({
      id: `deepSky:${id}`,
      direction: getApparentDirection(sky, `deepSky:${id}`),
      magnitude: Math.max(mag, 2),
    })),
    ...stars.map(({ record, direction }) => ({
      id: `star:${record.hip}`,
      direction,
      magnitude: record.mag,
      isFaint: !record.name && record.mag > FAINT_STAR_MAGNITUDE,
    })),
  ];
}

/** Returns the drawn objects within `radiusPt` of a screen position, best match first. */
function rankTargets(frame, point, radiusPt) {
  const axis = unprojectPoint(frame.view, point);
  const computeScore = ({ distancePt, magnitude }) => distancePt + POINTS_PER_MAGNITUDE * magnitude;
  return listTargets(frame, axis, radiusPt)
    .map((target) => {
      const centerDistancePt = convertAngleToPoints(
        frame.view,
        computeSeparationDeg(axis, target.direction),
      );
      return { ...target, distancePt: Math.max(centerDistancePt - (target.discRadiusPt ?? 0), 0) };
    })
    .filter(({ distancePt }) => distancePt <= radiusPt)
    .filter(
      ({ direction, discRadiusPt = 0 }) =>
        convertAngleToPoints(frame.view, computeSkylineClearanceDeg(frame, direction)) >
        -discRadiusPt,
    )
    .sort((first, second) => computeScore(first) - computeScore(second));
}

// A ray cast is slow, so callers apply this last, and only until a target passes.
const isInOpenSky = (frame, direction) => !frame.isOccluded?.(direction);

/** A disc can show beside a stone that hides its centre, so a `point` on the disc also counts. */
function isTargetVisible(frame, { direction, distancePt }, point) {
  return (
    isInOpenSky(frame, direction) ||
    (distancePt === 0 && isInOpenSky(frame, unprojectPoint(frame.view, point)))
  );
}

function findLabelledObjectId(frame, point) {
  const touchArea = createRectangle(point.x, point.y, 0, 2 * DIRECT_HIT_RADIUS_PT);
  const label = frame.labels.find(({ rectangle }) => hasOverlap(touchArea, [rectangle]));
  return label && getSkyObject(label.candidate.id)?.id;
}

/** Returns the id of the object, or of the label's object, under a tap; null on empty sky. */
export function findTappedObjectId(frame, point) {
  const target = rankTargets(frame, point, TAP_RADIUS_PT)
    .filter(({ isFaint, distancePt }) => !isFaint || distancePt <= DIRECT_HIT_RADIUS_PT)
    .find((candidate) => isTargetVisible(frame, candidate, point));
  if (target?.distancePt <= DIRECT_HIT_RADIUS_PT && !target.isFaint) return target.id;
  return findLabelledObjectId(frame, point) ?? target?.id ?? null;
}

/** Returns the id of the most prominent object near the centre of the view, or null. */
export function findCenterObjectId(frame) {
  const center = { x: frame.view.width / 2, y: frame.view.height / 2 };
  const target = rankTargets(frame, center, CENTER_RADIUS_PT).find(
    (candidate) => !candidate.isFaint && isTargetVisible(frame, candidate, center),
  );
  return target?.id ?? null;
}
