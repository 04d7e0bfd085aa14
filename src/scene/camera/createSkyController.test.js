import { Euler, Quaternion, Vector3 } from 'three';
import { createTestScene } from '../../../test/createTestScene';
import { parseJulianDay } from '../../../test/time';
import { getApparentDirection } from '../skyState';
import { projectDirection, unprojectPoint } from './projection';

const preset = { jd: parseJulianDay('2026-12-10T23:30Z'), azDeg: 350, altDeg: 20, fovDeg: 60 };
const CENTER = { x: 195, y: 390 };

const computeDistance = (first, second) => Math.hypot(first.x - second.x, first.y - second.y);
const projectSirius = ({ sky, view }) =>
  projectDirection(view, getApparentDirection(sky, 'star:32349'));

test('the sky stays under a dragging finger', async () => {
  const { controller, drawFrame } = await createTestScene({ preset });
  const direction = unprojectPoint(drawFrame().view, CENTER);
  controller.dragBy(30, -20);
  const point = projectDirection(drawFrame().view, direction);
  expect(computeDistance(point, { x: 225, y: 370 })).toBeLessThan(1);
});

test('the sky stays under the focal point of a pinch', async () => {
  const { controller, drawFrame } = await createTestScene({ preset });
  const focalPoint = { x: 260, y: 330 };
  const direction = unprojectPoint(drawFrame().view, focalPoint);
  controller.zoomBy(1.1, focalPoint);
  expect(computeDistance(projectDirection(drawFrame().view, direction), focalPoint)).toBeLessThan(
    1,
  );
});

test.each([
  [1000, 1],
  [0.001, 100],
])('a pinch by %d stops at a field of view of %d°', async (scale, expectedFovDeg) => {
  const { controller, drawFrame } = await createTestScene({ preset });
  controller.zoomBy(scale);
  expect(drawFrame().view.fovDeg).toBe(expectedFovDeg);
});

async function measureFling(frameDurationMs, isMotionReduced) {
  const { store, controller, drawFrame } = await createTestScene({ preset, isMotionReduced });
  controller.endDrag(1000, 0);
  do drawFrame(frameDurationMs);
  while (controller.isMoving());
  return preset.azDeg - store.getState().camera.azDeg;
}

test('a fling travels equally far at 30 and 120 frames a second, then is saved', async () => {
  const slowDistanceDeg = await measureFling(1000 / 30);
  expect(slowDistanceDeg).toBeGreaterThan(10);
  expect(await measureFling(1000 / 120)).toBeCloseTo(slowDistanceDeg, 1);
});

test('reduced motion removes inertia', async () => {
  expect(await measureFling(16, true)).toBe(0);
});

test('a flight crosses north by the shorter arc', async () => {
  const { store, drawFrame } = await createTestScene({ preset });
  store.getState().requestCamera({ azDeg: 40 });
  const midwayAzimuthDeg = drawFrame(500).view.azDeg;
  expect(midwayAzimuthDeg).toBeGreaterThan(0);
  expect(midwayAzimuthDeg).toBeLessThan(35);
  expect(drawFrame(1000).view.azDeg).toBe(40);
});

test('the view tilts when the info card opens over the selected star', async () => {
  const { labelInsets, drawFrame } = await createTestScene({
    preset: { ...preset, azDeg: 152, altDeg: 35, selectedObjectId: 'star:32349' },
  });
  expect(projectSirius(drawFrame()).y).toBeGreaterThan(520);
  labelInsets.bottom = 260;
  drawFrame();
  expect(projectSirius(drawFrame(1000)).y).toBeLessThan(500);
});

test('the view also uncovers a highlighted star just below the selected one', async () => {
  const wezenId = 'star:34444';
  const { labelInsets, drawFrame } = await createTestScene({
    preset: {
      ...preset,
      azDeg: 152,
      altDeg: 18,
      fovDeg: 90,
      selectedObjectId: 'star:32349',
      highlight: [wezenId],
    },
  });
  labelInsets.bottom = 340;
  drawFrame();
  const { sky, view } = drawFrame(1000);
  expect(projectDirection(view, getApparentDirection(sky, wezenId)).y).toBeLessThan(420);
});

test.each([
  ['after a flight to it', (state) => state.requestCamera({ azDeg: 152, altDeg: 18 })],
  ['while it is followed', (state) => state.setFollowing(true)],
])('the selected star is clear of a card that covers the centre %s', async (_, startMove) => {
  const { store, labelInsets, drawFrame } = await createTestScene({
    preset: { ...preset, selectedObjectId: 'star:32349' },
  });
  labelInsets.bottom = 420;
  drawFrame();
  startMove(store.getState());
  drawFrame();
  drawFrame(2000);
  expect(projectSirius(drawFrame(2000)).y).toBeLessThan(340);
});

describe('while following Sirius', () => {
  let scene;

  beforeEach(async () => {
    scene = await createTestScene({ preset: { ...preset, selectedObjectId: 'star:32349' } });
    scene.store.getState().setFollowing(true);
    scene.drawFrame(1000);
  });

  test('it stays centred as time passes', () => {
    scene.store.getState().setTime(preset.jd + 0.1);
    const { sky, view } = scene.drawFrame();
    const point = projectDirection(view, getApparentDirection(sky, 'star:32349'));
    expect(computeDistance(point, CENTER)).toBeLessThan(0.01);
  });

  test.each([
    ['a drag', false, () => scene.controller.startDrag()],
    ['a request to turn', false, () => scene.store.getState().requestCamera({ azDeg: 50 })],
    ['a request to zoom', true, () => scene.store.getState().requestCamera({ fovDeg: 5 })],
    ['a pinch', true, () => scene.controller.zoomBy(2, { x: 0, y: 0 })],
  ])('after %s, isFollowing is %s', (description, expected, performAction) => {
    performAction();
    expect(scene.store.getState().isFollowing).toBe(expected);
  });
});

describe('with an external orientation', () => {
  const orientation = new Quaternion().setFromEuler(new Euler(2.1, 0.4, -1, 'ZXY'));
  let scene;

  beforeEach(async () => {
    scene = await createTestScene({ preset });
    scene.controller.setExternalOrientation(orientation);
    scene.drawFrame(1000);
  });

  test('the GL camera takes that orientation', () => {
    expect(scene.camera.quaternion.angleTo(orientation)).toBeLessThan(1e-6);
  });

  test('labels and taps use the projection of the GL camera', () => {
    const direction = unprojectPoint(scene.drawFrame().view, { x: 390, y: 195 });
    scene.camera.updateMatrixWorld();
    const clipPoint = new Vector3(...direction).project(scene.camera);
    expect([clipPoint.x, clipPoint.y]).toEqual([expect.closeTo(1, 6), expect.closeTo(0.5, 6)]);
  });

  test('leaving levels the horizon and keeps the direction', () => {
    const { azDeg, altDeg } = scene.drawFrame().view;
    scene.controller.setExternalOrientation(null);
    expect(scene.drawFrame(1000).view).toMatchObject({ azDeg, altDeg, rollDeg: 0 });
  });
});
