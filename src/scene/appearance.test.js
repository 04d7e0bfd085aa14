import { createTestScene } from '../../test/createTestScene';
import { BABYLON } from '../../test/places';
import { computeSeparationDeg } from '../astronomy';
import { computeDiscRadiusPt } from './appearance';
import { convertAngleToPoints } from './camera/projection';

test('the enlarged discs of Venus and Jupiter do not touch in the conjunction of 2 BC', async () => {
  const preset = { jd: 1720860.2459, place: BABYLON, azDeg: 280, altDeg: 12, fovDeg: 1 };
  const frame = (await createTestScene({ preset })).drawFrame();
  const { venus, jupiter } = frame.sky.bodies;
  const separationDeg = computeSeparationDeg(venus.apparentDirection, jupiter.apparentDirection);
  expect(computeDiscRadiusPt(frame, 'venus') + computeDiscRadiusPt(frame, 'jupiter')).toBeLessThan(
    convertAngleToPoints(frame.view, separationDeg),
  );
});
