import {
  BODY_NAMES,
  DEG_TO_RAD,
  PLANET_NAMES,
  RAD_TO_DEG,
  applyRefraction,
  computeBodyStates,
  computeJulianYears,
  computeSkyMatrix,
  computeStarDirection,
  createAstronomicalTime,
  scaleVector,
  transformVector,
  transposeMatrix,
} from '../astronomy';
import { computeLunarEclipse, computeSolarObscuration } from '../astronomy/eclipses';
import { computeRamp } from '../astronomy/interpolation';
import { computeMeanAxes } from '../astronomy/precession';
import { computeCatalogDirection, getSkyObject } from '../content/skyObjects';
import { computeSupernovaMagnitude, getSupernovae } from '../content/supernovae';
import { computeLighting } from './lighting';

// Uranus and Neptune are drawn no fainter than this, so that a search for them finds something.
const FAINTEST_PLANET_MAGNITUDE = 5.9;
// The limiting magnitude is that of the whole sky, which is brighter within 10° of the Sun.
const GLARE_ELONGATION_RANGE_DEG = [10, 5];
const GLARE_LOSS_MAG = 3;

/** Converts an airless ENU unit vector to the direction in which it is seen and drawn. */
function refractDirection(direction) {
  const cosAltitude = Math.sqrt(direction[0] * direction[0] + direction[1] * direction[1]);
  if (cosAltitude === 0) return direction;
  const apparentRad =
    applyRefraction(Math.atan2(direction[2], cosAltitude) * RAD_TO_DEG) * DEG_TO_RAD;
  const horizontalScale = Math.cos(apparentRad) / cosAltitude;
  return [direction[0] * horizontalScale, direction[1] * horizontalScale, Math.sin(apparentRad)];
}

/** Returns the point sources that the star catalogue lacks: planets and active supernovae. */
function listPointSources(bodies, time, skyMatrix, glareLossMag) {
  const pointSources = PLANET_NAMES.map((id) => ({
    id,
    direction: bodies[id].apparentDirection,
    magnitude: Math.min(
      bodies[id].magnitude +
        glareLossMag * computeRamp(bodies[id].elongationDeg, ...GLARE_ELONGATION_RANGE_DEG),
      FAINTEST_PLANET_MAGNITUDE,
    ),
  }));
  for (const supernova of getSupernovae()) {
    const magnitude = computeSupernovaMagnitude(supernova, time.jdUt);
    if (magnitude === null) continue;
    const direction = convertCatalogToApparent(
      { skyMatrix },
      computeStarDirection(supernova, time.jdTt),
    );
    pointSources.push({ id: `supernova:${supernova.id}`, direction, magnitude });
  }
  return pointSources.sort((first, second) => first.magnitude - second.magnitude);
}

/** Computes everything in a frame that depends on time and place but not on the camera. */
export function computeSkyState(jdUt, place, hasDaylight, orbitCache) {
  const time = createAstronomicalTime(jdUt);
  const skyMatrix = computeSkyMatrix(time, place);
  const bodies = computeBodyStates(time, place, BODY_NAMES, orbitCache);
  for (const name of BODY_NAMES) {
    bodies[name].apparentDirection = refractDirection(bodies[name].direction);
  }
  const { sun, moon } = bodies;
  const solarObscuration = computeSolarObscuration(sun, moon);
  const glareLossMag = hasDaylight ? GLARE_LOSS_MAG * (1 - solarObscuration) : 0;
  const lunarEclipse = computeLunarEclipse(sun, moon);
  const { equatorPole, eclipticPole, equinox } = computeMeanAxes(time.jdTt);
  return {
    time,
    elapsedYears: computeJulianYears(time.jdTt),
    skyMatrix,
    inverseSkyMatrix: transposeMatrix(skyMatrix),
    equatorPole: transformVector(skyMatrix, equatorPole),
    eclipticPole: transformVector(skyMatrix, eclipticPole),
    equinox: transformVector(skyMatrix, equinox),
    bodies,
    pointSources: listPointSources(bodies, time, skyMatrix, glareLossMag),
    solarObscuration,
    lunarEclipse,
    lighting: computeLighting({ sun, moon, solarObscuration, lunarEclipse, hasDaylight }),
  };
}

/** Converts a J2000 unit vector to the ENU direction in which it is drawn. */
export function convertCatalogToApparent(sky, catalogDirection) {
  return refractDirection(transformVector(sky.skyMatrix, catalogDirection));
}

/** Returns the ENU direction in which the sky object `objectId` is drawn. */
export function getApparentDirection(sky, objectId) {
  const object = getSkyObject(objectId);
  if (object.kind === 'pole') {
    return refractDirection(scaleVector(sky.equatorPole, object.record.sign));
  }
  return (
    sky.bodies[objectId]?.apparentDirection ??
    convertCatalogToApparent(sky, computeCatalogDirection(object, sky.time.jdTt))
  );
}
