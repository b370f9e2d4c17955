import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const STARTUP_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 100;

export type ServerProcess = { url: string; stop(): Promise<void> };

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the server's dev entry on a free port, with a database of its own that it drops when stopped. */
export async function startServerProcess(): Promise<ServerProcess> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn('.venv/bin/python', ['-m', 'dev.main', '--port', String(port), '--temporary-database'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', process.env.SHOW_SERVER_LOG ? 'inherit' : 'ignore', 'inherit'],
  });
  await once(child, 'spawn');
  const exit = once(child, 'exit');

  async function stopServer(): Promise<void> {
    child.kill('SIGTERM');
    await exit;
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stopServer();
      throw new Error(`The server did not answer on port=${port}, exitCode=${child.exitCode}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { url, stop: stopServer };
}
