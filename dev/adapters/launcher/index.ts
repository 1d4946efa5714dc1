import type { LauncherAdapters } from '../../../frontend/src/adapters/launcher';
import { previewControls } from '../../preview/controls';

export function createPreviewLauncherAdapters(): LauncherAdapters {
  return {
    canChangeName: true,
    setDisguised(isDisguised) {
      previewControls.recordEvent('launcher', isDisguised ? 'Calculator' : 'Nawe');
      return Promise.resolve();
    },
  };
}
