const { readCelestialData } = require('./files');
const { findConstellationId, parseGeoJsonPosition } = require('./positions');

const TYPE_BY_SOURCE_CODE = {
  oc: 'openCluster',
  gc: 'globularCluster',
  s: 'galaxy',
  sd: 'galaxy',
  i: 'galaxy',
  sfr: 'nebula',
  en: 'nebula',
  snr: 'supernovaRemnant',
};

// The naked-eye objects, and the remnant of the supernova of 1054. `sourceId` defaults to `id`.
const SELECTION = [
  { id: 'M45', name: 'Pleiades', aliases: ['Seven Sisters', 'Subaru', 'Matariki'] },
  { id: 'Mel25', sourceId: 'C 41', name: 'Hyades' },
  { id: 'M31', name: 'Andromeda Galaxy', positionAngleDeg: 35 },
  { id: 'M42', name: 'Orion Nebula' },
  { id: 'LMC', sourceId: 'PGC 17223', name: 'Large Magellanic Cloud' },
  { id: 'SMC', sourceId: 'NGC 292', name: 'Small Magellanic Cloud', positionAngleDeg: 45 },
  { id: 'M44', name: 'Beehive Cluster', aliases: ['Praesepe'] },
  { id: 'NGC869', sourceId: 'NGC 869', name: 'Double Cluster' },
  { id: 'NGC5139', sourceId: 'NGC 5139', name: 'Omega Centauri' },
  { id: 'NGC104', sourceId: 'NGC 104', name: '47 Tucanae' },
  { id: 'NGC3372', sourceId: 'NGC 3372', name: 'Carina Nebula', aliases: ['Eta Carinae Nebula'] },
  { id: 'NGC4755', sourceId: 'NGC 4755', name: 'Jewel Box' },
  { id: 'IC2602', sourceId: 'IC 2602', name: 'Southern Pleiades' },
  { id: 'NGC3532', sourceId: 'NGC 3532', name: 'Wishing Well Cluster' },
  { id: 'Mel111', sourceId: 'Cr 256', name: 'Coma Star Cluster' },
  { id: 'M7', name: 'Ptolemy’s Cluster' },
  { id: 'M6', name: 'Butterfly Cluster' },
  { id: 'M8', name: 'Lagoon Nebula' },
  { id: 'M41', name: 'Little Beehive' },
  { id: 'M35', name: 'Shoe-Buckle Cluster' },
  { id: 'M22', name: 'Sagittarius Cluster' },
  { id: 'M33', name: 'Triangulum Galaxy', positionAngleDeg: 23 },
  { id: 'M11', name: 'Wild Duck Cluster' },
  { id: 'M13', name: 'Hercules Cluster' },
  { id: 'M1', name: 'Crab Nebula' },
];

function buildDeepSkyObjects() {
  const features = ['messier.json', 'dsos.bright.json', 'dsos.6.json'].flatMap(
    (fileName) => readCelestialData(fileName).features,
  );
  return SELECTION.map(({ id, sourceId = id, name, aliases = [], positionAngleDeg = 0 }) => {
    const { properties, geometry } = features.find((feature) => feature.id === sourceId);
    const position = parseGeoJsonPosition(geometry.coordinates);
    const [majorAxisArcmin, minorAxisArcmin = majorAxisArcmin] = properties.dim
      .split('x')
      .map(Number);
    return {
      id,
      name,
      aliases,
      type: TYPE_BY_SOURCE_CODE[properties.type],
      mag: Number(properties.mag),
      ...position,
      majorAxisArcmin,
      minorAxisArcmin,
      positionAngleDeg,
      constellationId: findConstellationId(position),
    };
  });
}

module.exports = { buildDeepSkyObjects };
