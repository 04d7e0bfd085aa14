// Builds events with the view of each from one place. A null result cannot be seen from there.
import { DAYS_PER_HOUR, createIntervalAround } from '../../../astronomy/night/intervals';
import { findLunarEclipse, findSolarEclipse } from '../../../astronomy/night/localEclipses';
import { createNearestNight } from '../../../astronomy/night/night';
import { findPairing } from '../../../astronomy/night/pairings';
import { computeNightBodies } from '../../../astronomy/night/planets';
import { computeView } from '../../../astronomy/night/viewing';
import { createBodyTracks } from '../../../astronomy/tracks';
import { findBodyViewOnDate } from '../../../content/bodyView';
import { computeNightRadiant } from './showers';

const ECLIPSE_SEARCH_RADIUS_DAYS = 5 * DAYS_PER_HOUR;
const SUNRISE_VIEW_DELAY_DAYS = DAYS_PER_HOUR / 6;

/** Chooses the closer view of the two nights around the geocentric closest approach. */
export function createPairingEvent(bodyIds, closestJdUt, place) {
  const [pairing] = [-0.5, 0.5]
    .map((offsetDays) => createNearestNight(closestJdUt + offsetDays, place))
    .map((night) => findPairing(computeNightBodies(bodyIds, night), night))
    .filter(Boolean)
    .sort((a, b) => a.separationDeg - b.separationDeg);
  return pairing ? { kind: 'pairing', jdUt: pairing.view.jdUt, ...pairing } : null;
}

export function createPlanetEvent(kind, planet, jdUt, place) {
  const [{ visibleIntervals, opticalAid }] = computeNightBodies(
    [planet],
    createNearestNight(jdUt, place),
  );
  const isVisible = visibleIntervals.length > 0;
  const view = findBodyViewOnDate(planet, jdUt, place);
  return { kind, jdUt, objectIds: [planet], view, isVisible, opticalAid };
}

export function createShowerEvent(shower, peakJdUt, place) {
  const { id, bestView, visibleIntervals } = computeNightRadiant(
    shower,
    createNearestNight(peakJdUt, place),
  );
  const isVisible = visibleIntervals.length > 0;
  return {
    kind: 'showerPeak',
    jdUt: peakJdUt,
    objectIds: [id],
    view: bestView,
    isVisible,
    zhr: shower.zhr,
  };
}

/** The view is of that day's sunrise, or of its end of night where the Sun does not rise. */
export function createSeasonEvent(season, jdUt, place) {
  const { sunTrack, endJdUt } = createNearestNight(jdUt - 0.5, place);
  const view = computeView(sunTrack, endJdUt + SUNRISE_VIEW_DELAY_DAYS);
  return { kind: 'season', jdUt, objectIds: ['sun'], view, season };
}

/** `kind` is 'solarEclipse' or 'lunarEclipse', and `syzygyJdUt` the new or full Moon. */
export function createEclipseEvent(kind, syzygyJdUt, place) {
  const interval = createIntervalAround(syzygyJdUt, ECLIPSE_SEARCH_RADIUS_DAYS);
  const tracks = createBodyTracks(['sun', 'moon'], interval, place);
  const isSolar = kind === 'solarEclipse';
  const eclipse = isSolar ? findSolarEclipse(tracks, interval) : findLunarEclipse(tracks, interval);
  return (
    eclipse && { kind, jdUt: eclipse.view.jdUt, objectIds: [isSolar ? 'sun' : 'moon'], ...eclipse }
  );
}
