// The largest terms of ELP/MPP02 (Chapront and Francou 2003), with the polynomials that
// scripts/ephemeris refits to JPL DE441.
import { ARCSEC_TO_RAD, RAD_TO_DEG, normalizeDegrees } from './angles';
import { computeJulianCenturies } from './calendar';
import moonSeries from './generated/moonSeries.json';
import { computePlaneAxes, convertPlaneToVector } from './orbitalPlane';
import { AU_KM } from './physicalConstants';
import { evaluatePolynomial } from './polynomials';
import { addScaledVector, computeCrossProduct } from './vectors';

const { cos, sin } = Math;
const { polynomials } = moonSeries;
const FULL_TURN_RAD = 2 * Math.PI;

function evaluateAngleRad(coefficients, centuries) {
  return evaluatePolynomial(coefficients, centuries) % FULL_TURN_RAD;
}

function computeArguments(centuries) {
  const factor = evaluatePolynomial(polynomials.eccentricityFactor, centuries);
  return {
    centuries,
    elongation: evaluateAngleRad(polynomials.elongation, centuries),
    solarAnomaly: evaluateAngleRad(polynomials.solarAnomaly, centuries),
    lunarAnomaly: evaluateAngleRad(polynomials.lunarAnomaly, centuries),
    latitudeArgument: evaluateAngleRad(polynomials.latitudeArgument, centuries),
    // A term in n·l′ scales with the |n|th power of Earth's eccentricity. The index is n + 2.
    eccentricityFactors: [factor * factor, factor, 1, factor, factor * factor],
  };
}

/** A solar term is [amplitude, phase, multipliers of D, l′, l and F]; the largest is first. */
function sumSolarTerms(terms, lunarArguments, termCount) {
  const { elongation, solarAnomaly, lunarAnomaly, latitudeArgument, eccentricityFactors } =
    lunarArguments;
  let sum = 0;
  for (let index = 0; index < termCount; index += 1) {
    const term = terms[index];
    const angleRad =
      term[1] +
      term[2] * elongation +
      term[3] * solarAnomaly +
      term[4] * lunarAnomaly +
      term[5] * latitudeArgument;
    sum += term[0] * eccentricityFactors[term[3] + 2] * sin(angleRad);
  }
  return sum;
}

function sumLeadingTerms({ solarTerms }, lunarArguments) {
  return sumSolarTerms(solarTerms, lunarArguments, 2);
}

/** The other terms, due to the planets and Earth's figure, are [amplitude, phase polynomial]. */
function sumAllTerms({ solarTerms, otherTerms }, lunarArguments) {
  let sum = sumSolarTerms(solarTerms, lunarArguments, solarTerms.length);
  for (let index = 0; index < otherTerms.length; index += 1) {
    const term = otherTerms[index];
    sum += term[0] * sin(evaluatePolynomial(term[1], lunarArguments.centuries));
  }
  return sum;
}

function evaluateTheory(jdTt, sumTerms) {
  const centuries = computeJulianCenturies(jdTt);
  const lunarArguments = computeArguments(centuries);
  const longitudeRad =
    evaluateAngleRad(polynomials.meanLongitude, centuries) +
    sumTerms(moonSeries.longitude, lunarArguments) * ARCSEC_TO_RAD;
  const latitudeRad = sumTerms(moonSeries.latitude, lunarArguments) * ARCSEC_TO_RAD;
  const distanceAu = sumTerms(moonSeries.distance, lunarArguments) / AU_KM;

  const eclipticAxes = computePlaneAxes(
    evaluatePolynomial(polynomials.eclipticQ, centuries),
    evaluatePolynomial(polynomials.eclipticP, centuries),
  );
  const radiusAu = distanceAu * cos(latitudeRad);
  return addScaledVector(
    convertPlaneToVector(eclipticAxes, radiusAu * cos(longitudeRad), radiusAu * sin(longitudeRad)),
    computeCrossProduct(eclipticAxes.xAxis, eclipticAxes.yAxis),
    distanceAu * sin(latitudeRad),
  );
}

/** Returns the Moon's apparent geocentric position in au, in the J2000 equatorial frame. */
export function computeMoonPosition(jdTt) {
  return evaluateTheory(jdTt, sumAllTerms);
}

/** Returns the same position to about 1°, at a fraction of the cost. */
export function estimateMoonPosition(jdTt) {
  return evaluateTheory(jdTt, sumLeadingTerms);
}

function evaluateLongitudeDeg(coefficients, jdTt) {
  const longitudeRad = evaluatePolynomial(coefficients, computeJulianCenturies(jdTt));
  return normalizeDegrees(longitudeRad * RAD_TO_DEG);
}

/** Returns the longitude of the Moon's mean ascending node in degrees, from the equinox of date. */
export function computeLunarNodeLongitude(jdTt) {
  return evaluateLongitudeDeg(polynomials.nodeLongitudeOfDate, jdTt);
}

/** Returns the Moon's mean longitude in degrees, from the equinox of date. */
export function computeLunarMeanLongitude(jdTt) {
  return normalizeDegrees(
    computeLunarNodeLongitude(jdTt) + evaluateLongitudeDeg(polynomials.latitudeArgument, jdTt),
  );
}

/** Returns the Sun's mean longitude in degrees, from the equinox of date. */
export function computeSolarMeanLongitude(jdTt) {
  return evaluateLongitudeDeg(polynomials.sunLongitudeOfDate, jdTt);
}
