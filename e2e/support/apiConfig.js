const path = require('node:path');

const API_PORT = 8091;
const isAppRunning = Boolean(process.env.THUBAN_APP_URL);

/** No server starts beside a running app. If apiUrl is undefined, msw handlers replace it. */
const apiUrl = isAppRunning ? process.env.THUBAN_API_URL : `http://127.0.0.1:${API_PORT}`;

const apiServers = isAppRunning
  ? []
  : [
      {
        command: `.venv/bin/python -m dev --port ${API_PORT}`,
        cwd: path.resolve(__dirname, '../../server'),
        url: `${apiUrl}/health`,
        timeout: 120_000,
      },
    ];

module.exports = { apiServers, apiUrl };
