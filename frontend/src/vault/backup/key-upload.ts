import type { VaultEnvironment } from '../environment';
import { deriveRecoveryId } from '../keys/key-derivation';
import type { Keyring, VaultEntry } from '../keys/keyring';
import { tryCredentials } from './try-credentials';

/** Keeps an entry under the 2 KB limit of secure storage. */
const MAX_RETIRED_PROOF_COUNT = 3;

/** Returns every proof that the server may hold in place of the current one, the likeliest first. */
export function listEarlierPinProofs({ previousCredentials, retiredPinProofs = [] }: VaultEntry): string[] {
  return [...previousCredentials.map(({ pinProof }) => pinProof), ...retiredPinProofs];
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
      retiredPinProofs: listEarlierPinProofs(entry).slice(0, MAX_RETIRED_PROOF_COUNT),
    };
  });
}
