import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';

const FRONTEND_DIRECTORY = resolve(__dirname, '../..');
const EMBEDDING_SCRIPT_PATH = join(
  dirname(require.resolve('expo-constants/package.json')),
  'scripts/getAppConfig.js',
);
const VALID_SETTINGS = { EXPO_PUBLIC_API_URL: 'https://nawe.test', OPERATOR_CONTACT: 'Example NPC' };

const outputDirectory = mkdtempSync(join(tmpdir(), 'nawe-config-'));

/** Runs the step that embeds app.config.ts, with the arguments that Gradle and Xcode give it. */
function embedAppConfig(mode: 'development' | 'production', settings: Record<string, string>) {
  return spawnSync(
    process.execPath,
    [EMBEDDING_SCRIPT_PATH, FRONTEND_DIRECTORY, outputDirectory, 'android', 'false', mode],
    { encoding: 'utf8', env: { ...process.env, EXPO_NO_DOTENV: '1', ...VALID_SETTINGS, ...settings } },
  );
}

afterAll(() => rmSync(outputDirectory, { recursive: true }));

it.each([
  ['EXPO_PUBLIC_API_URL', ''],
  ['EXPO_PUBLIC_API_URL', 'http://nawe.test'],
  ['OPERATOR_CONTACT', ' '],
])('fails a release build with %s="%s"', (variable, value) => {
  expect(embedAppConfig('production', { [variable]: value })).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(`A release needs .*${variable}`),
  });
});

it('passes a release build with both settings', () => {
  expect(embedAppConfig('production', {}).status).toBe(0);
});

it('passes a debug build without them', () => {
  expect(embedAppConfig('development', { EXPO_PUBLIC_API_URL: '', OPERATOR_CONTACT: '' }).status).toBe(0);
});
