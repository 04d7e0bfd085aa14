// A track is a function from jdUt to an object's airless ENU position over one or two days. It
// costs a few microseconds a call, so searches run on tracks and not on the full theory.
import { createAstronomicalTime } from './deltaT';
import {
  SIDEREAL_RATE_DEG_PER_DAY,
  computeHorizonMatrix,
  computeSiderealTime,
} from './earthRotation';
import { computeEarthOrientation, computeObserverOffset } from './observerFrame';
import { createSolarSystem } from './solarSystem';
import { computeStarPosition } from './stars';
import {
  addScaledVector,
  convertEquatorialToVector,
  subtractVectors,
  transformVector,
} from './vectors';

// These counts keep the interpolation error under 15″ over two days.
const MOON_SAMPLE_COUNT = 5;
const PLANET_SAMPLE_COUNT = 3;

/** Returns Newton's forward-difference polynomial through `vectors`, a function of the index. */
function createInterpolator(vectors) {
  const differences = [...vectors];
  const maxOrder = differences.length - 1;
  for (let order = 1; order <= maxOrder; order += 1) {
    for (let index = maxOrder; index >= order; index -= 1) {
      differences[index] = subtractVectors(differences[index], differences[index - 1]);
    }
  }
  return (fractionalIndex) => {
    let vector = differences[maxOrder];
    for (let order = maxOrder - 1; order >= 0; order -= 1) {
      vector = addScaledVector(differences[order], vector, (fractionalIndex - order) / (order + 1));
    }
    return vector;
  };
}

/** Returns a function that rotates an equatorial vector of date to ENU at a nearby `jdUt`. */
function createHorizonRotation(epochJdUt, siderealTimeDeg, observer) {
  return (vector, jdUt) => {
    const angleDeg = siderealTimeDeg + SIDEREAL_RATE_DEG_PER_DAY * (jdUt - epochJdUt);
    return transformVector(computeHorizonMatrix(angleDeg, observer), vector);
  };
}

/** Returns { [body]: track } with topocentric positions in au, for an interval of up to two days. */
export function createBodyTracks(bodies, { startJdUt, endJdUt }, observer) {
  const middleJdUt = (startJdUt + endJdUt) / 2;
  const orientation = computeEarthOrientation(createAstronomicalTime(middleJdUt));
  const rotateToHorizon = createHorizonRotation(middleJdUt, orientation.siderealTimeDeg, observer);
  const observerOffset = computeObserverOffset(observer);
  const sampleCount = bodies.includes('moon') ? MOON_SAMPLE_COUNT : PLANET_SAMPLE_COUNT;
  const stepDays = (endJdUt - startJdUt) / (sampleCount - 1);
  const solarSystems = Array.from({ length: sampleCount }, (_, index) =>
    createSolarSystem(createAstronomicalTime(startJdUt + index * stepDays).jdTt),
  );

  function createTrack(body) {
    const interpolate = createInterpolator(
      solarSystems.map(({ computeApparentPosition }) =>
        transformVector(orientation.equatorMatrix, computeApparentPosition(body)),
      ),
    );
    return (jdUt) => {
      const position = interpolate((jdUt - startJdUt) / stepDays);
      return subtractVectors(rotateToHorizon(position, jdUt), observerOffset);
    };
  }

  return Object.fromEntries(bodies.map((body) => [body, createTrack(body)]));
}

/** Returns a track of unit vectors, valid for several days around `epochJdUt`. */
export function createStarTrack(star, epochJdUt, observer) {
  const time = createAstronomicalTime(epochJdUt);
  const { raDeg, decDeg } = computeStarPosition(star, time.jdTt);
  const direction = convertEquatorialToVector(raDeg, decDeg);
  const rotateToHorizon = createHorizonRotation(epochJdUt, computeSiderealTime(time), observer);
  return (jdUt) => rotateToHorizon(direction, jdUt);
}
