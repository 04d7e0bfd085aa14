import { Observer, SearchLocalSolarEclipse } from 'astronomy-engine';
import { createTestScene } from '../../../test/createTestScene';
import { BURGOS } from '../../../test/places';
import { J2000_JD } from '../../astronomy';
import { createSunLayer } from './sunLayer';

test('the drawn Moon covers the Sun in a total eclipse near the horizon', async () => {
  const eclipse = SearchLocalSolarEclipse(
    new Date('2026-08-01'),
    new Observer(BURGOS.lat, BURGOS.lon, 0),
  );
  expect(eclipse.kind).toBe('total');
  const jd = J2000_JD + eclipse.peak.time.ut;
  const { drawFrame } = await createTestScene({
    preset: { jd, place: BURGOS, azDeg: 283, altDeg: 8, fovDeg: 30 },
  });
  const layer = createSunLayer({ uniforms: {} });
  layer.update(drawFrame());
  const [moonX, moonY, moonRadius] = layer.object.material.uniforms.occluder.value;
  expect(Math.hypot(moonX, moonY) + 1).toBeLessThan(moonRadius);
});
