import * as fc from 'fast-check';
import { randomBytes } from 'node:crypto';

import { DecryptionError } from '../../src/crypto/aes-gcm';
import { concatBytes } from '../../src/crypto/bytes';
import {
  collectBytes,
  createByteSource,
  decryptEnvelope,
  ENCRYPTED_SEGMENT_SIZE_BYTES,
  encryptEnvelope,
  getEnvelopeSize,
  HEADER_SIZE_BYTES,
  SEGMENT_SIZE_BYTES,
} from '../../src/crypto/envelope';
import { createNodeCrypto } from '../fakes/vault';
import { computeSha256 } from '../fakes/vault-server';

const SEGMENT_COUNT = 4;
const PARAMETERS = { seed: 3, numRuns: 30 };
const crypto = createNodeCrypto();
const privateKey = crypto.getRandomBytes(32);
const key = {
  publicKey: crypto.getX25519PublicKey(privateKey),
  agreeKey: crypto.createKeyAgreement(privateKey),
};
const plaintext = new Uint8Array(randomBytes(SEGMENT_COUNT * SEGMENT_SIZE_BYTES));
const segmentIndex = fc.nat(SEGMENT_COUNT - 1);

const encrypt = (bytes: Uint8Array) =>
  collectBytes(encryptEnvelope(crypto, key.publicKey, 'file:a', createByteSource(bytes)));
const decrypt = (bytes: Uint8Array, context = 'file:a') =>
  collectBytes(decryptEnvelope(crypto, key, context, createByteSource(bytes)));
const expectRejection = (bytes: Uint8Array) =>
  expect(decrypt(bytes).then(() => 'decrypted')).rejects.toThrow(DecryptionError);

function getSegment(bytes: Uint8Array, index: number) {
  return bytes
    .subarray(HEADER_SIZE_BYTES + index * ENCRYPTED_SEGMENT_SIZE_BYTES)
    .subarray(0, ENCRYPTED_SEGMENT_SIZE_BYTES);
}

let envelope: Uint8Array;
beforeAll(async () => {
  envelope = await encrypt(plaintext);
});

function rebuildEnvelope(indexes: number[]) {
  return concatBytes([
    envelope.subarray(0, HEADER_SIZE_BYTES),
    ...indexes.map((index) => getSegment(envelope, index)),
  ]);
}

it.each([0, 1, SEGMENT_SIZE_BYTES - 1, SEGMENT_SIZE_BYTES, SEGMENT_SIZE_BYTES + 1])(
  'round-trips %i bytes at the predicted size',
  async (length) => {
    const encrypted = await encrypt(plaintext.subarray(0, length));
    expect(encrypted.length).toBe(getEnvelopeSize(length));
    expect(computeSha256(await decrypt(encrypted))).toBe(computeSha256(plaintext.subarray(0, length)));
  },
);

it('rejects every flipped bit of a short envelope', async () => {
  const short = await encrypt(Uint8Array.of(1, 2, 3));
  for (let bitIndex = 0; bitIndex < short.length * 8; bitIndex += 1) {
    await expectRejection(
      short.map((byte, index) => (index === bitIndex >> 3 ? byte ^ (1 << (bitIndex % 8)) : byte)),
    );
  }
});

it('rejects a flipped bit in any segment', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(getEnvelopeSize(plaintext.length) - 1), fc.nat(7), (offset, bit) => {
      const changed = envelope.slice();
      changed[offset]! ^= 1 << bit;
      return expectRejection(changed);
    }),
    PARAMETERS,
  ));

it('rejects dropped segments', () =>
  fc.assert(
    fc.asyncProperty(fc.subarray([0, 1, 2, 3], { maxLength: SEGMENT_COUNT - 1 }), (indexes) =>
      expectRejection(rebuildEnvelope(indexes)),
    ),
    PARAMETERS,
  ));

it('rejects reordered or repeated segments', () =>
  fc.assert(
    fc.asyncProperty(
      fc
        .array(segmentIndex, { minLength: SEGMENT_COUNT, maxLength: SEGMENT_COUNT + 1 })
        .filter((indexes) => indexes.join('') !== '0123'),
      (indexes) => expectRejection(rebuildEnvelope(indexes)),
    ),
    PARAMETERS,
  ));

it('rejects a segment swapped in from another envelope of the same content', async () => {
  const other = await encrypt(plaintext);
  await fc.assert(
    fc.asyncProperty(segmentIndex, (index) => {
      const changed = envelope.slice();
      getSegment(changed, index).set(getSegment(other, index));
      return expectRejection(changed);
    }),
    { ...PARAMETERS, numRuns: 12 },
  );
});

it('rejects truncation at any length', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(getEnvelopeSize(plaintext.length) - 1), (length) =>
      expectRejection(envelope.subarray(0, length)),
    ),
    PARAMETERS,
  ));

it('rejects a whole envelope under another id', async () => {
  await expect(decrypt(envelope, 'file:b')).rejects.toThrow(DecryptionError);
});

it('refuses a source that ends before its stated size', async () => {
  const source = { ...createByteSource(new Uint8Array(5)), sizeBytes: 6 };
  await expect(collectBytes(encryptEnvelope(crypto, key.publicKey, 'file:a', source))).rejects.toThrow(
    'expected 6',
  );
});

it('rejects with the error of a read that fails while the previous segment is being written', async () => {
  const source = createByteSource(plaintext);
  const read = (offset: number, length: number) =>
    offset === 0 ? source.read(offset, length) : Promise.reject(new Error('EIO'));
  await expect(
    collectBytes(encryptEnvelope(crypto, key.publicKey, 'file:a', { ...source, read })),
  ).rejects.toThrow('EIO');
});
