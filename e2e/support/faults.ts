import type { Page } from '@playwright/test';

/** Leaves each request to `url` without a response. */
export async function stallRequests(page: Page, url: RegExp) {
  await page.route(url, () => undefined);
}

/** Answers each request to `url` with an API error, without sending it to the server. */
export async function failRequests(page: Page, url: RegExp, status: number, code: string) {
  await page.route(url, (route) =>
    route.fulfill({ status, json: { code }, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}

type FileFault = 'stalled-read' | 'failed-read' | 'failed-write' | 'failed-delete';

/** Applies `fault` to the file stand-in until the app restarts. */
export async function injectFileFault(page: Page, fault: FileFault) {
  await page.evaluate((name) => {
    const throwError = () => {
      throw new Error(`Injected fault=${name}`);
    };
    if (name === 'failed-write') IDBObjectStore.prototype.put = throwError;
    else if (name === 'failed-delete') IDBObjectStore.prototype.delete = throwError;
    else
      Blob.prototype.arrayBuffer = name === 'failed-read' ? throwError : () => new Promise(() => undefined);
  }, fault);
}

/** Makes each read of the file stand-in return a changed last byte, until the app restarts. */
export async function corruptFileReads(page: Page) {
  await page.evaluate(() => {
    Blob.prototype.arrayBuffer = async function () {
      const bytes = new Uint8Array(await new Response(this).arrayBuffer());
      return bytes.map((byte, index) => (index === bytes.length - 1 ? byte ^ 1 : byte)).buffer;
    };
  });
}

/** Makes the stand-ins fail to open another app, such as the dialler, until the app restarts. */
export async function failExternalApps(page: Page) {
  await page.evaluate(() => {
    window.nawePreview.recordEvent = (kind) => {
      throw new Error(`No app handles kind=${kind}`);
    };
  });
}
