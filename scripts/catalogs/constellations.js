const { readCelestialData } = require('./files');
const { findEntryNear, parseGeoJsonPosition } = require('./positions');

// Wide enough that a vertex on a faint companion resolves to its primary.
const VERTEX_MATCH_RADIUS_ARCSEC = 40;

// IAU spellings, and meanings where the source repeats the Latin, names an asterism or misleads.
const OVERRIDES = {
  And: { meaning: 'Chained Princess' },
  Aqr: { meaning: 'Water Bearer' },
  Cae: { meaning: 'Chisel' },
  Cap: { meaning: 'Sea Goat' },
  Cas: { meaning: 'Queen' },
  Cep: { meaning: 'King' },
  Cha: { meaning: 'Chameleon' },
  Cir: { meaning: 'Drawing Compass' },
  Com: { meaning: 'Hair of Berenice' },
  CrA: { name: 'Corona Australis', genitive: 'Coronae Australis' },
  Cru: { genitive: 'Crucis', meaning: 'Southern Cross' },
  Dor: { meaning: 'Dolphinfish' },
  Equ: { meaning: 'Little Horse' },
  Eri: { meaning: 'River' },
  Her: { meaning: 'Hero' },
  Hya: { meaning: 'Water Snake' },
  Hyi: { meaning: 'Little Water Snake' },
  Lib: { meaning: 'Scales' },
  Men: { meaning: 'Table Mountain' },
  Nor: { meaning: 'Set Square' },
  Oph: { meaning: 'Serpent Bearer' },
  Ori: { meaning: 'Hunter' },
  Peg: { meaning: 'Winged Horse' },
  Per: { meaning: 'Champion' },
  Pic: { meaning: 'Painter’s Easel' },
  Pup: { meaning: 'Stern' },
  Ret: { meaning: 'Reticle' },
  Ser: { name: 'Serpens', genitive: 'Serpentis' },
  UMa: { meaning: 'Great Bear' },
  UMi: { meaning: 'Little Bear' },
};

function findVertexHip(stars, coordinates) {
  const star = findEntryNear(stars, parseGeoJsonPosition(coordinates), VERTEX_MATCH_RADIUS_ARCSEC);
  if (!star) throw new Error(`No star matches the line vertex at coordinates [${coordinates}]`);
  return star.hip;
}

function buildSegments(polylines, stars) {
  const segments = polylines
    .map((polyline) => polyline.map((coordinates) => findVertexHip(stars, coordinates)))
    .flatMap((hips) => hips.slice(1).map((hip, index) => [hips[index], hip]));
  return [...new Map(segments.map((pair) => [[...pair].sort().join(), pair])).values()];
}

/** Returns the 88 constellations. `stars` is sorted brightest first. */
function buildConstellations(stars) {
  const lineFeatures = readCelestialData('constellations.lines.json').features;
  const { features } = readCelestialData('constellations.json');
  return (
    features
      // Serpens has two features, Caput and Cauda.
      .filter(({ id }, index) => features[index - 1]?.id !== id)
      .map(({ id, properties, geometry }) => ({
        id,
        name: properties.name.replace(/\s/g, ' '),
        genitive: properties.gen.replace(/\s/g, ' '),
        meaning: properties.en.replace(/\s/g, ' '),
        ...OVERRIDES[id],
        rank: Number(properties.rank),
        ...parseGeoJsonPosition(geometry.coordinates),
        segments: buildSegments(
          lineFeatures
            .filter((line) => line.id === id)
            .flatMap((line) => line.geometry.coordinates),
          stars,
        ),
      }))
  );
}

module.exports = { buildConstellations };
