import { AxiosError, getAdapter, type AxiosAdapter } from 'axios';

import type {
  KeyValueStorage,
  Permissions,
  PlatformAdapters,
  Unsubscribe,
} from '../../../frontend/src/adapters/platform';
import { systemClock } from '../../../frontend/src/runtime/system-clock';
import { previewControls } from '../../preview/controls';
import type { PreviewState } from '../../preview/types';
import { DateTimePicker } from './DateTimePicker';

function createLocalStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: (key) => Promise.resolve(localStorage.getItem(keyPrefix + key)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(keyPrefix + key, value)),
    removeItem: (key) => Promise.resolve(localStorage.removeItem(keyPrefix + key)),
    getAllKeys: () =>
      Promise.resolve(
        Object.keys(localStorage)
          .filter((key) => key.startsWith(keyPrefix))
          .map((key) => key.slice(keyPrefix.length)),
      ),
  };
}

function watchState(
  select: (state: PreviewState) => string,
  listener: (state: PreviewState) => void,
): Unsubscribe {
  let previousValue = select(previewControls.getState());
  return previewControls.subscribe((state) => {
    if (select(state) === previousValue) return;
    previousValue = select(state);
    listener(state);
  });
}

const NETWORK_STATES = {
  offline: { isOnline: false, isWifi: false },
  cellular: { isOnline: true, isWifi: false },
  wifi: { isOnline: true, isWifi: true },
};

function getNetworkType({ isOnline, isWifi }: PreviewState): keyof typeof NETWORK_STATES {
  if (!isOnline) return 'offline';
  return isWifi ? 'wifi' : 'cellular';
}

const sendRequest: AxiosAdapter = (config) =>
  previewControls.getState().isOnline
    ? getAdapter('xhr')(config)
    : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));

const permissions: Permissions = {
  getStatus: (name) => Promise.resolve(previewControls.getState().permissions[name]),
  request(name) {
    if (previewControls.getState().permissions[name] === 'undetermined')
      previewControls.setPermission(name, 'granted');
    return permissions.getStatus(name);
  },
};

function recordEvent(kind: string, detail: string): Promise<void> {
  return new Promise((resolve) => resolve(previewControls.recordEvent(kind, detail)));
}

export function createPreviewPlatformAdapters(apiBaseUrl: string): PlatformAdapters {
  return {
    config: { apiBaseUrl, isReleaseBuild: false, appVersion: 'preview' },
    httpAdapter: sendRequest,
    secureStorage: createLocalStorage('secure/'),
    keyValueStorage: createLocalStorage('storage/'),
    network: {
      getState: () => NETWORK_STATES[getNetworkType(previewControls.getState())],
      subscribe: (listener) =>
        watchState(getNetworkType, (state) => listener(NETWORK_STATES[getNetworkType(state)])),
    },
    appState: {
      getStatus: () => previewControls.getState().appStatus,
      subscribe: (listener) =>
        watchState(
          (state) => state.appStatus,
          (state) => listener(state.appStatus),
        ),
    },
    clock: systemClock,
    permissions,
    linking: {
      openUrl: (url) => recordEvent('url', url),
      openAppSettings: () => recordEvent('url', 'app-settings:'),
    },
    // A browser has no vibration motor and cannot block screenshots.
    haptics: { play: () => undefined },
    screenProtection: { enable: () => Promise.resolve() },
    // A browser does not run a closed page.
    backgroundTask: { schedule: () => Promise.resolve(), cancel: () => Promise.resolve() },
    clipboard: { setText: (text) => recordEvent('clipboard', text) },
    contactPicker: { pickContact: () => Promise.resolve(previewControls.getState().pickedContact) },
    DateTimePicker,
  };
}
