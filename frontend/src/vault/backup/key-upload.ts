import type { VaultEnvironment } from '../environment';
import { deriveRecoveryId, type ServerCredentials } from '../keys/key-derivation';
import type { Keyring, VaultEntry } from '../keys/keyring';
import { tryCredentials } from './try-credentials';

/** Keeps an entry under the 2 KB limit of secure storage. */
const MAX_RETIRED_CREDENTIAL_COUNT = 3;

/** Returns the credentials that the server may hold instead of the current ones, the likeliest first. */
export function listEarlierCredentials({
  previousCredentials,
  retiredCredentials = [],
}: VaultEntry): ServerCredentials[] {
  return [...previousCredentials, ...retiredCredentials];
}

export function listEarlierPinProofs(entry: VaultEntry): string[] {
  return listEarlierCredentials(entry).map(({ pinProof }) => pinProof);
}

/** Idempotent: the server ignores the proof if it already holds this key. */
export async function uploadKey(
  { crypto, server }: VaultEnvironment,
  token: string,
  entry: VaultEntry,
  pinHash: string,
): Promise<void> {
  const recoveryId = deriveRecoveryId(crypto, entry.recoveryCode);
  const [firstProof = null, ...otherProofs] = listEarlierPinProofs(entry);
  await tryCredentials([firstProof, ...otherProofs], (currentPinProof) =>
    server.putKey(token, { recoveryId, wrappedKey: entry.wrappedKey, pinHash, currentPinProof }),
  );
}

/** Leaves a key change that was made during the upload of `uploadedEntry` pending. */
export function markKeyUploaded(keyring: Keyring, uploadedEntry: VaultEntry): Promise<void> {
  return keyring.updateEntry(uploadedEntry.id, (entry) => {
    if (entry.wrappedKey !== uploadedEntry.wrappedKey) return { isRegistered: true };
    return {
      isRegistered: true,
      pendingPinHash: null,
      previousCredentials: [],
      retiredCredentials: listEarlierCredentials(entry).slice(0, MAX_RETIRED_CREDENTIAL_COUNT),
    };
  });
}
