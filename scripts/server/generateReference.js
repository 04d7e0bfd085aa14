// Writes the expected values of the server's ephemeris tests with Astronomy Engine, which shares
// neither code nor data with Skyfield. Usage: node scripts/server/generateReference.js
const fs = require('node:fs');
const path = require('node:path');

const { computeReferenceEphemeris } = require('../../dev/referenceEphemeris');

const OUTPUT_PATH = path.resolve(__dirname, '../../server/tests/ephemeris/reference.csv');
const BODIES = 'sun moon mercury venus mars jupiter saturn uranus neptune'.split(' ');
const DATES = [
  '2000-01-01',
  '2008-09-22',
  '2016-12-31',
  '2024-06-01',
  '2027-03-20',
  '2038-01-19',
  '2050-12-31',
];
// A whole lunation contains one day without a moonrise and one without a moonset.
const LUNATION_DATES = Array.from(
  { length: 31 },
  (_, index) => `2025-01-${String(index + 1).padStart(2, '0')}`,
);

function formatRow(body, date) {
  const { riseISO, setISO, mag } = computeReferenceEphemeris(body, date);
  return [body, date, riseISO, setISO, mag.toFixed(2)].join(',');
}

const lines = [
  'body,date,rise_time,set_time,magnitude',
  ...BODIES.flatMap((body) => DATES.map((date) => formatRow(body, date))),
  ...LUNATION_DATES.map((date) => formatRow('moon', date)),
];
fs.writeFileSync(OUTPUT_PATH, `${lines.join('\n')}\n`);
