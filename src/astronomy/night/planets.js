import { computeBodyStates } from '../bodies';
import { createAstronomicalTime } from '../deltaT';
import { PLANET_NAMES } from '../solarSystem';
import { createNightTracks } from './night';
import {
  computeSunAltitudeLimit,
  computeView,
  findPass,
  findViewing,
  isAboveAltitudeLimit,
} from './viewing';

const OPTICAL_AIDS = { uranus: 'binoculars', neptune: 'telescope' };

export const NAKED_EYE_PLANETS = PLANET_NAMES.filter((planet) => !OPTICAL_AIDS[planet]);

/**
 * Returns { id, track, magnitude, elongationDeg, opticalAid, visibleIntervals, bestView } for each
 * of `bodies`, brightest first, which puts Uranus and Neptune last.
 */
export function computeNightBodies(bodies, night) {
  const tracks = createNightTracks(bodies, night);
  const states = computeBodyStates(createAstronomicalTime(night.midnightJdUt), night.place, bodies);
  return bodies
    .map((id) => ({
      id,
      track: tracks[id],
      magnitude: states[id].magnitude,
      elongationDeg: states[id].elongationDeg,
      opticalAid: OPTICAL_AIDS[id] ?? null,
      ...findViewing(tracks[id], night, computeSunAltitudeLimit(states[id].magnitude)),
    }))
    .sort((first, second) => first.magnitude - second.magnitude);
}

/** Returns the `planets` that are high enough at `jdUt`, each with its `view` and `pass` then. */
export function listPlanetsAt(planets, night, jdUt) {
  if (night.isMidnightSun) return [];
  return planets
    .filter(({ track }) => isAboveAltitudeLimit(track(jdUt), night.place))
    .map((planet) => ({
      ...planet,
      view: computeView(planet.track, jdUt),
      pass: findPass(planet.id, planet.track, night, jdUt),
    }));
}

/** Returns { id, jdUt } for the first naked-eye planet to come into view after `jdUt`, or null. */
export function findNextPlanet(planets, jdUt) {
  const [next = null] = planets
    .filter(({ opticalAid }) => !opticalAid)
    .flatMap(({ id, visibleIntervals }) =>
      visibleIntervals.map(({ startJdUt }) => ({ id, jdUt: startJdUt })),
    )
    .filter((appearance) => appearance.jdUt > jdUt)
    .sort((first, second) => first.jdUt - second.jdUt);
  return next;
}
