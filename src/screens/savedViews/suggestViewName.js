import {
  computeSeparationDeg,
  computeSkyMatrix,
  convertHorizontalToVector,
  transformVector,
  transposeMatrix,
} from '../../astronomy';
import { CIVIL_TWILIGHT_ALTITUDE_DEG } from '../../astronomy/night/night';
import { getConstellations } from '../../content/constellations';
import { computeFigureCenter, getSkyObject } from '../../content/skyObjects';
import { i18n } from '../../localization/i18n';
import { findNameError } from '../../utils/recordName';
import { computeViewSky } from './viewSky';

const t = i18n.getFixedT(null, 'userData', 'views.suggestions');

const LOW_SUN_ALTITUDE_DEG = 5;
// A portrait screen is about half as wide as its vertical field of view.
const SUBJECT_RADIUS_RATIO = 0.25;
// A prominent constellation is preferred to one of the next rank that is this much nearer.
const RANK_PENALTY_DEG = 7;

function findCentralConstellation(centerDirection, time, place) {
  const center = transformVector(transposeMatrix(computeSkyMatrix(time, place)), centerDirection);
  const constellations = getConstellations();
  const scores = constellations.map(
    ({ lines, rank }) =>
      computeSeparationDeg(center, computeFigureCenter(lines, time.jdTt)) + rank * RANK_PENALTY_DEG,
  );
  return constellations[scores.indexOf(Math.min(...scores))];
}

function formatSubject(view) {
  const { time, sun, sunAltitudeDeg, visibleBodies } = computeViewSky(view);
  const centerDirection = convertHorizontalToVector(view.azDeg, view.altDeg);
  const centralBody = visibleBodies.find(
    ({ direction }) =>
      computeSeparationDeg(direction, centerDirection) < SUBJECT_RADIUS_RATIO * view.fovDeg,
  );
  const objectId = view.selectedObjectId ?? centralBody?.id;
  const isDark = sunAltitudeDeg < CIVIL_TWILIGHT_ALTITUDE_DEG;
  const isSunLow = !isDark && sunAltitudeDeg < LOW_SUN_ALTITUDE_DEG;

  if (isSunLow && (objectId ?? 'sun') === 'sun')
    return t(sun.azimuthDeg < 180 ? 'sunrise' : 'sunset');
  if (objectId) return getSkyObject(objectId).name;
  return isDark ? findCentralConstellation(centerDirection, time, view.place).name : t('day');
}

/** Returns a valid name such as "Orion, Giza"; the place is left out if it does not fit. */
export function suggestViewName(view) {
  const subject = formatSubject(view);
  const name = `${subject}, ${view.place.name}`;
  return findNameError(name) ? subject : name;
}
