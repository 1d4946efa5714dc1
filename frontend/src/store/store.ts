import { combineReducers, configureStore, createAction, type Reducer, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { accountSlice } from '../account/slice';
import { alertsSlice } from '../alerts/slice';
import { casesSlice } from '../cases/slice';
import { checkInSlice } from '../check-in/slice';
import { contactsSlice } from '../contacts/slice';
import { findHelpSlice } from '../find-help/slice';
import { onboardingSlice } from '../onboarding/slice';
import { quickExitSlice } from '../quick-exit/slice';
import { reportsSlice } from '../reports/slice';
import { settingsSlice } from '../settings/slice';
import type { EncryptedStorage } from './encrypted-storage';
import { storageStatusSlice, unreadableDataFound, writeFailed } from './storage-status-slice';

const persistedReducers = {
  account: accountSlice.reducer,
  alerts: alertsSlice.reducer,
  cases: casesSlice.reducer,
  checkIn: checkInSlice.reducer,
  contacts: contactsSlice.reducer,
  findHelp: findHelpSlice.reducer,
  onboarding: onboardingSlice.reducer,
  quickExit: quickExitSlice.reducer,
  reports: reportsSlice.reducer,
  settings: settingsSlice.reducer,
};

const reducers = { ...persistedReducers, storageStatus: storageStatusSlice.reducer };

export type RootState = { [Name in keyof typeof reducers]: ReturnType<(typeof reducers)[Name]> };
export type AppStore = Store<RootState>;

/** Signing out or deleting the account must not end an open alert or reveal the app. */
const SLICES_KEPT_ON_RESET = ['alerts', 'checkIn', 'quickExit'];

/** Returns every other persisted slice to its initial state. */
export const storeReset = createAction('store/reset');

interface LoadedStore {
  store: AppStore;
  /** Resolves once the current state is on disk; rejects if a write fails. */
  flushStore: () => Promise<void>;
}

/** Stores each slice under its own key, so that one unreadable slice does not affect another. */
export async function loadStore(storage: EncryptedStorage): Promise<LoadedStore> {
  const persistSlice = (key: string, reducer: Reducer): Reducer =>
    persistReducer(
      {
        key,
        storage,
        version: 1,
        // After a rehydration timeout, redux-persist would overwrite the stored state.
        timeout: 0,
        writeFailHandler: () => store.dispatch(writeFailed()),
      },
      (state, action) =>
        reducer(storeReset.match(action) && !SLICES_KEPT_ON_RESET.includes(key) ? undefined : state, action),
    );
  const persistingReducers = Object.fromEntries(
    Object.entries(persistedReducers).map(([key, reducer]) => [key, persistSlice(key, reducer)]),
  );
  const store: AppStore = configureStore({
    reducer: combineReducers({ ...reducers, ...persistingReducers }),
    // redux-persist's actions carry functions.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
    devTools: false,
  });

  let markRehydrated: () => void;
  const rehydration = new Promise<void>((resolve) => {
    markRehydrated = resolve;
  });
  const persistor = persistStore(store, null, () => markRehydrated());
  await rehydration;
  if (storage.hasUnreadableData) store.dispatch(unreadableDataFound());

  return {
    store,
    async flushStore() {
      await persistor.flush();
      await storage.flush();
    },
  };
}
