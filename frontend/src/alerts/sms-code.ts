import { base64, base64nopad } from '@scure/base';
import { parse as parseUuid } from 'uuid';

import type { LocationFix } from '../adapters/alerts';
import type { CryptoAdapter } from '../adapters/vault';
import type { InboundSmsConfiguration } from '../api/generated';
import { concatBytes } from '../crypto/bytes';

const CODE_PREFIX = 'NAWE:';
const VERSION_FLAG = 0x10;
const DURESS_FLAG = 0x01;
const LOCATION_SECRET_FLAG = 0x02;
const UNSYNCED_CONTACTS_FLAG = 0x04;
const MAC_SIZE_BYTES = 10;
const FIX_SIZE_BYTES = 14;
const UNITS_PER_DEGREE = 100_000;
const MAX_ACCURACY_M = 0xffff;

interface SmsCodeFields {
  alertId: string;
  fix: LocationFix | null;
  isDuress: boolean;
  isLocationSecret: boolean;
  /** The server then texts nobody, because its list may hold a contact that she has removed. */
  hasUnsyncedContacts: boolean;
}

function encodeFix({ lat, lng, accuracyM, timestampMs }: LocationFix): Uint8Array {
  const view = new DataView(new ArrayBuffer(FIX_SIZE_BYTES));
  view.setInt32(0, Math.round(lat * UNITS_PER_DEGREE));
  view.setInt32(4, Math.round(lng * UNITS_PER_DEGREE));
  view.setUint16(8, Math.min(Math.ceil(accuracyM), MAX_ACCURACY_M));
  view.setUint32(10, Math.floor(timestampMs / 1_000));
  return new Uint8Array(view.buffer);
}

/** Returns the code that raises this alert in the control room. It is signed, not encrypted. */
export function createSmsCode(
  crypto: Pick<CryptoAdapter, 'computeHmacSha256'>,
  { keyId, key }: InboundSmsConfiguration,
  { alertId, fix, isDuress, isLocationSecret, hasUnsyncedContacts }: SmsCodeFields,
): string {
  const flags =
    VERSION_FLAG |
    (isDuress ? DURESS_FLAG : 0) |
    (isLocationSecret ? LOCATION_SECRET_FLAG : 0) |
    (hasUnsyncedContacts ? UNSYNCED_CONTACTS_FLAG : 0);
  const payload = concatBytes([
    Uint8Array.of(flags),
    base64.decode(keyId),
    parseUuid(alertId),
    ...(fix ? [encodeFix(fix)] : []),
  ]);
  const mac = crypto.computeHmacSha256(base64.decode(key), payload).subarray(0, MAC_SIZE_BYTES);
  return CODE_PREFIX + base64nopad.encode(concatBytes([payload, mac]));
}
