// Tonight's figures from astronomy-engine alone: the expected values of the tests, and the peer of
// the benchmark.
import * as Astronomy from 'astronomy-engine';

import {
  convertEngineTimeToJulianDay,
  createEngineObserver,
  createEngineTime,
  getEngineBody,
} from './astronomyEngine';

const PLANETS = ['mercury', 'venus', 'mars', 'jupiter', 'saturn', 'uranus', 'neptune'];
const RISE = 1;
const SET = -1;

/** Returns null where the Sun does not both set and rise. */
export function computeEngineNightSummary(nowJdUt, place) {
  const observer = createEngineObserver(place);
  const now = createEngineTime(nowJdUt);
  const sunrise = Astronomy.SearchRiseSet('Sun', observer, RISE, now, 1.1);
  const sunset = sunrise && Astronomy.SearchRiseSet('Sun', observer, SET, sunrise, -1);
  if (!sunset) return null;

  function findPassTimes(body, time) {
    return [
      Astronomy.SearchRiseSet(body, observer, RISE, time, -1),
      Astronomy.SearchRiseSet(body, observer, SET, time, 1),
    ]
      .filter(Boolean)
      .map(convertEngineTimeToJulianDay);
  }

  function describePlanet(id, time) {
    const body = getEngineBody(id);
    const { ra, dec } = Astronomy.Equator(body, time, observer, true, true);
    const { altitude: altitudeDeg, azimuth: azimuthDeg } = Astronomy.Horizon(
      time,
      observer,
      ra,
      dec,
    );
    const isListed = altitudeDeg > 5;
    const details = isListed && {
      magnitude: Astronomy.Illumination(body, time).mag,
      passTimes: findPassTimes(body, time),
    };
    return { id, altitudeDeg, azimuthDeg, isListed, ...details };
  }

  const moonTime = now.ut > sunset.ut ? now : sunset;
  const elongationRad = Astronomy.AngleFromSun('Moon', moonTime) * Astronomy.DEG2RAD;
  return {
    sunsetJdUt: convertEngineTimeToJulianDay(sunset),
    sunriseJdUt: convertEngineTimeToJulianDay(sunrise),
    moon: {
      illuminatedFraction: (1 - Math.cos(elongationRad)) / 2,
      ageDays: moonTime.ut - Astronomy.SearchMoonPhase(0, moonTime, -31).ut,
      passTimes: findPassTimes('Moon', moonTime),
    },
    eveningPlanets: PLANETS.map((id) => describePlanet(id, sunset.AddDays(1 / 24))),
    dawnPlanets: PLANETS.map((id) => describePlanet(id, sunrise.AddDays(-1 / 24))),
  };
}
