import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

export interface PreviewServer {
  url: string;
  stop(): void;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Uses the server at `PREVIEW_URL`, or starts a development server on a free port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: () => {} };

  const port = await findFreePort();
  const expoPath = require.resolve('expo/bin/cli');
  const child = spawn(process.execPath, [expoPath, 'start', 'dev', '--offline', '-p', `${port}`], {
    cwd: PROJECT_DIRECTORY,
    // CI turns off file watching; the headless mode skips the download of React Native DevTools.
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
  const stop = (): void => void child.kill();
  process.once('exit', stop);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  const url = `http://localhost:${port}`;
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!output.includes(url)) {
    if (child.exitCode !== null || Date.now() > deadlineMs) {
      stop();
      throw new Error(`The preview server did not start on port ${port}:\n${output}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { url, stop };
}
