import { CANVAS_WIDTH } from '../../src/widgets/parts/canvasLayout';
import { dragFinger } from './touch';

export const getLessonOptions = (lessonId) => ({ route: 'Lesson', params: { lessonId } });

export const getHeadline = (page) => page.getByTestId('widget-headline');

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
