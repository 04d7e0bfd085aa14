// CommonJS, because scripts/server/generateReference.js loads it without a bundler.
const { Illumination, Observer, SearchRiseSet } = require('astronomy-engine');

/** The response of GET /ephemeris, computed with Astronomy Engine instead of Skyfield. */
function computeReferenceEphemeris(body, date) {
  const bodyName = body[0].toUpperCase() + body.slice(1);
  const [riseISO, setISO] = [+1, -1].map((direction) => {
    const event = SearchRiseSet(bodyName, new Observer(0, 0, 0), direction, new Date(date), 1);
    return event?.date.toISOString() ?? null;
  });
  return { riseISO, setISO, mag: Illumination(bodyName, new Date(`${date}T12:00:00Z`)).mag };
}

module.exports = { computeReferenceEphemeris };
