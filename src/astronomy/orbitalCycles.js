// The trigonometric series of Berger (1978). Over the last 400,000 years it is within 0.006 in
// eccentricity and 0.16° in obliquity of Laskar (2004): enough for a lesson, not for the sky.
import { DEG_TO_RAD, RAD_TO_DEG, normalizeDegrees } from './angles';
import { computeSettingHourAngle } from './diurnalCircle';

const SERIES_EPOCH_YEAR = 1950;
const SOLAR_CONSTANT_W_M2 = 1361;
const ARCSEC_PER_DEGREE = 3600;

// Each term is [amplitude, rate in arcseconds per year, phase in degrees].
const ECCENTRICITY_TERMS = [
  [0.01860798, 4.207205, 28.620089],
  [0.01627522, 7.346091, 193.788772],
  [-0.0130066, 17.857263, 308.307024],
  [0.00988829, 17.220546, 320.199637],
  [-0.003367, 16.846733, 279.376984],
  [0.00333077, 5.199079, 87.195],
  [-0.002354, 18.231076, 349.129677],
  [0.00140015, 26.216758, 128.443387],
  [0.001007, 6.359169, 154.14388],
  [0.000857, 16.210016, 291.269597],
  [0.0006499, 3.065181, 114.860583],
  [0.000599, 16.583829, 332.092251],
  [0.000378, 18.49398, 296.414411],
  [-0.000337, 6.190953, 145.76991],
  [0.000276, 18.867793, 337.237063],
  [0.000182, 17.425567, 152.092288],
  [-0.000174, 6.186001, 126.839891],
  [-0.000124, 18.417441, 210.667199],
  [0.0000125, 0.667863, 72.108838],
];

// Amplitudes are in arcseconds.
const OBLIQUITY_TERMS = [
  [-2462.22, 31.60997, 251.9025],
  [-857.32, 32.620499, 280.8325],
  [-629.32, 24.172195, 128.3057],
  [-414.28, 31.98378, 292.7251],
  [-311.76, 44.828339, 15.3747],
  [308.94, 30.973251, 263.7952],
  [-162.55, 43.668243, 308.4258],
  [-116.11, 32.246689, 240.0099],
  [101.12, 30.599442, 222.9725],
  [-67.69, 42.68132, 268.781],
  [24.91, 43.836456, 316.7998],
  [22.58, 47.439438, 319.6023],
  [-21.16, 63.219955, 143.805],
  [-15.65, 64.230484, 172.7351],
  [15.39, 1.01053, 28.93],
  [14.67, 7.437771, 123.5968],
  [-11.73, 55.782181, 20.2042],
  [10.27, 0.373813, 40.8226],
];

const PRECESSION_TERMS = [
  [7391.02, 31.60997, 251.9025],
  [2555.15, 32.620499, 280.8325],
  [2022.76, 24.172195, 128.3057],
  [-1973.65, 0.636717, 348.1074],
  [1240.23, 31.98378, 292.7251],
  [953.87, 3.138886, 165.1686],
  [-931.75, 30.973251, 263.7952],
  [872.38, 44.828339, 15.3747],
  [606.35, 0.991874, 58.5749],
];

function sumSeries(terms, elapsedYears, trigonometricFunction) {
  let sum = 0;
  for (const term of terms) {
    const argumentDeg = (term[1] * elapsedYears) / ARCSEC_PER_DEGREE + term[2];
    sum += term[0] * trigonometricFunction(argumentDeg * DEG_TO_RAD);
  }
  return sum;
}

/** `perihelionLongitudeDeg` is heliocentric, from the equinox of `year`. */
export function computeOrbitalElements(year) {
  const elapsedYears = year - SERIES_EPOCH_YEAR;
  const sineSum = sumSeries(ECCENTRICITY_TERMS, elapsedYears, Math.sin);
  const cosineSum = sumSeries(ECCENTRICITY_TERMS, elapsedYears, Math.cos);
  const obliquityArcsec = sumSeries(OBLIQUITY_TERMS, elapsedYears, Math.cos);
  const precessionArcsec =
    50.439273 * elapsedYears + sumSeries(PRECESSION_TERMS, elapsedYears, Math.sin);
  return {
    eccentricity: Math.hypot(sineSum, cosineSum),
    obliquityDeg: 23.320556 + obliquityArcsec / ARCSEC_PER_DEGREE,
    perihelionLongitudeDeg: normalizeDegrees(
      Math.atan2(sineSum, cosineSum) * RAD_TO_DEG + 3.392506 + precessionArcsec / ARCSEC_PER_DEGREE,
    ),
  };
}

/** Returns the daily mean top-of-atmosphere insolation on the June solstice, in W/m². */
export function computeSolsticeInsolation(elements, latitudeDeg) {
  const { eccentricity, obliquityDeg, perihelionLongitudeDeg } = elements;
  // Earth's heliocentric longitude is 270° on the June solstice.
  const trueAnomalyRad = (270 - perihelionLongitudeDeg) * DEG_TO_RAD;
  const distanceAu = (1 - eccentricity ** 2) / (1 + eccentricity * Math.cos(trueAnomalyRad));
  const sineProduct = Math.sin(latitudeDeg * DEG_TO_RAD) * Math.sin(obliquityDeg * DEG_TO_RAD);
  const cosineProduct = Math.cos(latitudeDeg * DEG_TO_RAD) * Math.cos(obliquityDeg * DEG_TO_RAD);
  const sunsetHourAngleRad = computeSettingHourAngle(obliquityDeg, latitudeDeg, 0) * DEG_TO_RAD;
  const dailyIntegral =
    sunsetHourAngleRad * sineProduct + cosineProduct * Math.sin(sunsetHourAngleRad);
  return (SOLAR_CONSTANT_W_M2 * dailyIntegral) / (Math.PI * distanceAu ** 2);
}
