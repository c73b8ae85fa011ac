// Starts the server's dev entry, then Expo. Expo gets the terminal, so its QR code and keys work.
const { spawn } = require('node:child_process');
const { existsSync } = require('node:fs');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');
const { API_PORT } = require('./apiPort');

const EXPO_PORT = '8081';
const POLL_INTERVAL_MS = 250;
const serverDirectory = path.resolve(__dirname, '../server');

/** Ties the lifetime of the child process to that of this process, in both directions. */
function spawnNode(args, options) {
  const child = spawn(process.execPath, args, options);
  child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => child.kill());
}

function isServerReady() {
  return fetch(`http://localhost:${API_PORT}/readyz`).then(
    (response) => response.ok,
    () => false,
  );
}

async function startDevelopment() {
  if (!existsSync(path.join(serverDirectory, 'node_modules'))) {
    console.error('server/node_modules is missing. Run `npm ci --prefix server` first.');
    process.exit(1);
  }
  process.on('SIGINT', () => process.exit(0));
  process.on('SIGTERM', () => process.exit(0));

  spawnNode(['--import', 'tsx', 'dev/main.ts'], {
    cwd: serverDirectory,
    env: { ...process.env, PORT: API_PORT },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  while (!(await isServerReady())) {
    await sleep(POLL_INTERVAL_MS);
  }

  console.log(
    `\nOpen the app: scan the QR code with Expo Go, or visit http://localhost:${EXPO_PORT}\n`,
  );
  spawnNode([require.resolve('expo/bin/cli'), 'start', '--port', EXPO_PORT], {
    cwd: __dirname,
    stdio: 'inherit',
  });
}

startDevelopment();
