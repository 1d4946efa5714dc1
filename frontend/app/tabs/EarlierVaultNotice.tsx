import type { ReactElement } from 'react';

import { useVaultState } from '../../src/vault/hooks';
import { VaultNotices } from '../lock/VaultNotices';

/** Whoever holds her SIM can start a new vault, whose contacts then get her alerts. Her own PIN reveals that. */
export function EarlierVaultNotice(): ReactElement | null {
  return useVaultState().isEarlierVault ? <VaultNotices /> : null;
}
