import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AlertPreferencesOutput } from '../api/generated';

/** Changes that the server lacks. They go to the account of `sessionToken` and to no other. */
interface PendingPreferences {
  sessionToken: string;
  changes: Partial<AlertPreferencesOutput>;
  revision: number;
}

interface SettingsState {
  pendingPreferences: PendingPreferences | null;
  /** Identifies the session and the emergency profile version that were queued last. */
  queuedProfileKey: string | null;
  /** The session in which this phone turned `isLocationSecret` off. Null after it is turned on. */
  secrecyDisabledSessionToken: string | null;
}

interface QueuedChanges extends Omit<PendingPreferences, 'revision'> {
  profileKey?: string;
}

const initialState: SettingsState = {
  pendingPreferences: null,
  queuedProfileKey: null,
  secrecyDisabledSessionToken: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    preferencesQueued(state, { payload }: PayloadAction<QueuedChanges>) {
      const { sessionToken, changes, profileKey } = payload;
      const previous = state.pendingPreferences;
      state.pendingPreferences = {
        sessionToken,
        changes: { ...(previous?.sessionToken === sessionToken && previous.changes), ...changes },
        revision: (previous?.revision ?? 0) + 1,
      };
      if (changes.isLocationSecret !== undefined)
        state.secrecyDisabledSessionToken = changes.isLocationSecret ? null : sessionToken;
      state.queuedProfileKey = profileKey ?? state.queuedProfileKey;
    },
    preferencesSynced(state, { payload: revision }: PayloadAction<number>) {
      if (state.pendingPreferences?.revision === revision) state.pendingPreferences = null;
    },
  },
});

export const { preferencesQueued, preferencesSynced } = settingsSlice.actions;
