// The rise, set and transit of any sky object. skyObjects.js defines the ids.
import {
  convertVectorToEquatorial,
  createAstronomicalTime,
  findRiseSet,
  findStarRiseSet,
  findStarTransit,
  findTransit,
} from '../astronomy';
import { createTrackPositionFunction, findSkylineEvent } from '../astronomy/horizonEvents';
import { createBodyTracks, createStarTrack } from '../astronomy/tracks';
import { getSkyline } from './sites';
import { computeCatalogDirection, getSkyObject, isSolarSystemBody } from './skyObjects';

/** Returns a star without motion at the position that a catalogue object has at `jdUt`. */
function createFixedStar(object, jdUt) {
  const { jdTt } = createAstronomicalTime(jdUt);
  const { raDeg, decDeg } = convertVectorToEquatorial(computeCatalogDirection(object, jdTt));
  return { raJ2000: raDeg, decJ2000: decDeg };
}

function findSkylineRiseSet(object, startJdUt, place) {
  const { id, kind } = object;
  const track = isSolarSystemBody(object)
    ? createBodyTracks([id], { startJdUt, endJdUt: startJdUt + 1 }, place)[id]
    : createStarTrack(createFixedStar(object, startJdUt), startJdUt, place);
  const hasDisc = kind === 'sun' || kind === 'moon';
  const computePosition = createTrackPositionFunction(track, hasDisc ? id : null);
  const findEvent = (event) =>
    findSkylineEvent(event, computePosition, getSkyline(place), startJdUt);
  return { riseJdUt: findEvent('rise'), setJdUt: findEvent('set') };
}

/**
 * Returns { riseJdUt, setJdUt } in the 24 hours after `startJdUt`; null for an absent event. At a
 * site they are the first and last gleam over its skyline, as the scene draws them.
 */
export function findObjectRiseSet(id, startJdUt, place) {
  const object = getSkyObject(id);
  if (place.source === 'site') return findSkylineRiseSet(object, startJdUt, place);
  return isSolarSystemBody(object)
    ? findRiseSet(id, startJdUt, place)
    : findStarRiseSet(createFixedStar(object, startJdUt), startJdUt, place);
}

/** Returns the jdUt of the object's next upper transit; null for a pole, which does not move. */
export function findObjectTransit(id, startJdUt, place) {
  const object = getSkyObject(id);
  if (object.kind === 'pole') return null;
  return isSolarSystemBody(object)
    ? findTransit(id, startJdUt, place)
    : findStarTransit(createFixedStar(object, startJdUt), startJdUt, place);
}
