import { createTestStore } from '../../../test/createTestStore';
import { createSkyController } from './createSkyController';

const VIEWPORT = { width: 390, height: 780 };

test('a camera request made while the store is disconnected is animated on reconnection', async () => {
  const { store } = await createTestStore();
  const controller = createSkyController(store);
  const disconnectStore = controller.connectStore();
  disconnectStore();
  store.getState().requestCamera({ azDeg: 90 });
  controller.connectStore();
  expect(controller.advanceView({ viewport: VIEWPORT, deltaMs: 16 }).azDeg).toBeCloseTo(180, 0);
  expect(controller.advanceView({ viewport: VIEWPORT, deltaMs: 2000 }).azDeg).toBe(90);
});
