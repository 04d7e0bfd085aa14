import { SearchLocalSolarEclipse } from 'astronomy-engine';
import { convertEngineTimeToJulianDay, createEngineObserver } from '../../../test/astronomyEngine';
import { createTestScene } from '../../../test/createTestScene';
import { BURGOS } from '../../../test/places';
import { createSunLayer } from './sunLayer';

test('the drawn Moon covers the Sun in a total eclipse near the horizon', async () => {
  const eclipse = SearchLocalSolarEclipse(new Date('2026-08-01'), createEngineObserver(BURGOS));
  expect(eclipse.kind).toBe('total');
  const jd = convertEngineTimeToJulianDay(eclipse.peak.time);
  const { drawFrame } = await createTestScene({
    preset: { jd, place: BURGOS, azDeg: 283, altDeg: 8, fovDeg: 30 },
  });
  const layer = createSunLayer({ uniforms: {} });
  layer.update(drawFrame());
  const [moonX, moonY, moonRadius] = layer.object.material.uniforms.occluder.value;
  expect(Math.hypot(moonX, moonY) + 1).toBeLessThan(moonRadius);
});
