import { base64 } from '@scure/base';
import { isAxiosError, type AxiosInstance, type AxiosProgressEvent } from 'axios';

import type { FilesAdapter } from '../../adapters/vault';
import * as api from '../../api/generated';
import { VaultError, type VaultErrorCode } from '../errors';
import type { RecordCiphertext, VaultServer } from './vault-server';

/** A transfer may take minutes on a poor link, so it fails only when no byte moves for this long. */
const STALL_TIMEOUT_MS = 60_000;
const RECORD_PAGE_SIZE = 200;

const ERROR_CODES: Partial<Record<string, VaultErrorCode>> = {
  unauthenticated: 'backup_disconnected',
  session_replaced: 'phone_replaced',
  wrong_pin_proof: 'credentials_refused',
  recovery_id_in_use: 'credentials_refused',
  restore_failed: 'credentials_refused',
  quota_exceeded: 'quota_exceeded',
  evidence_not_found: 'file_unavailable',
  evidence_deleted: 'file_unavailable',
};

async function getData<Data>(request: Promise<{ data: Data }>): Promise<Data> {
  try {
    return (await request).data;
  } catch (error) {
    if (!isAxiosError<{ code?: string } | null>(error)) throw error;
    const serverCode = error.response?.data?.code ?? '';
    const code = ERROR_CODES[serverCode];
    throw code ? new VaultError(code, `the server answered code=${serverCode}`) : error;
  }
}

interface TransferOptions {
  timeout: 0;
  signal: AbortSignal;
  onUploadProgress?: (event: AxiosProgressEvent) => void;
  onDownloadProgress: () => void;
}

async function runTransfer<Data>(
  send: (options: TransferOptions) => Promise<{ data: Data }>,
  onProgress?: (sentFraction: number) => void,
): Promise<Data> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isFinished = false;
  const restartTimer = (): void => {
    clearTimeout(timer);
    if (!isFinished) timer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  };
  restartTimer();
  try {
    return await getData(
      send({
        timeout: 0,
        signal: controller.signal,
        onDownloadProgress: restartTimer,
        onUploadProgress({ progress = 0 }) {
          restartTimer();
          if (!isFinished) onProgress?.(progress);
        },
      }),
    );
  } finally {
    isFinished = true;
    clearTimeout(timer);
  }
}

/** The generated client types a binary body as a Blob, which React Native cannot read as bytes. */
async function downloadBytes(
  send: (options: TransferOptions & { responseType: 'arraybuffer' }) => Promise<{ data: unknown }>,
): Promise<Uint8Array> {
  try {
    return new Uint8Array(
      (await runTransfer((options) => send({ ...options, responseType: 'arraybuffer' }))) as ArrayBuffer,
    );
  } catch (error) {
    // An error body arrives as bytes too, so only its status is known.
    if (isAxiosError(error) && error.response?.status === 404)
      throw new VaultError('file_unavailable', 'status=404');
    throw error;
  }
}

/** The generated serializer would send React Native's file descriptor as JSON text. */
function buildFormData(fields: Record<string, string | number>, part: Blob): FormData {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, String(value)));
  formData.append('part', part);
  return formData;
}

