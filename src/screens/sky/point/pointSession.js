import { computeVectorLength } from '../../../astronomy';
import { addHeadingOffset, computeLineOfSight } from '../../../services/motion/attitude';
import { createAttitudeFilter } from '../../../services/motion/attitudeFilter';
import { createCalibrationMonitor } from '../../../services/motion/calibrationMonitor';
import { computeGeomagneticField } from '../../../services/motion/magneticModel';
import { computeRotationBetween } from '../../../services/motion/quaternions';

const SENSOR_TIMEOUT_MS = 3000;
// Idle time is counted in ticks, so that a blocked JavaScript thread causes no timeout.
const TIMEOUT_TICK_MS = 250;
// A turn of less than this fraction of the field of view, about one pixel, draws no frame.
const MIN_TURN_FOV_FRACTION = 1 / 2500;

/**
 * Drives `controller` from the motion sensors until `stop` is called. `onTimeout` is called when no
 * attitude has come for 3 s, and `onCalibrationChange(isPoor)` with each magnetometer sample.
 */
export function startPointSession({ controller, store, services, onCalibrationChange, onTimeout }) {
  // The compass is at the user's own place today, whichever sky is shown.
  const field = computeGeomagneticField(store.getState().settings.place, services.clock.getNowMs());
  const updateCalibration = createCalibrationMonitor(field);
  const filterAttitude = createAttitudeFilter();
  let magneticAttitude = null;
  let cameraAttitude = null;
  let idleMs = 0;

  const getOffsetDeg = () => store.getState().settings.headingOffsetDeg;

  const dragHandler = {
    onChange: (deltaAzimuthDeg) =>
      store.getState().previewHeadingOffset(getOffsetDeg() + deltaAzimuthDeg),
    onEnd: () => store.getState().saveHeadingOffset(getOffsetDeg()),
  };

  // The offset is added after the filter, so the sky follows a drag without lag.
  function updateCamera() {
    if (!magneticAttitude) return;
    const attitude = addHeadingOffset(magneticAttitude, field.declinationDeg + getOffsetDeg());
    if (cameraAttitude) {
      const turnDeg = computeVectorLength(computeRotationBetween(cameraAttitude, attitude));
      if (turnDeg < controller.getCamera().fovDeg * MIN_TURN_FOV_FRACTION) return;
    } else {
      controller.setDragHandler(dragHandler);
    }
    cameraAttitude = attitude;
    controller.setExternalOrientation(attitude);
  }

  const stopSensors = services.motion.subscribe({
    onAttitude(sample) {
      if (sample.attitude) magneticAttitude = filterAttitude(sample, controller.getCamera().fovDeg);
      if (magneticAttitude) idleMs = 0;
      updateCamera();
    },
    onField: (sample) => onCalibrationChange(updateCalibration(sample)),
  });
  const unsubscribeStore = store.subscribe(({ settings }, previousState) => {
    if (settings !== previousState.settings) updateCamera();
  });
  const tickIntervalId = setInterval(() => {
    idleMs += TIMEOUT_TICK_MS;
    if (idleMs === SENSOR_TIMEOUT_MS) onTimeout();
  }, TIMEOUT_TICK_MS);

  return {
    /** Returns the corrected { azimuthDeg, altitudeDeg }, or null before the first attitude. */
    getLineOfSight: () => cameraAttitude && computeLineOfSight(cameraAttitude),

    stop() {
      stopSensors();
      unsubscribeStore();
      clearInterval(tickIntervalId);
      controller.setDragHandler(null);
      controller.setExternalOrientation(null);
    },
  };
}
