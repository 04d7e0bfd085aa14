// Checks the output of `npm run build:bundles`: bytecode size, and no development or test module.
const fs = require('node:fs');
const path = require('node:path');

const { devDependencies } = require('../package.json');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../dist');
const MAX_BYTE_COUNT = 10_000_000;
const REQUIRED_SOURCE_PATH = '/src/App.js';
const FORBIDDEN_PATH_PREFIXES = [
  ...['dev', 'e2e', 'scripts', 'test'],
  ...Object.keys(devDependencies).map((name) => `node_modules/${name}`),
].map((directory) => `/${directory}/`);

const readJson = (filePath) => JSON.parse(fs.readFileSync(filePath, 'utf8'));

function isForbiddenSource(sourcePath) {
  return (
    sourcePath.endsWith('.test.js') ||
    FORBIDDEN_PATH_PREFIXES.some((prefix) => sourcePath.startsWith(prefix))
  );
}

function checkBundle(platform, bundlePath) {
  const byteCount = fs.statSync(bundlePath).size;
  const { sources } = readJson(`${bundlePath}.map`);
  const errors = sources.filter(isForbiddenSource).map((source) => `must not contain ${source}`);
  if (!sources.includes(REQUIRED_SOURCE_PATH)) errors.push(`must contain ${REQUIRED_SOURCE_PATH}`);
  if (byteCount >= MAX_BYTE_COUNT) errors.push(`must be under ${MAX_BYTE_COUNT} bytes`);

  console.log(`${platform} bundle: ${byteCount} bytes, ${sources.length} modules`);
  errors.forEach((error) => console.error(`${platform} bundle ${error}`));
  if (errors.length > 0) process.exitCode = 1;
}

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of ['ios', 'android']) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
}
