import { hex } from '@scure/base';

import { DecryptionError } from '../../crypto/aes-gcm';
import { decryptEnvelope, getEnvelopeSize, SEGMENT_SIZE_BYTES } from '../../crypto/envelope';
import { Mutex } from '../../runtime/mutex';
import type { VaultEnvironment } from '../environment';
import { VaultError } from '../errors';
import type { Keyring } from '../keys/keyring';
import type { VaultLock, VaultSession } from '../lock/vault-lock';
import { assertFreeSpace, RESERVED_DISK_BYTES } from '../storage/file-io';
import type { EvidenceRecord, ProgressListener } from './types';

/** Decrypts evidence files, downloading those that a restore left on the server. */
export class EvidenceReader {
  private readonly downloadMutexes = new Map<string, Mutex>();

  constructor(
    private readonly environment: VaultEnvironment,
    private readonly keyring: Keyring,
    private readonly lock: VaultLock,
  ) {}

  /** Stops with `vault_locked` if the vault locks, and with `data_damaged` if a check fails. */
  async *readSegments(
    session: VaultSession,
    record: EvidenceRecord,
    onDownloadProgress?: ProgressListener,
  ): AsyncGenerator<Uint8Array> {
    const { crypto, files } = this.environment;
    const mutex = this.downloadMutexes.get(record.id) ?? new Mutex();
    this.downloadMutexes.set(record.id, mutex);
    const uri = session.storage.getFileUri(record.id);
    const isDownloaded = await mutex.runExclusive(async () => {
      if ((await files.getSize(uri)) !== null) return false;
      await this.downloadFile(session, record, onDownloadProgress);
      return true;
    });

    const hash = crypto.createSha256();
    const reader = await files.openReader(uri);
    try {
      for await (const segment of decryptEnvelope(
        crypto,
        session.decryptionKey,
        `file:${record.id}`,
        reader,
      )) {
        this.lock.getSession(session.vaultId);
        hash.update(segment);
        yield segment;
      }
    } catch (error) {
      if (!(error instanceof DecryptionError)) throw error;
      // The server still has the original of a bad download, so the next read fetches it again.
      if (isDownloaded) await files.remove(uri);
      throw new VaultError('data_damaged', error.message);
    } finally {
      await reader.close();
    }
    if (hex.encode(hash.digest()) !== record.sha256) {
      throw new VaultError('data_damaged', `the hash of id=${record.id} differs from its record`);
    }
  }

  /** Continues from the bytes that an earlier attempt stored. */
  private async downloadFile(
    { vaultId, storage }: VaultSession,
    record: EvidenceRecord,
    onProgress?: ProgressListener,
  ): Promise<void> {
    const { files, server } = this.environment;
    const sessionToken = this.keyring.getSessionToken(vaultId);
    const sizeBytes = getEnvelopeSize(record.sizeBytes);
    const downloadUri = storage.getDownloadUri(record.id);
    let offset = (await files.getSize(downloadUri)) ?? 0;
    await assertFreeSpace(files, sizeBytes - offset + RESERVED_DISK_BYTES);

    const writer = await files.openWriter(downloadUri, { append: true });
    try {
      while (offset < sizeBytes) {
        this.lock.getSession(vaultId);
        const length = Math.min(SEGMENT_SIZE_BYTES, sizeBytes - offset);
        const bytes = await server.downloadFileRange(sessionToken, record.id, offset, length);
        if (bytes.length !== length) {
          throw new VaultError('file_unavailable', `received ${bytes.length} bytes, expected ${length}`);
        }
        await writer.write(bytes);
        offset += length;
        onProgress?.(offset / sizeBytes);
      }
    } finally {
      await writer.close();
    }
    await files.move(downloadUri, storage.getFileUri(record.id));
  }
}
