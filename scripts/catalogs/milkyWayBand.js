// Resamples the Milky Way texture along the galactic equator, for the Milky Way lesson.
const sharp = require('sharp');
const { resolveProjectPath } = require('./files');

// Longitude runs from 180° at the left edge to −180°, and latitude from 40° at the top to −40°.
const PIXELS_PER_DEGREE = 6;
const WIDTH = 360 * PIXELS_PER_DEGREE;
const HEIGHT = 80 * PIXELS_PER_DEGREE;

// The galactic x, y and z axes in the J2000 equatorial frame.
const GALACTIC_AXES = require('../../src/astronomy/galacticAxes.json');

function computeSourceOffset(column, row, { width, height, channels }) {
  const [longitudeRad, latitudeRad] = [WIDTH / 2 - column, HEIGHT / 2 - row].map(
    (pixels) => ((pixels - 0.5) * Math.PI) / 180 / PIXELS_PER_DEGREE,
  );
  const galactic = [
    Math.cos(latitudeRad) * Math.cos(longitudeRad),
    Math.cos(latitudeRad) * Math.sin(longitudeRad),
    Math.sin(latitudeRad),
  ];
  const [x, y, z] = [0, 1, 2].map((component) =>
    galactic.reduce((sum, weight, axis) => sum + weight * GALACTIC_AXES[axis][component], 0),
  );
  // Right ascension is 90° at the texture's left edge and decreases to the right.
  const u = (1.25 - Math.atan2(y, x) / (2 * Math.PI)) % 1;
  const v = Math.atan2(Math.hypot(x, y), z) / Math.PI;
  return (Math.floor(v * height) * width + Math.floor(u * width)) * channels;
}

async function writeMilkyWayBand() {
  const { data, info } = await sharp(resolveProjectPath('assets/textures/milky-way.jpg'))
    .resize(6144)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = Buffer.alloc(WIDTH * HEIGHT * 3);
  for (let index = 0; index < WIDTH * HEIGHT; index += 1) {
    const offset = computeSourceOffset(index % WIDTH, Math.floor(index / WIDTH), info);
    data.copy(pixels, 3 * index, offset, offset + 3);
  }
  await sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } })
    .linear([1.3, 1.25, 1.25], [0, 2, 14])
    .jpeg({ quality: 85 })
    .toFile(resolveProjectPath('assets/textures/milky-way-band.jpg'));
}

module.exports = { writeMilkyWayBand };
