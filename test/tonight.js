import { findTonightIndex } from '../src/astronomy/night/night';
import { computeNightSummary } from '../src/screens/tonight/model/nightSummary';
import { searchUpcomingEvents } from '../src/screens/tonight/model/upcomingEvents';
import { parseJulianDay } from './time';

/** `now` is an ISO 8601 instant or a jdUt. */
export function computeTonight(now, place) {
  const nowJdUt = typeof now === 'string' ? parseJulianDay(now) : now;
  return computeNightSummary(findTonightIndex(nowJdUt, place), place);
}

export function listUpcomingEvents(night) {
  const search = searchUpcomingEvents(night);
  let step = search.next();
  while (!step.done) step = search.next();
  return step.value;
}
