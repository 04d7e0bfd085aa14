// Reference circles. Each has fixed vertices in its own frame, so time changes only a matrix.
import { Matrix3 } from 'three';
import {
  addScaledVector,
  computeDotProduct,
  convertEquatorialToVector,
  computeCrossProduct,
  removeRefraction,
  scaleVector,
} from '../../astronomy';
import { createFrameMatrix } from '../../astronomy/precession';
import { ANNOTATION_COLORS } from '../colors';
import { createLineBatch, packSegments } from '../meshes/lineBatch';

function listAngles(startDeg, endDeg, stepDeg) {
  return Array.from(
    { length: (endDeg - startDeg) / stepDeg },
    (_, index) => startDeg + index * stepDeg,
  );
}

function createSegment(...coordinatePairs) {
  return coordinatePairs.map((pair) => ({ position: convertEquatorialToVector(...pair) }));
}

function listParallelSegments(latitudeDeg, stepDeg, dashFraction = 1) {
  return listAngles(0, 360, stepDeg).map((longitudeDeg) =>
    createSegment(
      [longitudeDeg, latitudeDeg],
      [longitudeDeg + stepDeg * dashFraction, latitudeDeg],
    ),
  );
}

function listMeridianSegments(longitudeDeg) {
  const limitDeg = longitudeDeg % 90 === 0 ? 90 : 75;
  return listAngles(-limitDeg, limitDeg, 5).map((latitudeDeg) =>
    createSegment([longitudeDeg, latitudeDeg], [longitudeDeg, latitudeDeg + 5]),
  );
}

/** `computeAxes(sky)` returns the frame's x, y and z axes in ENU, as nine numbers. */
function createReferenceLayer(uniforms, { isShown, opacity, listSegments, computeAxes, ...style }) {
  const skyMatrix = { value: new Matrix3() };
  const lines = createLineBatch({ uniforms: { ...uniforms, skyMatrix }, ...style });
  let hasSegments = false;

  function update({ inputs, sky }) {
    const isVisible = isShown(inputs.layers);
    if (isVisible) {
      if (!hasSegments) lines.setSegments(packSegments(listSegments()));
      hasSegments = true;
      skyMatrix.value.fromArray(computeAxes(sky));
    }
    lines.setOpacity(isVisible ? opacity : 0);
  }

  return { object: lines.object, update };
}

/** The equatorial grid of date, every 15°. */
export function createGridLayer({ uniforms }) {
  return createReferenceLayer(uniforms, {
    isShown: (layers) => layers.grid,
    color: ANNOTATION_COLORS.reference,
    widthPt: 0.7,
    opacity: 0.22,
    listSegments: () => [
      ...listAngles(-75, 90, 15).flatMap((latitudeDeg) => listParallelSegments(latitudeDeg, 3)),
      ...listAngles(0, 360, 15).flatMap(listMeridianSegments),
    ],
    computeAxes: ({ equinox, equatorPole }) => createFrameMatrix(equinox, equatorPole),
  });
}

export function createEclipticLayer({ uniforms }) {
  return createReferenceLayer(uniforms, {
    isShown: (layers) => layers.ecliptic,
    color: ANNOTATION_COLORS.planet,
    widthPt: 1,
    opacity: 0.55,
    listSegments: () => listParallelSegments(0, 1.5, 0.6),
    computeAxes: ({ equinox, eclipticPole }) => createFrameMatrix(equinox, eclipticPole),
  });
}

/** Marks the horizon while the ground is hidden. */
export function createHorizonLineLayer({ uniforms }) {
  return createReferenceLayer(uniforms, {
    isShown: (layers) => !layers.ground,
    color: ANNOTATION_COLORS.compass,
    widthPt: 1,
    opacity: 0.4,
    listSegments: () => listParallelSegments(removeRefraction(0), 10),
    computeAxes: () => createFrameMatrix([1, 0, 0], [0, 0, 1]),
  });
}

/** The Sun's diurnal circle: the 45° parallel, scaled along each axis to the Sun's declination. */
export function createSunPathLayer({ uniforms }) {
  return createReferenceLayer(uniforms, {
    isShown: (layers) => layers.sunPath,
    color: ANNOTATION_COLORS.sun,
    widthPt: 1.3,
    opacity: 0.75,
    listSegments: () => listParallelSegments(45, 1),
    computeAxes({ bodies: { sun }, equatorPole }) {
      const sinDeclination = computeDotProduct(sun.direction, equatorPole);
      const xAxis = addScaledVector(sun.direction, equatorPole, -sinDeclination);
      return xAxis.concat(
        computeCrossProduct(equatorPole, xAxis),
        scaleVector(equatorPole, sinDeclination),
      );
    },
  });
}
