export type VaultErrorCode =
  | 'vault_locked'
  | 'vault_missing'
  | 'item_missing'
  | 'file_empty'
  | 'file_too_large'
  | 'file_unavailable'
  | 'data_damaged'
  | 'disk_full'
  | 'quota_exceeded'
  | 'record_too_large'
  | 'pin_in_use'
  | 'backup_disconnected'
  | 'phone_replaced'
  | 'credentials_refused'
  | 'account_switch_unavailable';

/** A refusal that has a translated message under `errors.<code>`. */
export class VaultError extends Error {
  override name = 'VaultError';

  constructor(
    readonly code: VaultErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function isVaultError(error: unknown, code: VaultErrorCode): boolean {
  return error instanceof VaultError && error.code === code;
}
