import type { ImageEncoder, LocalFile, Printer, Sharing } from '../../../frontend/src/adapters/evidence';
import { readPreviewFile } from '../vault/files';
import { drawJpeg, storeBlob } from './blobs';

declare global {
  interface Window {
    /** Provided by Playwright, which can reach Chromium's print engine. Returns base64. */
    renderPdf?: (html: string) => Promise<string>;
  }
}

const PAGE_WIDTH_PX = 794;
const PAGE_MARGIN_PX = 60;
const MAX_CANVAS_EDGE_PX = 30_000;
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function createImagePdf(jpeg: Blob, page: { width: number; height: number }, scale: number): Blob {
  const { width, height } = page;
  const drawing = `${width} 0 0 ${height} 0 0 cm /Image Do`;
  const imageSize = `/Width ${Math.floor(width * scale)} /Height ${Math.floor(height * scale)}`;
  const objects = [
    ['<< /Type /Catalog /Pages 2 0 R >>'],
    ['<< /Type /Pages /Kids [3 0 R] /Count 1 >>'],
    [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${width} ${height}] /Contents 4 0 R /Resources << /XObject << /Image 5 0 R >> >> >>`,
    ],
    [`<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`],
    [
      `<< /Subtype /Image ${imageSize} /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode /Length ${jpeg.size} >>\nstream\n`,
      jpeg,
      '\nendstream',
    ],
  ];
  let body = new Blob(['%PDF-1.4\n']);
  let offsets = '0000000000 65535 f \n';
  objects.forEach((parts, index) => {
    offsets += `${String(body.size).padStart(10, '0')} 00000 n \n`;
    body = new Blob([body, `${index + 1} 0 obj\n`, ...parts, '\nendobj\n']);
  });
  const size = objects.length + 1;
  return new Blob([
    body,
    `xref\n0 ${size}\n${offsets}trailer\n<< /Size ${size} /Root 1 0 R >>\nstartxref\n${body.size}\n%%EOF\n`,
  ]);
}

/** A web page cannot print to a file, so this makes a PDF with one long picture of the document. */
async function renderImagePdf(html: string): Promise<Blob> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html });
  frame.sandbox.add('allow-same-origin');
  frame.style.cssText = `position: fixed; visibility: hidden; border: 0; width: ${PAGE_WIDTH_PX}px`;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  const root = (frame.contentDocument as Document).documentElement;
  root.style.padding = `${PAGE_MARGIN_PX}px`;
  const page = { width: PAGE_WIDTH_PX, height: root.scrollHeight };
  const markup = new XMLSerializer().serializeToString(root);
  frame.remove();

  const image = new Image();
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${page.width}" height="${page.height}"><foreignObject width="100%" height="100%">${markup}</foreignObject></svg>`;
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const scale = Math.min(2, MAX_CANVAS_EDGE_PX / page.height);
  const jpeg = await drawJpeg(image, Math.floor(page.width * scale), Math.floor(page.height * scale), 0.85);
  return createImagePdf(jpeg, page, scale);
}

export const previewPrinter: Printer = {
  async printToFile(html) {
    const base64 = await window.renderPdf?.(html);
    const pdf = base64
      ? new Blob([Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))])
      : await renderImagePdf(html);
    return (await storeBlob('Print', 'document.pdf', pdf)).uri;
  },
};

async function downloadFile({ uri, fileName, mimeType }: LocalFile): Promise<void> {
  // The copy outlives the stored file, which the app deletes as soon as this returns.
  const copy = new Blob([await (await readPreviewFile(uri)).arrayBuffer()], { type: mimeType });
  const href = URL.createObjectURL(copy);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS);
}

export const downloadSharing: Sharing = { shareFile: downloadFile, viewFile: downloadFile };

export const canvasImageEncoder: ImageEncoder = {
  async encodeJpeg(uri, { maxEdgePx, quality }) {
    const image = await createImageBitmap(await readPreviewFile(uri));
    const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height));
    const jpeg = await drawJpeg(
      image,
      Math.ceil(image.width * scale),
      Math.ceil(image.height * scale),
      quality,
    );
    return (await storeBlob('ImageManipulator', 'image.jpg', jpeg)).uri;
  },
};
