import { resolve } from 'node:path';

import { REPOSITORY_DIRECTORY, runProcess } from './processes';

export const EXPO_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' };
export const EXPO_CLI_PATH = resolve(REPOSITORY_DIRECTORY, 'node_modules/expo/bin/cli');
const VITE_CLI_PATH = resolve(REPOSITORY_DIRECTORY, 'node_modules/vite/bin/vite.js');

export function buildWebPages(outputDirectory: string): Promise<void> {
  const args = [VITE_CLI_PATH, 'build', '--outDir', outputDirectory, '--emptyOutDir', '--logLevel', 'error'];
  return runProcess(process.execPath, args, { env: process.env, cwd: resolve(REPOSITORY_DIRECTORY, 'web') });
}

export function buildPreview(outputDirectory: string): Promise<void> {
  return runProcess(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', '--output-dir', outputDirectory],
    {
      env: { ...process.env, ...EXPO_ENVIRONMENT },
      cwd: resolve(REPOSITORY_DIRECTORY, 'dev'),
    },
  );
}
