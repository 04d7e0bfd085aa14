import { containsTime } from '../astronomy/night/intervals';
import { createNearestNight } from '../astronomy/night/night';
import { computeNightBodies } from '../astronomy/night/planets';
import { findHighestView } from '../astronomy/night/viewing';
import { createBodyTracks } from '../astronomy/tracks';
import { replaceLocalFields } from '../utils/localTime';

/**
 * Returns the best view of the Moon or a planet for an event that is listed under the local date
 * of `jdUt`. The view is on that date or in the night that begins on it, and never earlier.
 */
export function findBodyViewOnDate(body, jdUt, place) {
  const startJdUt = replaceLocalFields(jdUt, { hour: 0, minute: 0 }, place);
  const day = { startJdUt, endJdUt: startJdUt + 1 };
  const [nearestView] = [day.startJdUt, day.endJdUt]
    .flatMap((midnightJdUt) => computeNightBodies([body], createNearestNight(midnightJdUt, place)))
    .filter(({ bestView, visibleIntervals }) =>
      visibleIntervals.length > 0 ? bestView.jdUt >= startJdUt : containsTime(day, bestView.jdUt),
    )
    .map(({ bestView }) => bestView)
    .sort((first, second) => Math.abs(first.jdUt - jdUt) - Math.abs(second.jdUt - jdUt));
  return nearestView ?? findHighestView(createBodyTracks([body], day, place)[body], [day]);
}
