import { CANVAS_WIDTH } from '../../src/widgets/parts/canvasLayout';

const STEPS_PER_SEGMENT = 6;
// Resting before the release leaves the drag no velocity.
const REST_DURATION_MS = 150;

export const getLessonOptions = (lessonId) => ({ route: 'Lesson', params: { lessonId } });

export const getHeadline = (page) => page.getByTestId('widget-headline');

/** Moves a finger through page positions. Unlike a mouse, it can scroll the page. */
export async function dragFinger(page, points) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await sendTouch('touchStart', [points[0]]);
  for (const [index, end] of points.slice(1).entries()) {
    const start = points[index];
    for (let step = 1; step <= STEPS_PER_SEGMENT; step += 1) {
      const fraction = step / STEPS_PER_SEGMENT;
      const x = start.x + (end.x - start.x) * fraction;
      await sendTouch('touchMove', [{ x, y: start.y + (end.y - start.y) * fraction }]);
    }
  }
  await page.waitForTimeout(REST_DURATION_MS);
  await sendTouch('touchEnd', []);
  await session.detach();
}

/** Spreads two fingers along the page row `y`, from 70 to 250 points apart. */
export async function pinchOut(page, y = 250) {
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, xs) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xs.map((x, id) => ({ id, x, y })),
    });
  await sendTouches('touchStart', [160, 230]);
  for (let offset = 10; offset <= 120; offset += 10)
    await sendTouches('touchMove', [160 - offset / 2, 230 + offset]);
  await sendTouches('touchEnd', []);
}

/** Drags through `points`, each [x, y] in the canvas units of the drag surface `testId`. */
export async function dragCanvas(page, testId, points) {
  const box = await page.getByTestId(testId).boundingBox();
  const scale = box.width / CANVAS_WIDTH;
  await dragFinger(
    page,
    points.map(([x, y]) => ({ x: box.x + x * scale, y: box.y + y * scale })),
  );
}

/** Taps the scrubber called `name` at `fraction` of its length. */
export async function setScrubber(page, name, fraction) {
  const slider = page.getByRole('slider', { name, exact: true });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: 10 + fraction * (width - 20), y: height / 2 } });
}
