import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocationFix } from '../adapters/alerts';
import type {
  AlertConfiguration,
  ContactStatusFrame,
  LatestContactStatus,
  PhoneAlert,
} from '../api/generated';
import { CANCEL_WINDOW_MS } from './constants';
import type { OutboundEvent } from './outbound-events';
import { isValidFix, recordFix } from './ping-queue';
import {
  createLocalAlert,
  getAlertAgeMs,
  hasServerEnded,
  isHiddenInSession,
  isOpen,
  isVisiblyOpen,
  needsServer,
  type AccountSnapshot,
  type AlertOrigin,
  type AlertsState,
  type LocalAlert,
  type RecordingStatus,
} from './state';

/** Bounds the retries on a network that blocks sockets. The vault keeps its copy. */
const MAX_UNSENT_AUDIO_AGE_MS = 24 * 3_600_000;

interface ProcessStart {
  /** Sequence numbers of the audio that the previous process left unsent, by alert id. */
  storedChunkNumbers: Record<string, number[]>;
  wallTimeMs: number;
}

interface VaultSwitch {
  previousVaultId: string;
  /** Null if the store held no account, as after a sign-out. */
  previousSnapshot: AccountSnapshot | null;
  vaultId: string;
  isNewOnPhone: boolean;
}

const initialState: AlertsState = {
  items: [],
  isLinkDown: false,
  isLocationAvailable: true,
  isLocationSecret: false,
  configuration: null,
  contactStatuses: [],
  isBatteryGuidanceDismissed: false,
  vaultHistory: [],
};

function removeSettledAlerts(state: AlertsState): void {
  state.items = state.items.filter((alert) => isOpen(alert) || !alert.isDismissed || needsServer(alert));
}

function dismissEndings(state: AlertsState): void {
  for (const alert of state.items) alert.isDismissed = !isVisiblyOpen(alert);
  removeSettledAlerts(state);
}

function updateAlert(state: AlertsState, id: string, update: (alert: LocalAlert) => void): void {
  const alert = state.items.find((item) => item.id === id);
  if (!alert) return;
  update(alert);
  removeSettledAlerts(state);
}

/** Clears the snapshots of `vaultId` and of every newer vault. */
function clearSnapshotsFrom({ vaultHistory }: AlertsState, vaultId: string): void {
  const index = vaultHistory.findIndex((entry) => entry.vaultId === vaultId);
  if (index === -1) return;
  for (const entry of vaultHistory.slice(index)) entry.snapshot = null;
}

