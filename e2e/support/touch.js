const STEPS_PER_SEGMENT = 6;
// Resting before the release leaves the drag no velocity.
const REST_DURATION_MS = 150;
const DOUBLE_TAP_INTERVAL_SECONDS = 0.2;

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
  const sendTouches = (type, xPositions) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xPositions.map((x, id) => ({ id, x, y })),
    });
  await sendTouches('touchStart', [160, 230]);
  for (let offset = 10; offset <= 120; offset += 10) {
    await sendTouches('touchMove', [160 - offset / 2, 230 + offset]);
  }
  await sendTouches('touchEnd', []);
}

/**
 * Taps the page position `point` twice. The second tap waits for `waitForResult()`, but is stamped
 * DOUBLE_TAP_INTERVAL_SECONDS after the first, so the machine's speed does not matter.
 */
export async function tapTwice(page, point, waitForResult) {
  const session = await page.context().newCDPSession(page);
  async function sendTap(timestamp) {
    const sendTouch = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
    await sendTouch('touchStart', [point]);
    await sendTouch('touchEnd', []);
  }

  const startSeconds = Date.now() / 1000;
  await sendTap(startSeconds);
  await waitForResult();
  await sendTap(startSeconds + DOUBLE_TAP_INTERVAL_SECONDS);
  await page.waitForTimeout(REST_DURATION_MS);
}
