import { createCalibrationMonitor } from './calibrationMonitor';

const EXPECTED_FIELD = { strengthMicrotesla: 50, dipDeg: 60 };
const MAGNET = { strengthMicrotesla: 150 };

/** Each phase is [durationMs, differences from the expected field], sampled at 10 Hz. */
function isPoorAfter(...phases) {
  const updateCalibration = createCalibrationMonitor(EXPECTED_FIELD);
  return phases
    .flatMap(([durationMs, changes]) => Array(durationMs / 100).fill(changes))
    .map((changes, index) =>
      updateCalibration({ ...EXPECTED_FIELD, ...changes, timestampMs: index * 100 }),
    )
    .at(-1);
}

test.each([
  [{ strengthMicrotesla: 59 }, false],
  [{ strengthMicrotesla: 61 }, true],
  [{ strengthMicrotesla: 39 }, true],
  [{ dipDeg: 69 }, false],
  [{ dipDeg: 49 }, true],
])('a lasting field of %j gives isPoor = %s', (changes, isPoor) => {
  expect(isPoorAfter([2500, changes])).toBe(isPoor);
});

test('disturbances shorter than 2 s are ignored', () => {
  expect(isPoorAfter([1900, MAGNET], [100, {}], [1900, MAGNET])).toBe(false);
});

test('a field just inside the failure limit does not end the warning', () => {
  expect(isPoorAfter([2500, MAGNET], [5000, { strengthMicrotesla: 59 }])).toBe(true);
});

test('the warning ends after 2 s of the expected field', () => {
  expect(isPoorAfter([2500, MAGNET], [1500, {}])).toBe(true);
  expect(isPoorAfter([2500, MAGNET], [2500, {}])).toBe(false);
});
