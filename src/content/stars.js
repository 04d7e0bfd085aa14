import columns from './generated/stars.json';

// Star objects are created on first use, so a caller that needs a few does not pay for all 8,874.
const starsByIndex = [];
let indexByHip = null;
let allStars = null;

function getStarAtIndex(index) {
  starsByIndex[index] ??= {
    hip: columns.hip[index],
    raJ2000: columns.raJ2000[index],
    decJ2000: columns.decJ2000[index],
    pmRa: columns.pmRa[index],
    pmDec: columns.pmDec[index],
    parallaxMas: columns.parallaxMas[index],
    radialVelocityKmS: columns.radialVelocityKmS[index],
    mag: columns.mag[index],
    bv: columns.bv[index],
    name: columns.name[index] || null,
    bayer: columns.bayer[index] || null,
    flamsteed: columns.flamsteed[index] || null,
    constellationId: columns.constellationId[index],
  };
  return starsByIndex[index];
}

/**
 * Returns the star with Hipparcos number `hip`, or undefined. Its position is in degrees at epoch
 * and equinox J2000; `pmRa` (which includes cos δ) and `pmDec` are in mas/yr. A `parallaxMas` or
 * `radialVelocityKmS` of 0 means unknown.
 */
export function getStar(hip) {
  if (!indexByHip) {
    indexByHip = new Map();
    columns.hip.forEach((rowHip, index) => indexByHip.set(rowHip, index));
  }
  return indexByHip.has(hip) ? getStarAtIndex(indexByHip.get(hip)) : undefined;
}

/** Returns every star to magnitude 6.5, brightest first. */
export function getStars() {
  allStars ??= columns.hip.map((hip, index) => getStarAtIndex(index));
  return allStars;
}

/** Returns the stars to `magnitudeLimit`, brightest first, without creating the fainter ones. */
export function getBrightStars(magnitudeLimit) {
  const stars = [];
  while (columns.mag[stars.length] <= magnitudeLimit) stars.push(getStarAtIndex(stars.length));
  return stars;
}

/** Returns the stars that have a proper name, brightest first. */
export function getNamedStars() {
  const stars = [];
  columns.name.forEach((name, index) => {
    if (name) stars.push(getStarAtIndex(index));
  });
  return stars;
}
