import { createTestScene } from '../../../test/createTestScene';
import { getStory } from '../../content/stories';
import { resolveStepPresets } from '../../content/storyPresets';
import { startTimeDriver } from '../../store/timeDriver';
import { playStep } from './playStep';

const FRAME_DURATION_MS = 200;

const story = getStory('stonehenge');
const [firstPresets, secondPresets] = [0, 1].map((index) =>
  resolveStepPresets(story, story.steps[index]),
);

async function startStory({ isMotionReduced = false } = {}) {
  const { store, controller, drawFrame } = await createTestScene({ isMotionReduced });
  jest.useFakeTimers();
  startTimeDriver(store, { isMotionReduced });
  const cancelStep = playStep(firstPresets, { store, controller, isAnimated: false });

  function drawFrames(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_DURATION_MS) {
      jest.advanceTimersByTime(FRAME_DURATION_MS);
      drawFrame(FRAME_DURATION_MS);
    }
    return controller.getFrame();
  }
  return { store, controller, cancelStep, drawFrame, drawFrames };
}

afterEach(() => jest.useRealTimers());

test('the time-lapse does not begin before the first frame is drawn', async () => {
  const { store } = await startStory();
  jest.advanceTimersByTime(5000);
  expect(store.getState().jdUt).toBe(firstPresets.start.jd);
});

test('time and camera are between the two presets after 4 s', async () => {
  const { inputs, view } = (await startStory()).drawFrames(4000);
  const { start, end } = firstPresets;
  expect(inputs.jdUt).toBeGreaterThan(start.jd);
  expect(inputs.jdUt).toBeLessThan(end.jd);
  expect(view.fovDeg).toBeLessThan(start.fovDeg);
  expect(view.fovDeg).toBeGreaterThan(end.fovDeg);
});

test('a step that interrupts another comes to rest on its own end preset', async () => {
  const { store, controller, cancelStep, drawFrames } = await startStory();
  drawFrames(1000);
  cancelStep();
  playStep(secondPresets, { store, controller, isAnimated: true });
  const { inputs, view } = drawFrames(11_000);
  const { jd, viewpointId, markers, altDeg } = secondPresets.end;
  expect(inputs).toMatchObject({ jdUt: jd, viewpointId, markers });
  expect(view.altDeg).toBe(altDeg);
});

test('after a stalled frame, the time-lapse still begins at the start preset', async () => {
  const { store, controller, cancelStep, drawFrame } = await startStory();
  cancelStep();
  playStep(secondPresets, { store, controller, isAnimated: true });
  drawFrame(2000);
  expect(store.getState().timeTransition.startJdUt).toBe(secondPresets.start.jd);
});

test('a cancelled step starts no time-lapse', async () => {
  const { cancelStep, drawFrames } = await startStory();
  cancelStep();
  expect(drawFrames(1000).inputs.jdUt).toBe(firstPresets.start.jd);
});

test('reduced motion shows the end preset at once', async () => {
  const { store } = await startStory({ isMotionReduced: true });
  expect(store.getState()).toMatchObject({ jdUt: firstPresets.end.jd, timeTransition: null });
});
