import { createTestStore } from '../../test/createTestStore';
import { AMESBURY } from '../../test/places';
import { TEST_NOW_JD_UT } from '../../test/time';
import { createAstronomicalTime } from '../astronomy';
import { createSkyController } from '../scene/camera/createSkyController';
import { createView, isPointInView, projectDirection } from '../scene/camera/projection';
import { listLineStars } from './listLineStars';
import { computeObjectCamera } from './objectCamera';
import { computeObjectState, getSkyObject } from './skyObjects';

const VIEWPORT = { width: 390, height: 780 };
const time = createAstronomicalTime(TEST_NOW_JD_UT);

test('the camera for Pegasus holds all of its stars on a portrait screen', () => {
  const view = createView(
    computeObjectCamera('constellation:Peg', time, AMESBURY, VIEWPORT),
    VIEWPORT,
  );
  for (const { hip } of listLineStars(getSkyObject('constellation:Peg').record.lines)) {
    const { direction } = computeObjectState(`star:${hip}`, time, AMESBURY);
    expect(isPointInView(view, projectDirection(view, direction))).toBe(true);
  }
});

test('a camera requested while Search covers the sky is flown to on return', async () => {
  const { store } = await createTestStore();
  const controller = createSkyController(store);
  const disconnectStore = controller.connectStore();
  disconnectStore();
  store.getState().requestCamera({ azDeg: 90 });
  controller.connectStore();
  expect(controller.advanceView({ viewport: VIEWPORT, deltaMs: 16 }).azDeg).toBeCloseTo(180, 0);
  expect(controller.advanceView({ viewport: VIEWPORT, deltaMs: 2000 }).azDeg).toBe(90);
});
