import type { LauncherAdapters } from '../../src/adapters/launcher';

class FakeLauncher implements LauncherAdapters {
  canChangeName = true;
  isDisguised = false;

  async setDisguised(isDisguised: boolean) {
    this.isDisguised = isDisguised;
  }
}

export function createFakeLauncherAdapters() {
  return new FakeLauncher();
}
