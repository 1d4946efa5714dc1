import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import type { FakeStorage } from '../fakes/platform';
import type { FakeFiles } from '../fakes/vault';

// The fixtures stand for data on users' phones. Never regenerate them.
const FIXTURES_DIRECTORY = join(__dirname, 'fixtures');

export function readFixtureJson<Value>(path: string) {
  return JSON.parse(readFileSync(join(FIXTURES_DIRECTORY, path), 'utf8')) as Value;
}

export function loadFixtureValues(storage: FakeStorage, path: string) {
  for (const [key, value] of Object.entries(readFixtureJson<Record<string, string>>(path))) {
    storage.items.set(key, value);
  }
}

export function loadFixtureVaults(files: FakeFiles, fixtureName: string) {
  const directory = join(FIXTURES_DIRECTORY, fixtureName);
  for (const entry of readdirSync(join(directory, 'vaults'), { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    const uri = `${files.documentDirectory}/${relative(directory, path)}`;
    if (entry.isFile()) files.contents.set(uri, new Uint8Array(readFileSync(path)));
  }
}