function dequeueData(alert: LocalAlert, event: OutboundEvent): void {
  if (event.type === 'ping') {
    alert.pendingFixes = alert.pendingFixes.filter((fix) => fix.timestampMs !== event.fix.timestampMs);
  } else if (event.type === 'audio.chunk') {
    alert.pendingChunkNumbers = alert.pendingChunkNumbers.filter(
      (sequenceNumber) => sequenceNumber !== event.sequenceNumber,
    );
  }
}

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    processStarted(state, { payload }: PayloadAction<ProcessStart>) {
      state.isLinkDown = false;
      for (const alert of state.items) {
        alert.activatedAtMonotonicMs = null;
        alert.isRefused = false;
        const isAudioExpired = getAlertAgeMs(alert, payload.wallTimeMs) > MAX_UNSENT_AUDIO_AGE_MS;
        alert.pendingChunkNumbers = isAudioExpired ? [] : (payload.storedChunkNumbers[alert.id] ?? []);
        if (alert.recordingStatus === 'recording') {
          alert.recordingStatus = alert.recordedChunkCount > 0 ? 'saved' : 'none';
        }
      }
      dismissEndings(state);
    },
    /** Keeps only `vaultHistory` and the alerts that are open or have unsent events. */
    accountCleared(state) {
      dismissEndings(state);
      const { items, isLinkDown, isLocationSecret, vaultHistory } = state;
      Object.assign(
        state,
        initialState,
        { vaultHistory },
        items.length > 0 && { items, isLinkDown, isLocationSecret },
      );
    },
    vaultSwitched(state, { payload }: PayloadAction<VaultSwitch>) {
      const { previousVaultId, previousSnapshot, vaultId, isNewOnPhone } = payload;
      const { vaultHistory } = state;
      const previousEntry = vaultHistory.find((entry) => entry.vaultId === previousVaultId);
      if (previousEntry) previousEntry.snapshot ??= previousSnapshot;
      else vaultHistory.push({ vaultId: previousVaultId, snapshot: previousSnapshot });
      // An unlisted vault that is already on the phone is older than every listed one.
      if (!vaultHistory.some((entry) => entry.vaultId === vaultId))
        vaultHistory.splice(isNewOnPhone ? vaultHistory.length : 0, 0, { vaultId, snapshot: null });
      clearSnapshotsFrom(state, vaultId);
    },
    /** Keeps the entry, because `vaultSwitched` treats an unlisted vault as the oldest. */
    vaultSignedOut(state, { payload: vaultId }: PayloadAction<string>) {
      clearSnapshotsFrom(state, vaultId);
    },
    vaultRemoved(state, { payload: vaultId }: PayloadAction<string>) {
      clearSnapshotsFrom(state, vaultId);
      state.vaultHistory = state.vaultHistory.filter((entry) => entry.vaultId !== vaultId);
    },
    alertRaised(state, { payload: origin }: PayloadAction<AlertOrigin>) {
      if (state.items.some(({ id }) => id === origin.id)) return;
      if (!origin.isDuress) dismissEndings(state);
      state.items.unshift(createLocalAlert(origin));
    },
    alertCancelled(state, action: PayloadAction<{ alertId: string; monotonicTimeMs: number }>) {
      updateAlert(state, action.payload.alertId, (alert) => {
        if (!isVisiblyOpen(alert) || alert.activatedAtMonotonicMs === null) return;
        const elapsedMs = Math.round(action.payload.monotonicTimeMs - alert.activatedAtMonotonicMs);
        if (elapsedMs <= CANCEL_WINDOW_MS) alert.ending = { state: 'cancelled', elapsedMs };
      });
    },
    /** The real PIN ends every open alert that it may reach. The duress PIN only hides them. */
    safetyDeclared(state, { payload }: PayloadAction<{ isDuress: boolean; sessionToken: string | null }>) {
      for (const alert of state.items) {
        if (!isVisiblyOpen(alert) && !isHiddenInSession(alert, payload.sessionToken)) continue;
        if (payload.isDuress) alert.isDuress = true;
        else alert.ending = { state: 'resolved' };
      }
    },
    endingsDismissed: dismissEndings,
    fixReceived(state, { payload }: PayloadAction<{ fix: LocationFix; wallTimeMs: number }>) {
      if (!isValidFix(payload.fix)) return;
      for (const alert of state.items.filter(isOpen)) {
        recordFix(alert, payload.fix, payload.wallTimeMs);
      }
    },
    recordingStatusChanged(state, { payload }: PayloadAction<{ alertId: string; status: RecordingStatus }>) {
      updateAlert(state, payload.alertId, (alert) => {
        alert.recordingStatus = payload.status;
      });
    },
    chunkRecorded(state, { payload }: PayloadAction<{ alertId: string; sequenceNumber: number }>) {
      updateAlert(state, payload.alertId, (alert) => {
        alert.recordedChunkCount += 1;
        alert.pendingChunkNumbers.push(payload.sequenceNumber);
      });
    },
    serverAlertReceived(state, { payload: serverAlert }: PayloadAction<PhoneAlert>) {
      updateAlert(state, serverAlert.id, (alert) => {
        if (alert.serverAlert && serverAlert.version < alert.serverAlert.version) return;
        alert.serverAlert = serverAlert;
        if (serverAlert.isDuress && isVisiblyOpen(alert)) {
          alert.isDuress = true;
          alert.isDismissed = true;
        }
      });
    },
    contactStatusReceived(state, { payload }: PayloadAction<ContactStatusFrame>) {
      updateAlert(state, payload.alertId, ({ serverAlert }) => {
        const contact = serverAlert?.contacts.find(({ id }) => id === payload.contactId);
        if (contact) contact.status = payload.status;
      });
    },
    eventAcknowledged(state, { payload: event }: PayloadAction<OutboundEvent>) {
      updateAlert(state, event.alertId, (alert) => {
        dequeueData(alert, event);
        const sharedAtMs = alert.sharedFix?.timestampMs ?? -Infinity;
        if (event.type === 'ping' && event.fix.timestampMs > sharedAtMs) {
          alert.sharedFix = event.fix;
        }
      });
    },
    eventRefused(state, { payload: event }: PayloadAction<OutboundEvent>) {
      updateAlert(state, event.alertId, (alert) => {
        dequeueData(alert, event);
        if (event.type === 'alert.start' || (event.type === 'alert.resolve' && event.isDuress)) {
          alert.isRefused = true;
        } else if (event.type === 'alert.cancel' || event.type === 'alert.resolve') {
          // The alert is still open in the control room, so the phone shows it again.
          if (hasServerEnded(alert)) return;
          alert.ending = null;
          alert.isDismissed = alert.isDuress;
        }
      });
    },
    fallbackSmsOpened(state, { payload: alertId }: PayloadAction<string>) {
      updateAlert(state, alertId, (alert) => {
        alert.hasOpenedFallbackSms = true;
      });
    },
    linkStatusChanged(state, { payload }: PayloadAction<{ isLinkDown: boolean }>) {
      state.isLinkDown = payload.isLinkDown;
    },
    locationAvailabilityChanged(state, { payload: isAvailable }: PayloadAction<boolean>) {
      state.isLocationAvailable = isAvailable;
    },
    locationSecrecyChanged(state, { payload: isSecret }: PayloadAction<boolean>) {
      state.isLocationSecret = isSecret;
    },
    configurationReceived(state, { payload }: PayloadAction<AlertConfiguration>) {
      state.configuration = payload;
    },
    contactStatusesReceived(state, { payload }: PayloadAction<LatestContactStatus[]>) {
      state.contactStatuses = payload;
    },
    batteryGuidanceDismissed(state) {
      state.isBatteryGuidanceDismissed = true;
    },
  },
});

export const alertActions = alertsSlice.actions;
