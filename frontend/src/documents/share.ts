import type { LocalFile } from '../adapters/evidence';
import type { FilesAdapter } from '../adapters/vault';
import { createUuid } from '../crypto/bytes';
import type { Runtime } from '../runtime/runtime';
import { VaultError } from '../vault/errors';
import { getVault } from '../vault/get-vault';
import { readChunks, writeFile, type Chunks } from '../vault/storage/file-io';
import { getTemporaryDirectory } from '../vault/storage/plaintext-files';

export const PDF_MIME_TYPE = 'application/pdf';

export interface FileStream {
  fileName: string;
  mimeType: string;
  chunks: Chunks;
}

export interface TemporaryFile extends LocalFile {
  share: () => Promise<void>;
  /** Leaves a shared file until its retention period ends. */
  remove: () => Promise<void>;
}

/** Yields a file in segments and then deletes it, also if the consumer fails. */
export async function* consumeFile(files: FilesAdapter, uri: string): AsyncGenerator<Uint8Array> {
  try {
    const reader = await files.openReader(uri);
    try {
      yield* readChunks(reader);
    } finally {
      await reader.close();
    }
  } finally {
    await files.remove(uri);
  }
}

export async function* generatePdf({ adapters }: Runtime, html: string): AsyncGenerator<Uint8Array> {
  yield* consumeFile(adapters.vault.files, await adapters.evidence.printer.printToFile(html));
}

/** Rejects, leaving no file, unless the vault is open both before and after the write. */
export async function writeTemporaryFile(
  runtime: Runtime,
  { fileName, mimeType, chunks }: FileStream,
): Promise<TemporaryFile> {
  const { crypto, files } = runtime.adapters.vault;
  const vault = getVault(runtime);
  const vaultId = vault.state.get().openVaultId;
  const directory = `${getTemporaryDirectory(files)}/${createUuid(crypto)}`;
  const uri = `${directory}/${fileName}`;
  const remove = (): Promise<void> => vault.temporaryFiles.remove(directory);
  const share = (): Promise<void> =>
    vault.temporaryFiles.retainWhileShared(directory, () =>
      vault.autoLock.runSuspended(() =>
        runtime.adapters.evidence.sharing.shareFile({ uri, fileName, mimeType }),
      ),
    );

  function assertUnlocked(): void {
    if (vaultId === null || vault.state.get().openVaultId !== vaultId) {
      throw new VaultError('vault_locked', 'the vault locked while a temporary file was written');
    }
  }
  async function* generateWhileUnlocked(): AsyncGenerator<Uint8Array> {
    for await (const chunk of chunks) {
      assertUnlocked();
      vault.autoLock.recordActivity();
      yield chunk;
    }
  }

  try {
    await writeFile(files, uri, generateWhileUnlocked());
    assertUnlocked();
  } catch (error) {
    await remove();
    throw error;
  }
  return { uri, fileName, mimeType, share, remove };
}

export async function shareStream(runtime: Runtime, stream: FileStream): Promise<void> {
  const file = await writeTemporaryFile(runtime, stream);
  try {
    await file.share();
  } finally {
    await file.remove();
  }
}

export function printAndShare(
  runtime: Runtime,
  { html, fileName }: { html: string; fileName: string },
): Promise<void> {
  return shareStream(runtime, { fileName, mimeType: PDF_MIME_TYPE, chunks: generatePdf(runtime, html) });
}
