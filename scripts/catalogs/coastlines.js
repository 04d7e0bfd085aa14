const { feature } = require('topojson-client');
const topojson = require('topojson-simplify');
const landTopology = require('world-atlas/land-110m.json');

// Areas in steradians. The globes of the lessons are under 120 points across.
const MIN_VERTEX_AREA_SR = 0.0007;
const MIN_RING_AREA_SR = 0.002;

/** Returns the land of Natural Earth 1:110m as clockwise rings of [lon, lat], without lakes. */
function buildCoastlines() {
  const weighted = topojson.presimplify(landTopology, topojson.sphericalTriangleArea);
  const simplified = topojson.simplify(weighted, MIN_VERTEX_AREA_SR);
  const [land] = feature(simplified, simplified.objects.land).features;
  return land.geometry.coordinates
    .map(([outerRing]) => outerRing)
    .filter((ring) => topojson.sphericalRingArea(ring, false) > MIN_RING_AREA_SR)
    .filter((ring) => ring.length > 3)
    .map((ring) => ring.slice(1).map((point) => point.map((value) => Number(value.toFixed(1)))));
}

module.exports = { buildCoastlines };
