import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ServicePoint } from '../api/generated';

export interface CachedList {
  services: ServicePoint[];
  savedAtMs: number;
}

interface FindHelpState {
  /**
   * The unfiltered list around the phone. It opens without a PIN, so it is never a list for a typed
   * place or a filter, which would show where she plans to go or what she needs.
   */
  cachedList: CachedList | null;
}

const initialState: FindHelpState = { cachedList: null };

export const findHelpSlice = createSlice({
  name: 'findHelp',
  initialState,
  reducers: {
    listCached(state, { payload }: PayloadAction<CachedList>) {
      state.cachedList = payload;
    },
  },
});

export const { listCached } = findHelpSlice.actions;
