import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';

import { build, type Plugin, type Rolldown } from 'vite';

import { MESSAGES } from '../src/tracking/messages.ts';
import { ALERT_STATUSES, NO_LOCATION_MESSAGES } from '../src/tracking/status.ts';

const MAX_COMPRESSED_SIZE_BYTES = 30_000;
const SOURCE_DIRECTORY = fileURLToPath(new URL('../src/tracking/', import.meta.url));

async function bundleScriptAndStyles(): Promise<{ script: string; styles: string }> {
  const results = (await build({
    configFile: false,
    root: SOURCE_DIRECTORY,
    logLevel: 'warn',
    define: { 'process.env.NODE_ENV': JSON.stringify('production') },
    build: {
      write: false,
      // An engine without ES2015 cannot parse the script, and gets the links to the basic page.
      target: 'es2015',
      cssTarget: 'chrome49',
      lib: { entry: 'main.ts', formats: ['iife'], name: 'tracking', cssFileName: 'tracking' },
    },
  })) as Rolldown.RolldownOutput[];
  const files = results.flatMap((result) => result.output);
  return {
    script: files.map((file) => (file.type === 'chunk' ? file.code : '')).join(''),
    styles: files.map((file) => (file.type === 'asset' ? Buffer.from(file.source).toString() : '')).join(''),
  };
}

function renderBasicLinks(): string {
  return Object.entries(MESSAGES)
    .map(
      ([language, { showAlert }]) =>
        `<a class="button primary" lang="${language}" rel="nofollow" href="?language=${language}">${showAlert}</a>`,
    )
    .join('');
}

/**
 * Adds tracking.html to the build as one self-contained file, so that a slow link needs one
 * round trip, and fails the build when that file exceeds its size budget. tracking-basic.json holds
 * what the server needs to render the same alert without JavaScript.
 */
export function buildTrackingPage(): Plugin {
  return {
    name: 'tracking-page',
    apply: 'build',
    async generateBundle(): Promise<void> {
      const { script, styles } = await bundleScriptAndStyles();
      const source = readFileSync(`${SOURCE_DIRECTORY}index.html`, 'utf8')
        .replace('<!-- basic links -->', renderBasicLinks)
        .replace('/* styles */', () => styles)
        .replace('/* script */', () => script.replaceAll('</script', '<\\/script'));
      const sizeBytes = gzipSync(source).byteLength;
      if (sizeBytes > MAX_COMPRESSED_SIZE_BYTES) {
        this.error(`tracking.html has gzip sizeBytes=${sizeBytes}, limit is ${MAX_COMPRESSED_SIZE_BYTES}`);
      }
      this.emitFile({ type: 'asset', fileName: 'tracking.html', source });
      this.emitFile({
        type: 'asset',
        fileName: 'tracking-basic.json',
        source: JSON.stringify({
          styles,
          messages: MESSAGES,
          statuses: ALERT_STATUSES,
          noLocationMessages: NO_LOCATION_MESSAGES,
        }),
      });
    },
  };
}
