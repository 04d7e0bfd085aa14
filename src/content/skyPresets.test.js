import { SYDNEY } from '../../test/places';
import { getSite } from './sites';
import { resolveSkyPreset } from './skyPresets';

const NOON = { year: 2020, season: 'juneSolstice', event: 'transit' };

test('a site preset takes the camera of its viewpoint', () => {
  const { id, azDeg, altDeg, fovDeg } = getSite('stonehenge').viewpoints[1];
  const preset = resolveSkyPreset({ placeId: 'stonehenge', viewpointId: id, moment: NOON });
  expect(preset).toMatchObject({ viewpointId: id, azDeg: expect.closeTo(azDeg), altDeg, fovDeg });
});

test('the camera faces its target at the home place', () => {
  const preset = resolveSkyPreset(
    { moment: NOON, camera: { targetId: 'sun', azOffsetDeg: 10 } },
    { homePlace: SYDNEY },
  );
  expect(preset.azDeg).toBeCloseTo(10, 2);
  expect(preset.altDeg).toBeCloseTo(90 - 33.87 - 23.44, 1);
});

test('an explicit camera field overrides the target', () => {
  const preset = resolveSkyPreset({
    place: SYDNEY,
    moment: NOON,
    camera: { targetId: 'sun', altDeg: 5 },
  });
  expect(preset.altDeg).toBe(5);
});

test('Alnitak crosses the meridian of Giza at 44.7° in 2560 BC', () => {
  const objectId = 'star:26727';
  const preset = resolveSkyPreset({
    placeId: 'giza',
    moment: { year: -2559, month: 1, day: 1, event: 'transit', objectId },
    camera: { targetId: objectId },
  });
  expect(preset.azDeg).toBeCloseTo(180, 2);
  expect(preset.altDeg).toBeCloseTo(90 - 29.98 - 15.35, 1);
});

test('an unknown placeId is refused', () => {
  expect(() => resolveSkyPreset({ placeId: 'atlantis', moment: NOON })).toThrow(/atlantis/);
});
