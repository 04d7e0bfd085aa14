import { computeClimate } from './iceAgeModel';

test('the last glacial maximum has the sea 120 to 135 m down and nearly all of the ice', () => {
  const { seaLevelM, iceFraction } = computeClimate(-21);
  expect(seaLevelM).toBeLessThan(-120);
  expect(seaLevelM).toBeGreaterThan(-135);
  expect(iceFraction).toBeGreaterThan(0.9);
});

test.each([0, -122])('the interglacial at %d kyr has no ice sheet', (timeKyr) => {
  expect(computeClimate(timeKyr).iceFraction).toBeLessThan(0.02);
});

test('midsummer sunlight was a tenth stronger 11,000 years ago', () => {
  expect(computeClimate(-11).insolationWM2 / computeClimate(0).insolationWM2).toBeCloseTo(1.1);
});
