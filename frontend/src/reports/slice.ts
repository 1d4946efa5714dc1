import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { QueuedReport } from './records';

/** A copy of a queued report under the device key, which lets it be sent while the vault is locked. */
export interface OutboxEntry {
  vaultId: string;
  report: QueuedReport;
  isAnonymous: boolean;
  /** The session in which a named report was queued, so that a later account cannot receive it. */
  sessionToken: string | null;
}

interface ReportsState {
  /** No screen or export reads it. */
  outbox: OutboxEntry[];
}

const initialState: ReportsState = { outbox: [] };

export const reportsSlice = createSlice({
  name: 'reports',
  initialState,
  reducers: {
    outboxReplaced(state, { payload }: PayloadAction<{ vaultId: string; entries: OutboxEntry[] }>) {
      state.outbox = [
        ...state.outbox.filter(({ vaultId }) => vaultId !== payload.vaultId),
        ...payload.entries,
      ];
    },
    outboxEntryRemoved(state, { payload: reportId }: PayloadAction<string>) {
      state.outbox = state.outbox.filter(({ report }) => report.id !== reportId);
    },
  },
});

export const { outboxReplaced, outboxEntryRemoved } = reportsSlice.actions;
