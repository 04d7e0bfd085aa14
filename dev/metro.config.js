const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// The browser preview serves Lottie's player itself instead of requesting it from a CDN.
const playerDirectory = path.dirname(require.resolve('@lottiefiles/dotlottie-web'));
fs.cpSync(
  path.join(playerDirectory, 'dotlottie-player.wasm'),
  path.join(__dirname, 'public/dotlottie-player.wasm'),
);

const config = getDefaultConfig(__dirname);
// Without this, Metro bundles ../src but misses edits to it.
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.blockList = [
  ...config.resolver.blockList,
  /[\\/](\.venv|\.mypy_cache|test-results)([\\/].*)?$/,
];

module.exports = config;
