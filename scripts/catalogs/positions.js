const { AngleBetween, Constellation, Spherical, VectorFromSphere } = require('astronomy-engine');

function roundDecimals(value, decimalCount) {
  return Number(value.toFixed(decimalCount));
}

/** Converts a GeoJSON point, whose longitude is right ascension in [-180, 180]. */
function parseGeoJsonPosition([longitudeDeg, latitudeDeg]) {
  return { raJ2000: roundDecimals((longitudeDeg + 360) % 360, 4), decJ2000: latitudeDeg };
}

function computeSeparationArcsec(first, second) {
  const [firstVector, secondVector] = [first, second].map(({ raJ2000, decJ2000 }) =>
    VectorFromSphere(new Spherical(decJ2000, raJ2000, 1), 0),
  );
  return AngleBetween(firstVector, secondVector) * 3600;
}

/** Returns the first of `entries` within `radiusArcsec` of `position`, or undefined. */
function findEntryNear(entries, position, radiusArcsec) {
  return entries.find(
    (entry) =>
      Math.abs(entry.decJ2000 - position.decJ2000) * 3600 < radiusArcsec &&
      computeSeparationArcsec(entry, position) < radiusArcsec,
  );
}

function findConstellationId({ raJ2000, decJ2000 }) {
  return Constellation(raJ2000 / 15, decJ2000).symbol;
}

module.exports = { findConstellationId, findEntryNear, parseGeoJsonPosition, roundDecimals };
