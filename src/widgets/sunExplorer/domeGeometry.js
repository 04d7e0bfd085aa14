import {
  addVectors,
  convertHorizontalToVector,
  scaleVector,
  subtractVectors,
} from '../../astronomy';
import { computeDiurnalDirection } from '../../astronomy/diurnalCircle';
import { CANVAS_WIDTH } from '../parts/canvasLayout';
import { createOrthographicView, findCircleAngleDeg } from '../parts/orthographicView';

export const DOME_HEIGHT = 264;
export const VIEWER_ELEVATION_DEG = 19;

const CENTER = { x: CANVAS_WIDTH / 2, y: DOME_HEIGHT / 2 };
const RADIUS = 116;

/** Views the sky from the side of the pole, so that the Sun's circle is open toward the viewer. */
export function createDomeView(latitudeDeg) {
  return createOrthographicView({
    center: CENTER,
    radius: RADIUS,
    viewerDirection: convertHorizontalToVector(latitudeDeg < 0 ? 180 : 0, VIEWER_ELEVATION_DEG),
    up: [0, 0, 1],
  });
}

/** Returns the hour angle at which the Sun, on its daily circle, lies toward the canvas `point`. */
export function findHourAngleAtPoint(point, declinationDeg, latitudeDeg) {
  const view = createDomeView(latitudeDeg);
  const [noon, evening, midnight] = [0, 90, 180].map((hourAngleDeg) =>
    computeDiurnalDirection(declinationDeg, latitudeDeg, hourAngleDeg),
  );
  const origin = scaleVector(addVectors(noon, midnight), 0.5);
  const circle = { xAxis: subtractVectors(noon, origin), yAxis: subtractVectors(evening, origin) };
  return findCircleAngleDeg({ ...view, center: view.projectVector(origin) }, circle, point);
}
