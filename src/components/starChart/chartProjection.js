// Stereographic projections of the sky as seen from the ground. A point is { x, y } in layout
// points from the chart's top left corner, and `fovDeg` is the vertical field of view.
import {
  DEG_TO_RAD,
  J2000_JD,
  addVectors,
  computeCrossProduct,
  computePrecessionMatrix,
  computeSkyMatrix,
  computeStarDirection,
  convertEquatorialToVector,
  convertHorizontalToVector,
  convertVectorToEquatorial,
  multiplyMatrices,
  transformVector,
  transposeMatrix,
} from '../../astronomy';
import { computeBounds } from '../svg/geometry';

// The centre's antipode has no image; directions this close to it map to a point off any chart.
const ANTIPODE_COSINE = -0.9999;
const OFF_CHART_POINT = { x: -1e4, y: -1e4 };

/** Returns the layout points per unit of tan(angle from the centre / 2). */
function computeScale(length, fovDeg) {
  return length / 2 / Math.tan((fovDeg * DEG_TO_RAD) / 4);
}

function createViewMatrix(forward, up) {
  return [...computeCrossProduct(forward, up), ...up, ...forward];
}

/** `frameMatrix` rotates J2000 to the frame in which `viewMatrix` is given. */
function createProjection({ width, height, scale, jdTt, viewMatrix, frameMatrix }) {
  const matrix = multiplyMatrices(viewMatrix, frameMatrix);

  function projectViewVector([right, up, forward]) {
    if (forward < ANTIPODE_COSINE) return OFF_CHART_POINT;
    const factor = scale / (1 + forward);
    return { x: width / 2 + right * factor, y: height / 2 - up * factor };
  }

  const projectDirection = (direction) => projectViewVector(transformVector(matrix, direction));

  return {
    width,
    height,
    scale,
    jdTt,
    /** Rotates J2000 to [right, up, forward]. */
    matrix,
    pointsPerDegree: (scale * DEG_TO_RAD) / 2,
    /** Takes a J2000 unit vector. */
    projectDirection,
    /** Takes a unit vector in the chart's own frame: equatorial of date, or ENU. */
    projectFrameVector: (vector) => projectViewVector(transformVector(viewMatrix, vector)),
    projectStar: (star) => projectDirection(computeStarDirection(star, jdTt)),
    containsPoint: ({ x, y }) => x >= 0 && x <= width && y >= 0 && y <= height,
    /** Returns a J2000 unit vector. */
    unprojectPoint({ x, y }) {
      const right = (x - width / 2) / scale;
      const up = (height / 2 - y) / scale;
      const factor = 2 / (1 + right * right + up * up);
      return transformVector(transposeMatrix(matrix), [right * factor, up * factor, factor - 1]);
    },
  };
}

/**
 * Centres the chart on `raDeg`, `decDeg` for the equinox of `equinoxJdTt`, with north up, or turned
 * clockwise by `rotationDeg`. Stars have their positions of `jdTt`.
 */
export function createEquatorialProjection({
  width,
  height,
  raDeg,
  decDeg,
  fovDeg,
  rotationDeg = 0,
  jdTt = J2000_JD,
  equinoxJdTt = jdTt,
}) {
  const northUpMatrix = createViewMatrix(
    convertEquatorialToVector(raDeg, decDeg),
    convertEquatorialToVector(raDeg, decDeg + 90),
  );
  const [cosine, sine] = convertEquatorialToVector(rotationDeg, 0);
  const projection = createProjection({
    width,
    height,
    jdTt,
    scale: computeScale(height, fovDeg),
    viewMatrix: multiplyMatrices([cosine, sine, 0, -sine, cosine, 0, 0, 0, 1], northUpMatrix),
    frameMatrix: computePrecessionMatrix(equinoxJdTt),
  });
  return {
    ...projection,
    view: { raDeg, decDeg, fovDeg },
    projectEquatorial: (pointRaDeg, pointDecDeg) =>
      projection.projectFrameVector(convertEquatorialToVector(pointRaDeg, pointDecDeg)),
  };
}

/** Looks toward `azDeg`, `altDeg` with a level horizon. Altitudes are airless. */
export function createHorizonProjection({ width, height, time, observer, azDeg, altDeg, fovDeg }) {
  const frameMatrix = computeSkyMatrix(time, observer);
  const projection = createProjection({
    width,
    height,
    jdTt: time.jdTt,
    scale: computeScale(height, fovDeg),
    viewMatrix: createViewMatrix(
      convertHorizontalToVector(azDeg, altDeg),
      convertHorizontalToVector(azDeg, altDeg + 90),
    ),
    frameMatrix,
  });
  return {
    ...projection,
    view: { azDeg, altDeg, fovDeg },
    /** The zenith as a J2000 unit vector. */
    zenith: frameMatrix.slice(6),
    projectHorizontal: (azimuthDeg, altitudeDeg) =>
      projection.projectFrameVector(convertHorizontalToVector(azimuthDeg, altitudeDeg)),
  };
}

/**
 * Shows the whole sky in a circle `margin` inside a square of `size`. The direction of the equator
 * is at the bottom.
 */
export function createAllSkyProjection({ size, time, observer, margin = 18 }) {
  const bottomAzimuthDeg = observer.lat < 0 ? 0 : 180;
  const horizonRadius = size / 2 - margin;
  const fovDeg = (4 * Math.atan(size / 2 / horizonRadius)) / DEG_TO_RAD;
  const view = { azDeg: bottomAzimuthDeg, altDeg: 90, fovDeg };
  return {
    ...createHorizonProjection({ width: size, height: size, time, observer, ...view }),
    horizonRadius,
  };
}

/**
 * Returns the equatorial projection that keeps `stars` at least `padding` from each edge. The
 * other options are `width`, `height`, `rotationDeg` and `jdTt`.
 */
export function createFittedProjection({ stars, padding = 24, minFovDeg = 12, ...options }) {
  const { width, height, jdTt = J2000_JD } = options;
  const precessionMatrix = computePrecessionMatrix(jdTt);

  function createCenteredProjection(direction, fovDeg) {
    const center = convertVectorToEquatorial(transformVector(precessionMatrix, direction));
    return createEquatorialProjection({ ...options, ...center, fovDeg });
  }

  const centroid = stars.map((star) => computeStarDirection(star, jdTt)).reduce(addVectors);
  const initialProjection = createCenteredProjection(centroid, minFovDeg);
  const initialBounds = computeBounds(stars.map(initialProjection.projectStar));
  const center = initialProjection.unprojectPoint({
    x: (initialBounds.left + initialBounds.right) / 2,
    y: (initialBounds.top + initialBounds.bottom) / 2,
  });

  const bounds = computeBounds(stars.map(createCenteredProjection(center, minFovDeg).projectStar));
  const overflowRatio = Math.max(
    1,
    Math.max(width / 2 - bounds.left, bounds.right - width / 2) / (width / 2 - padding),
    Math.max(height / 2 - bounds.top, bounds.bottom - height / 2) / (height / 2 - padding),
  );
  const fovDeg =
    (4 * Math.atan((overflowRatio * height) / 2 / initialProjection.scale)) / DEG_TO_RAD;
  return createCenteredProjection(center, fovDeg);
}
