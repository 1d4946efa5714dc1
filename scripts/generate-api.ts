/** Writes backend/openapi.json and both TypeScript clients. With --check, fails if that changed a file. */
import { createClient } from '@hey-api/openapi-ts';
import { execFileSync } from 'node:child_process';
import { existsSync, globSync, readFileSync, statSync, writeFileSync } from 'node:fs';

const OPENAPI_PATH = 'backend/openapi.json';
const CLIENT_DIRECTORIES = ['frontend/src/api/generated', 'web/src/api/generated'];

function readGeneratedFiles(): string {
  return globSync([OPENAPI_PATH, ...CLIENT_DIRECTORIES.map((directory) => `${directory}/**`)])
    .filter((path) => existsSync(path) && statSync(path).isFile())
    .sort()
    .map((path) => `${path}\n${readFileSync(path, 'utf8')}`)
    .join('\n');
}

const previousFiles = readGeneratedFiles();

writeFileSync(
  OPENAPI_PATH,
  execFileSync('poetry', ['-C', 'backend', 'run', 'python', '-m', 'nawe.openapi'], { maxBuffer: 2 ** 24 }),
);
for (const path of CLIENT_DIRECTORIES) {
  await createClient({
    input: `./${OPENAPI_PATH}`,
    // A running Metro loses track of a directory that is deleted and created again.
    output: { path, clean: false },
    logs: { file: false, level: 'silent' },
    plugins: [
      { name: '@hey-api/client-axios', throwOnError: true },
      '@hey-api/typescript',
      '@hey-api/sdk',
      '@tanstack/react-query',
    ],
  });
}

if (process.argv.includes('--check') && readGeneratedFiles() !== previousFiles) {
  console.error('The generated API files were out of date and have been rewritten. Commit them.');
  process.exit(1);
}
