import { AMESBURY } from '../../test/places';
import { TEST_NOW_JD_UT } from '../../test/time';
import { createAstronomicalTime } from '../astronomy';
import { createView, isPointInView, projectDirection } from '../scene/camera/projection';
import { listLineStars } from './listLineStars';
import { computeObjectCamera } from './objectCamera';
import { computeObjectState, getSkyObject } from './skyObjects';

const VIEWPORT = { width: 390, height: 780 };
const time = createAstronomicalTime(TEST_NOW_JD_UT);

test('the camera for Pegasus holds all of its stars on a portrait screen', () => {
  const view = createView(
    computeObjectCamera('constellation:Peg', time, AMESBURY, VIEWPORT),
    VIEWPORT,
  );
  for (const { hip } of listLineStars(getSkyObject('constellation:Peg').record.lines)) {
    const { direction } = computeObjectState(`star:${hip}`, time, AMESBURY);
    expect(isPointInView(view, projectDirection(view, direction))).toBe(true);
  }
});
