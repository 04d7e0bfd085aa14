import { ORION_HIPS, createStroke } from '../../../test/userRecords';
import { computeDistance } from '../../components/svg/geometry';
import { getStar } from '../../content/stars';
import {
  computeFigureRotation,
  createViewProjection,
  findTappedLine,
  findTappedStar,
  panView,
  zoomView,
} from './editorView';

const SIZE = { width: 390, height: 600 };
const ORION_VIEW = { raDeg: 83, decDeg: 0, rotationDeg: 0, pointsPerDegree: 9 };
const POLARIS_HIP = 11767;
const { betelgeuse, bellatrix, rigel } = ORION_HIPS;

const projectStar = (view, hip) => createViewProjection(view, SIZE).projectStar(getStar(hip));

test.each([
  ['Orion', ORION_VIEW, betelgeuse],
  ['Orion with south up', { ...ORION_VIEW, rotationDeg: 180 }, betelgeuse],
  ['the pole', { ...ORION_VIEW, decDeg: 86 }, POLARIS_HIP],
])('stars follow a pan across %s', (_, view, hip) => {
  const { x, y } = projectStar(view, hip);
  const point = projectStar(panView(view, { x: 30, y: 80 }), hip);
  expect(computeDistance(point, { x: x + 30, y: y + 80 })).toBeLessThan(2);
});

test('a pinch keeps the star under its focus in position', () => {
  const focus = projectStar(ORION_VIEW, rigel);
  const view = zoomView(ORION_VIEW, 2, { x: focus.x - 195, y: focus.y - 300 });
  expect(computeDistance(projectStar(view, rigel), focus)).toBeLessThan(1);
});

test.each([
  [14, 0],
  [-14, 0],
  [0, 14],
  [0, -14],
])('a tap %i, %i points from Betelgeuse snaps to it', (offsetX, offsetY) => {
  const { x, y } = projectStar(ORION_VIEW, betelgeuse);
  const point = { x: x + offsetX, y: y + offsetY };
  expect(findTappedStar(createViewProjection(ORION_VIEW, SIZE), [], point).name).toBe('Betelgeuse');
});

test('the eraser picks the line under the tap', () => {
  const lines = createStroke([betelgeuse, bellatrix, rigel]);
  const [start, end] = [bellatrix, rigel].map((hip) => projectStar(ORION_VIEW, hip));
  const point = { x: (start.x + end.x) / 2 + 10, y: (start.y + end.y) / 2 };
  expect(findTappedLine(createViewProjection(ORION_VIEW, SIZE), lines, point)).toBe(lines[1]);
});

test('the eraser ignores a tap far from every line', () => {
  const lines = createStroke([betelgeuse, bellatrix]);
  expect(
    findTappedLine(createViewProjection(ORION_VIEW, SIZE), lines, { x: 0, y: 0 }),
  ).toBeUndefined();
});

test('a figure is stored the way up that it was drawn', () => {
  const lines = createStroke([betelgeuse, rigel]);
  expect(computeFigureRotation({ ...ORION_VIEW, rotationDeg: 40 }, lines)).toBe(40);
});
