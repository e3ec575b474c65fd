import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/sunslate_e2e?sslmode=disable';
const POLL_INTERVAL_MS = 100;

const rootDirectory = path.join(__dirname, '../..');
const binaryPath = path.join(rootDirectory, 'build/dev-server');

export interface DevServer {
  url: string;
  stop(): Promise<void>;
}

export function buildDevServer(): void {
  execFileSync('go', ['build', '-o', binaryPath, './dev'], {
    cwd: path.join(rootDirectory, 'server'),
    stdio: 'inherit',
  });
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/healthz`).then(
    response => response.ok,
    () => false,
  );
}

/**
 * Starts the dev server on an empty database of its own, whose name ends in `serverName`.
 * Its log is build/<serverName>.log.
 */
export function startDevServer(
  serverName: string,
  environment: Record<string, string> = {},
): Promise<DevServer> {
  return spawnServer({ serverName, logName: serverName, flags: ['-reset'], environment });
}

/** Starts a second process on the database of the running server named `serverName`. */
export function startDevReplica(serverName: string): Promise<DevServer> {
  return spawnServer({ serverName, logName: `${serverName}-replica`, flags: [] });
}

interface SpawnOptions {
  serverName: string;
  logName: string;
  flags: string[];
  environment?: Record<string, string>;
}

async function spawnServer(options: SpawnOptions): Promise<DevServer> {
  const { serverName, logName, flags, environment } = options;
  const databaseUrl = new URL(process.env.E2E_DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname += `_${serverName}`;
  const port = await findFreePort();
  const logPath = path.join(rootDirectory, `build/${logName}.log`);
  const logFile = openSync(logPath, 'w');
  const serverProcess = spawn(binaryPath, flags, {
    cwd: path.join(rootDirectory, 'server'),
    env: { ...process.env, DATABASE_URL: databaseUrl.href, PORT: String(port), ...environment },
    stdio: ['ignore', logFile, logFile],
  });
  const exit = once(serverProcess, 'exit');

  const url = `http://127.0.0.1:${port}`;
  while (!(await isHealthy(url))) {
    if (serverProcess.exitCode !== null) {
      throw new Error(`The dev server exited with code ${serverProcess.exitCode}; see ${logPath}.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return {
    url,
    async stop() {
      serverProcess.kill();
      await exit;
    },
  };
}
