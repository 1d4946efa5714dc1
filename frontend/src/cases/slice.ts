import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Holds no more than the operating system learns from scheduling the notification. */
export interface PlannedReminder {
  /** Changes with `fireAtMs`, so that a moved reminder counts as a new one. */
  id: string;
  fireAtMs: number;
}

interface CasesState {
  /** A copy outside the vault, which lets reminders be scheduled while it is locked. */
  remindersByVaultId: Record<string, PlannedReminder[]>;
  /** The reminders that the operating system has accepted, including those that have fired. */
  scheduledIds: string[];
}

const initialState: CasesState = { remindersByVaultId: {}, scheduledIds: [] };

export const casesSlice = createSlice({
  name: 'cases',
  initialState,
  reducers: {
    remindersPlanned(state, { payload }: PayloadAction<{ vaultId: string; reminders: PlannedReminder[] }>) {
      state.remindersByVaultId[payload.vaultId] = payload.reminders;
      const plannedIds = new Set(
        Object.values(state.remindersByVaultId).flatMap((reminders) => reminders.map(({ id }) => id)),
      );
      state.scheduledIds = state.scheduledIds.filter((id) => plannedIds.has(id));
    },
    reminderScheduled(state, { payload: id }: PayloadAction<string>) {
      if (!state.scheduledIds.includes(id)) state.scheduledIds.push(id);
    },
    reminderCancelled(state, { payload: cancelledId }: PayloadAction<string>) {
      state.scheduledIds = state.scheduledIds.filter((id) => id !== cancelledId);
    },
  },
});

export const { remindersPlanned, reminderScheduled, reminderCancelled } = casesSlice.actions;
