import {
  J2000_JD,
  addVectors,
  computeDotProduct,
  convertEquatorialToVector,
  convertVectorToEquatorial,
} from '../../astronomy';
import { interpolateTable } from '../../astronomy/interpolation';
import { getConstellations } from '../../content/constellations';
import { getDeepSkyObjects } from '../../content/deepSkyObjects';
import { computeFigureCenter, getSkyObject } from '../../content/skyObjects';
import { getNamedStars } from '../../content/stars';
import {
  computeDiscRadiusPt,
  computeFigureOpacity,
  computeGlareStrength,
  computeMoonOpacity,
  computeOuterRadiusPt,
  computePlanetDiscOpacity,
  computeStarMagnitudeLimit,
  isBelowSkyline,
  listVisibleDeepSkyObjects,
} from '../appearance';
import {
  convertAngleToPoints,
  isPointInView,
  projectDirection,
  unprojectPoint,
} from '../camera/projection';
import { memoizeLastCall } from '../memoizeLastCall';
import { createStarField, findRecordsInCone, getCatalogStarField } from '../starField';
import { createRectangle } from './labelLayout';
import { LABEL_STYLES } from './labelStyles';
import { getTextRun } from './textRuns';

// [field of view in degrees, faintest labelled star, faintest labelled deep-sky object or planet]
const LABEL_MAGNITUDE_LIMITS = [
  [6, 6.5, 9],
  [20, 4.2, 6],
  [40, 3, 4.5],
  [70, 2, 3.5],
  [100, 1.5, 2.4],
];
const CONSPICUOUS_STAR_MAGNITUDE = 3.6;
const STAR_SIZE_PT = 3;
// The chip of a ring's label extends beyond its text, so it needs more clearance.
const STAR_SIZE_BESIDE_CHIP_PT = 18;
const MINIMUM_LABELLED_OPACITY = 0.4;
// At full strength, the Sun's glare is as bright as a label up to this distance from the limb.
const GLARE_MARGINS_PT = { daylight: 26, darkSky: 6 };
const FAINT_CONSTELLATION_MAXIMUM_FOV_DEG = 92;

const namedStarField = createStarField(getNamedStars());
const deepSkyField = createStarField(
  [...getDeepSkyObjects()].sort((first, second) => first.mag - second.mag),
);
const constellationField = createStarField(
  getConstellations()
    .map(centerLabelAnchor)
    .sort((first, second) => first.rank - second.rank),
);

const getUserConstellationField = memoizeLastCall((figures) =>
  createStarField(
    figures.map((figure) => setLabelAnchor(figure, computeFigureCenter(figure.lines, J2000_JD))),
  ),
);

function setLabelAnchor(figure, direction) {
  const { raDeg, decDeg } = convertVectorToEquatorial(direction);
  return { ...figure, raJ2000: raDeg, decJ2000: decDeg };
}

/** The catalogue's anchors suit a chart with boundaries. Without them, a name needs its figure. */
function centerLabelAnchor(constellation) {
  const anchor = convertEquatorialToVector(constellation.raJ2000, constellation.decJ2000);
  return setLabelAnchor(
    constellation,
    addVectors(anchor, computeFigureCenter(constellation.lines, J2000_JD)),
  );
}

function findRecordsInView({ sky, view }, field, magnitudeLimit) {
  const radiusPt = Math.hypot(view.width / 2, view.height / 2 + Math.abs(view.shiftPt));
  const radiusRad = Math.atan(radiusPt / view.focalLengthPt);
  const strip = {
    normal: view.right,
    halfWidthRad: Math.atan(view.width / 2 / view.focalLengthPt),
  };
  return findRecordsInCone(field, sky, { axis: view.forward, radiusRad, magnitudeLimit, strip });
}

function computePointGapPt(magnitude) {
  return Math.max(3.5, 6.5 - 0.9 * magnitude);
}

function computeGlareRadiusPt(frame) {
  const marginPt = GLARE_MARGINS_PT[frame.inputs.layers.daylight ? 'daylight' : 'darkSky'];
  return computeDiscRadiusPt(frame, 'sun') + marginPt * computeGlareStrength(frame);
}

function addBodyCandidates(frame, addCandidate) {
  const { bodies, pointSources, lighting } = frame.sky;
  // No text is legible in the glare of the daytime Sun, and the new Moon is not drawn.
  const isLabelled = { sun: !frame.inputs.layers.daylight, moon: computeMoonOpacity(frame) > 0.5 };
  for (const id of ['sun', 'moon']) {
    if (!isLabelled[id]) continue;
    addCandidate(
      id,
      getSkyObject(id).name,
      LABEL_STYLES.body,
      bodies[id].apparentDirection,
      (id === 'sun' ? computeGlareRadiusPt(frame) : computeDiscRadiusPt(frame, id)) + 5,
    );
  }
  const magnitudeLimit = Math.min(
    lighting.limitingMagnitude,
    interpolateTable(LABEL_MAGNITUDE_LIMITS, frame.view.fovDeg, 2),
  );
  const glareCosine = Math.cos(computeGlareRadiusPt(frame) / frame.view.focalLengthPt);
  for (const { id, direction, magnitude } of pointSources) {
    if (magnitude > magnitudeLimit) break;
    if (computeDotProduct(direction, bodies.sun.apparentDirection) > glareCosine) continue;
    const discGapPt =
      computePlanetDiscOpacity(frame, id) > 0 ? computeOuterRadiusPt(frame, id) + 5 : 0;
    addCandidate(
      id,
      getSkyObject(id).name,
      LABEL_STYLES.body,
      direction,
      Math.max(computePointGapPt(magnitude), discGapPt),
    );
  }
}

