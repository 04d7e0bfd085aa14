// Derives the flat charts' Moon face and Milky Way from the bundled textures.
const sharp = require('sharp');
const { resolveProjectPath, writeJson } = require('./files');

const DISC_SIZE = 512;
const CLOUD_LAYER_COUNT = 16;
const LATTICE_POINT_COUNT = 1500;
const GOLDEN_RATIO_FRACTION = (Math.sqrt(5) - 1) / 2;

/** Returns a bilinear sampler of the image's luminance at (u, v), both in [0, 1]. */
async function createSampler(image) {
  const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
  return (u, v) => {
    const x = u * (info.width - 1.001);
    const y = v * (info.height - 1.001);
    const [upper, lower] = [0, 1].map((rowOffset) => {
      const offset = (Math.floor(y) + rowOffset) * info.width + Math.floor(x);
      return data[offset] + (data[offset + 1] - data[offset]) * (x % 1);
    });
    return upper + (lower - upper) * (y % 1);
  };
}

function readTexture(fileName) {
  return sharp(resolveProjectPath(`assets/textures/${fileName}`));
}

/** Writes the near side in orthographic projection, north up. Corners repeat the limb. */
async function writeMoonDisc() {
  const sampleLuminance = await createSampler(readTexture('moon.jpg').resize(2048));
  const pixels = new Uint8ClampedArray(DISC_SIZE * DISC_SIZE * 3);
  for (let index = 0; index < DISC_SIZE * DISC_SIZE; index += 1) {
    const x = (2 * (index % DISC_SIZE) + 1) / DISC_SIZE - 1;
    const y = (2 * Math.floor(index / DISC_SIZE) + 1) / DISC_SIZE - 1;
    const z = Math.sqrt(Math.max(0, 1 - x * x - y * y));
    const u = 0.5 + Math.atan2(x, z) / (2 * Math.PI);
    const v = 0.5 + Math.atan2(y, Math.hypot(x, z)) / Math.PI;
    const luminance = 26 + 1.52 * sampleLuminance(u, v);
    pixels.set([luminance, luminance * 0.98 + 2, luminance * 0.9 + 14], index * 3);
  }
  await sharp(pixels, { raw: { width: DISC_SIZE, height: DISC_SIZE, channels: 3 } })
    .sharpen({ sigma: 1.2, m1: 0.6, m2: 0.6 })
    .jpeg({ quality: 85 })
    .toFile(resolveProjectPath('assets/textures/moon-disc.jpg'));
}

/**
 * Writes one layer per brightness threshold: the [raDeg, decDeg] points of a Fibonacci lattice at
 * which the Milky Way is brighter. Each layer's lattice is rotated, so that their edges differ.
 */
async function writeMilkyWayClouds() {
  const sampleLuminance = await createSampler(readTexture('milky-way.jpg').blur(7));
  const layers = Array.from({ length: CLOUD_LAYER_COUNT }, (_, layerIndex) => {
    const threshold = 14 * 1.145 ** layerIndex;
    const points = [];
    for (let index = 0; index < LATTICE_POINT_COUNT; index += 1) {
      const u = (index * GOLDEN_RATIO_FRACTION + layerIndex * Math.SQRT2) % 1;
      const v = Math.acos(1 - (2 * index + 1) / LATTICE_POINT_COUNT) / Math.PI;
      // Right ascension is 90° at the texture's left edge and decreases to the right.
      const point = [(450 - 360 * u) % 360, 90 - 180 * v].map((angle) => +angle.toFixed(1));
      if (sampleLuminance(u, v) > threshold) points.push(point);
    }
    return points;
  });
  writeJson('src/content/generated/milkyWayClouds.json', layers);
}

async function writeChartArt() {
  await writeMoonDisc();
  await writeMilkyWayClouds();
}

module.exports = { writeChartArt };
