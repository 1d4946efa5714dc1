import { execFileSync } from 'node:child_process';

import type { Servers } from '../../dev/scripts/servers';

function getDatabaseUrl(servers: Servers) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://postgres@localhost:5432/postgres');
  url.pathname = `/nawe_${servers.options.name}`;
  return url.href.replace(/^postgresql\+\w+/, 'postgresql');
}

/** Returns the instance's database as SQL, in which binary columns are hexadecimal. */
export function dumpDatabase(servers: Servers) {
  return execFileSync('pg_dump', ['--data-only', getDatabaseUrl(servers)], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

export function executeSql(servers: Servers, sql: string) {
  execFileSync('psql', ['--quiet', '--command', sql, getDatabaseUrl(servers)]);
}
