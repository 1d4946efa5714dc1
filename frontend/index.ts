import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './app/App';
import type { Adapters } from './src/adapters';
import { createDeviceAlertsAdapters } from './src/device/alerts';
import { createDeviceEvidenceAdapters } from './src/device/evidence';
import { createDeviceFindHelpAdapters } from './src/device/find-help';
import { createDeviceLauncherAdapters } from './src/device/launcher';
import { createDevicePlatformAdapters } from './src/device/platform';
import { defineBackgroundTask } from './src/device/platform/background-task';
import { createDeviceRemindersAdapters } from './src/device/reminders';
import { createDeviceVaultAdapters } from './src/device/vault';
import { getBackgroundSync } from './src/runtime/background-sync';
import { loadRuntime } from './src/runtime/load-runtime';
import { logError } from './src/runtime/log-error';

const adapters: Adapters = {
  platform: createDevicePlatformAdapters(),
  vault: createDeviceVaultAdapters(),
  alerts: createDeviceAlertsAdapters(),
  evidence: createDeviceEvidenceAdapters(),
  findHelp: createDeviceFindHelpAdapters(),
  reminders: createDeviceRemindersAdapters(),
  launcher: createDeviceLauncherAdapters(),
};

// Android runs this module without mounting a component when it wakes the location task.
loadRuntime(adapters).catch((error: unknown) => logError('Loading the runtime', error));

defineBackgroundTask(async () => getBackgroundSync(await loadRuntime(adapters)).run());

registerRootComponent(() => createElement(App, { adapters }));
