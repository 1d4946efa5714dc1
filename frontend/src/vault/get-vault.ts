import { defineService } from '../runtime/runtime';
import { createHttpVaultServer } from './backup/http-vault-server';
import { Vault } from './vault';

export const getVault = defineService(({ adapters, http }) => {
  const { secureStorage, clock, network, appState } = adapters.platform;
  const server = createHttpVaultServer(http, adapters.vault.files);
  return new Vault({ ...adapters.vault, secureStorage, clock, network, appState, server });
});
