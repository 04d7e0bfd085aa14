const { defineConfig } = require('@playwright/test');

const { apiServers } = require('./e2e/support/apiConfig');
const { browserOptions, previewServers } = require('./e2e/support/browserConfig');

module.exports = defineConfig({
  testDir: 'e2e',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  // Chromium draws the sky in software here, and one page already occupies several cores.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: { ...browserOptions, actionTimeout: 45_000, contextOptions: { reducedMotion: 'reduce' } },
  webServer: [...apiServers, ...previewServers],
});
