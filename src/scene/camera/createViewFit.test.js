import { Vector3 } from 'three';
import { createTestScene } from '../../../test/createTestScene';
import { createViewFit } from './createViewFit';
import { createView, projectDirection, unprojectPoint } from './projection';

const VIEWPORT = { width: 360, height: 640 };

function fitPose(pose, insets) {
  const viewFit = createViewFit();
  viewFit.advanceInsets(insets, 0);
  return viewFit.fitPose(pose, VIEWPORT.height);
}

test('panels that leave the subject uncovered do not change the pose', () => {
  const pose = { azDeg: 50, altDeg: 10, fovDeg: 60 };
  expect(fitPose(pose, { top: 90, bottom: 200 })).toEqual(pose);
});

test.each([2, 60, 90])('at a %d° field, the subject moves between tall panels', (fovDeg) => {
  const pose = { azDeg: 50, altDeg: 10, fovDeg };
  const fittedView = createView(fitPose(pose, { top: 120, bottom: 320 }), VIEWPORT);
  const [topY, bottomY] = [120, 410].map((y) => {
    const direction = unprojectPoint(createView(pose, VIEWPORT), { x: 180, y });
    return projectDirection(fittedView, direction).y;
  });
  expect(topY).toBeGreaterThan(120);
  expect(bottomY).toBeLessThan(320);
});

test('labels and taps use the projection of the GL camera in a fitted view', async () => {
  const { camera, labelInsets, drawFrame } = await createTestScene({ isViewFitted: true });
  labelInsets.bottom = 450;
  const direction = unprojectPoint(drawFrame().view, { x: 390, y: 195 });
  camera.updateMatrixWorld();
  const clipPoint = new Vector3(...direction).project(camera);
  expect([clipPoint.x, clipPoint.y]).toEqual([expect.closeTo(1, 6), expect.closeTo(0.5, 6)]);
});

test('a change of insets is eased and then comes to rest', () => {
  const viewFit = createViewFit();
  const insets = { top: 0, bottom: 300 };
  viewFit.advanceInsets({ top: 0, bottom: 0 }, 16);
  viewFit.advanceInsets(insets, 16);
  expect(viewFit.isMoving()).toBe(true);
  viewFit.advanceInsets(insets, 1000);
  expect(viewFit.isMoving()).toBe(false);
});
