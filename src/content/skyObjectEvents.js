// The rise, set and transit of any sky object. skyObjects.js defines the ids.
import { convertVectorToEquatorial, createAstronomicalTime } from '../astronomy';
import { createSearchTrack, findTrackRiseSet, findTrackTransit } from '../astronomy/riseSet';
import { createStarTrack } from '../astronomy/tracks';
import { computeCatalogDirection, getSkyObject, isSolarSystemBody } from './skyObjects';

/** Returns the object's track, valid for each search that starts at `startJdUt`. */
export function createObjectTrack(id, startJdUt, place) {
  const object = getSkyObject(id);
  if (isSolarSystemBody(object)) return createSearchTrack(id, startJdUt, place);
  const { jdTt } = createAstronomicalTime(startJdUt);
  const { raDeg, decDeg } = convertVectorToEquatorial(computeCatalogDirection(object, jdTt));
  return createStarTrack({ raJ2000: raDeg, decJ2000: decDeg }, startJdUt, place);
}

/**
 * Returns { riseJdUt, setJdUt } in the 24 hours after `startJdUt`; null for an absent event. At a
 * site they are the first and last gleam over its skyline, as the scene draws them.
 */
export function findObjectRiseSet(id, startJdUt, place) {
  return findTrackRiseSet(id, createObjectTrack(id, startJdUt, place), place.skyline, startJdUt);
}

/** Returns the jdUt of the object's next upper transit; null for a pole, which does not move. */
export function findObjectTransit(id, startJdUt, place) {
  if (getSkyObject(id).kind === 'pole') return null;
  return findTrackTransit(createObjectTrack(id, startJdUt, place), startJdUt);
}
