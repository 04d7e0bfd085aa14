import { computeVectorLength, convertVectorToHorizontal } from '../../astronomy';
import { computeMagneticAttitude } from './attitude';
import { rotateVector } from './quaternions';

// Android emits on a display frame only when strictly more whole milliseconds than this have passed,
// so an interval of 16 would skip frames of a 60 Hz display.
const ATTITUDE_INTERVAL_MS = 10;
const FIELD_INTERVAL_MS = 100;

/** Adapts `sensors`, the exports of expo-sensors, to samples that are the same on each platform. */
export function createMotion(sensors, platform) {
  return {
    async isAvailable() {
      const { DeviceMotion, Magnetometer } = sensors;
      return (await DeviceMotion.isAvailableAsync()) && Magnetometer.isAvailableAsync();
    },

    /**
     * Starts the sensors and returns the function that stops them.
     * - `onAttitude({ attitude, timestampMs })`: `attitude` is null for an unusable reading.
     * - `onField({ strengthMicrotesla, dipDeg, timestampMs })`: the measured magnetic field.
     */
    subscribe({ onAttitude, onField }) {
      const { DeviceMotion, Magnetometer } = sensors;
      let latestAttitude = null;
      let latestTimestampS = -Infinity;

      function handleMotionEvent({ rotation }) {
        // Android omits `rotation` before its first reading, and repeats its last one on each frame.
        if (!(rotation?.timestamp > latestTimestampS)) return;
        latestTimestampS = rotation.timestamp;
        const attitude = computeMagneticAttitude(rotation, platform);
        latestAttitude = attitude ?? latestAttitude;
        onAttitude({ attitude, timestampMs: rotation.timestamp * 1000 });
      }

      function handleMagnetometerEvent({ x, y, z, timestamp }) {
        if (!latestAttitude || ![x, y, z].every(Number.isFinite)) return;
        const field = rotateVector(latestAttitude, [x, y, z]);
        onField({
          strengthMicrotesla: computeVectorLength(field),
          dipDeg: -convertVectorToHorizontal(field).altitudeDeg,
          timestampMs: timestamp * 1000,
        });
      }

      DeviceMotion.setUpdateInterval(ATTITUDE_INTERVAL_MS);
      Magnetometer.setUpdateInterval(FIELD_INTERVAL_MS);
      const subscriptions = [
        DeviceMotion.addListener(handleMotionEvent),
        Magnetometer.addListener(handleMagnetometerEvent),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
