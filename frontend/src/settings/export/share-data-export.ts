import { shareStream } from '../../documents/share';
import {
  createSafeFileName,
  createTextEntry,
  generateZip,
  MAX_ZIP_CONTENT_BYTES,
  type ZipEntry,
} from '../../documents/zip';
import type { ExportControls } from '../../evidence/export/create-export';
import { logError } from '../../runtime/log-error';
import type { Runtime } from '../../runtime/runtime';
import { isVaultError, VaultError } from '../../vault/errors';
import { getTotalSize } from '../../vault/evidence/evidence-items';
import type { EvidenceItem } from '../../vault/evidence/types';
import { getVault } from '../../vault/get-vault';
import { assertFreeSpace, RESERVED_DISK_BYTES } from '../../vault/storage/file-io';
import { renderIndexPage, type ExportContents } from './index-page';
import { collectPhoneData } from './phone-data';
import { collectServerData } from './server-data';

const FILE_NAME = 'nawe-data.zip';

export interface ExportSummary {
  hasServerData: boolean;
  missingItemCount: number;
}

/** A ZIP entry cannot be withdrawn once it is started, so each file is downloaded and checked first. */
async function selectReadableItems(
  runtime: Runtime,
  items: EvidenceItem[],
  reportBytes: (byteCount: number) => void,
): Promise<EvidenceItem[]> {
  const { evidence } = getVault(runtime);
  const readableItems: EvidenceItem[] = [];
  let remainingBytes = MAX_ZIP_CONTENT_BYTES;
  for (const item of items) {
    try {
      if (
        item.sizeBytes <= remainingBytes &&
        (await evidence.verifyIntegrity(item.id, () => reportBytes(0)))
      ) {
        readableItems.push(item);
        remainingBytes -= item.sizeBytes;
      }
    } catch (error) {
      if (isVaultError(error, 'vault_locked') || isVaultError(error, 'disk_full')) throw error;
      logError('verifyExportedItem', error);
    }
    reportBytes(item.sizeBytes);
  }
  return readableItems;
}

function* generateEntries(
  runtime: Runtime,
  contents: ExportContents,
  reportBytes: (byteCount: number) => void,
): Generator<ZipEntry> {
  async function* readFile(id: string): AsyncGenerator<Uint8Array> {
    for await (const segment of getVault(runtime).evidence.readSegments(id)) {
      reportBytes(segment.length);
      yield segment;
    }
  }
  const { phoneData, serverData, pathsById } = contents;
  yield createTextEntry('index.html', renderIndexPage(runtime.i18n, contents));
  yield createTextEntry('data/phone.json', JSON.stringify(phoneData, null, 2));
  if (serverData) {
    yield createTextEntry('data/server.json', JSON.stringify(serverData.sections, null, 2));
    yield* serverData.audioEntries;
  }
  for (const [id, path] of pathsById) yield { path, chunks: readFile(id) };
  reportBytes(0);
}

/** Streams a ZIP of the open vault and the server's data to the share sheet. A lock or an abort leaves no file. */
export async function shareDataExport(
  runtime: Runtime,
  { signal, onProgress }: ExportControls,
): Promise<ExportSummary> {
  const vault = getVault(runtime);
  const vaultId = vault.state.get().openVaultId;
  const phoneData = await collectPhoneData(runtime);
  const totalBytes = getTotalSize(phoneData.evidence);
  let readBytes = 0;
  const reportBytes = (byteCount: number): void => {
    if (signal.aborted || vault.state.get().openVaultId !== vaultId) {
      throw new VaultError('vault_locked', 'the export was aborted or its vault was locked');
    }
    vault.autoLock.recordActivity();
    readBytes += byteCount;
    // Every file is read twice: once to check it and once to write it.
    onProgress(readBytes / Math.max(1, 2 * totalBytes));
  };

  const serverData = await collectServerData(runtime, phoneData, signal);
  const items = await selectReadableItems(runtime, phoneData.evidence, reportBytes);
  await assertFreeSpace(runtime.adapters.vault.files, getTotalSize(items) + RESERVED_DISK_BYTES);
  const contents: ExportContents = {
    exportedAtMs: runtime.adapters.platform.clock.getWallTimeMs(),
    phoneData,
    serverData,
    pathsById: new Map(
      items.map(({ id, title, type, fileName }, index) => [
        id,
        `evidence/${index + 1}-${createSafeFileName(title || type, fileName)}`,
      ]),
    ),
    missingItemCount: phoneData.evidence.length - items.length + vault.records.getUnreadableIds().size,
  };
  await shareStream(runtime, {
    fileName: FILE_NAME,
    mimeType: 'application/zip',
    chunks: generateZip(generateEntries(runtime, contents, reportBytes)),
  });
  return { hasServerData: serverData !== null, missingItemCount: contents.missingItemCount };
}
