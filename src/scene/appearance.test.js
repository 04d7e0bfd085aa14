import { createTestScene } from '../../test/createTestScene';
import { parseJulianDay } from '../../test/time';
import { computeDiscRadiusPt } from './appearance';
import { convertAngleToPoints } from './camera/projection';

test('Jupiter is drawn at its true 33″ in the great conjunction of 2020', async () => {
  const preset = { jd: parseJulianDay('2020-12-21T17:00Z'), azDeg: 222, altDeg: 9, fovDeg: 1 };
  const frame = (await createTestScene({ preset })).drawFrame();
  const pointsPerArcsecond = convertAngleToPoints(frame.view, 1 / 3600);
  expect((2 * computeDiscRadiusPt(frame, 'jupiter')) / pointsPerArcsecond).toBeCloseTo(33, 0);
});
