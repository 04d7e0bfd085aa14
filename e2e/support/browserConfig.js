const path = require('node:path');
const which = require('which');

const PREVIEW_PORT = 8090;
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath() {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!chromiumPath) {
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  }
  return chromiumPath;
}

/** Playwright `use` options for a phone-sized page in the system's Chromium. */
const browserOptions = {
  baseURL: process.env.THUBAN_APP_URL ?? PREVIEW_URL,
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  launchOptions: { executablePath: findChromiumPath(), args: ['--disable-lcd-text'] },
};

/** Builds and serves the dev entry, unless THUBAN_APP_URL names a server that is running. */
const previewServers = process.env.THUBAN_APP_URL
  ? []
  : [
      {
        command: `npm run build:preview && npx sirv dev/dist --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
        cwd: path.resolve(__dirname, '../..'),
        url: PREVIEW_URL,
        timeout: 600_000,
      },
    ];

module.exports = { browserOptions, previewServers };
