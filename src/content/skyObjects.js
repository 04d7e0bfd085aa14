// One interface to everything in the sky that has an id: 'venus', 'star:32349', 'constellation:Ori',
// 'asterism:big-dipper', 'deepSky:M45', 'shower:GEM', 'supernova:1054' and 'pole:north'.
import {
  DAYS_PER_JULIAN_YEAR,
  J2000_JD,
  addScaledVector,
  addVectors,
  computeBodyState,
  computePrecessionMatrix,
  computeSkyMatrix,
  computeStarDirection,
  computeStarMotion,
  computeVectorLength,
  convertVectorToEquatorial,
  convertVectorToHorizontal,
  createAstronomicalTime,
  findRiseSet,
  findStarRiseSet,
  findStarTransit,
  findTransit,
  normalizeVector,
  scaleVector,
  transformVector,
} from '../astronomy';
import { computeAngularRadius } from '../astronomy/bodies';
import { findSkylineEvent } from '../astronomy/horizonEvents';
import { createBodyTracks, createStarTrack } from '../astronomy/tracks';
import { getAsterisms } from './asterisms';
import { getConstellation, getConstellations } from './constellations';
import { getDeepSkyObjects } from './deepSkyObjects';
import { getMeteorShowers } from './meteorShowers';
import objectNames from './objectNames.json';
import { getSkyline } from './sites';
import { getNamedStars, getStar } from './stars';
import { computeSupernovaMagnitude, getSupernovae } from './supernovae';

const BODY_KINDS = ['sun', 'moon', 'planet'];

const motionSumsByLines = new WeakMap();
let namedObjects = null;
let objectsById = null;

function createObject(id, kind, name, record, aliases = []) {
  return { id, kind, name, aliases: [...aliases, ...(objectNames.aliases[id] ?? [])], record };
}

function createObjects(kind, records, getAliases = (record) => record.aliases) {
  return records.map((record) =>
    createObject(`${kind}:${record.id}`, kind, record.name, record, getAliases(record)),
  );
}

/** Returns 'α Orionis', '61 Cygni' or, for a star with neither designation, 'HIP 57939'. */
export function formatStarDesignation(star) {
  const prefix = star.bayer ?? star.flamsteed;
  return prefix
    ? `${prefix} ${getConstellation(star.constellationId).genitive}`
    : `HIP ${star.hip}`;
}

function createStarObject(star) {
  return createObject(`star:${star.hip}`, 'star', star.name ?? formatStarDesignation(star), star);
}

/**
 * Returns every named object as { id, kind, name, aliases, record }. `kind` is 'sun', 'moon',
 * 'planet' or the prefix of the id; `record` is the catalogue entry, or null for a body.
 */
export function listSkyObjects() {
  namedObjects ??= [
    ...Object.entries(objectNames.bodies).map(([id, name]) =>
      createObject(id, BODY_KINDS.includes(id) ? id : 'planet', name, null),
    ),
    ...getNamedStars().map(createStarObject),
    ...createObjects('constellation', getConstellations(), ({ meaning }) => [meaning]),
    ...createObjects('asterism', getAsterisms()),
    ...createObjects('deepSky', getDeepSkyObjects(), ({ id, aliases }) => [...aliases, id]),
    ...createObjects('shower', getMeteorShowers()),
    ...createObjects('supernova', getSupernovae()),
    ...createObjects('pole', [
      { id: 'north', name: objectNames.poles.north, sign: 1 },
      { id: 'south', name: objectNames.poles.south, sign: -1 },
    ]),
  ];
  return namedObjects;
}

/** Returns the object with this id, including unnamed stars, or undefined. */
export function getSkyObject(id) {
  objectsById ??= new Map(listSkyObjects().map((object) => [object.id, object]));
  if (objectsById.has(id)) return objectsById.get(id);
  const star = id.startsWith('star:') && getStar(Number(id.slice('star:'.length)));
  return star ? createStarObject(star) : undefined;
}

function sumStarMotions(lines) {
  const hips = new Set(lines.flatMap(({ hipA, hipB }) => [hipA, hipB]));
  const motions = [...hips].map((hip) => computeStarMotion(getStar(hip)));
  return {
    position: motions.map(({ position }) => position).reduce(addVectors),
    velocityPerYear: motions.map(({ velocityPerYear }) => velocityPerYear).reduce(addVectors),
  };
}

