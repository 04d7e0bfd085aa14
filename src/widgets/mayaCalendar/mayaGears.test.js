import { computeWindingNumber } from '../../../test/polygons';
import { normalizeSignedDegrees } from '../../astronomy';
import { createGearOutline } from '../parts/gearGeometry';
import {
  HAAB_GEAR,
  HAAB_VISIBLE_TEETH,
  NAME_GEAR,
  NAME_GEAR_HOLE,
  NUMBER_GEAR,
  READING_Y,
  computeGearRotations,
  convertMovementToDays,
  findGearAtPoint,
} from './mayaGears';

// 4 Ajaw 3 K'ank'in
const DAY_COUNT = 1872000;
const DAY_FRACTIONS = Array.from({ length: 20 }, (_, index) => index / 20);

function createOutlines(dayCount) {
  const { numberDeg, nameDeg, haabDeg } = computeGearRotations(dayCount);
  const haabTeeth = {
    ...HAAB_VISIBLE_TEETH,
    rotationDeg: HAAB_VISIBLE_TEETH.rotationDeg + haabDeg,
  };
  return {
    number: createGearOutline(NUMBER_GEAR, { rotationDeg: numberDeg }),
    hole: createGearOutline(NAME_GEAR_HOLE, { rotationDeg: nameDeg }),
    name: createGearOutline(NAME_GEAR, { rotationDeg: nameDeg }),
    haab: [...createGearOutline(HAAB_GEAR, haabTeeth), HAAB_GEAR.center],
  };
}

/** Reports which wheels overlap the ring of names when it leads them by `leadDays`. */
function findCollisions(dayCount, leadDays) {
  const { number, haab } = createOutlines(dayCount);
  const { hole, name } = createOutlines(dayCount + leadDays);
  const isInside = (outline) => (point) => computeWindingNumber(outline, point) !== 0;
  return {
    number: !number.every(isInside(hole)) || hole.some(isInside(number)),
    haab: name.some(isInside(haab)) || haab.some(isInside(name)),
  };
}

test.each(DAY_FRACTIONS)('no teeth overlap at %f of a day', (fraction) => {
  expect(findCollisions(DAY_COUNT + fraction, 0)).toEqual({ number: false, haab: false });
});

test.each(DAY_FRACTIONS)('no wheel can slip a tenth of a tooth at %f of a day', (fraction) => {
  for (const leadDays of [-0.1, 0.1]) {
    expect(findCollisions(DAY_COUNT + fraction, leadDays)).toEqual({ number: true, haab: true });
  }
});

test('the inner wheel turns with the ring, and the outer wheel against it', () => {
  const [before, after] = [DAY_COUNT, DAY_COUNT + 0.25].map(computeGearRotations);
  expect(after.nameDeg - before.nameDeg).toBeCloseTo(-90 / 20);
  expect(after.numberDeg - before.numberDeg).toBeCloseTo(-90 / 13);
  expect(after.haabDeg - before.haabDeg).toBeCloseTo(90 / 365);
});

test('the 4th number and the 20th name are on the reading line on 4 Ajaw', () => {
  const { numberDeg, nameDeg } = computeGearRotations(DAY_COUNT);
  expect(normalizeSignedDegrees(numberDeg + (3 * 360) / 13)).toBeCloseTo(0);
  expect(normalizeSignedDegrees(nameDeg + (19 * 360) / 20)).toBeCloseTo(0);
});

test.each([
  [120, 13],
  [180, 20],
  [280, 365],
])('an upward drag at x = %i advances the wheel of %i with the finger', (x, toothCount) => {
  const point = { x, y: READING_Y };
  const gear = findGearAtPoint(point);
  const toothLength = (2 * Math.PI * Math.abs(x - gear.center.x)) / toothCount;
  expect(convertMovementToDays(gear, point, { x: 0, y: -toothLength })).toBeCloseTo(1);
});
