const path = require('node:path');

const API_PORT = 8091;
const { THUBAN_API_URL, THUBAN_APP_URL } = process.env;

/** Beside a running app no server is started: msw handlers replace it unless THUBAN_API_URL is set. */
const apiUrl = THUBAN_APP_URL ? THUBAN_API_URL : `http://127.0.0.1:${API_PORT}`;

const apiServers = THUBAN_APP_URL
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
