const { defineConfig } = require('@playwright/test');

const { browserOptions, previewServers } = require('../../e2e/support/browserConfig');

module.exports = defineConfig({
  testMatch: '*.thumbnails.js',
  outputDir: '../../test-results/thumbnails',
  reporter: 'list',
  workers: 1,
  timeout: 180_000,
  use: { ...browserOptions, deviceScaleFactor: 3 },
  webServer: previewServers,
});
