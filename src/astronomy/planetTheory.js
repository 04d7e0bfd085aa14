// Evaluates the orbital element series that scripts/ephemeris fits. The loops are indexed and
// allocate little because Hermes interprets them on every frame of playback.
import planetSeries from './generated/planetSeries.json';
import { computePlaneAxes, convertPlaneToVector } from './orbitalPlane';

const { cos, sin, sqrt } = Math;
const { startJd, endJd, unit, planets } = planetSeries;

const MAX_CHEBYSHEV_DEGREE = 40;
const KEPLER_TOLERANCE_RAD = 1e-9;
const MAX_KEPLER_ITERATION_COUNT = 8;

/**
 * Returns the normalized time and the Chebyshev polynomials that all series share at `jdTt`.
 * Outside the fitted interval the amplitudes keep their end values, so the orbits stay elliptic.
 */
export function computeSeriesBasis(jdTt) {
  const normalizedTime = (2 * jdTt - startJd - endJd) / (endJd - startJd);
  const x = Math.min(1, Math.max(-1, normalizedTime));
  const polynomials = [1, x];
  for (let degree = 2; degree <= MAX_CHEBYSHEV_DEGREE; degree += 1) {
    polynomials[degree] = 2 * x * polynomials[degree - 1] - polynomials[degree - 2];
  }
  return { normalizedTime, polynomials };
}

/** Sums terms of the form [frequency, real 0, imaginary 0, real 1, …] to [real, imaginary]. */
function sumSeries(terms, { normalizedTime, polynomials }) {
  let real = 0;
  let imaginary = 0;
  for (let termIndex = terms.length - 1; termIndex >= 0; termIndex -= 1) {
    const term = terms[termIndex];
    let amplitudeReal = term[1];
    let amplitudeImaginary = term[2];
    for (let index = term.length - 2; index > 1; index -= 2) {
      const polynomial = polynomials[index >> 1];
      amplitudeReal += term[index] * polynomial;
      amplitudeImaginary += term[index + 1] * polynomial;
    }
    const angleRad = term[0] * normalizedTime;
    const cosine = cos(angleRad);
    const sine = sin(angleRad);
    real += amplitudeReal * cosine - amplitudeImaginary * sine;
    imaginary += amplitudeReal * sine + amplitudeImaginary * cosine;
  }
  return [real * unit, imaginary * unit];
}

/** Solves λ = F − k·sin F + h·cos F for the eccentric longitude F by Newton's method. */
function solveKeplerEquation(meanLongitudeRad, k, h) {
  let longitudeRad = meanLongitudeRad;
  for (let iteration = 0; iteration < MAX_KEPLER_ITERATION_COUNT; iteration += 1) {
    const cosine = cos(longitudeRad);
    const sine = sin(longitudeRad);
    const stepRad =
      (meanLongitudeRad - longitudeRad + k * sine - h * cosine) / (1 - k * cosine - h * sine);
    longitudeRad += stepRad;
    // Convergence is quadratic, so the remaining error is below the square of the step.
    if (stepRad * stepRad < KEPLER_TOLERANCE_RAD) {
      break;
    }
  }
  return longitudeRad;
}

/**
 * Returns { position, velocity } in au and au/day, in the J2000 equatorial frame. `planet` may be
 * 'earth', the Earth–Moon barycentre. The origin is the Sun for Mercury to Jupiter, and beyond
 * that the barycentre of the Sun and the giant planets inside the orbit (Jacobi coordinates).
 */
export function computeOrbitState(planet, basis) {
  const series = planets[planet];
  const semiMajorAxisAu = sumSeries(series.semiMajorAxis, basis)[0];
  const eccentricity = sumSeries(series.eccentricity, basis);
  const inclination = sumSeries(series.inclination, basis);
  const meanLongitudeRad =
    series.linearLongitude[0] +
    series.linearLongitude[1] * basis.normalizedTime +
    sumSeries(series.meanLongitude, basis)[0];

  // Equinoctial elements to Cartesian coordinates, in the notation of Broucke and Cefola (1972).
  const k = eccentricity[0];
  const h = eccentricity[1];
  const eccentricLongitudeRad = solveKeplerEquation(meanLongitudeRad, k, h);
  const cosF = cos(eccentricLongitudeRad);
  const sinF = sin(eccentricLongitudeRad);
  const beta = 1 / (1 + sqrt(1 - k * k - h * h));
  const eSinE = k * sinF - h * cosF;
  const eCosE = k * cosF + h * sinF;
  const meanMotionRadPerDay = (2 * series.linearLongitude[1]) / (endJd - startJd);
  const speedAuPerDay = (meanMotionRadPerDay * semiMajorAxisAu) / (1 - eCosE);
  const axes = computePlaneAxes(inclination[0], inclination[1]);

  return {
    position: convertPlaneToVector(
      axes,
      semiMajorAxisAu * (cosF - k + h * beta * eSinE),
      semiMajorAxisAu * (sinF - h - k * beta * eSinE),
    ),
    velocity: convertPlaneToVector(
      axes,
      speedAuPerDay * (h * beta * eCosE - sinF),
      speedAuPerDay * (cosF - k * beta * eCosE),
    ),
  };
}

/** Returns the giant planet's share of the barycentre about which the next planet orbits. */
export function getMassFraction(planet) {
  return planets[planet].massFraction;
}
