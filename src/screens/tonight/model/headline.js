// Ranks what is still to be seen tonight. A candidate is { kind, score } and the fields that its
// sentence needs. Scores are editorial: about 50 is a bright planet, 100 a once-a-year sight.
import { DEG_TO_RAD, computeSeparationDeg, findMoonPhase } from '../../../astronomy';
import {
  DAYS_PER_HOUR,
  clampTime,
  computeDurationDays,
  intersectIntervals,
} from '../../../astronomy/night/intervals';
import { findLunarEclipse } from '../../../astronomy/night/localEclipses';
import {
  ASTRONOMICAL_TWILIGHT_ALTITUDE_DEG,
  findDarkIntervals,
} from '../../../astronomy/night/night';
import { findPairing, listPairs } from '../../../astronomy/night/pairings';
import { findHighestView } from '../../../astronomy/night/viewing';
import { replaceLocalFields } from '../../../utils/localTime';
import { createEclipseEvent } from './eventCircumstances';

const ECLIPSE_SCORE = 500;
const FULL_MOON_FRACTION = 0.995;
const MIN_LUNAR_ECLIPSE_MOON_FRACTION = 0.99;
const MAX_SOLAR_ECLIPSE_MOON_FRACTION = 0.03;
// The Moon moves up to 8° between midnight and either end of a night.
const PAIRING_SEARCH_SEPARATION_DEG = 15;
// Longer than the 7.5 minutes by which a headline rounds a time.
const MIN_VIEW_DURATION_DAYS = DAYS_PER_HOUR / 6;
const MAX_DELAY_PENALTY = 20;
const MIN_METEORS_PER_HOUR = 8;
const MOONLIT_RATE_FACTOR = 0.25;
const RATE_FACTOR_PER_NIGHT_FROM_PEAK = 0.3;

/** Returns { objectIds, interval, view } for the part of `object`'s night that remains, or null. */
function findRemainingView(object, remaining) {
  const intervals = intersectIntervals(object.visibleIntervals, [remaining]).filter(
    (interval) => computeDurationDays(interval) >= MIN_VIEW_DURATION_DAYS,
  );
  if (intervals.length === 0) return null;
  const view = findHighestView(object.track, intervals);
  const interval = object.visibleIntervals.findLast(({ startJdUt }) => startJdUt <= view.jdUt);
  return { objectIds: [object.id], interval, view };
}

/** A sight that comes sooner ranks above an equal one later in the night. */
function computeDelayPenalty(jdUt, remaining) {
  return Math.min(MAX_DELAY_PENALTY, (2 * Math.max(0, jdUt - remaining.startJdUt)) / DAYS_PER_HOUR);
}

/** The one daytime sight: a solar eclipse on the local date of `nowJdUt`. */
function listSolarEclipseCandidates({ night: { place }, moon }, _remaining, nowJdUt) {
  if (moon.illuminatedFraction > MAX_SOLAR_ECLIPSE_MOON_FRACTION) return [];
  const eclipse = createEclipseEvent('solarEclipse', findMoonPhase(0, nowJdUt - 1), place);
  if (!eclipse || eclipse.jdUt + DAYS_PER_HOUR < nowJdUt) return [];
  const dayEndJdUt = replaceLocalFields(nowJdUt, { hour: 24, minute: 0 }, place);
  return eclipse.jdUt < dayEndJdUt ? [{ ...eclipse, score: ECLIPSE_SCORE }] : [];
}

function listLunarEclipseCandidates({ night, moon }, remaining) {
  if (moon.illuminatedFraction < MIN_LUNAR_ECLIPSE_MOON_FRACTION) return [];
  const eclipse = findLunarEclipse({ sun: night.sunTrack, moon: moon.track }, night);
  if (!eclipse || eclipse.view.jdUt + DAYS_PER_HOUR < remaining.startJdUt) return [];
  return [{ kind: 'lunarEclipse', score: ECLIPSE_SCORE, objectIds: ['moon'], ...eclipse }];
}

