import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { preview } from 'vite';

import { buildPreview, buildWebPages } from '../../dev/scripts/builds';
import { findFreePort } from '../../dev/scripts/processes';

async function servePreview(outputDirectory: string) {
  await buildPreview(outputDirectory);
  const port = await findFreePort();
  process.env.PREVIEW_URL = `http://localhost:${port}`;
  return preview({ configFile: false, build: { outDir: outputDirectory }, preview: { port } });
}

/** Builds the web pages and, unless PREVIEW_URL names a running one, the app preview. */
export default async function buildAndServePages() {
  const buildDirectory = mkdtempSync(join(tmpdir(), 'nawe-e2e-'));
  process.env.WEB_DIRECTORY = join(buildDirectory, 'web');
  await buildWebPages(process.env.WEB_DIRECTORY);
  const previewServer = process.env.PREVIEW_URL
    ? undefined
    : await servePreview(join(buildDirectory, 'preview'));
  return async () => {
    await previewServer?.close();
    rmSync(buildDirectory, { recursive: true });
  };
}
