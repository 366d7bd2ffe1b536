import { execFile, spawn } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { startFakeProviderServer } from '../fakes/fakeProviderServer';
import { waitUntil } from './waitUntil';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const START_TIMEOUT_MS = 60_000;

type Variables = Record<string, string | undefined>;

export interface ServerProcess {
  pid: number | undefined;
  /** Resolves with null when a signal ended the process. */
  exitCode: Promise<number | null>;
  /** Returns what the process has written to stdout and stderr. */
  getOutput(): string;
  /** Sends `signal`, and returns `exitCode`. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export interface ProductionServer extends ServerProcess {
  url: string;
}

/** Writes `server/dist`. Two builds must not run at the same time. */
export async function buildProductionServer(): Promise<void> {
  await promisify(execFile)('npm', ['run', 'server:build'], { cwd: ROOT_DIRECTORY });
}

/** Runs a built entry point with `variables` as its whole environment. */
export function spawnEntryPoint(name: 'main' | 'migrate', variables: Variables): ServerProcess {
  const child = spawn(process.execPath, [`server/dist/${name}.js`], {
    cwd: ROOT_DIRECTORY,
    env: { ...variables, NODE_ENV: 'production' },
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const exitCode = new Promise<number | null>((resolve) => child.on('close', resolve));
  return {
    pid: child.pid,
    exitCode,
    getOutput: () => output,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Returns undefined when the process exits before it listens. */
async function waitForPort({ exitCode, getOutput }: ServerProcess): Promise<string | undefined> {
  let hasExited = false;
  void exitCode.then(() => (hasExited = true));
  return waitUntil(() => {
    const port = getOutput().match(/"port":(\d+)/)?.[1];
    if (port === undefined && !hasExited) throw new Error('The server has not logged its port');
    return port;
  }, START_TIMEOUT_MS);
}

/**
 * Spawns the built server on a free port, with valid values for the variables that `variables`
 * omits. Both providers default to a loopback server that answers 503.
 */
export async function spawnProductionServer(variables: Variables): Promise<ServerProcess> {
  const provider = await startFakeProviderServer();
  const serverProcess = spawnEntryPoint('main', {
    PORT: '0',
    MAIL_FROM: 'Dueback <dueback@example.com>',
    AUTH_SECRET: 'test-secret-with-at-least-32-characters',
    COOPS_BASE_URL: provider.url,
    NWS_BASE_URL: provider.url,
    ...variables,
  });
  void serverProcess.exitCode.then(() => provider.close());
  return serverProcess;
}

/** Spawns the built server, and waits until it listens. */
export async function startProductionServer(
  variables: Variables & { DATABASE_URL: string; SMTP_URL: string },
): Promise<ProductionServer> {
  const serverProcess = await spawnProductionServer(variables);
  const port = await waitForPort(serverProcess).catch(() => undefined);
  if (port === undefined) {
    await serverProcess.stop('SIGKILL');
    throw new Error(`The server did not start. Its output: ${serverProcess.getOutput()}`);
  }
  return { ...serverProcess, url: `http://127.0.0.1:${port}` };
}
