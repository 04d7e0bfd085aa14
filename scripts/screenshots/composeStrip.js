// Joins five captures of `npm run screenshots -- --project=phone` into the README's picture.
const path = require('node:path');
const sharp = require('sharp');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const SCREENSHOT_NAMES = [
  'tonight',
  'sky-milky-way',
  'story-stonehenge',
  'explore-sites-free',
  'widget-maya-2012',
];

const inputPaths = SCREENSHOT_NAMES.map((name) =>
  path.join(PROJECT_DIRECTORY, 'screenshots/phone', `${name}.png`),
);

sharp(inputPaths, { join: { across: inputPaths.length, shim: 16, background: '#23242b' } })
  .jpeg({ quality: 85, mozjpeg: true })
  .toFile(path.join(PROJECT_DIRECTORY, 'docs/screens.jpg'));
