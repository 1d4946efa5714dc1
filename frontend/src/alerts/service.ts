import { getAccountLanguage } from '../account/slice';
import { createUuid } from '../crypto/bytes';
import { defineService } from '../runtime/runtime';
import { getVault } from '../vault/get-vault';
import { selectEarlierAccounts } from './earlier-accounts';
import { AlertEngine } from './engine/alert-engine';
import { createFallbackDrafts } from './sms-drafts';

export const getAlertEngine = defineService((runtime) => {
  const { adapters, store, session, i18n } = runtime;
  const { appState, clock, network, config } = adapters.platform;
  return new AlertEngine({
    adapters: adapters.alerts,
    appState,
    clock,
    network,
    store,
    recordingSink: getVault(runtime).panicRecordings,
    audioStorage: runtime.storage,
    apiBaseUrl: config.apiBaseUrl,
    flushStore: runtime.flushStore,
    createAlertId: () => createUuid(adapters.vault.crypto),
    getSessionToken: () => session.getToken(),
    getContacts: () => store.getState().contacts.items,
    getUnsyncedProfile() {
      const { account } = store.getState();
      return account.hasUnsyncedProfile
        ? { displayName: account.displayName, language: getAccountLanguage(account) }
        : null;
    },
    getEarlierAccounts: () => selectEarlierAccounts(store.getState()),
    getServiceNotification: () => ({
      title: i18n.t('alerts:service.title'),
      body: i18n.t('alerts:service.body'),
    }),
    isCalculatorShown: () => store.getState().quickExit.isCalculatorShown,
    isCheckInRunning: () => store.getState().checkIn.timer !== null,
    async openFallbackSms(alert) {
      const [draft] = createFallbackDrafts(runtime, alert);
      if (draft) await adapters.alerts.smsComposer.openDraft(draft);
    },
  });
});
