import type { PlatformAdapters } from '../adapters/platform';
import type { VaultAdapters } from '../adapters/vault';
import type { VaultServer } from './backup/vault-server';

/** Everything that the engine needs from the outside. It imports neither React nor Expo. */
export interface VaultEnvironment
  extends VaultAdapters, Pick<PlatformAdapters, 'secureStorage' | 'clock' | 'network' | 'appState'> {
  server: VaultServer;
}

export function getCurrentTimestamp({ clock }: Pick<VaultEnvironment, 'clock'>): string {
  return new Date(clock.getWallTimeMs()).toISOString();
}
