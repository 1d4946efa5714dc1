import { createSlice } from '@reduxjs/toolkit';

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: { hasUnreadableData: false, hasWriteFailure: false },
  reducers: {
    unreadableDataFound(state) {
      state.hasUnreadableData = true;
    },
    writeFailed(state) {
      state.hasWriteFailure = true;
    },
    storageWarningDismissed: () => ({ hasUnreadableData: false, hasWriteFailure: false }),
  },
});

export const { unreadableDataFound, writeFailed, storageWarningDismissed } = storageStatusSlice.actions;
