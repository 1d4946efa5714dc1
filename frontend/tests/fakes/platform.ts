import { AxiosError, type AxiosAdapter } from 'axios';
import { createElement } from 'react';
import { View } from 'react-native';

import type {
  AppStatus,
  DateTimePickerProps,
  HapticEffect,
  NetworkState,
  PermissionName,
  PermissionStatus,
  PickedContact,
  PlatformAdapters,
} from '../../src/adapters/platform';
import { ObservableValue } from '../../src/runtime/observable-value';
import { FakeHttpApi } from './http-api';

export class FakeStorage {
  readonly items = new Map<string, string>();

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    this.items.delete(key);
  }

  async getAllKeys() {
    return [...this.items.keys()];
  }
}

/** Follows Date and performance, and with them Jest's fake timers, plus its own offsets. */
class FakeClock {
  private wallOffsetMs = 0;
  private monotonicOffsetMs = 0;

  getWallTimeMs = () => Date.now() + this.wallOffsetMs;
  getMonotonicTimeMs = () => performance.now() + this.monotonicOffsetMs;

  advance(durationMs: number) {
    this.wallOffsetMs += durationMs;
    this.monotonicOffsetMs += durationMs;
  }

  /** Changes the wall clock only, as a user can in the system settings. */
  setWallTime(time: Date | number | string) {
    this.wallOffsetMs = new Date(time).getTime() - Date.now();
  }
}

/** Every permission starts granted. */
class FakePermissions {
  readonly requestedNames: PermissionName[] = [];
  /** The user's answer to the system prompt. */
  promptResult: PermissionStatus = 'granted';
  private readonly statuses = new Map<PermissionName, PermissionStatus>();

  setStatus(name: PermissionName, status: PermissionStatus) {
    this.statuses.set(name, status);
  }

  async getStatus(name: PermissionName) {
    return this.statuses.get(name) ?? 'granted';
  }

  async request(name: PermissionName) {
    this.requestedNames.push(name);
    const status = await this.getStatus(name);
    if (status === 'undetermined' || status === 'denied') this.setStatus(name, this.promptResult);
    return this.getStatus(name);
  }
}

function createFakeNetwork() {
  const state = new ObservableValue<NetworkState>({ isOnline: true, isWifi: true });
  return {
    getState: state.get,
    subscribe: state.subscribe,
    setOnline: (isOnline: boolean) => state.set({ ...state.get(), isOnline }),
    setWifi: (isWifi: boolean) => state.set({ ...state.get(), isWifi }),
  };
}

/** A test picks a value with `fireEvent(screen.getByTestId('date-time-picker'), 'change', date)`. */
function FakeDateTimePicker(props: DateTimePickerProps) {
  return createElement(View, { testID: 'date-time-picker', ...props });
}

export function createFakePlatformAdapters(api = new FakeHttpApi()) {
  const network = createFakeNetwork();
  const appStatus = new ObservableValue<AppStatus>('active');
  const httpAdapter: AxiosAdapter = (config) =>
    network.getState().isOnline
      ? api.adapter(config)
      : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
  const adapters = {
    api,
    config: { apiBaseUrl: 'https://api.test', isReleaseBuild: true, appVersion: '1.0.0' },
    httpAdapter,
    secureStorage: new FakeStorage(),
    keyValueStorage: new FakeStorage(),
    network,
    appState: { getStatus: appStatus.get, subscribe: appStatus.subscribe, setStatus: appStatus.set },
    clock: new FakeClock(),
    permissions: new FakePermissions(),
    linking: {
      openedUrls: [] as string[],
      async openUrl(url: string) {
        this.openedUrls.push(url);
      },
      async openAppSettings() {
        this.openedUrls.push('app-settings:');
      },
    },
    haptics: {
      playedEffects: [] as HapticEffect[],
      play(effect: HapticEffect) {
        this.playedEffects.push(effect);
      },
    },
    clipboard: {
      text: '',
      async setText(text: string) {
        this.text = text;
      },
    },
    contactPicker: {
      nextContact: null as PickedContact | null,
      async pickContact() {
        return this.nextContact;
      },
    },
    screenProtection: {
      isEnabled: false,
      async enable() {
        this.isEnabled = true;
      },
    },
    backgroundTask: {
      isScheduled: false,
      async schedule() {
        this.isScheduled = true;
      },
      async cancel() {
        this.isScheduled = false;
      },
    },
    DateTimePicker: FakeDateTimePicker,
  };
  return adapters satisfies PlatformAdapters;
}