function listShowerCandidates({ showers }, remaining) {
  return showers.map((shower) => {
    const sight = findRemainingView(shower, remaining);
    if (!sight || Math.abs(shower.nightsUntilPeak) > 1) return null;
    const isMoonlit = shower.limitations.includes('moonlight');
    const meteorsPerHour =
      shower.zhr *
      Math.sin(sight.view.altitudeDeg * DEG_TO_RAD) *
      RATE_FACTOR_PER_NIGHT_FROM_PEAK ** Math.abs(shower.nightsUntilPeak) *
      (isMoonlit ? MOONLIT_RATE_FACTOR : 1);
    if (meteorsPerHour < MIN_METEORS_PER_HOUR) return null;
    const peakKind = isMoonlit ? 'moonlitShowerPeak' : 'showerPeak';
    const kind = shower.nightsUntilPeak === 0 ? peakKind : 'showerNearPeak';
    return { ...sight, kind, score: 55 + meteorsPerHour, zhr: shower.zhr };
  });
}

function listPairingCandidates({ night, moon, planets }, remaining) {
  return listPairs([moon, ...planets.filter(({ opticalAid }) => !opticalAid)])
    .filter((pair) => {
      const positions = pair.map(({ track }) => track(night.midnightJdUt));
      return computeSeparationDeg(...positions) < PAIRING_SEARCH_SEPARATION_DEG;
    })
    .map((pair) => {
      const pairing = findPairing(pair, remaining);
      if (!pairing) return null;
      const isLunar = pair[0] === moon;
      const sightScore = (isLunar ? 80 : 88) - 3 * pairing.separationDeg - 3 * pair[1].magnitude;
      const score = sightScore - computeDelayPenalty(pairing.view.jdUt, remaining);
      return { ...pairing, kind: isLunar ? 'moonPairing' : 'planetPairing', score };
    });
}

/** A planet that culminates out of sight is either sinking from dusk or climbing until dawn. */
function getPlanetKind({ bestView }, { interval, view }, remaining) {
  if (interval.endJdUt - view.jdUt < DAYS_PER_HOUR / 60) {
    return interval.startJdUt < remaining.startJdUt ? 'risenPlanet' : 'risingPlanet';
  }
  const isSinking = view.altitudeDeg < bestView.altitudeDeg - 1 || view.jdUt === interval.startJdUt;
  return isSinking ? 'sinkingPlanet' : 'culminatingPlanet';
}

function listPlanetCandidates({ planets }, remaining) {
  return planets
    .filter(({ opticalAid }) => !opticalAid)
    .map((planet) => {
      const sight = findRemainingView(planet, remaining);
      if (!sight) return null;
      const altitudeScore = 0.6 * Math.min(sight.view.altitudeDeg, 30);
      const score =
        28 -
        4 * planet.magnitude +
        altitudeScore -
        computeDelayPenalty(sight.interval.startJdUt, remaining);
      return { ...sight, kind: getPlanetKind(planet, sight, remaining), score };
    });
}

function listMoonCandidates({ moon }, remaining) {
  const sight = findRemainingView(moon, remaining);
  const isFull = moon.illuminatedFraction > FULL_MOON_FRACTION;
  return [sight && { ...sight, kind: isFull ? 'fullMoon' : 'moon', score: isFull ? 64 : 32 }];
}

/** Always returns one candidate, which describes the sky itself. */
function listSkyCandidates({ night, darkness: { kind, darkWindow } }, remaining) {
  if (kind === 'midnightSun' || kind === 'twilight') return [{ kind, score: 0 }];
  const [remainingWindow] = darkWindow ? intersectIntervals([darkWindow], [remaining]) : [];
  if (remainingWindow) {
    const score = 26 + (1.5 * computeDurationDays(remainingWindow)) / DAYS_PER_HOUR;
    return [{ kind: 'darkSky', score, interval: darkWindow }];
  }
  const dawnStartJdUt = findDarkIntervals(night, ASTRONOMICAL_TWILIGHT_ALTITUDE_DEG).at(-1).endJdUt;
  return [{ kind: remaining.startJdUt < dawnStartJdUt ? 'moonlit' : 'nightEnding', score: 0 }];
}

const CANDIDATE_SOURCES = [
  listSolarEclipseCandidates,
  listLunarEclipseCandidates,
  listShowerCandidates,
  listPairingCandidates,
  listPlanetCandidates,
  listMoonCandidates,
  listSkyCandidates,
];

/** Returns the best candidate of the rest of the night. It has a `view` if it can be opened. */
export function selectHeadline(summary, nowJdUt) {
  const { night } = summary;
  const remaining = { startJdUt: clampTime(night, nowJdUt), endJdUt: night.endJdUt };
  return CANDIDATE_SOURCES.flatMap((listCandidates) => listCandidates(summary, remaining, nowJdUt))
    .filter(Boolean)
    .sort((a, b) => b.score - a.score)[0];
}
