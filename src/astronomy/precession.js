// Long-term precession of Vondrák, Capitaine and Wallace (2011), valid for ±200,000 years.
import { ARCSEC_TO_RAD } from './angles';
import { computeJulianCenturies } from './calendar';
import { evaluatePolynomial } from './polynomials';
import { computeCrossProduct, computeSeparationDeg, normalizeVector } from './vectors';

const { PI, cos, sin, sqrt } = Math;

const J2000_OBLIQUITY_RAD = 84381.406 * ARCSEC_TO_RAD;
const COS_J2000_OBLIQUITY = cos(J2000_OBLIQUITY_RAD);
const SIN_J2000_OBLIQUITY = sin(J2000_OBLIQUITY_RAD);

// Each series gives two pole coordinates in arcseconds. A periodic term is
// [period in centuries, first cosine, second cosine, first sine, second sine].
const ECLIPTIC_POLE_SERIES = {
  firstPolynomial: [5851.607687, -0.1189, -0.00028913, 0.000000101],
  secondPolynomial: [-1600.8863, 1.1689818, -0.0000002, -0.000000437],
  terms: [
    [708.15, -5486.751211, -684.66156, 667.66673, -5523.863691],
    [2309, -17.127623, 2446.28388, -2354.886252, -549.74745],
    [1620, -617.517403, 399.671049, -428.152441, -310.998056],
    [492.2, 413.44294, -356.652376, 376.202861, 421.535876],
    [1183, 78.614193, -186.387003, 184.778874, -36.776172],
    [622, -180.732815, -316.80007, 335.321713, -145.278396],
    [882, -87.676083, 198.296701, -185.138669, -34.74445],
    [547, 46.140315, 101.135679, -120.97283, 22.885731],
  ],
};

const EQUATOR_POLE_SERIES = {
  firstPolynomial: [5453.282155, 0.4252841, -0.00037173, -0.000000152],
  secondPolynomial: [-73750.93035, -0.7675452, -0.00018725, 0.000000231],
  terms: [
    [256.75, -819.940624, 75004.344875, 81491.287984, 1558.515853],
    [708.15, -8444.676815, 624.033993, 787.163481, 7774.939698],
    [274.2, 2600.009459, 1251.136893, 1251.296102, -2219.534038],
    [241.45, 2755.17563, -1102.212834, -1257.950837, -2523.969396],
    [2309, -167.659835, -2660.66498, -2966.79973, 247.850422],
    [492.2, 871.855056, 699.291817, 639.744522, -846.485643],
    [396.1, 44.769698, 153.16722, 131.600209, -1393.124055],
    [288.9, -512.313065, -950.865637, -445.040117, 368.526116],
    [231.1, -819.415595, 499.754645, 584.522874, 749.045012],
    [1610, -538.071099, -145.18821, -89.756563, 444.704518],
    [620, -189.793622, 558.116553, 524.42963, 235.934465],
    [157.87, -402.922932, -23.923029, -13.549067, 374.049623],
    [220.3, 179.516345, -165.405086, -210.157124, -171.33018],
    [1200, -9.814756, 9.344131, -44.919798, -22.899655],
  ],
};

/** Returns the two coordinates of `series`, and the third component of their unit vector. */
function evaluatePoleSeries(series, jdTt) {
  const centuries = computeJulianCenturies(jdTt);
  let firstArcsec = evaluatePolynomial(series.firstPolynomial, centuries);
  let secondArcsec = evaluatePolynomial(series.secondPolynomial, centuries);
  for (let index = 0; index < series.terms.length; index += 1) {
    const term = series.terms[index];
    const angleRad = (2 * PI * centuries) / term[0];
    const cosine = cos(angleRad);
    const sine = sin(angleRad);
    firstArcsec += term[1] * cosine + term[3] * sine;
    secondArcsec += term[2] * cosine + term[4] * sine;
  }
  const first = firstArcsec * ARCSEC_TO_RAD;
  const second = secondArcsec * ARCSEC_TO_RAD;
  return [first, second, sqrt(1 - first * first - second * second)];
}

/** Rotates a vector from the J2000 ecliptic frame to the J2000 equatorial frame. */
export function convertJ2000EclipticToEquatorial(vector) {
  return [
    vector[0],
    vector[1] * COS_J2000_OBLIQUITY - vector[2] * SIN_J2000_OBLIQUITY,
    vector[1] * SIN_J2000_OBLIQUITY + vector[2] * COS_J2000_OBLIQUITY,
  ];
}

/** Returns the mean poles and the mean equinox of date, as J2000 equatorial unit vectors. */
export function computeMeanAxes(jdTt) {
  const equatorPole = evaluatePoleSeries(EQUATOR_POLE_SERIES, jdTt);
  const pqw = evaluatePoleSeries(ECLIPTIC_POLE_SERIES, jdTt);
  const eclipticPole = convertJ2000EclipticToEquatorial([pqw[0], -pqw[1], pqw[2]]);
  const equinox = normalizeVector(computeCrossProduct(equatorPole, eclipticPole));
  return { equatorPole, eclipticPole, equinox };
}

/** Returns the rotation into the frame that has these orthogonal unit vectors as axes. */
export function createFrameMatrix(xAxis, zAxis) {
  return xAxis.concat(computeCrossProduct(zAxis, xAxis), zAxis);
}

/** Returns the rotation from J2000 to the mean equator and equinox of date. Row 3 is the pole. */
export function computePrecessionMatrix(jdTt) {
  const { equinox, equatorPole } = computeMeanAxes(jdTt);
  return createFrameMatrix(equinox, equatorPole);
}

/** Returns the mean obliquity of the ecliptic in degrees. */
export function computeObliquity(jdTt) {
  const { equatorPole, eclipticPole } = computeMeanAxes(jdTt);
  return computeSeparationDeg(equatorPole, eclipticPole);
}
