import { magneticField } from 'magvar';

const NANOTESLA_PER_MICROTESLA = 1000;

/**
 * Returns the World Magnetic Model's { declinationDeg, dipDeg, strengthMicrotesla } at `place`.
 * Declination is positive east of true north, and dip is positive downward.
 */
export function computeGeomagneticField(place, unixMs) {
  const field = magneticField(place.lat, place.lon, place.elevationM / 1000, new Date(unixMs));
  return {
    declinationDeg: field.declination,
    dipDeg: field.inclination,
    strengthMicrotesla: field.f / NANOTESLA_PER_MICROTESLA,
  };
}
