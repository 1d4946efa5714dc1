import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync, closeSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { dirname, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const REPOSITORY_DIRECTORY = resolve(import.meta.dirname, '../..');
const STARTUP_TIMEOUT_MS = 180_000;
const SHUTDOWN_TIMEOUT_MS = 5_000;
const POLL_INTERVAL_MS = 200;

export interface ProcessOptions {
  env: NodeJS.ProcessEnv;
  cwd?: string;
  /** Without it, the output goes to this process's terminal. */
  logPath?: string;
}

export function findPython(): string {
  const options = { cwd: resolve(REPOSITORY_DIRECTORY, 'backend'), encoding: 'utf8' } as const;
  try {
    return execFileSync('poetry', ['env', 'info', '--executable'], options).trim();
  } catch (cause) {
    throw new Error('The server packages are not installed. Run: poetry -C backend install', { cause });
  }
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export function startProcess(command: string, args: string[], options: ProcessOptions): ChildProcess {
  const { env, cwd = REPOSITORY_DIRECTORY, logPath } = options;
  if (logPath === undefined) return spawn(command, args, { env, cwd, stdio: 'inherit' });
  mkdirSync(dirname(logPath), { recursive: true });
  const logFile = openSync(logPath, 'a');
  const child = spawn(command, args, { env, cwd, stdio: ['ignore', logFile, logFile] });
  closeSync(logFile);
  return child;
}

export async function runProcess(command: string, args: string[], options: ProcessOptions): Promise<void> {
  const [exitCode] = await once(startProcess(command, args, options), 'exit');
  if (exitCode !== 0) throw new Error(`"${args.join(' ')}" failed with exitCode=${exitCode}`);
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (hasExited(child)) return;
  const killTimer = setTimeout(() => child.kill('SIGKILL'), SHUTDOWN_TIMEOUT_MS);
  child.kill('SIGTERM');
  await once(child, 'exit');
  clearTimeout(killTimer);
}

export async function waitForUrl(url: string, child: ChildProcess): Promise<void> {
  const deadline = performance.now() + STARTUP_TIMEOUT_MS;
  while (performance.now() < deadline) {
    const response = await fetch(url).catch(() => undefined);
    if (hasExited(child))
      throw new Error(`The process for url=${url} exited with exitCode=${child.exitCode}`);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`url=${url} did not respond within timeoutMs=${STARTUP_TIMEOUT_MS}`);
}
