import { computeLighting } from './lighting';

function computeColors(sunAltitudeDeg, options) {
  return computeLighting({
    sun: { altitudeDeg: sunAltitudeDeg },
    moon: { altitudeDeg: -30, illuminatedFraction: 1 },
    solarObscuration: 0,
    hasDaylight: true,
    ...options,
  }).colors;
}

const sumChannels = ([red, green, blue]) => red + green + blue;

test('the sky darkens through each stage of twilight', () => {
  const brightnesses = [10, 0, -6, -12, -18].map((altitudeDeg) =>
    sumChannels(computeColors(altitudeDeg).zenith),
  );
  brightnesses
    .slice(1)
    .forEach((brightness, index) => expect(brightness).toBeLessThan(brightnesses[index]));
});

test('twilight has no colour step', () => {
  for (let altitudeDeg = -20; altitudeDeg < 30; altitudeDeg += 0.1) {
    const [before, after] = [0, 0.1].map((stepDeg) =>
      Object.values(computeColors(altitudeDeg + stepDeg)).flat(),
    );
    expect(Math.max(...after.map((value, index) => Math.abs(value - before[index])))).toBeLessThan(
      0.025,
    );
  }
});

test('without daylight, noon has the colours of night', () => {
  expect(computeColors(60, { hasDaylight: false })).toEqual(computeColors(-40));
});

test('a solar eclipse below the horizon does not light the night sky', () => {
  expect(computeColors(-30, { solarObscuration: 1 })).toEqual(computeColors(-30));
});

test('a full Moon brightens the night sky unless it is eclipsed', () => {
  const moon = { altitudeDeg: 40, illuminatedFraction: 1 };
  const moonless = sumChannels(computeColors(-40).zenith);
  expect(sumChannels(computeColors(-40, { moon }).zenith)).toBeGreaterThan(moonless);
  expect(
    sumChannels(computeColors(-40, { moon, lunarEclipse: { umbralMagnitude: 1.2 } }).zenith),
  ).toBe(moonless);
});
