import { computeBodyStates, createAstronomicalTime } from '../../astronomy';
import { ASTRONOMICAL_TWILIGHT_ALTITUDE_DEG } from '../../astronomy/night/night';
import { computeLimitingMagnitude } from '../../astronomy/visibility';
import { isAboveHorizon } from '../../content/objectStatus';
import { resolveStoredPlace } from '../../content/sites';

const BODIES_BY_PROMINENCE = ['sun', 'moon', 'venus', 'jupiter', 'mars', 'saturn', 'mercury'];

/**
 * Returns { time, sun, sunAltitudeDeg, limitingMagnitude, visibleBodies } for a saved view.
 * `sunAltitudeDeg` is that of night if the view has daylight switched off.
 */
export function computeViewSky({ jd, place, layers }) {
  const time = createAstronomicalTime(jd);
  const bodyStates = computeBodyStates(time, place, BODIES_BY_PROMINENCE);
  const { sun } = bodyStates;
  const sunAltitudeDeg =
    layers.daylight === false ? ASTRONOMICAL_TWILIGHT_ALTITUDE_DEG : sun.altitudeDeg;
  const limitingMagnitude = computeLimitingMagnitude(sunAltitudeDeg);
  const visibleBodies = BODIES_BY_PROMINENCE.map((id) => ({ id, ...bodyStates[id] })).filter(
    (body) => isAboveHorizon(body, resolveStoredPlace(place)) && body.magnitude < limitingMagnitude,
  );
  return { time, sun, sunAltitudeDeg, limitingMagnitude, visibleBodies };
}
