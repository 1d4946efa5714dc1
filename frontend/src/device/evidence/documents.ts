import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { startActivityAsync } from 'expo-intent-launcher';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ImageEncoder, LocalFile, Printer, Sharing } from '../../adapters/evidence';
import { waitUntilActive } from '../platform/app-state';

const A4_POINTS = { width: 595, height: 842 };
/** iOS ignores the style sheet's page margins, and Android ignores these. */
const MARGIN_POINTS = { top: 51, bottom: 51, left: 45, right: 45 };
const FLAG_GRANT_READ_URI_PERMISSION = 1;

export const printer: Printer = {
  printToFile: async (html) => (await printToFileAsync({ html, ...A4_POINTS, margins: MARGIN_POINTS })).uri,
};

async function shareFile({ uri, mimeType }: LocalFile): Promise<void> {
  // Given a type that differs from the extension, iOS stages a hard link, which outlives our deletion.
  await shareAsync(uri, Platform.OS === 'ios' ? {} : { mimeType });
  // Android can report a result while the other app is still reading the file.
  await waitUntilActive();
}

export const sharing: Sharing = {
  shareFile,
  async viewFile(file) {
    // iOS offers its viewers through the share sheet.
    if (Platform.OS === 'ios') return shareFile(file);
    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(file.uri).contentUri,
      type: file.mimeType,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
    await waitUntilActive();
  },
};

export const imageEncoder: ImageEncoder = {
  async encodeJpeg(uri, { maxEdgePx, quality }) {
    const context = ImageManipulator.manipulate(uri);
    // Native bitmaps are large, so they are released without waiting for garbage collection.
    const nativeObjects: { release(): void }[] = [context];
    try {
      const original = await context.renderAsync();
      nativeObjects.push(original);
      const { width, height } = original;
      const edgePx = Math.min(maxEdgePx, Math.max(width, height));
      const resized = await context
        .resize(width >= height ? { width: edgePx } : { height: edgePx })
        .renderAsync();
      nativeObjects.push(resized);
      return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },
};
