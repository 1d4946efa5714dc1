import { hex } from '@scure/base';
import { getRandomValues } from 'expo-crypto';

import { encodeUtf8 } from '../../src/crypto/bytes';
import { createDeviceVaultAdapters } from '../../src/device/vault';
import { readFile, withReader, writeFile, writeFileAtomically } from '../../src/vault/storage/file-io';

// quick-crypto implements node:crypto's interface; tsc checks the subset in use against its types.
jest.mock('react-native-quick-crypto', () => ({
  __esModule: true,
  default: jest.requireActual('node:crypto'),
}));
jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn((bytes: Uint8Array) => bytes.fill(7)) }));
jest.mock('expo-file-system', () => jest.requireActual('./expo-file-system-mock'));

const { crypto, files } = createDeviceVaultAdapters();

describe('crypto', () => {
  it('takes random bytes from getRandomValues', () => {
    expect(crypto.getRandomBytes(2)).toEqual(Uint8Array.of(7, 7));
    expect(getRandomValues).toHaveBeenCalled();
  });

  it('matches the X25519 vector of RFC 7748', () => {
    const privateKey = hex.decode('77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a');
    const peerKey = hex.decode('de9edb7d7b7dc1b4d35b61c2ece435373f8343c85b78674dadfc7e146f882b4f');
    expect(hex.encode(crypto.getX25519PublicKey(privateKey))).toBe(
      '8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a',
    );
    expect(hex.encode(crypto.createKeyAgreement(privateKey)(peerKey))).toBe(
      '4a5d9d5ba4ce2de1728e3bf480350f25e07e21c947d19e3376f09b3c1e161742',
    );
  });

  it('matches the HMAC vector of RFC 4231', () => {
    expect(
      hex.encode(crypto.computeHmacSha256(encodeUtf8('Jefe'), encodeUtf8('what do ya want for nothing?'))),
    ).toBe('5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843');
  });
});

describe('files', () => {
  const directory = `${files.documentDirectory}/a`;
  const uri = `${directory}/b/file`;
  beforeEach(async () => {
    await files.remove(directory);
    await writeFile(files, uri, [Uint8Array.of(1, 2), Uint8Array.of(3, 4)]);
  });

  it('reads a range, which ends with the file', async () => {
    expect(await withReader(files, uri, (reader) => reader.read(2, 10))).toEqual(Uint8Array.of(3, 4));
  });

  it('appends', async () => {
    await (await files.openWriter(uri, { append: true })).write(Uint8Array.of(5));
    expect(await files.getSize(uri)).toBe(5);
  });

  it('writes a range of the Buffer that a cipher returns', async () => {
    await writeFile(files, uri, [Buffer.of(1, 2, 3).subarray(1)]);
    expect(await readFile(files, uri)).toEqual(Uint8Array.of(2, 3));
  });

  it('replaces an existing file', async () => {
    await writeFileAtomically(files, uri, [Uint8Array.of(9)]);
    expect(await readFile(files, uri)).toEqual(Uint8Array.of(9));
  });

  it('lists children without their trailing slash', async () => {
    expect([await files.listDirectory(directory), await files.listDirectory(`${directory}/b`)]).toEqual([
      ['b'],
      ['file'],
    ]);
  });

  it('treats a missing path as empty', async () => {
    await files.remove(directory);
    await files.remove(uri);
    expect([await files.getSize(uri), await files.listDirectory(directory)]).toEqual([null, []]);
  });

  it('rejects instead of throwing for a missing file', async () => {
    await expect(files.openReader(`${directory}/missing`)).rejects.toThrow('does not exist');
  });
});
