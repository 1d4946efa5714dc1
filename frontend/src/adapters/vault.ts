export interface AesGcmParameters {
  key: Uint8Array;
  nonce: Uint8Array;
  associatedData: Uint8Array;
}

interface IncrementalHash {
  update(data: Uint8Array): void;
  digest(): Uint8Array;
}

/** Computes the X25519 shared secret of a fixed private key and `publicKey`. */
export type KeyAgreement = (publicKey: Uint8Array) => Uint8Array;

export interface CryptoAdapter {
  getRandomBytes(byteCount: number): Uint8Array;
  createSha256(): IncrementalHash;
  computeHmacSha256(key: Uint8Array, data: Uint8Array): Uint8Array;
  /** HKDF-SHA256 with an empty salt and a 32-byte output. */
  deriveHkdfKey(keyMaterial: Uint8Array, info: Uint8Array): Uint8Array;
  /** PBKDF2-HMAC-SHA256 with a 32-byte output, off the JavaScript thread. */
  derivePbkdf2Key(password: Uint8Array, salt: Uint8Array, iterations: number): Promise<Uint8Array>;
  /** Returns the 16-byte tag separately, so that a segment is written without a copy. */
  encryptAesGcm(
    parameters: AesGcmParameters,
    plaintext: Uint8Array,
  ): { ciphertext: Uint8Array; tag: Uint8Array };
  /** Returns null if authentication fails. Any other failure throws. */
  decryptAesGcm(parameters: AesGcmParameters, ciphertext: Uint8Array, tag: Uint8Array): Uint8Array | null;
  getX25519PublicKey(privateKey: Uint8Array): Uint8Array;
  createKeyAgreement(privateKey: Uint8Array): KeyAgreement;
}

export interface FileReader {
  readonly sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Files are addressed by URI. Directory URIs have no trailing slash. */
export interface FilesAdapter {
  /** Persistent app-private storage. Holds ciphertext only. */
  readonly documentDirectory: string;
  /** App-private storage where the camera, pickers and printer leave plaintext. */
  readonly cacheDirectory: string;
  getAvailableBytes(): Promise<number>;
  /** Returns null if no file exists at `uri`. */
  getSize(uri: string): Promise<number | null>;
  /** Milliseconds since the Unix epoch, or null if the platform cannot tell. */
  getModificationTimeMs(uri: string): Promise<number | null>;
  /** Returns the last URI segment of each child, or an empty list for a missing directory. */
  listDirectory(uri: string): Promise<string[]>;
  openReader(uri: string): Promise<FileReader>;
  /** Creates the file and its parent directories. Truncates unless `append` is set. */
  openWriter(uri: string, options?: { append: boolean }): Promise<FileWriter>;
  /** Renames a file within a directory, replacing `destinationUri`. */
  move(sourceUri: string, destinationUri: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  remove(uri: string): Promise<void>;
  /** Returns a multipart value that the platform's networking streams from the file. */
  createFormDataFile(uri: string): Promise<Blob>;
}

export interface VaultAdapters {
  crypto: CryptoAdapter;
  files: FilesAdapter;
}
