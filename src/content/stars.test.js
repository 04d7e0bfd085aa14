import { computeErrorArcmin, readReferenceTable } from '../../test/referenceTables';
import {
  computeSeparationDeg,
  computeStarDirection,
  computeStarPosition,
  convertEpochYearToJulianDay,
} from '../astronomy';
import { getAsterisms } from './asterisms';
import { getConstellations } from './constellations';
import { getStarColor, getStarRgb } from './starColor';
import { getBrightStars, getStar, getStars } from './stars';

const referenceRows = readReferenceTable('stars');
const referenceStars = [...new Map(referenceRows.map(({ name, hip }) => [name, hip]))];

test.each(referenceStars)('%s is within 5′ of the reference at every epoch', (name, hip) => {
  const errorsArcmin = referenceRows
    .filter((row) => row.hip === hip)
    .map((row) => {
      const { raDeg, decDeg } = computeStarPosition(getStar(hip), row.jd_tt);
      return computeErrorArcmin([raDeg, decDeg], [row.ra_deg, row.dec_deg]);
    });
  expect(Math.max(...errorsArcmin)).toBeLessThan(5);
});

test.each([
  [4, 519],
  [6, 5044],
  [6.5, 8874],
])('has the Hipparcos star count to magnitude %d', (magnitudeLimit, expectedCount) => {
  expect(getBrightStars(magnitudeLimit)).toHaveLength(expectedCount);
});

test('every star faster than 1″ a year has a radial velocity and a parallax', () => {
  const fastStars = getStars().filter(({ pmRa, pmDec }) => Math.hypot(pmRa, pmDec) > 1000);
  expect(fastStars.length).toBeGreaterThan(31);
  expect(fastStars.filter((star) => !star.radialVelocityKmS || !star.parallaxMas)).toEqual([]);
});

test.each([
  ['Alpha Centauri', 71683, 71681],
  ['61 Cygni', 104214, 104217],
])('the stars of %s are still a pair in 15,000 BC', (name, ...hips) => {
  const jdTt = convertEpochYearToJulianDay(-14999);
  const directions = hips.map((hip) => computeStarDirection(getStar(hip), jdTt));
  expect(60 * computeSeparationDeg(...directions)).toBeLessThan(1);
});

test('every Bayer designation is one letter and an optional index', () => {
  expect(getStars().filter(({ bayer }) => bayer && !/^\p{L}\d*$/u.test(bayer))).toEqual([]);
});

test('there are 88 constellations', () => {
  expect(getConstellations()).toHaveLength(88);
});

test('the constellations and the asterisms join catalogue stars only', () => {
  const lines = [...getConstellations(), ...getAsterisms()].flatMap((figure) => figure.lines);

  expect(lines.filter(({ hipA, hipB }) => !getStar(hipA) || !getStar(hipB))).toEqual([]);
});

test('Betelgeuse is red and Rigel is blue', () => {
  const [betelgeuse, rigel] = [27989, 24436].map((hip) => getStarRgb(getStar(hip).bv));
  expect(betelgeuse[0]).toBeGreaterThan(betelgeuse[2]);
  expect(rigel[2]).toBeGreaterThan(rigel[0]);
});

test.each([-1, 0.65, 5])('colour index %d gives a six-digit colour', (bv) => {
  expect(getStarColor(bv)).toMatch(/^#[0-9a-f]{6}$/);
});
