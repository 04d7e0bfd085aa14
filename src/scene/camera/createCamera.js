import {
  DEG_TO_RAD,
  RAD_TO_DEG,
  clampValue,
  normalizeDegrees,
  normalizeSignedDegrees,
} from '../../astronomy';
import { computeEasedFraction } from '../../utils/easing';
import { createViewFit } from './createViewFit';
import { createView, projectDirection, unprojectPoint } from './projection';

const MINIMUM_FOV_DEG = 1;
const MAXIMUM_FOV_DEG = 100;
const INERTIA_TIME_CONSTANT_MS = 300;
const INERTIA_STOP_SPEED_PT_S = 12;
// Limits the azimuth rate near the zenith, where a short drag crosses many degrees of azimuth.
const MINIMUM_ALTITUDE_COSINE = 0.35;

function constrainPose({ azDeg, altDeg, rollDeg = 0, fovDeg }) {
  return {
    azDeg: normalizeDegrees(azDeg),
    altDeg: clampValue(altDeg, -90, 90),
    rollDeg,
    fovDeg: clampValue(fovDeg, MINIMUM_FOV_DEG, MAXIMUM_FOV_DEG),
  };
}

/**
 * Creates the camera's kinematics. A transition is an offset from the target pose that decays to
 * zero, so the target can keep moving, with a sensor or a followed object, while the view eases.
 */
export function createCamera(initialPose) {
  const viewFit = createViewFit();
  let target = constrainPose(initialPose);
  let viewport = { width: 1, height: 1 };
  let transition = null;
  let velocityPtS = null;

  function getPose() {
    if (!transition) return target;
    const weight = 1 - computeEasedFraction(transition.elapsedMs / transition.durationMs);
    return constrainPose({
      azDeg: target.azDeg + transition.azDeg * weight,
      altDeg: target.altDeg + transition.altDeg * weight,
      rollDeg: target.rollDeg + transition.rollDeg * weight,
      fovDeg: target.fovDeg * transition.fovRatio ** weight,
    });
  }

  function getView() {
    return createView(viewFit.fitPose(getPose(), viewport.height), viewport);
  }

  /** Changes the target pose and leaves a running transition to converge on it. */
  function setTarget(changes) {
    target = constrainPose({ ...target, ...changes });
  }

  function moveTo(changes, durationMs) {
    const start = getPose();
    setTarget(changes);
    velocityPtS = null;
    transition = null;
    if (durationMs === 0) return;
    transition = {
      azDeg: normalizeSignedDegrees(start.azDeg - target.azDeg),
      altDeg: start.altDeg - target.altDeg,
      rollDeg: normalizeSignedDegrees(start.rollDeg - target.rollDeg),
      fovRatio: start.fovDeg / target.fovDeg,
      elapsedMs: 0,
      durationMs,
    };
  }

  /** Returns the change of azimuth and altitude that keeps the sky under a dragging finger. */
  function convertDragToAngles(deltaXPt, deltaYPt) {
    const { focalLengthPt, altDeg } = getView();
    const degreesPerPoint = RAD_TO_DEG / focalLengthPt;
    const altitudeCosine = Math.max(Math.cos(altDeg * DEG_TO_RAD), MINIMUM_ALTITUDE_COSINE);
    return {
      azDeg: (-deltaXPt * degreesPerPoint) / altitudeCosine,
      altDeg: deltaYPt * degreesPerPoint,
    };
  }

  function panBy(deltaXPt, deltaYPt) {
    const { azDeg, altDeg } = convertDragToAngles(deltaXPt, deltaYPt);
    setTarget({ azDeg: target.azDeg + azDeg, altDeg: target.altDeg + altDeg });
  }

  /** Magnifies by `scale`, about `focalPoint` if given and otherwise about the centre. */
  function zoomBy(scale, focalPoint) {
    const anchor = focalPoint && unprojectPoint(getView(), focalPoint);
    const halfFovRad = Math.atan(Math.tan((target.fovDeg / 2) * DEG_TO_RAD) / scale);
    setTarget({ fovDeg: 2 * halfFovRad * RAD_TO_DEG });
    if (!anchor) return;
    const anchorPoint = projectDirection(getView(), anchor);
    panBy(focalPoint.x - anchorPoint.x, focalPoint.y - anchorPoint.y);
  }

  function setVelocity(x, y) {
    velocityPtS = Math.hypot(x, y) > INERTIA_STOP_SPEED_PT_S ? { x, y } : null;
  }

  function advanceTime(deltaMs) {
    if (transition) {
      transition.elapsedMs += deltaMs;
      if (transition.elapsedMs >= transition.durationMs) transition = null;
    }
    if (velocityPtS) {
      // The exact integral of the decay, so the distance does not depend on the frame rate.
      const decay = Math.exp(-deltaMs / INERTIA_TIME_CONSTANT_MS);
      const effectiveSeconds = ((1 - decay) * INERTIA_TIME_CONSTANT_MS) / 1000;
      panBy(velocityPtS.x * effectiveSeconds, velocityPtS.y * effectiveSeconds);
      setVelocity(velocityPtS.x * decay, velocityPtS.y * decay);
    }
  }

  return {
    advanceTime,
    convertDragToAngles,
    getView,
    moveTo,
    panBy,
    setTarget,
    setVelocity,
    zoomBy,
    advanceFitInsets: viewFit.advanceInsets,
    getTarget: () => target,
    isMoving: () => transition !== null || velocityPtS !== null || viewFit.isMoving(),
    stopMotion: () => moveTo({ ...getPose(), rollDeg: 0 }, 0),
    setViewport(size) {
      viewport = size;
    },
  };
}
