import { DEG_TO_RAD, convertVectorToHorizontal } from '../../astronomy';
import { findTappedObjectId } from '../picking';
import { getApparentDirection } from '../skyState';
import { findClearViewpointId } from './clearViewpoint';
import { createCamera } from './createCamera';
import { NO_INSETS } from './createViewFit';
import { convertQuaternionToAngles } from './projection';
import { computeClearingTiltDeg, computeRevealTiltDeg } from './revealSelection';

const FLIGHT_DURATION_MS = 1100;
const MODE_CHANGE_DURATION_MS = 600;

/**
 * Creates the owner of the live camera, which arbitrates between gestures, the store's camera
 * requests, following and an external orientation. It outlives the GL context, and saves the camera
 * to `store` whenever a movement ends.
 */
export function createSkyController(store, { isMotionReduced = false, initialCamera } = {}) {
  const camera = createCamera(initialCamera ?? store.getState().camera);
  const frameListeners = new Set();
  let requestFrame = null;
  let frame = null;
  let followedObjectId = null;
  let dragHandler = null;
  let tapPicker = null;
  let coveredRectangles = [];
  let isExternallyOriented = false;
  let isSavePending = false;
  let isRevealPending = false;
  let lastSeenRequest = store.getState().cameraRequest;

  function moveCamera(changes, durationMs) {
    camera.moveTo(changes, isMotionReduced ? 0 : durationMs);
    requestFrame?.();
  }

  /** Returns the live { azDeg, altDeg, fovDeg }, or the destination of a flight in progress. */
  function getCamera() {
    const { azDeg, altDeg, fovDeg } = camera.getTarget();
    return { azDeg, altDeg, fovDeg };
  }

  function saveCamera() {
    isSavePending = false;
    store.getState().saveCamera(getCamera());
  }

  function scheduleSave() {
    isSavePending = true;
    requestFrame?.();
  }

  function applyCameraRequest({ cameraRequest, isFollowing, setFollowing }, previousState) {
    if (!cameraRequest || cameraRequest === previousState.cameraRequest) return;
    const { isAnimated, durationMs = FLIGHT_DURATION_MS, ...pose } = cameraRequest;
    const { azDeg, altDeg } = previousState.camera;
    if (isFollowing && (pose.azDeg !== azDeg || pose.altDeg !== altDeg)) setFollowing(false);
    const changes = isExternallyOriented ? { fovDeg: pose.fovDeg } : pose;
    moveCamera(changes, isAnimated ? durationMs : 0);
    isRevealPending ||= isAnimated;
  }

  function followSelectedObject(sky) {
    const { isFollowing, selectedObjectId } = store.getState();
    const previousObjectId = followedObjectId;
    followedObjectId = isFollowing && !isExternallyOriented ? selectedObjectId : null;
    if (followedObjectId !== previousObjectId) isSavePending = true;
    if (!followedObjectId) return;
    const { azimuthDeg, altitudeDeg } = convertVectorToHorizontal(
      getApparentDirection(sky, followedObjectId),
    );
    // On a small phone the info card reaches the centre of the view.
    const tiltDeg = frame ? computeClearingTiltDeg(frame, frame.view.height / 2) : 0;
    const pose = { azDeg: azimuthDeg, altDeg: altitudeDeg - tiltDeg };
    if (followedObjectId === previousObjectId) {
      camera.setTarget(pose);
    } else {
      moveCamera(pose, MODE_CHANGE_DURATION_MS);
      store.getState().requestSightLine({ azDeg: azimuthDeg, altDeg: altitudeDeg });
    }
  }

  /** Tilts the view if the controls at the bottom cover the selected object. */
  function revealSelection() {
    isRevealPending = false;
    if (isExternallyOriented || followedObjectId) return;
    const tiltDeg = computeRevealTiltDeg(frame);
    if (tiltDeg === 0) return;
    moveCamera({ altDeg: getCamera().altDeg - tiltDeg }, MODE_CHANGE_DURATION_MS);
    scheduleSave();
  }

  return {
    getCamera,
    isMotionReduced,
    isMoving: camera.isMoving,

    /** Uncovers the selected object in the next frame in which the camera and time rest. */
    requestReveal() {
      isRevealPending = true;
    },

    /** Starts from the store's camera and tracks its requests. Returns the disconnect function. */
    connectStore() {
      const { camera: pose, cameraRequest } = store.getState();
      // A flight requested from a screen that covered the sky, such as Search, starts now.
      const isFlightPending = cameraRequest !== lastSeenRequest && cameraRequest.isAnimated;
      moveCamera({ ...pose, rollDeg: 0 }, isFlightPending ? FLIGHT_DURATION_MS : 0);
      isRevealPending = isFlightPending;
      const unsubscribe = store.subscribe(applyCameraRequest);
      return () => {
        unsubscribe();
        lastSeenRequest = store.getState().cameraRequest;
        saveCamera();
      };
    },

    /** Registers the renderer's request for a frame. Returns the function that removes it. */
    setFrameRequester(requester) {
      requestFrame = requester;
      return () => {
        if (requestFrame === requester) requestFrame = null;
      };
    },

    /** Advances the camera by one frame and returns its view. */
    advanceView({ sky, viewport, fitInsets = NO_INSETS, deltaMs }) {
      camera.setViewport(viewport);
      camera.advanceFitInsets(fitInsets, isMotionReduced ? Infinity : deltaMs);
      followSelectedObject(sky);
      camera.advanceTime(deltaMs);
      if (camera.isMoving()) requestFrame?.();
      else if (isSavePending) saveCamera();
      return camera.getView();
    },

    publishFrame(drawnFrame) {
      frame = drawnFrame;
      const { sightLine } = frame.inputs;
      if (sightLine) store.getState().setViewpoint(findClearViewpointId(frame, sightLine));
      const isAtRest = !camera.isMoving() && !store.getState().timeTransition;
      if (isRevealPending && isAtRest) revealSelection();
      frameListeners.forEach((listener) => listener(frame));
    },

    /** Returns the last frame drawn, or null before the first. */
    getFrame: () => frame,

    /** Calls `listener(frame)` for every frame drawn. Returns the unsubscribe function. */
    subscribe(listener) {
      frameListeners.add(listener);
      return () => {
        frameListeners.delete(listener);
      };
    },

    /** Takes a camera-to-ENU quaternion at sensor rate; null levels the view and restores drags. */
    setExternalOrientation(quaternion) {
      if (quaternion && isExternallyOriented) {
        camera.setTarget(convertQuaternionToAngles(quaternion));
        requestFrame?.();
      } else if (quaternion) {
        store.getState().setFollowing(false);
        moveCamera(convertQuaternionToAngles(quaternion), MODE_CHANGE_DURATION_MS);
      } else if (isExternallyOriented) {
        moveCamera({ rollDeg: 0 }, MODE_CHANGE_DURATION_MS);
        scheduleSave();
      }
      isExternallyOriented = Boolean(quaternion);
    },

    /** Diverts drags to `handler`, { onChange(deltaAzimuthDeg), onEnd() }; null restores panning. */
    setDragHandler(handler) {
      dragHandler = handler;
    },

    /** Lets `picker(frame, point)` name the object of a tap first; null removes it. */
    setTapPicker(picker) {
      tapPicker = picker;
    },

    /** Takes the screen rectangles of controls in the middle of the sky, which labels avoid. */
    setCoveredRectangles(rectangles) {
      coveredRectangles = rectangles;
      requestFrame?.();
    },

    getCoveredRectangles: () => coveredRectangles,

    pickTappedObjectId: (point) =>
      frame && (tapPicker?.(frame, point) ?? findTappedObjectId(frame, point)),

    stopInertia: () => camera.setVelocity(0, 0),

    startDrag() {
      if (dragHandler) return;
      camera.stopMotion();
      isRevealPending = false;
      if (store.getState().isFollowing) store.getState().setFollowing(false);
    },

    dragBy(deltaXPt, deltaYPt) {
      if (dragHandler) {
        const rollRad = camera.getTarget().rollDeg * DEG_TO_RAD;
        const alongHorizonPt = deltaXPt * Math.cos(rollRad) - deltaYPt * Math.sin(rollRad);
        dragHandler.onChange(camera.convertDragToAngles(alongHorizonPt, 0).azDeg);
      } else {
        camera.panBy(deltaXPt, deltaYPt);
      }
      requestFrame?.();
    },

    endDrag(velocityXPtS, velocityYPtS) {
      if (dragHandler) dragHandler.onEnd();
      else if (!isMotionReduced) camera.setVelocity(velocityXPtS, velocityYPtS);
      scheduleSave();
    },

    turnBy(azimuthChangeDeg, altitudeChangeDeg) {
      const { azDeg, altDeg } = getCamera();
      store.getState().setFollowing(false);
      moveCamera(
        { azDeg: azDeg + azimuthChangeDeg, altDeg: altDeg + altitudeChangeDeg },
        MODE_CHANGE_DURATION_MS,
      );
      scheduleSave();
    },

    zoomBy(scale, focalPoint) {
      camera.zoomBy(scale, isExternallyOriented || followedObjectId ? null : focalPoint);
      requestFrame?.();
    },

    endZoom: scheduleSave,
  };
}
