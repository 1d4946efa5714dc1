import { hex } from '@scure/base';

import type { CryptoAdapter } from '../../adapters/vault';
import { computeSha256Hex } from '../../crypto/bytes';
import type { EvidenceFile } from './types';

/** The value that a receipt signs: SHA-256(salt || plaintext hash), in hexadecimal. */
export function computeCommitment(crypto: CryptoAdapter, { commitmentSalt, sha256 }: EvidenceFile): string {
  return computeSha256Hex(crypto, hex.decode(commitmentSalt + sha256));
}
