import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { alertActions } from '../alerts/slice';
import { contactsReplaced, contactsRestored, contactsSynced } from '../contacts/slice';
import type { Language } from '../i18n/languages';

export const ACCOUNT_FIELDS = ['contacts', 'displayName', 'isLocationSecret'] as const;

export type AccountField = (typeof ACCOUNT_FIELDS)[number];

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
  /** Fields that hold a placeholder. Each is fetched from the server before it is sent or compared. */
  unfetchedFields: AccountField[];
  /** The session whose account the store holds. Null until the first link or comparison. */
  linkedSessionToken: string | null;
}

const initialState: AccountState = {
  language: 'en',
  overriddenLanguage: null,
  phone: null,
  displayName: '',
  displayNameOverride: null,
  hasUnsyncedProfile: false,
  sentContactsRevision: null,
  unfetchedFields: [],
  linkedSessionToken: null,
};

function clearUnfetchedField(state: AccountState, field: AccountField): void {
  if (state.unfetchedFields.includes(field))
    state.unfetchedFields = state.unfetchedFields.filter((name) => name !== field);
}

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
      clearUnfetchedField(state, 'displayName');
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
    sessionLinked(state, { payload: sessionToken }: PayloadAction<string | null>) {
      state.linkedSessionToken = sessionToken;
    },
    unfetchedFieldsChanged(state, { payload: fields }: PayloadAction<readonly AccountField[]>) {
      state.unfetchedFields = [...fields];
    },
    /** The payload is the server's copy. */
    profileSynced(state, action: PayloadAction<{ language: Language; displayName: string }>) {
      const { language, displayName } = action.payload;
      state.hasUnsyncedProfile = language !== getAccountLanguage(state) || displayName !== state.displayName;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(contactsSynced, (state, { payload: revision }) => {
        state.sentContactsRevision = revision;
      })
      .addCase(alertActions.locationSecrecyChanged, (state) => clearUnfetchedField(state, 'isLocationSecret'))
      .addMatcher(isAnyOf(contactsRestored, contactsReplaced), (state) =>
        clearUnfetchedField(state, 'contacts'),
      ),
});

export const {
  languageChanged,
  languageOverridden,
  displayNameChanged,
  displayNameOverridden,
  signedIn,
  sessionLinked,
  unfetchedFieldsChanged,
  profileSynced,
} = accountSlice.actions;
