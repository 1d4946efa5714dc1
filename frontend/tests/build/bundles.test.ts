import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../dist');
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';

const readOutput = (path: string) => readFileSync(resolve(OUTPUT_DIRECTORY, path));

describe.each(['android', 'ios'])('%s bundle', (platform) => {
  const bundlePath: string = JSON.parse(readOutput('metadata.json').toString()).fileMetadata[platform].bundle;
  const sources: string[] = JSON.parse(readOutput(`${bundlePath}.map`).toString()).sources;
  const projectSources = sources.filter((source) => !source.includes('node_modules/'));

  it('is Hermes bytecode', () => {
    expect(readOutput(bundlePath).subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC_HEX);
  });

  it('is at most 7.5 MB', () => {
    expect(readOutput(bundlePath).length).toBeLessThanOrEqual(7_500_000);
  });

  it('holds the device adapters', () => {
    expect(projectSources).toContainEqual(expect.stringContaining('src/device/platform/index.ts'));
  });

  it('holds nothing from dev/, e2e/ or tests/', () => {
    expect(projectSources.filter((source) => /(^|\/)(dev|e2e|tests)\//.test(source))).toEqual([]);
  });

  it("holds neither the preview's libraries nor the whole icon set", () => {
    expect(
      sources.filter((source) => /react-native-web\/|idb-keyval\/|icons\/index\.mjs/.test(source)),
    ).toEqual([]);
  });
});
