// One interface to everything in the sky that has an id: 'venus', 'star:32349', 'constellation:Ori',
// 'asterism:big-dipper', 'deepSky:M45', 'shower:GEM', 'supernova:1054' and 'pole:north'.
import {
  addScaledVector,
  addVectors,
  computeBodyState,
  computeJulianYears,
  computePrecessionMatrix,
  computeSkyMatrix,
  computeStarDirection,
  computeStarMotion,
  convertVectorToHorizontal,
  normalizeVector,
  scaleVector,
  transformVector,
} from '../astronomy';
import { getAsterisms } from './asterisms';
import { getConstellation, getConstellations } from './constellations';
import { getDeepSkyObjects } from './deepSkyObjects';
import { listLineStars } from './listLineStars';
import { getMeteorShowers } from './meteorShowers';
import objectNames from './objectNames.json';
import { getNamedStars, getStar } from './stars';
import { computeSupernovaMagnitude, getSupernovae } from './supernovae';

const BODY_KINDS = ['sun', 'moon', 'planet'];
const CRAB_NEBULA_ID = 'deepSky:M1';
const CRAB_SUPERNOVA_ID = 'supernova:1054';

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

/** "Vega", or the designation of a star without a name. */
export const formatStarName = (star) => star.name ?? formatStarDesignation(star);

function createStarObject(star) {
  return createObject(`star:${star.hip}`, 'star', formatStarName(star), star);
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

/** Returns true for the Sun, the Moon and the planets, which have no catalogue record. */
export function isSolarSystemBody({ kind }) {
  return BODY_KINDS.includes(kind);
}

function sumStarMotions(lines) {
  const motions = listLineStars(lines).map(computeStarMotion);
  return {
    position: motions.map(({ position }) => position).reduce(addVectors),
    velocityPerYear: motions.map(({ velocityPerYear }) => velocityPerYear).reduce(addVectors),
  };
}

/** Returns the J2000 unit vector to the centroid of the stars that `lines` join. */
export function computeFigureCenter(lines, jdTt) {
  if (!motionSumsByLines.has(lines)) motionSumsByLines.set(lines, sumStarMotions(lines));
  const { position, velocityPerYear } = motionSumsByLines.get(lines);
  const elapsedYears = computeJulianYears(jdTt);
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
  if (id === CRAB_NEBULA_ID) {
    const { peakJd } = getSkyObject(CRAB_SUPERNOVA_ID).record;
    return jdUt > peakJd && !isObjectPresent(CRAB_SUPERNOVA_ID, jdUt);
  }
  const { kind, record } = getSkyObject(id);
  return kind !== 'supernova' || computeSupernovaMagnitude(record, jdUt) !== null;
}

/**
 * Returns the airless { azimuthDeg, altitudeDeg, direction (ENU), magnitude }. `magnitude` is null
 * for an object that has none. A body has the further fields of computeBodyState.
 */
export function computeObjectState(id, time, observer) {
  const object = getSkyObject(id);
  if (isSolarSystemBody(object)) return computeBodyState(id, time, observer);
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
