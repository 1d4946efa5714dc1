import type { LocalFile } from '../../../frontend/src/adapters/evidence';
import { PREVIEW_CACHE_DIRECTORY, writePreviewFile } from '../vault/files';

/** `directoryName` is the cache directory that the matching Expo module uses. */
export async function storeBlob(directoryName: string, fileName: string, blob: Blob): Promise<LocalFile> {
  const uri = `${PREVIEW_CACHE_DIRECTORY}/${directoryName}/${crypto.randomUUID()}`;
  await writePreviewFile(uri, blob);
  return { uri, fileName, mimeType: blob.type.split(';')[0] || 'application/octet-stream' };
}

export function drawJpeg(
  image: CanvasImageSource,
  width: number,
  height: number,
  quality: number,
): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('the canvas has no 2d context');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}
