import type { SecureStorage } from '../../adapters/platform';
import { assertFormatVersion, FORMAT_VERSION } from '../../crypto/aes-gcm';

export function serializeVersioned(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Callers pass authenticated text that `serializeVersioned` wrote, so the version fixes its shape. */
export function parseVersioned<Value>(text: string): Value {
  const document = JSON.parse(text) as { version?: unknown; value: Value } | null;
  assertFormatVersion(document?.version);
  return (document as { value: Value }).value;
}

export async function readSecureValue<Value>(storage: SecureStorage, key: string): Promise<Value | null> {
  const text = await storage.getItem(key);
  return text === null ? null : parseVersioned<Value>(text);
}

export function writeSecureValue(storage: SecureStorage, key: string, value: unknown): Promise<void> {
  return storage.setItem(key, serializeVersioned(value));
}
