// Detects events between daily samples of the geocentric positions, then finds each one's local
// circumstances. An event is { kind, jdUt, objectIds, view } and the fields of its kind.
import {
  BODY_NAMES,
  computeEclipticPositions,
  computeSeparationDeg,
  convertEquatorialToVector,
  createAstronomicalTime,
  normalizeSignedDegrees,
} from '../../../astronomy';
import { containsTime } from '../../../astronomy/night/intervals';
import { getPairingLimit, listPairs } from '../../../astronomy/night/pairings';
import { NAKED_EYE_PLANETS } from '../../../astronomy/night/planets';
import { SEASON_LONGITUDES_DEG } from '../../../content/skyMoments';
import {
  createEclipseEvent,
  createPairingEvent,
  createPlanetEvent,
  createSeasonEvent,
  createShowerEvent,
} from './eventCircumstances';
import { computePeakLongitude, findShowerPeak, listObservableShowers } from './showers';

export const UPCOMING_DAY_COUNT = 30;

const INNER_PLANETS = ['mercury', 'venus'];
const OUTER_PLANETS = ['mars', 'jupiter', 'saturn', 'uranus', 'neptune'];
const BODY_PAIRS = listPairs(['moon', ...NAKED_EYE_PLANETS]);
const ECLIPSE_PHASES_DEG = { solarEclipse: 0, lunarEclipse: 180 };
// No eclipse occurs beyond 1.6° of lunar latitude, which changes by up to 1.4° a day.
const ECLIPSE_LATITUDE_BOUND_DEG = 3;
const LUNAR_PARALLAX_DEG = 1;

function createSample(jdUt) {
  return { jdUt, ...computeEclipticPositions(BODY_NAMES, createAstronomicalTime(jdUt).jdTt) };
}

function computeSampleSeparation(sample, bodyIds) {
  const [a, b] = bodyIds.map((id) =>
    convertEquatorialToVector(sample[id].raDeg, sample[id].decDeg),
  );
  return computeSeparationDeg(a, b);
}

/** Returns the jdUt at which `computeAngleDeg(sample)` passes 0° after the middle sample, or null. */
function findAngleZero([, sample, nextSample], computeAngleDeg) {
  const [startDeg, endDeg] = [sample, nextSample].map(computeAngleDeg).map(normalizeSignedDegrees);
  const isCrossing = startDeg < 0 !== endDeg < 0 && Math.abs(startDeg - endDeg) < 180;
  return isCrossing ? sample.jdUt + startDeg / (startDeg - endDeg) : null;
}

/** Returns { jdUt, separationDeg, isMaximum } if the middle sample is an extremum, or else null. */
function findSeparationExtremum(samples, bodyIds) {
  // In uniform relative motion the squared separation is a parabola, even for a close pass.
  const [before, middle, after] = samples.map(
    (sample) => computeSampleSeparation(sample, bodyIds) ** 2,
  );
  if ((middle - before) * (after - middle) >= 0) return null;
  const offsetDays = (before - after) / (2 * (before - 2 * middle + after));
  return {
    jdUt: samples[1].jdUt + offsetDays,
    separationDeg: Math.sqrt(Math.max(0, middle - ((before - after) * offsetDays) / 4)),
    isMaximum: middle > before,
  };
}

function findPhaseTime(samples, body, phaseDeg) {
  return findAngleZero(
    samples,
    (sample) => sample[body].longitudeDeg - sample.sun.longitudeDeg - phaseDeg,
  );
}

function detectPairing(bodyIds, samples, place) {
  const extremum = findSeparationExtremum(samples, bodyIds);
  if (!extremum || extremum.isMaximum) return null;
  const isClose = extremum.separationDeg < getPairingLimit(bodyIds) + LUNAR_PARALLAX_DEG;
  return isClose ? createPairingEvent(bodyIds, extremum.jdUt, place) : null;
}

function detectElongation(planet, samples, place) {
  const extremum = findSeparationExtremum(samples, ['sun', planet]);
  if (!extremum?.isMaximum) return null;
  const offsetDeg = samples[1][planet].longitudeDeg - samples[1].sun.longitudeDeg;
  return {
    ...createPlanetEvent('elongation', planet, extremum.jdUt, place),
    separationDeg: extremum.separationDeg,
    isEvening: normalizeSignedDegrees(offsetDeg) > 0,
  };
}

function detectOpposition(planet, samples, place) {
  const jdUt = findPhaseTime(samples, planet, 180);
  return jdUt && createPlanetEvent('opposition', planet, jdUt, place);
}

function detectEclipse(kind, samples, place) {
  if (Math.abs(samples[1].moon.latitudeDeg) > ECLIPSE_LATITUDE_BOUND_DEG) return null;
  const jdUt = findPhaseTime(samples, 'moon', ECLIPSE_PHASES_DEG[kind]);
  return jdUt && createEclipseEvent(kind, jdUt, place);
}

function detectShowerPeak(shower, samples, place) {
  const longitudeDeg = computePeakLongitude(shower, samples[1].jdUt);
  const jdUt = findAngleZero(samples, ({ sun }) => sun.longitudeDeg - longitudeDeg);
  return jdUt && createShowerEvent(shower, findShowerPeak(shower, jdUt), place);
}

function detectSeason(season, samples, place) {
  const longitudeDeg = SEASON_LONGITUDES_DEG[season];
  const jdUt = findAngleZero(samples, ({ sun }) => sun.longitudeDeg - longitudeDeg);
  return jdUt && createSeasonEvent(season, jdUt, place);
}

/** Returns one function from three consecutive samples to an event or null, per possible event. */
function createDetectors(place) {
  const bindSubjects = (subjects, detectEvent) =>
    subjects.map((subject) => (samples) => detectEvent(subject, samples, place));
  return [
    ...bindSubjects(BODY_PAIRS, detectPairing),
    ...bindSubjects(INNER_PLANETS, detectElongation),
    ...bindSubjects(OUTER_PLANETS, detectOpposition),
    ...bindSubjects(Object.keys(ECLIPSE_PHASES_DEG), detectEclipse),
    ...bindSubjects(listObservableShowers(place), detectShowerPeak),
    ...bindSubjects(Object.keys(SEASON_LONGITUDES_DEG), detectSeason),
  ];
}

/**
 * Searches UPCOMING_DAY_COUNT days from the night, and the day that leads up to it. The generator
 * yields after each day and each event, so that its caller can spread the work. It returns the
 * events in time order.
 */
export function* searchUpcomingEvents({ midnightJdUt, place }) {
  const interval = { startJdUt: midnightJdUt - 1, endJdUt: midnightJdUt + UPCOMING_DAY_COUNT };
  const detectors = createDetectors(place);
  const events = [];
  // The scan has a day of margin, because a pairing is seen up to a day from its closest approach.
  let samples = [createSample(interval.startJdUt - 2), createSample(interval.startJdUt - 1)];
  while (samples.at(-1).jdUt < interval.endJdUt + 1.5) {
    samples = [...samples.slice(-2), createSample(samples.at(-1).jdUt + 1)];
    for (const detectEvent of detectors) {
      const event = detectEvent(samples);
      if (event) {
        events.push(event);
        yield;
      }
    }
    yield;
  }
  return events.filter(({ jdUt }) => containsTime(interval, jdUt)).sort((a, b) => a.jdUt - b.jdUt);
}
