// Runs the server's dev entry and Expo together, and stops both when either ends. Arguments go to `expo start`.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;
const apiPort = process.env.API_PORT ?? '8000';
const children = [];
let isStopping = false;

function stopChildren() {
  if (!isStopping) {
    isStopping = true;
    children.forEach((child) => child.kill('SIGTERM'));
  }
}

function startChild(command, commandArguments, options) {
  const child = spawn(command, commandArguments, options);
  child.on('exit', (exitCode) => {
    if (!isStopping) {
      process.exitCode = exitCode ?? 1;
    }
    stopChildren();
  });
  children.push(child);
}

function isServerHealthy() {
  return fetch(`http://127.0.0.1:${apiPort}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

if (!existsSync('server/.venv/bin/python')) {
  console.error('server/.venv is missing. Create it with:');
  console.error('python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock');
  process.exit(1);
}

process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);

startChild('.venv/bin/python', ['-m', 'dev.main', '--port', apiPort, '--lan'], {
  cwd: 'server',
  stdio: ['ignore', 'inherit', 'inherit'],
});

// Expo starts second so that a server error stands alone, and so that the QR code is the last thing printed.
while (!isStopping && !(await isServerHealthy())) {
  await sleep(POLL_INTERVAL_MS);
}
if (!isStopping) {
  startChild('expo', ['start', 'dev', ...process.argv.slice(2)], {
    stdio: 'inherit',
    // With expo-dev-client installed, the QR code would lead to a web page instead of opening Expo Go.
    env: { ...process.env, EXPO_PUBLIC_DEV_API_PORT: apiPort, EXPO_NO_REDIRECT_PAGE: '1' },
  });
}
