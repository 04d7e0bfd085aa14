import { applyRefraction, computeRefraction, removeRefraction } from './refraction';

test('an object on the apparent horizon is 34′ below the geometric one', () => {
  expect(removeRefraction(0) * 60).toBeCloseTo(-34, 0);
});

test.each([
  [45, 1],
  [90, 0],
  [-90, 0],
])('refraction at %i° is %i′', (altitudeDeg, expectedArcmin) => {
  expect(computeRefraction(altitudeDeg) * 60).toBeCloseTo(expectedArcmin, 1);
});

test('removeRefraction inverts applyRefraction from the nadir to the zenith', () => {
  for (let altitudeDeg = -90; altitudeDeg <= 90; altitudeDeg += 0.25) {
    expect(removeRefraction(applyRefraction(altitudeDeg))).toBeCloseTo(altitudeDeg, 8);
  }
});
