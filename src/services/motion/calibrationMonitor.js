// The limits for recovery are tighter, so a field near a limit does not toggle the state.
const FAILURE_LIMITS = { strengthFraction: 0.2, dipDeg: 10 };
const RECOVERY_LIMITS = { strengthFraction: 0.15, dipDeg: 7 };
const STATE_CHANGE_DELAY_MS = 2000;

/**
 * Returns `updateCalibration({ strengthMicrotesla, dipDeg, timestampMs })`, which compares a measured
 * field with `expectedField` and returns true while the compass is unreliable.
 */
export function createCalibrationMonitor(expectedField) {
  let isPoor = false;
  let disagreementStartMs = null;

  return function updateCalibration({ strengthMicrotesla, dipDeg, timestampMs }) {
    const limits = isPoor ? RECOVERY_LIMITS : FAILURE_LIMITS;
    const isSamplePoor =
      Math.abs(strengthMicrotesla / expectedField.strengthMicrotesla - 1) >
        limits.strengthFraction || Math.abs(dipDeg - expectedField.dipDeg) > limits.dipDeg;

    disagreementStartMs ??= timestampMs;
    if (timestampMs - disagreementStartMs >= STATE_CHANGE_DELAY_MS) isPoor = isSamplePoor;
    if (isSamplePoor === isPoor) disagreementStartMs = null;
    return isPoor;
  };
}
