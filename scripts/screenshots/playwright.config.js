const { defineConfig } = require('@playwright/test');

const { browserOptions, previewServers } = require('../../e2e/support/browserConfig');

const SMALL_VIEWPORT = { width: 360, height: 640 };
const LARGE_VIEWPORT = { width: 430, height: 932 };

module.exports = defineConfig({
  testMatch: '*.shots.js',
  outputDir: '../../test-results/screenshots',
  reporter: 'list',
  workers: 1,
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...browserOptions,
    actionTimeout: 45_000,
    deviceScaleFactor: 1.5,
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'phone' },
    { name: 'small', use: { viewport: SMALL_VIEWPORT } },
    { name: 'large', use: { viewport: LARGE_VIEWPORT } },
    { name: 'small-red', use: { viewport: SMALL_VIEWPORT }, metadata: { isRed: true } },
    { name: 'large-red', use: { viewport: LARGE_VIEWPORT }, metadata: { isRed: true } },
  ],
  webServer: previewServers,
});
