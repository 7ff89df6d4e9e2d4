/** Starts `npm run dev` for a browser script or test. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

async function findFreePort() {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Resolves to `{ url, stopServer }` once the server accepts requests. */
export async function startDevServer() {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const child = spawn('npm', ['run', 'dev', '--', '--localhost', '--port', String(port)], {
    // Its own process group, so that one signal also stops Metro's workers.
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      NODE_ENV: 'development',
      JEST_WORKER_ID: undefined,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  await new Promise((resolve, reject) => {
    child.stdout.on('data', (chunk) => String(chunk).includes(url) && resolve());
    child.on('exit', (exitCode) => reject(new Error(`npm run dev exited with code ${exitCode}`)));
  });
  return { url, stopServer: () => process.kill(-child.pid) };
}
