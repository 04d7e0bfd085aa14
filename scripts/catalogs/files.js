const fs = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

function resolveProjectPath(relativePath) {
  return path.join(PROJECT_DIRECTORY, relativePath);
}

/** Returns the path of a file that download-sources.sh has unpacked. */
function resolveSourcePath(relativePath) {
  return resolveProjectPath(path.join('.cache/catalogs', relativePath));
}

function readSourceLines(relativePath) {
  return fs.readFileSync(resolveSourcePath(relativePath), 'utf8').trim().split('\n');
}

function readCelestialData(fileName) {
  return JSON.parse(fs.readFileSync(resolveSourcePath(`package/data/${fileName}`), 'utf8'));
}

function writeJson(relativePath, data) {
  const outputPath = resolveProjectPath(relativePath);
  fs.mkdirSync(path.dirname(outputPath), { recursive: true });
  fs.writeFileSync(outputPath, `${JSON.stringify(data)}\n`);
}

module.exports = {
  readCelestialData,
  readSourceLines,
  resolveProjectPath,
  resolveSourcePath,
  writeJson,
};
