import type { AesGcmParameters, CryptoAdapter, FileReader, KeyAgreement } from '../adapters/vault';
import {
  assertFormatVersion,
  buildAssociatedData,
  DecryptionError,
  FORMAT_VERSION,
  KEY_SIZE_BYTES,
  NONCE_SIZE_BYTES,
  TAG_SIZE_BYTES,
} from './aes-gcm';
import { concatBytes, encodeUtf8 } from './bytes';

// docs/storage-formats.md specifies this format.
export const SEGMENT_SIZE_BYTES = 1024 * 1024;
export const ENCRYPTED_SEGMENT_SIZE_BYTES = SEGMENT_SIZE_BYTES + TAG_SIZE_BYTES;
const NONCE_PREFIX_SIZE_BYTES = 7;
const ENCRYPTED_KEY_OFFSET = 1 + KEY_SIZE_BYTES;
const KEY_TAG_OFFSET = ENCRYPTED_KEY_OFFSET + KEY_SIZE_BYTES;
export const NONCE_PREFIX_OFFSET = KEY_TAG_OFFSET + TAG_SIZE_BYTES;
export const HEADER_SIZE_BYTES = NONCE_PREFIX_OFFSET + NONCE_PREFIX_SIZE_BYTES;

export interface DecryptionKey {
  publicKey: Uint8Array;
  agreeKey: KeyAgreement;
}

export type ByteSource = Pick<FileReader, 'sizeBytes' | 'read'>;

export function createByteSource(bytes: Uint8Array): ByteSource {
  return {
    sizeBytes: bytes.length,
    read: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
  };
}

function countSegments(plaintextSizeBytes: number): number {
  return Math.max(1, Math.ceil(plaintextSizeBytes / SEGMENT_SIZE_BYTES));
}

export function getEnvelopeSize(plaintextSizeBytes: number): number {
  return HEADER_SIZE_BYTES + plaintextSizeBytes + countSegments(plaintextSizeBytes) * TAG_SIZE_BYTES;
}

/** The derived key encrypts exactly one value, so a constant nonce is safe. */
function getKeyParameters(
  crypto: CryptoAdapter,
  keyMaterial: [sharedSecret: Uint8Array, ephemeralPublicKey: Uint8Array, publicKey: Uint8Array],
  associatedData: Uint8Array,
): AesGcmParameters {
  const key = crypto.deriveHkdfKey(concatBytes(keyMaterial), encodeUtf8('key-encryption-key'));
  return { key, nonce: new Uint8Array(NONCE_SIZE_BYTES), associatedData };
}

function buildSegmentNonce(prefix: Uint8Array, index: number, isFinal: boolean): Uint8Array {
  const nonce = new Uint8Array(NONCE_SIZE_BYTES);
  nonce.set(prefix);
  new DataView(nonce.buffer).setUint32(NONCE_PREFIX_SIZE_BYTES, index);
  nonce[NONCE_SIZE_BYTES - 1] = isFinal ? 1 : 0;
  return nonce;
}

async function readSegment(source: ByteSource, index: number): Promise<Uint8Array> {
  const offset = index * SEGMENT_SIZE_BYTES;
  const expectedLength = Math.min(SEGMENT_SIZE_BYTES, source.sizeBytes - offset);
  const plaintext = await source.read(offset, expectedLength);
  if (plaintext.length !== expectedLength) {
    throw new Error(`read ${plaintext.length} bytes at offset=${offset}, expected ${expectedLength}`);
  }
  return plaintext;
}

