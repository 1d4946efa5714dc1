import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface AppConfig {
  /** Origin of the API, without a trailing slash. */
  apiBaseUrl: string;
  isReleaseBuild: boolean;
  appVersion: string;
  /** Name and contact details of the organisation that runs the service, for the privacy notice. */
  operatorContact?: string;
}

/** Keychain or Keystore storage. Keys match `[\w.-]+` and values stay under 2 KB. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Unencrypted storage; callers store only ciphertext in it. */
export interface KeyValueStorage extends SecureStorage {
  getAllKeys(): Promise<readonly string[]>;
}

export interface NetworkState {
  isOnline: boolean;
  isWifi: boolean;
}

export interface NetworkMonitor {
  /** Returns the same object until the state changes. */
  getState(): NetworkState;
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}

/** `inactive` covers an incoming call, a system prompt and the iOS app switcher. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppStateMonitor {
  getStatus(): AppStatus;
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. The user can change this clock. */
  getWallTimeMs(): number;
  /** Milliseconds since boot on a phone, without deep sleep. The user cannot change this clock. */
  getMonotonicTimeMs(): number;
}

export type PermissionName = 'location' | 'microphone' | 'camera' | 'notifications' | 'contacts';

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
}

export interface Linking {
  /** Rejects if no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export type HapticEffect = 'selection' | 'light' | 'heavy' | 'success' | 'error';

export interface Haptics {
  play(effect: HapticEffect): void;
}

interface Clipboard {
  setText(text: string): Promise<void>;
}

export interface PickedContact {
  name: string;
  phoneNumbers: string[];
}

export interface ContactPicker {
  /** Resolves to null if the user cancels. */
  pickContact(): Promise<PickedContact | null>;
}

export interface ScreenProtection {
  /** Blocks screenshots and blanks the app switcher preview. */
  enable(): Promise<void>;
}

/** A periodic task that the operating system runs when it has a connection, also after the app has ended. */
export interface BackgroundTask {
  /** Both are idempotent. */
  schedule(): Promise<void>;
  cancel(): Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  /** IANA time zone in which the picker shows and interprets `value`. */
  timeZone: string;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange(value: Date): void;
  /** Called when a picker that is its own dialog closes, with or without a change. */
  onClose(): void;
}

export interface PlatformAdapters {
  config: AppConfig;
  httpAdapter: AxiosAdapter;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  network: NetworkMonitor;
  appState: AppStateMonitor;
  clock: Clock;
  permissions: Permissions;
  linking: Linking;
  haptics: Haptics;
  clipboard: Clipboard;
  contactPicker: ContactPicker;
  screenProtection: ScreenProtection;
  backgroundTask: BackgroundTask;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
