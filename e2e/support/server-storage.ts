import { execFileSync } from 'node:child_process';

import type { Servers } from '../../dev/scripts/servers';

/** Returns the instance's database as SQL, in which binary columns are hexadecimal. */
export function dumpDatabase(servers: Servers) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://postgres@localhost:5432/postgres');
  url.pathname = `/nawe_${servers.options.name}`;
  return execFileSync('pg_dump', ['--data-only', url.href.replace(/^postgresql\+\w+/, 'postgresql')], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}