function addUserConstellationCandidates(frame, addCandidate) {
  const field = getUserConstellationField(frame.inputs.userConstellations);
  for (const { record, direction } of findRecordsInView(frame, field)) {
    addCandidate(`user:${record.id}`, record.name, LABEL_STYLES.userConstellation, direction, 0);
  }
}

function addStarCandidates(frame, addCandidate) {
  const magnitudeLimit = Math.min(
    computeStarMagnitudeLimit(frame) - 0.3,
    interpolateTable(LABEL_MAGNITUDE_LIMITS, frame.view.fovDeg),
  );
  const unresolvedCosine = Math.cos(STAR_SIZE_PT / frame.view.focalLengthPt);
  const brighterDirections = [];
  for (const { record, direction } of findRecordsInView(frame, namedStarField, magnitudeLimit)) {
    // A pair that is drawn as one point takes the name of its brighter star.
    if (brighterDirections.some((other) => computeDotProduct(direction, other) > unresolvedCosine))
      continue;
    brighterDirections.push(direction);
    addCandidate(
      `star:${record.hip}`,
      record.name,
      LABEL_STYLES.star,
      direction,
      computePointGapPt(record.mag),
    );
  }
}

function addConstellationCandidates(frame, addCandidate) {
  const figureOpacity = computeFigureOpacity(frame);
  if (figureOpacity < MINIMUM_LABELLED_OPACITY) return;
  const hasFaintFigures =
    figureOpacity === 1 && frame.view.fovDeg <= FAINT_CONSTELLATION_MAXIMUM_FOV_DEG;
  const maximumRank = hasFaintFigures ? 3 : 2;
  for (const { record, direction } of findRecordsInView(frame, constellationField)) {
    if (record.rank > maximumRank) break;
    addCandidate(
      `constellation:${record.id}`,
      record.name,
      LABEL_STYLES.constellation,
      direction,
      0,
    );
  }
}

function addDeepSkyCandidates(frame, addCandidate) {
  if (frame.sky.lighting.faintLightVisibility < MINIMUM_LABELLED_OPACITY) return;
  const visibleRecords = listVisibleDeepSkyObjects(frame);
  const magnitudeLimit = interpolateTable(LABEL_MAGNITUDE_LIMITS, frame.view.fovDeg, 2);
  for (const { record, direction } of findRecordsInView(frame, deepSkyField, magnitudeLimit)) {
    if (!visibleRecords.includes(record)) continue;
    const gapPt = 3 + convertAngleToPoints(frame.view, record.minorAxisArcmin / 120);
    addCandidate(`deepSky:${record.id}`, record.name, LABEL_STYLES.deepSky, direction, gapPt);
  }
}

/** Returns the areas of the conspicuous stars that a candidate's label could cover. */
export function listStarRectangles(frame, candidate) {
  const { sky, view } = frame;
  const stars = findRecordsInCone(getCatalogStarField(), sky, {
    axis: unprojectPoint(view, candidate),
    radiusRad: (candidate.gapPt + candidate.run.width) / view.focalLengthPt,
    magnitudeLimit: Math.min(CONSPICUOUS_STAR_MAGNITUDE, computeStarMagnitudeLimit(frame)),
  });
  const sizePt =
    candidate.isHighlight && candidate.gapPt > 0 ? STAR_SIZE_BESIDE_CHIP_PT : STAR_SIZE_PT;
  return stars
    .map(({ direction }) => projectDirection(view, direction))
    .filter(Boolean)
    .map(({ x, y }) => createRectangle(x, y, sizePt, sizePt));
}

/** Returns the area of the Sun and its glare, or no rectangle if the Sun is down or behind the view. */
export function listGlareRectangles(frame) {
  const { apparentDirection } = frame.sky.bodies.sun;
  const point = projectDirection(frame.view, apparentDirection);
  if (!point || isBelowSkyline(frame, apparentDirection)) return [];
  const sizePt = 2 * computeGlareRadiusPt(frame);
  return [createRectangle(point.x, point.y, sizePt, sizePt)];
}

/** Returns the label candidates of the objects in view, highest priority first. */
export function listLabelCandidates(frame) {
  const { inputs, view } = frame;
  const candidates = [];

  function addCandidate(id, text, style, direction, gapPt) {
    const point = projectDirection(view, direction);
    if (!isPointInView(view, point) || isBelowSkyline(frame, direction)) return;
    candidates.push({
      id,
      text,
      direction,
      run: getTextRun(text, style, inputs.fontScale),
      x: point.x,
      y: point.y,
      gapPt,
      isBody: style === LABEL_STYLES.body,
      isExtended: style === LABEL_STYLES.deepSky,
    });
  }

  addBodyCandidates(frame, addCandidate);
  if (inputs.layers.userConstellations) addUserConstellationCandidates(frame, addCandidate);
  if (inputs.layers.starNames) addStarCandidates(frame, addCandidate);
  if (inputs.layers.constellationNames) addConstellationCandidates(frame, addCandidate);
  addDeepSkyCandidates(frame, addCandidate);
  return candidates;
}
