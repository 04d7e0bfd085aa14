import { computeOrbitalElements, computeSolsticeInsolation } from './orbitalCycles';

// Laskar (2004), an independent solution: years before 2000, e, obliquity, longitude of perihelion.
test.each([
  [0, 0.0167, 23.439, 102.92],
  [6000, 0.01875, 24.102, 1.41],
  [11000, 0.0196, 24.207, 278.66],
  [21000, 0.01884, 22.964, 115.23],
  [127000, 0.04099, 24.091, 272.65],
])(
  'the elements of %d years ago agree with Laskar',
  (yearsAgo, eccentricity, obliquityDeg, perihelionDeg) => {
    const elements = computeOrbitalElements(2000 - yearsAgo);
    expect(Math.abs(elements.eccentricity - eccentricity)).toBeLessThan(0.002);
    expect(Math.abs(elements.obliquityDeg - obliquityDeg)).toBeLessThan(0.06);
    expect(Math.abs(elements.perihelionLongitudeDeg - perihelionDeg)).toBeLessThan(4);
  },
);

// Berger (1978), for a solar constant of 1361 W/m².
test.each([
  [0, 478.0],
  [6000, 504.8],
  [11000, 527.0],
  [21000, 469.2],
  [127000, 545.7],
])('June insolation at 65° N %d years ago is %d W/m²', (yearsAgo, expectedWM2) => {
  expect(computeSolsticeInsolation(computeOrbitalElements(2000 - yearsAgo), 65)).toBeCloseTo(
    expectedWM2,
    0,
  );
});

test('June insolation is zero in the Antarctic polar night', () => {
  expect(computeSolsticeInsolation(computeOrbitalElements(2000), -80)).toBeCloseTo(0);
});
