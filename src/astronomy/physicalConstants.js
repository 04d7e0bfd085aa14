export const AU_KM = 149597870.7;
export const LIGHT_SPEED_AU_PER_DAY = 173.1446326846693;
export const EARTH_MOON_MASS_RATIO = 81.30056;

// WGS 84.
export const EARTH_RADIUS_KM = 6378.137;
export const EARTH_ECCENTRICITY_SQUARED = 0.00669437999;

/** The mean inclination of the Moon's orbit to the ecliptic. */
export const LUNAR_INCLINATION_DEG = 5.145;

export const BODY_RADII_KM = {
  sun: 695700,
  moon: 1737.4,
  mercury: 2440.5,
  venus: 6051.8,
  mars: 3396.2,
  jupiter: 71492,
  saturn: 60268,
  uranus: 25559,
  neptune: 24764,
};
