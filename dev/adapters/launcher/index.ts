import type { LauncherAdapters } from '../../../frontend/src/adapters/launcher';

export function createPreviewLauncherAdapters(): LauncherAdapters {
  return {};
}
