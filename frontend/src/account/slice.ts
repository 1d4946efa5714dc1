import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { contactsSynced } from '../contacts/slice';
import type { Language } from '../i18n/languages';

interface AccountState {
  /** The language on screen. */
  language: Language;
  /** The account's own language while one that was chosen in the decoy is on screen; otherwise null. */
  overriddenLanguage: Language | null;
  /** The verified number in E.164; null before sign-in. */
  phone: string | null;
  displayName: string;
  /** The name that was typed in the decoy, or null. Screens show it; alerts and the server never get it. */
  displayNameOverride: string | null;
  /** True while the server lacks the current language or display name. */
  hasUnsyncedProfile: boolean;
  /** The `revision` of the last contact list that this phone delivered. */
  sentContactsRevision: number | null;
}

const initialState: AccountState = {
  language: 'en',
  overriddenLanguage: null,
  phone: null,
  displayName: '',
  displayNameOverride: null,
  hasUnsyncedProfile: false,
  sentContactsRevision: null,
};

export function getAccountLanguage({ language, overriddenLanguage }: AccountState): Language {
  return overriddenLanguage ?? language;
}

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    languageChanged(state, action: PayloadAction<Language>) {
      state.language = action.payload;
      state.overriddenLanguage = null;
      state.hasUnsyncedProfile = true;
    },
    /** Changes only the language on screen. Null returns to the account's language. */
    languageOverridden(state, { payload: language }: PayloadAction<Language | null>) {
      const accountLanguage = getAccountLanguage(state);
      state.language = language ?? accountLanguage;
      state.overriddenLanguage = language === null ? null : accountLanguage;
    },
    displayNameChanged(state, action: PayloadAction<string>) {
      state.displayName = action.payload;
      state.hasUnsyncedProfile = true;
    },
    /** Changes only the name on screen. Null returns to the account's name. */
    displayNameOverridden(state, action: PayloadAction<string | null>) {
      state.displayNameOverride = action.payload;
    },
    signedIn(state, action: PayloadAction<{ phone: string }>) {
      state.phone = action.payload.phone;
      state.hasUnsyncedProfile = true;
    },
    /** The payload is the server's copy. */
    profileSynced(state, action: PayloadAction<{ language: Language; displayName: string }>) {
      const { language, displayName } = action.payload;
      state.hasUnsyncedProfile = language !== getAccountLanguage(state) || displayName !== state.displayName;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(contactsSynced, (state, { payload: revision }) => {
      state.sentContactsRevision = revision;
    }),
});

export const {
  languageChanged,
  languageOverridden,
  displayNameChanged,
  displayNameOverridden,
  signedIn,
  profileSynced,
} = accountSlice.actions;
