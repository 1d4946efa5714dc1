/** `npm run dev`. With --phone, Metro serves the production entry point to a development build. */
import type { ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';

import { buildWebPages, EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './builds';
import { REPOSITORY_DIRECTORY, startProcess, stopProcess, waitForUrl } from './processes';
import { Servers } from './servers';

const API_PORT = 8000;
const METRO_PORT = 8081;
const isPhone = process.argv.includes('--phone');

function findLocalNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (address === undefined) throw new Error('This computer has no network address that a phone can reach.');
  return address;
}

function startMetro(): ChildProcess {
  const args = [EXPO_CLI_PATH, 'start', `--port=${METRO_PORT}`, isPhone ? '--dev-client' : '--web'];
  const env = isPhone
    ? { EXPO_PUBLIC_API_URL: `http://${findLocalNetworkAddress()}:${API_PORT}` }
    : { ...EXPO_ENVIRONMENT, BROWSER: 'none' };
  return startProcess(process.execPath, args, {
    cwd: resolve(REPOSITORY_DIRECTORY, isPhone ? 'frontend' : 'dev'),
    env: { ...env, ...process.env },
  });
}

async function printAddresses(servers: Servers): Promise<void> {
  const response = await fetch(`${servers.inboxUrl}/staff-logins`);
  const logins = (await response.json()) as { username: string; password: string }[];
  console.log(`
  ${isPhone ? 'Metro      ' : 'App preview'}  http://localhost:${METRO_PORT}
  Console      ${servers.apiUrl}/console
  Inbox        ${servers.inboxUrl}

  App sign-in: any South African mobile number, such as 082 555 0147. The code arrives in the inbox.
  Console sign-in (the inbox shows each current 6-digit code):
${logins.map(({ username, password }) => `    ${username} / ${password}`).join('\n')}
`);
}

let servers: Servers | undefined;
let metro: ChildProcess | undefined;

async function stopAndExit(exitCode: number): Promise<never> {
  await Promise.all([servers?.stop(), metro && stopProcess(metro)]);
  process.exit(exitCode);
}

process.once('SIGINT', () => stopAndExit(0));
process.once('SIGTERM', () => stopAndExit(0));
try {
  const apiHost = isPhone ? '0.0.0.0' : '127.0.0.1';
  servers = new Servers({ name: 'dev', apiHost, apiPort: API_PORT, inboxPort: 8025, mailPort: 1025 });
  await buildWebPages(resolve(REPOSITORY_DIRECTORY, 'web/dist'));
  await servers.start();
  metro = startMetro();
  await waitForUrl(`http://localhost:${METRO_PORT}/status`, metro);
  await printAddresses(servers);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  await stopAndExit(1);
}
