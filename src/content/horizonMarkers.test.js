import { SYDNEY, TROMSO } from '../../test/places';
import { TEST_NOW_JD_UT } from '../../test/time';
import { computeBodyState, createAstronomicalTime } from '../astronomy';
import { createHorizonMarkers, listExtremeMarkerIds } from './horizonMarkers';
import { getSitePlace, getSites } from './sites';
import { findSeasonSunEvent } from './skyMoments';

const MIDSUMMER_2500_BC_JD_UT = 808492.66;

const createMarkers = (markerIds, place) =>
  createHorizonMarkers(markerIds, {
    place,
    jdUt: MIDSUMMER_2500_BC_JD_UT,
    nowJdUt: TEST_NOW_JD_UT,
  });

test('today’s marker states its distance from the ancient one', () => {
  expect(
    createMarkers(['juneSolstice:rise', 'juneSolstice:rise:today'], getSitePlace('stonehenge')),
  ).toMatchObject([
    { kind: 'sun', label: 'Summer solstice sunrise', azimuthDeg: expect.closeTo(49.33, 1) },
    { kind: 'today', label: 'Today, 1.1° away', azimuthDeg: expect.closeTo(50.35, 1) },
  ]);
});

test('the June solstice is named winter in the southern hemisphere', () => {
  expect(createMarkers(['juneSolstice:set'], SYDNEY)[0].label).toBe('Winter solstice sunset');
});

// cos A = (sin δ − sin φ sin h) / (cos φ cos h), with h = parallax − radius − refraction = 0.12°.
test.each([
  ['majorNorth', 54.0],
  ['minorNorth', 67.0],
  ['minorSouth', 112.8],
  ['majorSouth', 125.8],
])('the %s moonrise at Sydney is at %d°', (track, expectedAzimuthDeg) => {
  const [{ azimuthDeg }] = createMarkers([`${track}:rise`], SYDNEY);
  expect(Math.abs(azimuthDeg - expectedAzimuthDeg)).toBeLessThan(0.1);
});

test('a track that never crosses the skyline has no marker', () => {
  const markerIds = ['sun', 'moon'].flatMap(listExtremeMarkerIds);
  expect(createMarkers(markerIds, TROMSO).map(({ id }) => id)).toEqual([
    'minorNorth:rise',
    'minorSouth:rise',
    'minorNorth:set',
    'minorSouth:set',
  ]);
});

test.each(getSites())('the solstice markers at $id stand where the Sun appears', ({ id }) => {
  const place = getSitePlace(id);
  const markers = createMarkers(listExtremeMarkerIds('sun'), place);
  expect(markers).toHaveLength(4);
  markers.forEach((marker) => {
    const [season, event] = marker.id.split(':');
    const { jdUt } = findSeasonSunEvent({ season, event }, place, MIDSUMMER_2500_BC_JD_UT);
    const sun = computeBodyState('sun', createAstronomicalTime(jdUt), place);
    expect(marker.azimuthDeg).toBeCloseTo(sun.azimuthDeg, 2);
  });
});

test('an unknown track is refused', () => {
  expect(() => createMarkers(['midsummer:rise'], SYDNEY)).toThrow(/got "midsummer:rise"/);
});
