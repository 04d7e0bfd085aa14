const { defineConfig } = require('@playwright/test');

const { browserOptions, previewServers } = require('../../e2e/support/browserConfig');

// The insets are those of an Android phone with gesture navigation, and of a 6.7-inch iPhone.
const SMALL_DEVICE = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 24 } };
const LARGE_DEVICE = { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } };

function createProject(name, { viewport, insets = {}, isRed = false, fontScale = 1 }) {
  return { name, use: { viewport }, metadata: { insets, isRed, fontScale } };
}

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
    createProject('phone', { viewport: browserOptions.viewport }),
    createProject('small', SMALL_DEVICE),
    createProject('large', LARGE_DEVICE),
    createProject('small-red', { ...SMALL_DEVICE, isRed: true }),
    createProject('large-red', { ...LARGE_DEVICE, isRed: true }),
    createProject('small-130', { ...SMALL_DEVICE, fontScale: 1.3 }),
  ],
  webServer: previewServers,
});
