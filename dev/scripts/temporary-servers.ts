import { randomBytes } from 'node:crypto';
import { resolve } from 'node:path';

import { findFreePort, REPOSITORY_DIRECTORY } from './processes';
import { Servers } from './servers';

/** Runs `operation` against servers with a new database and free ports, then deletes their data. */
export async function withTemporaryServers(
  env: Record<string, string>,
  operation: (servers: Servers) => Promise<void>,
): Promise<void> {
  const name = `temporary_${randomBytes(5).toString('hex')}`;
  const [apiPort, inboxPort, mailPort] = await Promise.all([findFreePort(), findFreePort(), findFreePort()]);
  const logPath = resolve(REPOSITORY_DIRECTORY, '.runtime', name, 'servers.log');
  const servers = new Servers({ name, apiPort, inboxPort, mailPort, env, logPath });
  try {
    await servers.start();
    await operation(servers);
  } finally {
    await servers.stop();
    await servers.runCommand('delete');
  }
}
