import { findOccluder, findViewpointOccluder } from '../../../test/monumentRays';
import {
  addScaledVector,
  applyRefraction,
  convertHorizontalToVector,
  createAstronomicalTime,
} from '../../astronomy';
import { getSite, getSitePlace, getSites } from '../../content/sites';
import { getViewpoint } from '../../content/siteViews';
import { resolveMoment } from '../../content/skyMoments';
import { computeObjectState } from '../../content/skyObjects';
import { createView, isPointInView, projectDirection } from '../camera/projection';

const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Returns the middle of the upper half of the object's disc, which shows in a half-risen Sun. */
function computeApparentPosition(siteId, moment, objectId = 'sun') {
  const place = getSitePlace(siteId);
  const time = createAstronomicalTime(resolveMoment(moment, place).jdUt);
  const {
    azimuthDeg,
    altitudeDeg,
    angularRadiusDeg = 0,
  } = computeObjectState(objectId, time, place);
  return { azimuthDeg, altitudeDeg: applyRefraction(altitudeDeg + angularRadiusDeg / 2) };
}

/** Converts a point in the frame of a building that faces `azimuthDeg` to site coordinates. */
function convertBuildingPoint(azimuthDeg, [rightM, forwardM, upM]) {
  const axisPoint = addScaledVector(
    [0, 0, upM],
    convertHorizontalToVector(azimuthDeg, 0),
    forwardM,
  );
  return addScaledVector(axisPoint, convertHorizontalToVector(azimuthDeg + 90, 0), rightM);
}

const alignments = getSites().flatMap((site) =>
  site.alignments.map((alignment) => ({ site, ...alignment })),
);

describe.each(alignments)('$site.name: $label', ({ site, viewpointId, moment, highlight }) => {
  const position = computeApparentPosition(site.id, moment, moment.objectId ?? highlight?.[0]);

  test('nothing hides the body from the viewpoint', () => {
    expect(findViewpointOccluder(site.id, viewpointId, position)).toBeNull();
  });

  test('the body is inside the portrait frame of the viewpoint', () => {
    const view = createView(getViewpoint(site, viewpointId), PHONE_VIEWPORT);
    const direction = convertHorizontalToVector(position.azimuthDeg, position.altitudeDeg);
    expect(isPointInView(view, projectDirection(view, direction), -20)).toBe(true);
  });
});

test.each([
  ['stonehenge', 'centre', { azimuthDeg: 49.33, altitudeDeg: 0.58 }],
  ['newgrange', 'chamber', { azimuthDeg: 133.76, altitudeDeg: 0.86 }],
])('the first gleam at %s is visible from the %s', (siteId, viewpointId, position) => {
  expect(findViewpointOccluder(siteId, viewpointId, position)).toBeNull();
});

describe('the floor of the chamber at Newgrange', () => {
  const floorPoint = convertBuildingPoint(135, [0, 21, 2.11]);
  const findSunOccluder = (moment) =>
    findOccluder('newgrange', floorPoint, computeApparentPosition('newgrange', moment));
  const midwinter = { year: -3199, season: 'decemberSolstice', event: 'rise', offsetMinutes: 7 };

  test('is sunlit at midwinter sunrise', () => {
    expect(findSunOccluder(midwinter)).toBeNull();
  });

  test.each([{ offsetMinutes: 30 }, { offsetDays: 30 }])('is dark at %j', (offset) => {
    expect(findSunOccluder({ ...midwinter, ...offset })).toBe('monument');
  });
});

test('sunrise at Abu Simbel reaches three of the four gods and leaves Ptah dark', () => {
  const sun = computeApparentPosition('abu-simbel', getSite('abu-simbel').alignments[0].moment);
  const isSunlit = (rightM) =>
    findOccluder('abu-simbel', convertBuildingPoint(100.55, [rightM, -59.4, 1.8]), sun) === null;
  expect([-0.85, 0.1, 1.05, 2].map(isSunlit)).toEqual([true, true, true, false]);
});

test('the equinox Sun casts separate patches of light on the north stair of El Castillo', () => {
  const sun = { azimuthDeg: 264.6, altitudeDeg: 14.4 };
  // Samples the west side of the balustrade, 0.9 m below its edge.
  const pattern = Array.from({ length: 100 }, (_, index) => {
    const fraction = 0.05 + 0.009 * index;
    const point = [-4.42, 34.85 - 24.3 * fraction, 24 * fraction - 0.5];
    return findOccluder('chichen-itza', convertBuildingPoint(21.7, point), sun) ? ' ' : '*';
  }).join('');
  expect(pattern.match(/\*+/g).length).toBeGreaterThanOrEqual(6);
});
