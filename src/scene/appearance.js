// Rules for what is drawn and how large, shared by the layers, the labels and picking.
import { DEG_TO_RAD, PLANET_NAMES, RAD_TO_DEG, convertVectorToHorizontal } from '../astronomy';
import { computeRamp } from '../astronomy/interpolation';
import { FLAT_SKYLINE } from '../astronomy/skyline';
import { getDeepSkyObjects } from '../content/deepSkyObjects';
import { getSkylineAltitude } from '../content/sites';
import { isObjectPresent } from '../content/skyObjects';
import { convertAngleToPoints } from './camera/projection';
import { memoizeLastCall } from './memoizeLastCall';

// At true scale in a wide view the Moon is 4 points across, too small to show its phase.
const MINIMUM_DISC_RADIUS_PT = { sun: 10, moon: 13 };
// Between these fields of view, every planet's glare gives way to its disc.
const PLANET_DISC_FOV_RANGE_DEG = [2.8, 1.8];
const SATURN_RING_RADII = 2.27;

/** Returns the apparent angle in degrees by which an ENU direction clears the drawn skyline. */
export function computeSkylineClearanceDeg({ inputs }, direction) {
  if (!inputs.layers.ground) return Infinity;
  if (inputs.place.source !== 'site') return Math.asin(direction[2]) * RAD_TO_DEG;
  const { azimuthDeg, altitudeDeg } = convertVectorToHorizontal(direction);
  return altitudeDeg - getSkylineAltitude(inputs.place, azimuthDeg);
}

const getSkylinePeakSine = memoizeLastCall(({ skyline = FLAT_SKYLINE }) =>
  Math.sin(Math.max(...skyline.map(([, altitudeDeg]) => altitudeDeg)) * DEG_TO_RAD),
);

export function isBelowSkyline(frame, direction) {
  return (
    direction[2] < getSkylinePeakSine(frame.inputs.place) &&
    computeSkylineClearanceDeg(frame, direction) < 0
  );
}

/** Returns the opacity of a planet's disc. Its point of light has the remainder. */
export function computePlanetDiscOpacity({ sky, view }, objectId) {
  const zoomFraction = computeRamp(view.fovDeg, ...PLANET_DISC_FOV_RANGE_DEG);
  if (zoomFraction === 0 || !PLANET_NAMES.includes(objectId)) return 0;
  const trueRadiusPt = convertAngleToPoints(view, sky.bodies[objectId].angularRadiusDeg);
  return zoomFraction * computeRamp(trueRadiusPt, 0.4, 0.7);
}

/**
 * Returns the drawn radius of a body's disc. The Sun and Moon are enlarged in a wide view, but
 * never so far as to touch the skyline, so they rise and set at their true size.
 */
export function computeDiscRadiusPt(frame, bodyName) {
  const { angularRadiusDeg, apparentDirection } = frame.sky.bodies[bodyName];
  const trueRadiusPt = convertAngleToPoints(frame.view, angularRadiusDeg);
  const clearancePt = convertAngleToPoints(
    frame.view,
    computeSkylineClearanceDeg(frame, apparentDirection),
  );
  const enlargedRadiusPt = Math.min(MINIMUM_DISC_RADIUS_PT[bodyName] ?? 0, clearancePt);
  return Math.max(trueRadiusPt, enlargedRadiusPt);
}

/** Returns the drawn radius of a body's disc, or of Saturn's rings. */
export function computeOuterRadiusPt(frame, bodyName) {
  return computeDiscRadiusPt(frame, bodyName) * (bodyName === 'saturn' ? SATURN_RING_RADII : 1);
}

/** Returns the strength of the Sun's glare, from 0 to 1. It fades close up and in an eclipse. */
export function computeGlareStrength(frame) {
  const { bodies, solarObscuration } = frame.sky;
  const clearanceDeg = computeSkylineClearanceDeg(frame, bodies.sun.apparentDirection);
  const zoomFade = computeRamp(frame.view.fovDeg, -12, 25);
  return computeRamp(clearanceDeg, -0.6, 0) * zoomFade * (1 - solarObscuration);
}

/** The Moon is invisible near the Sun. In an eclipse the Sun's layer draws its silhouette. */
export function computeMoonOpacity({ sky }) {
  return computeRamp(sky.bodies.moon.elongationDeg, 3, 7);
}

/** Returns the magnitude of the faintest star that is clearly drawn. */
export function computeStarMagnitudeLimit({ inputs, sky }) {
  return Math.min(inputs.magLimit, sky.lighting.limitingMagnitude);
}

/** Returns the opacity of constellation figures and names, which fade in twilight and close up. */
export function computeFigureOpacity({ sky, view }) {
  return computeRamp(sky.lighting.limitingMagnitude, 2.4, 4.6) * computeRamp(view.fovDeg, 3, 8);
}

const listPresentDeepSkyObjects = memoizeLastCall((jdUt) =>
  getDeepSkyObjects().filter(({ id }) => isObjectPresent(`deepSky:${id}`, jdUt)),
);

export function listVisibleDeepSkyObjects({ inputs, sky }) {
  if (!inputs.layers.deepSky || sky.lighting.faintLightVisibility === 0) return [];
  return listPresentDeepSkyObjects(Math.round(inputs.jdUt));
}
