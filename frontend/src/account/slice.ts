import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../i18n/languages';

interface AccountState {
  language: Language;
  /** The verified number in E.164; null before sign-in. */
  phone: string | null;
  displayName: string;
  /** True while the server lacks the current language or display name. */
  hasUnsyncedProfile: boolean;
}

const initialState: AccountState = {
  language: 'en',
  phone: null,
  displayName: '',
  hasUnsyncedProfile: false,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    languageChanged(state, action: PayloadAction<Language>) {
      state.language = action.payload;
      state.hasUnsyncedProfile = true;
    },
    displayNameChanged(state, action: PayloadAction<string>) {
      state.displayName = action.payload;
      state.hasUnsyncedProfile = true;
    },
    signedIn(state, action: PayloadAction<{ phone: string }>) {
      state.phone = action.payload.phone;
      state.hasUnsyncedProfile = true;
    },
    profileSynced(state, action: PayloadAction<{ language: Language; displayName: string }>) {
      const { language, displayName } = action.payload;
      state.hasUnsyncedProfile = language !== state.language || displayName !== state.displayName;
    },
  },
});

export const { languageChanged, displayNameChanged, signedIn, profileSynced } = accountSlice.actions;
