import { convertHorizontalToVector } from '../../../astronomy';
import { createView } from '../../../scene/camera/projection';
import { computeGuidance } from './guidance';

function computePoseGuidance(pose, [azimuthDeg, altitudeDeg]) {
  const view = createView({ fovDeg: 60, ...pose }, { width: 390, height: 780 });
  return computeGuidance(view, convertHorizontalToVector(azimuthDeg, altitudeDeg));
}

test.each([
  [[40, 0], 'right', 90],
  [[320, 0], 'left', -90],
  [[0, 50], 'up', 0],
  [[0.01, -50], 'down', 180],
  [[1, 0], 'found', 90],
])('facing north, a target at %j is %s', (target, instruction, arrowAngleDeg) => {
  expect(computePoseGuidance({ azDeg: 0, altDeg: 0 }, target)).toMatchObject({
    instruction,
    arrowAngleDeg: expect.closeTo(arrowAngleDeg, 0),
  });
});

test('a target behind the user points the arrow sideways, not overhead', () => {
  const { arrowAngleDeg } = computePoseGuidance({ azDeg: 0, altDeg: 30 }, [175, 30]);
  expect(Math.abs(arrowAngleDeg - 90)).toBeLessThan(20);
});

test('on a phone turned clockwise by 90°, a target to the right is toward its top edge', () => {
  expect(
    computePoseGuidance({ azDeg: 0, altDeg: 0, rollDeg: 90 }, [40, 0]).arrowAngleDeg,
  ).toBeCloseTo(0);
});
