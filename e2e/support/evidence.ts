import { expect, type Page } from '@playwright/test';

import { getVisible } from './onboarding';

export interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export interface Details {
  title?: string;
  note?: string;
}

/** Lets the print stand-in use Chromium's print engine, as Android does. */
export async function enablePdfRendering(page: Page) {
  await page.exposeFunction('renderPdf', async (html: string) => {
    const printPage = await page.context().newPage();
    await printPage.setContent(html);
    const pdf = await printPage.pdf({ preferCSSPageSize: true });
    await printPage.close();
    return pdf.toString('base64');
  });
}

/** Returns the path of the file that `action` hands to the share sheet. */
export async function downloadShare(page: Page, action: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  return download.path();
}

/** Starts on the Add evidence screen. */
export async function chooseFiles(page: Page, files: PickedFile[]) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('source-files').click(),
  ]);
  await chooser.setFiles(files);
}

export async function submitDetails(page: Page, { title = '', note = '' }: Details) {
  await page.getByTestId('evidence-title').fill(title);
  await page.getByTestId('evidence-note').fill(note);
  await page.getByTestId('details-save').click();
  await expect(page.getByTestId('details-save')).toBeHidden();
}

/** Starts on the vault list or the Add evidence screen, and ends on the screen before Add evidence. */
export async function importFiles(page: Page, files: PickedFile[], details: Details = {}) {
  if (!(await page.getByTestId('add-evidence-screen').isVisible()))
    await getVisible(page, 'add-evidence').click();
  await chooseFiles(page, files);
  await submitDetails(page, details);
}

/** Starts and ends on the vault list, as do the two functions below. */
export async function takePhoto(page: Page, details: Details) {
  await getVisible(page, 'add-evidence').click();
  await page.getByTestId('source-photo').click();
  await page.getByTestId('capture-start').click();
  await submitDetails(page, details);
}

export async function recordMedia(page: Page, type: 'video' | 'audio', details: Details) {
  await getVisible(page, 'add-evidence').click();
  await page.getByTestId(`source-${type}`).click();
  await page.getByTestId('capture-start').click();
  await expect(page.getByTestId('recording-time')).toContainText(/0:0[2-9]|0:[1-5]/);
  await page.getByTestId('capture-stop').click();
  await submitDetails(page, details);
}

export async function writeEntry(page: Page, text: string, details: Details) {
  await getVisible(page, 'add-evidence').click();
  await page.getByTestId('source-entry').click();
  await page.getByTestId('entry-text').fill(text);
  await submitDetails(page, details);
}

export async function openItem(page: Page, title: string) {
  await page.getByTestId('evidence-row').filter({ hasText: title, visible: true }).first().click();
}

export async function waitForBackup(page: Page, itemCount: number) {
  await expect(page.getByTestId('backup-synced')).toHaveCount(itemCount, { timeout: 60_000 });
}

/** Returns a JPEG that the browser can decode, whose EXIF places it at 26° S. */
export async function createGpsPhoto(page: Page): Promise<PickedFile> {
  const jpeg = await page.screenshot({ type: 'jpeg' });
  const exif = Buffer.from(
    [
      'ffe1004c' + '457869660000',
      '4d4d002a00000008',
      '0001' + '8825000400000001' + '0000001a' + '00000000',
      '0001' + '0002000500000003' + '0000002c' + '00000000',
      '0000001a00000001' + '0000000c00000001' + '0000000000000001',
    ].join(''),
    'hex',
  );
  return {
    name: 'IMG_2041.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)]),
  };
}

/** Returns every name and value in the browser profile that stands in for the phone's storage. */
export function readPhoneStorage(page: Page) {
  return page.evaluate(async () => {
    const contents = [JSON.stringify({ ...localStorage }), JSON.stringify({ ...sessionStorage })];
    for (const { name } of await indexedDB.databases()) {
      const database = await new Promise<IDBDatabase>((resolve) => {
        const request = indexedDB.open(name!);
        request.onsuccess = () => resolve(request.result);
      });
      for (const storeName of database.objectStoreNames) {
        for (const method of ['getAllKeys', 'getAll'] as const) {
          const request = database.transaction(storeName).objectStore(storeName)[method]();
          await new Promise((resolve) => (request.onsuccess = resolve));
          for (const value of request.result)
            contents.push(value instanceof Blob ? await value.text() : JSON.stringify(value));
        }
      }
      database.close();
    }
    return contents.join('\n');
  });
}
