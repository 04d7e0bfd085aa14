import { createTestScene } from '../../test/createTestScene';
import { parseJulianDay } from '../../test/time';
import { projectDirection } from './camera/projection';
import { findCenterObjectId, findTappedObjectId } from './picking';
import { getApparentDirection } from './skyState';

const SIRIUS_ID = 'star:32349';

async function drawSky(isoTime, azDeg, altDeg, layers) {
  const preset = { jd: parseJulianDay(isoTime), azDeg, altDeg, fovDeg: 80, layers };
  return (await createTestScene({ preset })).drawFrame();
}

function tapNearSirius(frame) {
  const { x, y } = projectDirection(frame.view, getApparentDirection(frame.sky, SIRIUS_ID));
  return findTappedObjectId(frame, { x: x - 10, y: y - 12 });
}

test('an imprecise tap selects the bright star among its faint neighbours', async () => {
  expect(tapNearSirius(await drawSky('2026-12-14T23:30Z', 160, 25))).toBe(SIRIUS_ID);
});

test('a star that daylight hides cannot be tapped', async () => {
  expect(tapNearSirius(await drawSky('2026-07-01T12:00Z', 180, 25))).toBeNull();
});

test.each([
  [true, null],
  [false, SIRIUS_ID],
])('with ground %s, a tap on a star that has set selects %s', async (ground, expectedId) => {
  expect(tapNearSirius(await drawSky('2026-12-14T18:30Z', 95, -15, { ground }))).toBe(expectedId);
});

test('a tap on the name of a constellation selects it', async () => {
  const frame = await drawSky('2026-12-14T23:30Z', 165, 35);
  const { x, y } = frame.labels.find(({ candidate }) => candidate.text === 'Orion');
  expect(findTappedObjectId(frame, { x: x + 3, y })).toBe('constellation:Ori');
});

describe('at Newgrange', () => {
  async function drawSiriusFrom(viewpointId) {
    const jd = parseJulianDay('2026-12-15T01:35Z');
    const preset = { placeId: 'newgrange', viewpointId, jd, azDeg: 180, altDeg: 19.5, fovDeg: 80 };
    return (await createTestScene({ preset })).drawFrame();
  }

  test.each([
    ['overview', SIRIUS_ID],
    ['chamber', null],
  ])('a tap toward Sirius from the %s selects %s', async (viewpointId, expectedId) => {
    expect(tapNearSirius(await drawSiriusFrom(viewpointId))).toBe(expectedId);
  });

  test.each([
    ['overview', SIRIUS_ID],
    ['chamber', null],
  ])('the centre of the view from the %s rests on %s', async (viewpointId, expectedId) => {
    expect(findCenterObjectId(await drawSiriusFrom(viewpointId))).toBe(expectedId);
  });

  test('a label that the chamber hides cannot be tapped', async () => {
    const { labels } = await drawSiriusFrom('overview');
    const { x, y } = labels.find(({ candidate }) => candidate.text === 'Sirius');
    expect(findTappedObjectId(await drawSiriusFrom('chamber'), { x: x + 3, y })).toBeNull();
  });
});
