import * as v from 'valibot';

import { getConstellations } from '../src/content/constellations';
import { getSitePlace } from '../src/content/sites';
import { getStars } from '../src/content/stars';
import { PLACE_SCHEMA } from '../src/store/placeSchema';
import { AMESBURY, SYDNEY } from './places';
import { createRandomGenerator } from './random';
import { parseJulianDay } from './time';

const FIRST_CREATION_MS = Date.parse('2026-11-01T20:00:00Z');
const VIEW_PLACES = [AMESBURY, SYDNEY, getSitePlace('giza'), getSitePlace('stonehenge')].map(
  (place) => v.parse(PLACE_SCHEMA, place),
);

export const ORION_HIPS = { betelgeuse: 27989, bellatrix: 25336, rigel: 24436, saiph: 27366 };

const getCreationTime = (index) => new Date(FIRST_CREATION_MS + 1000 * index).toISOString();

/** Joins consecutive Hipparcos numbers. */
export function createStroke(hips) {
  return hips.slice(1).map((hipB, index) => ({ hipA: hips[index], hipB }));
}

export function createSavedView(overrides) {
  return {
    id: 'orion',
    name: 'Orion, Amesbury',
    jd: parseJulianDay('2026-12-14T23:30Z'),
    place: AMESBURY,
    azDeg: 170,
    altDeg: 30,
    fovDeg: 70,
    viewpointId: null,
    layers: {},
    markers: [],
    highlight: [],
    selectedObjectId: null,
    createdAt: getCreationTime(0),
    ...overrides,
  };
}

export function createUserConstellation(overrides) {
  return {
    id: 'kettle',
    name: 'Kettle',
    lines: createStroke(Object.values(ORION_HIPS)),
    rotationDeg: 0,
    createdAt: getCreationTime(0),
    updatedAt: getCreationTime(0),
    ...overrides,
  };
}

/** Views named "View 1" onward, in any direction and at any hour of the last 4,500 years. */
export function createSavedViews(viewCount) {
  const getRandomNumber = createRandomGenerator(1);
  return Array.from({ length: viewCount }, (_, index) =>
    createSavedView({
      id: `view-${index}`,
      name: `View ${index + 1}`,
      jd: getRandomNumber(810_000, 2_460_000),
      place: VIEW_PLACES[index % VIEW_PLACES.length],
      azDeg: getRandomNumber(0, 360),
      altDeg: getRandomNumber(5, 50),
      createdAt: getCreationTime(index),
    }),
  );
}

/** Drawings named "Drawing 1" onward, each of 50 lines within one official constellation. */
export function createUserConstellations(constellationCount) {
  const strokes = getConstellations()
    .map(({ id }) => getStars().filter(({ constellationId }) => constellationId === id))
    .filter((stars) => stars.length > 50)
    .map((stars) => createStroke(stars.slice(0, 51).map(({ hip }) => hip)));
  return Array.from({ length: constellationCount }, (_, index) =>
    createUserConstellation({
      id: `drawing-${index}`,
      name: `Drawing ${index + 1}`,
      lines: strokes[index % strokes.length],
      createdAt: getCreationTime(index),
    }),
  );
}

/** Returns the `records` option of createTestStore and openApp for { [collection]: members }. */
export function indexRecords(membersByCollection) {
  return Object.fromEntries(
    Object.entries(membersByCollection).flatMap(([collection, members]) =>
      members.map((member) => [`${collection}/${member.id}`, member]),
    ),
  );
}
