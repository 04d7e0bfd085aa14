import { createTestScene } from '../../test/createTestScene';
import { parseJulianDay } from '../../test/time';
import { projectDirection } from './camera/projection';
import { findTappedObjectId } from './picking';
import { getApparentDirection } from './skyState';

// 51 Orionis has magnitude 4.9.
const FAINT_STAR_ID = 'star:26885';
const ORION_PRESET = {
  jd: parseJulianDay('2026-12-14T23:30Z'),
  azDeg: 165,
  altDeg: 40,
  fovDeg: 30,
};

test.each([
  [4, false],
  [6, true],
])('with magLimit %d, a star of magnitude 4.9 can be tapped: %s', async (magLimit, isExpected) => {
  const { store, drawFrame } = await createTestScene({ preset: ORION_PRESET });
  await store.getState().updateSettings({ magLimit });
  const frame = drawFrame();
  const point = projectDirection(frame.view, getApparentDirection(frame.sky, FAINT_STAR_ID));
  expect(findTappedObjectId(frame, point) === FAINT_STAR_ID).toBe(isExpected);
});