/** Returns the J2000 unit vector to the centroid of the stars that `lines` join. */
export function computeFigureCenter(lines, jdTt) {
  if (!motionSumsByLines.has(lines)) motionSumsByLines.set(lines, sumStarMotions(lines));
  const { position, velocityPerYear } = motionSumsByLines.get(lines);
  const elapsedYears = (jdTt - J2000_JD) / DAYS_PER_JULIAN_YEAR;
  return normalizeVector(addScaledVector(position, velocityPerYear, elapsedYears));
}

/** Returns the J2000 unit vector of any sky object except the Sun, the Moon and the planets. */
export function computeCatalogDirection({ kind, record }, jdTt) {
  if (record.lines) return computeFigureCenter(record.lines, jdTt);
  if (kind === 'pole') return scaleVector(computePrecessionMatrix(jdTt).slice(6), record.sign);
  if (kind === 'shower') {
    return computeStarDirection({ raJ2000: record.radiantRa, decJ2000: record.radiantDec }, jdTt);
  }
  return computeStarDirection(record, jdTt);
}

/** Returns false for a supernova outside its outburst, and for the Crab Nebula before 1054. */
export function isObjectPresent(id, jdUt) {
  if (id === 'deepSky:M1')
    return (
      jdUt > getSkyObject('supernova:1054').record.peakJd &&
      !isObjectPresent('supernova:1054', jdUt)
    );
  const { kind, record } = getSkyObject(id);
  return kind !== 'supernova' || computeSupernovaMagnitude(record, jdUt) !== null;
}

/**
 * Returns the airless { azimuthDeg, altitudeDeg, direction (ENU), magnitude }. `magnitude` is null
 * for an object that has none. A body has the further fields of computeBodyState.
 */
export function computeObjectState(id, time, observer) {
  const object = getSkyObject(id);
  if (BODY_KINDS.includes(object.kind)) return computeBodyState(id, time, observer);
  const direction = transformVector(
    computeSkyMatrix(time, observer),
    computeCatalogDirection(object, time.jdTt),
  );
  const magnitude =
    object.kind === 'supernova'
      ? computeSupernovaMagnitude(object.record, time.jdUt)
      : (object.record.mag ?? null);
  return { ...convertVectorToHorizontal(direction), direction, magnitude };
}

/** Returns a star without motion at the position that a catalogue object has at `jdUt`. */
function createFixedStar(object, jdUt) {
  const { jdTt } = createAstronomicalTime(jdUt);
  const { raDeg, decDeg } = convertVectorToEquatorial(computeCatalogDirection(object, jdTt));
  return { raJ2000: raDeg, decJ2000: decDeg };
}

function findSkylineRiseSet(track, discName, startJdUt, place) {
  function computePosition(jdUt) {
    const position = track(jdUt);
    const angularRadiusDeg = discName
      ? computeAngularRadius(discName, computeVectorLength(position))
      : 0;
    return { ...convertVectorToHorizontal(position), angularRadiusDeg };
  }
  const findEvent = (event) =>
    findSkylineEvent(event, computePosition, getSkyline(place), startJdUt);
  return { riseJdUt: findEvent('rise'), setJdUt: findEvent('set') };
}

/**
 * Returns { riseJdUt, setJdUt } in the 24 hours after `startJdUt`; null for an absent event. At a
 * site they are the first and last gleam over its skyline, as the scene draws them.
 */
export function findObjectRiseSet(id, startJdUt, observer) {
  const object = getSkyObject(id);
  const hasSkyline = observer.source === 'site';
  if (BODY_KINDS.includes(object.kind)) {
    if (!hasSkyline) return findRiseSet(id, startJdUt, observer);
    const tracks = createBodyTracks([id], { startJdUt, endJdUt: startJdUt + 1 }, observer);
    return findSkylineRiseSet(
      tracks[id],
      object.kind === 'planet' ? null : id,
      startJdUt,
      observer,
    );
  }
  const star = createFixedStar(object, startJdUt);
  if (!hasSkyline) return findStarRiseSet(star, startJdUt, observer);
  return findSkylineRiseSet(createStarTrack(star, startJdUt, observer), null, startJdUt, observer);
}

/** Returns the jdUt of the object's next upper transit; null for a pole, which does not move. */
export function findObjectTransit(id, startJdUt, observer) {
  const object = getSkyObject(id);
  if (object.kind === 'pole') return null;
  return BODY_KINDS.includes(object.kind)
    ? findTransit(id, startJdUt, observer)
    : findStarTransit(createFixedStar(object, startJdUt), startJdUt, observer);
}
