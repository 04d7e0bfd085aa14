import { Illumination } from 'astronomy-engine';
import { createTestScene } from '../../../test/createTestScene';
import { SYDNEY } from '../../../test/places';
import { parseJulianDay } from '../../../test/time';
import { createMoonLayer } from './moonLayer';

const YOUNG_MOON_ISO = '2027-01-09T09:30Z';

async function measureCrescent(fovDeg) {
  const { store, drawFrame } = await createTestScene({
    preset: {
      jd: parseJulianDay(YOUNG_MOON_ISO),
      place: SYDNEY,
      selectedObjectId: 'moon',
      azDeg: 250,
      altDeg: 7,
      fovDeg,
    },
  });
  store.getState().setFollowing(true);
  const layer = createMoonLayer({ uniforms: {} });
  layer.update(drawFrame(1000));
  const { lightDirection, discRadiiPt } = layer.object.material.uniforms;
  const litFraction = (1 + lightDirection.value[2]) / 2;
  return { litFraction, widthPt: 2 * discRadiiPt.value[0] * litFraction };
}

test('a 2% crescent is over two points wide in a wide view', async () => {
  expect((await measureCrescent(80)).widthPt).toBeGreaterThan(2);
});

test('a magnified crescent has its true phase', async () => {
  const expectedFraction = Illumination('Moon', new Date(YOUNG_MOON_ISO)).phase_fraction;
  expect((await measureCrescent(2)).litFraction).toBeCloseTo(expectedFraction, 2);
});
