// Starts the dev API and Expo. Expo owns the terminal, so its QR code and keys work.
// Usage: npm run dev [-- expo start options]
const { spawn } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const VENV_BIN_DIRECTORY = path.join(SERVER_DIRECTORY, '.venv/bin');
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.txt';

function startApi() {
  if (!fs.existsSync(path.join(VENV_BIN_DIRECTORY, 'uvicorn'))) {
    console.warn(`API not started: its packages are missing. Run: ${INSTALL_COMMAND}`);
    return null;
  }
  // A phone on the same network connects to this computer's LAN address.
  return spawn(path.join(VENV_BIN_DIRECTORY, 'python'), ['-m', 'dev', '--host', '0.0.0.0'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

function startExpo(extraArguments) {
  const expoArguments = [
    require.resolve('expo/bin/cli'),
    'start',
    'dev',
    '--go',
    ...extraArguments,
  ];
  return spawn(process.execPath, expoArguments, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
}

const apiProcess = startApi();
const expoProcess = startExpo(process.argv.slice(2));

// Expo reads Ctrl-C as a key and exits, so its exit is what stops the API.
expoProcess.on('exit', (exitCode) => {
  apiProcess?.kill();
  process.exitCode = exitCode ?? 0;
});
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => expoProcess.kill(signal));
}
