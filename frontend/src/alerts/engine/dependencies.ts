import type { UnknownAction } from '@reduxjs/toolkit';

import type { AlertsAdapters, Battery, ServiceNotification } from '../../adapters/alerts';
import type { AppStateMonitor, Clock, NetworkMonitor, Unsubscribe } from '../../adapters/platform';
import type { AlertRecipient, EarlierAccount } from '../../api/generated';
import type { AlertsState, LocalAlert } from '../state';
import type { UnsyncedProfile } from './protocol';

export interface AlertStore {
  getState(): { alerts: AlertsState };
  dispatch(action: UnknownAction): void;
  subscribe(listener: () => void): Unsubscribe;
}

/** Encrypted storage for the recording. It accepts chunks while the vault is locked. */
interface RecordingSink {
  appendChunk(chunk: {
    alertId: string;
    startedAt: string;
    sequence: number;
    muLaw: Uint8Array;
  }): Promise<void>;
  finish(alertId: string): Promise<void>;
}

/** Storage under the device key, which is readable while the vault is locked. */
export interface AudioStorage {
  takeLoadedEntries(keyPrefix: string): [key: string, value: string][];
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface AlertEngineDependencies {
  adapters: Pick<AlertsAdapters, 'location' | 'microphone' | 'openSocket'> & {
    battery: Pick<Battery, 'getLevel'>;
  };
  appState: AppStateMonitor;
  clock: Clock;
  network: NetworkMonitor;
  store: AlertStore;
  recordingSink: RecordingSink;
  audioStorage: AudioStorage;
  apiBaseUrl: string;
  flushStore(): Promise<void>;
  createAlertId(): string;
  getSessionToken(): string | null;
  getContacts(): AlertRecipient[];
  /** Null while the server has her current name and language. */
  getUnsyncedProfile(): UnsyncedProfile | null;
  getEarlierAccounts(): EarlierAccount[] | undefined;
  getServiceNotification(): ServiceNotification;
  isCalculatorShown(): boolean;
  isCheckInRunning(): boolean;
  openFallbackSms(alert: LocalAlert): Promise<void>;
}
