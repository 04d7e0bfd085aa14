const path = require('node:path');

const API_PORT = 8091;

/** Null when THUBAN_APP_URL names a running app: msw handlers then replace the server. */
const apiUrl = process.env.THUBAN_APP_URL ? null : `http://127.0.0.1:${API_PORT}`;

const apiServers = apiUrl
  ? [
      {
        command: `.venv/bin/python -m dev --port ${API_PORT}`,
        cwd: path.resolve(__dirname, '../../server'),
        url: `${apiUrl}/health`,
        timeout: 120_000,
      },
    ]
  : [];

module.exports = { apiServers, apiUrl };