/** Yields the header, then each segment's ciphertext and tag. Needs no private key. */
export async function* encryptEnvelope(
  crypto: CryptoAdapter,
  publicKey: Uint8Array,
  context: string,
  source: ByteSource,
): AsyncGenerator<Uint8Array> {
  const associatedData = buildAssociatedData(context);
  const key = crypto.getRandomBytes(KEY_SIZE_BYTES);
  const noncePrefix = crypto.getRandomBytes(NONCE_PREFIX_SIZE_BYTES);
  const ephemeralPrivateKey = crypto.getRandomBytes(KEY_SIZE_BYTES);
  const ephemeralPublicKey = crypto.getX25519PublicKey(ephemeralPrivateKey);
  const sharedSecret = crypto.createKeyAgreement(ephemeralPrivateKey)(publicKey);
  const encryptedKey = crypto.encryptAesGcm(
    getKeyParameters(crypto, [sharedSecret, ephemeralPublicKey, publicKey], associatedData),
    key,
  );
  yield concatBytes([
    Uint8Array.of(FORMAT_VERSION),
    ephemeralPublicKey,
    encryptedKey.ciphertext,
    encryptedKey.tag,
    noncePrefix,
  ]);

  const segmentCount = countSegments(source.sizeBytes);
  let pendingRead = readSegment(source, 0);
  let settledRead: Promise<unknown> | undefined;
  try {
    for (let index = 0; index < segmentCount; index += 1) {
      const plaintext = await pendingRead;
      const isFinal = index === segmentCount - 1;
      // The next read overlaps this segment's encryption. `settledRead` marks its rejection as handled.
      if (!isFinal) pendingRead = readSegment(source, index + 1);
      settledRead = Promise.allSettled([pendingRead]);
      const nonce = buildSegmentNonce(noncePrefix, index, isFinal);
      const { ciphertext, tag } = crypto.encryptAesGcm({ key, nonce, associatedData }, plaintext);
      yield ciphertext;
      yield tag;
    }
  } finally {
    // The caller closes `source` next.
    await settledRead;
  }
}

function decryptContentKey(
  crypto: CryptoAdapter,
  { publicKey, agreeKey }: DecryptionKey,
  header: Uint8Array,
  associatedData: Uint8Array,
): Uint8Array {
  const ephemeralPublicKey = header.subarray(1, ENCRYPTED_KEY_OFFSET);
  let sharedSecret: Uint8Array;
  try {
    sharedSecret = agreeKey(ephemeralPublicKey);
  } catch (error) {
    throw new DecryptionError('the ephemeral public key is invalid', { cause: error });
  }
  const key = crypto.decryptAesGcm(
    getKeyParameters(crypto, [sharedSecret, ephemeralPublicKey, publicKey], associatedData),
    header.subarray(ENCRYPTED_KEY_OFFSET, KEY_TAG_OFFSET),
    header.subarray(KEY_TAG_OFFSET, NONCE_PREFIX_OFFSET),
  );
  if (key === null) throw new DecryptionError('the content key failed authentication');
  return key;
}

/** Yields authenticated plaintext segments. Throws `DecryptionError` at the first invalid one. */
export async function* decryptEnvelope(
  crypto: CryptoAdapter,
  decryptionKey: DecryptionKey,
  context: string,
  source: ByteSource,
): AsyncGenerator<Uint8Array> {
  if (source.sizeBytes < getEnvelopeSize(0)) {
    throw new DecryptionError(`sizeBytes=${source.sizeBytes} is shorter than an empty envelope`);
  }
  const header = await source.read(0, HEADER_SIZE_BYTES);
  assertFormatVersion(header[0]);
  const associatedData = buildAssociatedData(context);
  const key = decryptContentKey(crypto, decryptionKey, header, associatedData);
  const noncePrefix = header.subarray(NONCE_PREFIX_OFFSET);

  const segmentCount = Math.ceil((source.sizeBytes - HEADER_SIZE_BYTES) / ENCRYPTED_SEGMENT_SIZE_BYTES);
  for (let index = 0; index < segmentCount; index += 1) {
    const offset = HEADER_SIZE_BYTES + index * ENCRYPTED_SEGMENT_SIZE_BYTES;
    const segment = await source.read(offset, ENCRYPTED_SEGMENT_SIZE_BYTES);
    if (segment.length < TAG_SIZE_BYTES) throw new DecryptionError(`segment index=${index} has no tag`);
    const nonce = buildSegmentNonce(noncePrefix, index, index === segmentCount - 1);
    const plaintext = crypto.decryptAesGcm(
      { key, nonce, associatedData },
      segment.subarray(0, -TAG_SIZE_BYTES),
      segment.subarray(-TAG_SIZE_BYTES),
    );
    if (plaintext === null) throw new DecryptionError(`segment index=${index} failed authentication`);
    yield plaintext;
  }
}

export async function collectBytes(chunks: AsyncIterable<Uint8Array>): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  for await (const chunk of chunks) parts.push(chunk);
  return concatBytes(parts);
}
