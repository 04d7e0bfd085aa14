import { AMESBURY, SYDNEY } from '../../../test/places';
import { TEST_NOW_JD_UT } from '../../../test/time';
import {
  computeSeparationDeg,
  convertEpochYearToJulianDay,
  convertEquatorialToVector,
  createAstronomicalTime,
} from '../../astronomy';
import { getConstellations } from '../../content/constellations';
import { listLineStars } from '../../content/listLineStars';
import { getStar } from '../../content/stars';
import {
  createAllSkyProjection,
  createEquatorialProjection,
  createFittedProjection,
  createHorizonProjection,
} from './chartProjection';
import { listChartStars } from './chartStars';

const SIZE = { width: 300, height: 200 };
const ORION_VIEW = { ...SIZE, raDeg: 84, decDeg: 0, fovDeg: 40 };
const time = createAstronomicalTime(TEST_NOW_JD_UT);
const matchPoint = (x, y) => ({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });

test('Orion is not mirrored: Betelgeuse is above and to the left of Rigel', () => {
  const [betelgeuse, rigel] = [27989, 24436]
    .map(getStar)
    .map(createEquatorialProjection(ORION_VIEW).projectStar);
  expect(betelgeuse.x).toBeLessThan(rigel.x);
  expect(betelgeuse.y).toBeLessThan(rigel.y);
});

test('a rotation of 90° puts north at the right', () => {
  const projection = createEquatorialProjection({ ...ORION_VIEW, rotationDeg: 90 });
  expect(projection.projectEquatorial(84, 20)).toEqual(matchPoint(250, 100));
});

test('unprojectPoint inverts projectDirection', () => {
  const { projectDirection, unprojectPoint } = createEquatorialProjection(ORION_VIEW);
  const direction = convertEquatorialToVector(140, -35);
  expect(computeSeparationDeg(unprojectPoint(projectDirection(direction)), direction)).toBeCloseTo(
    0,
    6,
  );
});

test('Thuban is within 0.25° of the centre of a polar chart of 2830 BC', () => {
  const jdTt = convertEpochYearToJulianDay(-2829);
  const projection = createEquatorialProjection({
    ...SIZE,
    raDeg: 0,
    decDeg: 90,
    fovDeg: 60,
    jdTt,
  });
  const { x, y } = projection.projectStar(getStar(68756));
  expect(Math.hypot(x - 150, y - 100) / projection.pointsPerDegree).toBeLessThan(0.25);
});

test('the field of view of a horizon chart is vertical', () => {
  const projection = createHorizonProjection({
    ...SIZE,
    time,
    observer: AMESBURY,
    azDeg: 90,
    altDeg: 30,
    fovDeg: 60,
  });
  expect(projection.projectHorizontal(90, 0)).toEqual(matchPoint(150, 200));
});

test.each([
  { observer: AMESBURY, eastX: 10 },
  { observer: SYDNEY, eastX: 190 },
])('an all-sky chart at $observer.name faces the equator', ({ observer, eastX }) => {
  const projection = createAllSkyProjection({ size: 200, margin: 10, time, observer });
  expect(projection.projectHorizontal(90, 0)).toEqual(matchPoint(eastX, 100));
});

test('an all-sky chart holds the brightest stars that are up', () => {
  const projection = createAllSkyProjection({ size: 300, time, observer: AMESBURY });
  const chartStars = listChartStars(projection, 0.3);
  expect(chartStars.map(({ star }) => star.name)).toEqual(['Sirius', 'Vega', 'Capella', 'Rigel']);
});

test('listChartStars agrees with projectStar', () => {
  const projection = createAllSkyProjection({ size: 300, time, observer: AMESBURY });
  expect.assertions(4);
  listChartStars(projection, 0.3).forEach(({ star, x, y }) =>
    expect(projection.projectStar(star)).toEqual(matchPoint(x, y)),
  );
});

test('a fitted chart keeps every constellation inside its padding', () => {
  for (const { lines } of getConstellations()) {
    const stars = listLineStars(lines);
    for (const { x, y } of stars.map(
      createFittedProjection({ ...SIZE, stars, padding: 20 }).projectStar,
    )) {
      expect(Math.abs(x - 150)).toBeLessThan(130.01);
      expect(Math.abs(y - 100)).toBeLessThan(80.01);
    }
  }
});
