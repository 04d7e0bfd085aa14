import { createAstronomicalTime } from '../../astronomy';
import { createNight, createNightTracks, findTonightIndex } from '../../astronomy/night/night';
import { computeSunAltitudeLimit, findViewing } from '../../astronomy/night/viewing';
import { isAboveHorizon } from '../../content/objectStatus';
import { createObjectTrack, findObjectTransit } from '../../content/skyObjectEvents';
import {
  computeObjectState,
  getSkyObject,
  isObjectPresent,
  isSolarSystemBody,
} from '../../content/skyObjects';

// A figure, a radiant and a pole have no magnitude, and need the stars around them.
const DEFAULT_MAGNITUDE = 4;

/**
 * Returns { jdUt, needsDarkSky } for the best view of the object in the night at or after `jdUt`, or
 * null if it stays below the horizon. With `needsDarkSky`, daylight or twilight would hide it then.
 */
export function findObjectViewing(objectId, jdUt, place) {
  if (!isObjectPresent(objectId, jdUt)) return null;
  const viewing =
    objectId === 'sun'
      ? { jdUt: findObjectTransit(objectId, jdUt, place), needsDarkSky: false }
      : findNightViewing(objectId, jdUt, place);
  const state = computeObjectState(objectId, createAstronomicalTime(viewing.jdUt), place);
  return isAboveHorizon(state, place) ? viewing : null;
}

function findNightViewing(objectId, jdUt, place) {
  const night = createNight(findTonightIndex(jdUt, place), place);
  const track = isSolarSystemBody(getSkyObject(objectId))
    ? createNightTracks([objectId], night)[objectId]
    : createObjectTrack(objectId, night.midnightJdUt, place);
  const { magnitude } = computeObjectState(objectId, createAstronomicalTime(jdUt), place);
  const sunAltitudeLimitDeg = computeSunAltitudeLimit(magnitude ?? DEFAULT_MAGNITUDE);
  const { visibleIntervals, bestView } = findViewing(track, night, sunAltitudeLimitDeg);
  if (visibleIntervals.length > 0) return { jdUt: bestView.jdUt, needsDarkSky: false };

  const transitJdUt = findObjectTransit(objectId, jdUt, place) ?? night.midnightJdUt;
  const sun = computeObjectState('sun', createAstronomicalTime(transitJdUt), place);
  return { jdUt: transitJdUt, needsDarkSky: sun.altitudeDeg > sunAltitudeLimitDeg };
}
