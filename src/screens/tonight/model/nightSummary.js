import { PLANET_NAMES } from '../../../astronomy';
import { computeDarkness, computeNightMoon } from '../../../astronomy/night/moon';
import { createNight } from '../../../astronomy/night/night';
import { computeNightBodies, listPlanetsAt } from '../../../astronomy/night/planets';
import { listActiveShowers } from './showers';

/** Returns all that Tonight shows first. It is the same at every moment of one night. */
export function computeNightSummary(nightIndex, place) {
  const night = createNight(nightIndex, place);
  const moon = computeNightMoon(night);
  const planets = computeNightBodies(PLANET_NAMES, night);
  return {
    night,
    moon,
    planets,
    darkness: computeDarkness(night, moon),
    eveningPlanets: listPlanetsAt(planets, night, night.eveningJdUt),
    dawnPlanets: listPlanetsAt(planets, night, night.dawnJdUt),
    showers: listActiveShowers(night, moon),
  };
}
