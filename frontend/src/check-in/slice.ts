import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A timer that the server has confirmed. The note stays on the server. */
export interface CheckInTimer {
  id: string;
  /** On the phone's wall clock, corrected for its difference from the server's. */
  deadlineAtMs: number;
  /** When this phone first saw the timer. */
  startedAtMs: number;
}

const initialState: { timer: CheckInTimer | null } = { timer: null };

export const checkInSlice = createSlice({
  name: 'checkIn',
  initialState,
  reducers: {
    timerConfirmed(state, { payload }: PayloadAction<CheckInTimer>) {
      const startedAtMs = state.timer?.id === payload.id ? state.timer.startedAtMs : payload.startedAtMs;
      state.timer = { ...payload, startedAtMs };
    },
    timerCleared(state) {
      state.timer = null;
    },
  },
});

export const { timerConfirmed, timerCleared } = checkInSlice.actions;
