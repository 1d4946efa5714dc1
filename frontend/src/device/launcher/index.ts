import type { LauncherAdapters } from '../../adapters/launcher';

export function createDeviceLauncherAdapters(): LauncherAdapters {
  return {};
}
