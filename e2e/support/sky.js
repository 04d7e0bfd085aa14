import { expect } from './app';

export const getSky = (page) => page.getByTestId('sky-canvas');

/** Waits until the sky's accessible description gives this direction, within `toleranceDeg`. */
export async function expectSkyDirection(page, { azimuthDeg, altitudeDeg }, toleranceDeg = 1) {
  await expect(async () => {
    const description = await getSky(page).getAttribute('aria-label');
    const match = description.replace('−', '-').match(/(\d+)°, altitude (-?\d+)°/);
    const [actualAzimuthDeg, actualAltitudeDeg] = match.slice(1).map(Number);
    expect(Math.abs(actualAzimuthDeg - azimuthDeg), description).toBeLessThanOrEqual(toleranceDeg);
    expect(Math.abs(actualAltitudeDeg - altitudeDeg), description).toBeLessThanOrEqual(
      toleranceDeg,
    );
  }).toPass({ timeout: 45_000 });
}
