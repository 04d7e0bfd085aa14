const { feature } = require('topojson-client');
const topojson = require('topojson-simplify');
const landTopology = require('world-atlas/land-110m.json');

// Areas in steradians. The globes of the lessons are under 120 points across, and the map under 400.
const GLOBE_DETAIL = { minVertexAreaSr: 0.0007, minRingAreaSr: 0.002 };
const MAP_DETAIL = { minVertexAreaSr: 0.00012, minRingAreaSr: 0.0008 };

/** Returns the land of Natural Earth 1:110m as clockwise rings of [lon, lat], without lakes. */
function buildCoastlines({ minVertexAreaSr, minRingAreaSr }) {
  const weighted = topojson.presimplify(landTopology, topojson.sphericalTriangleArea);
  const simplified = topojson.simplify(weighted, minVertexAreaSr);
  const [land] = feature(simplified, simplified.objects.land).features;
  return land.geometry.coordinates
    .map(([outerRing]) => outerRing)
    .filter((ring) => topojson.sphericalRingArea(ring, false) > minRingAreaSr)
    .filter((ring) => ring.length > 3)
    .map((ring) => ring.slice(1).map((point) => point.map((value) => Number(value.toFixed(1)))));
}

module.exports = { GLOBE_DETAIL, MAP_DETAIL, buildCoastlines };