export function createHttpVaultServer(http: AxiosInstance, files: FilesAdapter): VaultServer {
  const buildRequestOptions = (
    token: string,
    headers = {},
  ): { axios: AxiosInstance; headers: Record<string, string> } => ({
    axios: http,
    headers: { Authorization: `Bearer ${token}`, ...headers },
  });

  let lastRevision = 0;
  const putRecords = async (token: string, records: RecordCiphertext[]): Promise<void> => {
    const revision = Math.max(Date.now(), lastRevision + 1);
    lastRevision = revision;
    const body = records.map(({ id, ciphertext }) => ({
      id,
      revision,
      ciphertext: base64.encode(ciphertext),
    }));
    const stored = await runTransfer((options) =>
      api.saveVaultRecords({ ...buildRequestOptions(token), ...options, body }),
    );
    // Only this phone writes, so a greater stored revision means that a clock was ahead.
    const stale = stored.filter((record) => record.revision > revision);
    if (stale.length === 0) return;
    lastRevision = Math.max(lastRevision, ...stale.map((record) => record.revision));
    await putRecords(
      token,
      records.filter(({ id }) => stale.some((record) => record.id === id)),
    );
  };

  return {
    putRecords,
    async putKey(token, body) {
      await getData(api.saveVaultKey({ ...buildRequestOptions(token), body }));
    },
    restoreAccount: (token, body) => getData(api.restoreAccount({ ...buildRequestOptions(token), body })),
    async signOut(token) {
      await getData(api.deleteSession(buildRequestOptions(token)));
    },
    async deleteAccount(token, pinProof) {
      await getData(api.deleteAccount({ ...buildRequestOptions(token), body: { pinProof } }));
    },
    getUsage: (token) => getData(api.getVaultUsage(buildRequestOptions(token))),
    async deleteRecord(token, id) {
      await getData(api.deleteVaultRecord({ ...buildRequestOptions(token), path: { record_id: id } }));
    },
    async listRecords(token, afterId) {
      const query = { after: afterId ?? undefined, limit: RECORD_PAGE_SIZE };
      const { records } = await runTransfer((options) =>
        api.listVaultRecords({ ...buildRequestOptions(token), ...options, query }),
      );
      return records.map(({ id, ciphertext, deletedAt }) => ({
        id,
        ciphertext: base64.decode(ciphertext),
        isDeleted: deletedAt !== null,
      }));
    },
    async createReceipt(token, commitment) {
      const { text, signature, publicKeyPem, receivedAt } = await getData(
        api.createReceipt({ ...buildRequestOptions(token), body: { commitment } }),
      );
      return { commitment, receivedAt, text, signature, publicKeyPem };
    },
    getUploadState: (token, { id, sizeBytes }) =>
      getData(
        api.getEvidenceUpload({
          ...buildRequestOptions(token),
          path: { evidence_id: id },
          query: { sizeBytes },
        }),
      ),
    async uploadFilePart(token, { job: { id, sizeBytes, sha256, encIv }, offset, uri, onProgress }) {
      const fields = { offset, sizeBytes, sha256, encIv };
      const part = await files.createFormDataFile(uri);
      return runTransfer(
        (options) =>
          api.uploadEvidencePart({
            // The networking layer adds the boundary. Android needs the media type to be set.
            ...buildRequestOptions(token, { 'Content-Type': 'multipart/form-data' }),
            ...options,
            path: { evidence_id: id },
            body: { ...fields, part },
            bodySerializer: () => buildFormData(fields, part),
          }),
        onProgress,
      );
    },
    downloadFileRange: (token, id, offset, length) =>
      downloadBytes((options) =>
        api.downloadEvidence({
          ...buildRequestOptions(token, { Range: `bytes=${offset}-${offset + length - 1}` }),
          ...options,
          path: { evidence_id: id },
        }),
      ),
    async deleteFile(token, id) {
      await getData(api.deleteEvidence({ ...buildRequestOptions(token), path: { evidence_id: id } }));
    },
    async undeleteFile(token, id) {
      await getData(api.undeleteEvidence({ ...buildRequestOptions(token), path: { evidence_id: id } }));
    },
    async listAlertHandovers(token) {
      const handovers = await getData(api.listAlertHandovers(buildRequestOptions(token)));
      return handovers.map(({ alertId, startedAt, audioDurationMs, timeline }) => ({
        alertId,
        startedAt: new Date(startedAt).toISOString(),
        hasAudio: audioDurationMs > 0,
        timeline: {
          text: timeline.text,
          signature: timeline.signature,
          publicKeyPem: timeline.publicKeyPem,
        },
      }));
    },
    downloadAlertAudio: (token, alertId) =>
      downloadBytes((options) =>
        api.downloadAlertAudio({ ...buildRequestOptions(token), ...options, path: { alert_id: alertId } }),
      ),
    async confirmAlertHandover(token, alertId) {
      try {
        await getData(
          api.confirmAlertHandover({ ...buildRequestOptions(token), path: { alert_id: alertId } }),
        );
      } catch (error) {
        // An alert that never reached this account has nothing to hand over.
        if (!isAxiosError(error) || error.response?.status !== 404) throw error;
      }
    },
  };
}
