import type { Page } from '@playwright/test';

import {
  BLOCKED_PHONE,
  dispatchAlert,
  FAILING_PHONE,
  holdUntilVisible,
  onboardWithContacts,
  pressDown,
  setOnline,
  startNewVaultWithContact,
  takeSmsDraft,
} from '../support/alerts';
import { expect, test } from '../support/fixtures';
import { createPhoneNumber } from '../support/inbox';
import { completeOnboarding, enterCalculatorPin, enterPin, getVisible } from '../support/onboarding';
import { captureScreen, captureScreenAt } from '../support/screenshots';
import { DURESS_PIN, setDuressPin } from '../support/settings';
import { lockVault } from '../support/vault';

const ESCALATION_TIMEOUT_MS = 60_000;

async function captureState(phone: Page, testId: string, name: string) {
  await expect(getVisible(phone, testId)).toBeVisible({ timeout: ESCALATION_TIMEOUT_MS });
  await captureScreen(phone, name);
}

test('an alert that the control room answers', async ({ phone, servers, inbox, language }) => {
  const dispatch = (action: string, body?: object) =>
    dispatchAlert(servers.apiUrl, 'Nokuthula', action, body);
  // Other tests on this server leave alerts open under the default name.
  await onboardWithContacts(phone, inbox, 'Nokuthula', language);
  await pressDown(phone, 'panic-button');
  await phone.waitForTimeout(2_500);
  await captureScreen(phone, 'panic-holding');
  await captureState(phone, 'alert-active', 'panic-active');
  await phone.mouse.up();
  await dispatch('acknowledge');
  await captureState(phone, 'alert-acknowledged', 'panic-acknowledged');
  await dispatch('response', { response: 'no_responder' });
  await captureState(phone, 'alert-no-responder', 'panic-no-responder');
  await dispatch('response', { response: 'responder_sent', etaMinutes: 6 });
  await captureState(phone, 'alert-recording', 'panic-responder-sent');
  await dispatch('response', { response: 'arrived' });
  await captureState(phone, 'alert-arrived', 'panic-arrived');
  await getVisible(phone, 'header-back').click();
  await captureState(phone, 'open-alert-button', 'panic-home-open');
  await phone.getByTestId('open-alert-button').click();
  await phone.getByTestId('declare-safe').click();
  await captureState(phone, 'confirm-pin-screen', 'panic-pin');
  await enterPin(phone);
  await captureState(phone, 'ending-confirmed', 'panic-safe');
});

test('an alert without permissions that nobody answers', async ({ phone, servers, inbox, language }) => {
  const contacts = [
    { name: 'Nomvula Dlamini-Khumalo', phone: createPhoneNumber() },
    { name: 'Mama', phone: FAILING_PHONE },
  ];
  const dispatch = (outcome: string) => dispatchAlert(servers.apiUrl, 'Zanele', 'resolve', { outcome });
  await completeOnboarding(phone, {
    inbox,
    language,
    displayName: 'Zanele',
    contacts,
    grantsPermissions: false,
  });
  await captureState(phone, 'panic-permission-warning', 'panic-home-permissions');
  await holdUntilVisible(phone);
  await captureState(phone, 'alert-active', 'panic-permission-missing');
  await captureState(phone, 'alert-unanswered', 'panic-unanswered');
  await dispatch('not_found');
  await captureState(phone, 'alert-not-found', 'panic-not-found');
  await phone.getByTestId('alert-done').click();
  await holdUntilVisible(phone);
  await expect(phone.getByTestId('alert-active')).toBeVisible();
  await dispatch('safe');
  await captureState(phone, 'alert-closed', 'panic-closed');
});

test('cancelled, offline and connecting alerts', async ({ phone, inbox, language }) => {
  await onboardWithContacts(phone, inbox, 'Naledi', language);
  await holdUntilVisible(phone);
  await phone.getByTestId('cancel-alert').click();
  await captureState(phone, 'ending-confirmed', 'panic-cancelled');
  await phone.getByTestId('alert-done').click();

  await setOnline(phone, false);
  await holdUntilVisible(phone);
  await takeSmsDraft(phone);
  await captureState(phone, 'alert-offline', 'panic-offline');
  await phone.getByTestId('cancel-alert').click();
  await captureState(phone, 'sms-false-alarm', 'panic-cancelled-offline');
  await setOnline(phone, true);
  await expect(phone.getByTestId('ending-confirmed')).toBeVisible();
  await phone.getByTestId('alert-done').click();

  await phone.routeWebSocket(/\/alerts\/socket$/, () => undefined);
  await phone.route(/\/alerts$/, () => undefined);
  await holdUntilVisible(phone);
  await captureState(phone, 'alert-connecting', 'panic-connecting');
});

test('practice and readiness', async ({ phone, inbox, language }) => {
  const contacts = [
    { name: 'Lerato', phone: createPhoneNumber() },
    { name: 'Mama', phone: BLOCKED_PHONE },
  ];
  await phone.evaluate(() => localStorage.setItem('preview-battery-optimization', 'on'));
  await completeOnboarding(phone, { inbox, language, contacts });
  await phone.getByTestId('open-practice').click();
  await captureState(phone, 'practice-screen', 'practice-start');
  await holdUntilVisible(phone, 'practice-button', 'practice-alert-screen');
  await captureState(phone, 'alert-acknowledged', 'practice-alert');
  await phone.getByTestId('declare-safe').click();
  await captureState(phone, 'confirm-pin-screen', 'practice-pin');
  await enterPin(phone);
  await captureState(phone, 'practice-done-screen', 'practice-done');
  await getVisible(phone, 'open-practice-messages').click();
  await phone.getByTestId('send-practice-message-1').click();
  await captureState(phone, 'contact-advice-1', 'practice-messages');
  await getVisible(phone, 'header-back').click();
  await phone.getByTestId('practice-done').click();
  await captureState(phone, 'contact-problems', 'practice-readiness');
  await phone.getByTestId('open-battery-guidance').click();
  await captureState(phone, 'battery-guidance-screen', 'practice-battery');
  await phone.getByTestId('battery-open-settings').click();
  await captureState(phone, 'battery-exempt', 'practice-battery-done');
});

test('an alert that the duress PIN hides', async ({ phone, inbox, language }) => {
  await onboardWithContacts(phone, inbox, 'Palesa', language);
  await setDuressPin(phone);
  await holdUntilVisible(phone);
  await phone.getByTestId('declare-safe').click();
  await enterPin(phone, DURESS_PIN);
  await captureState(phone, 'ending-confirmed', 'panic-duress-ending');
  await phone.getByTestId('alert-done').click();
  await captureState(phone, 'panic-button', 'panic-duress-home');
  await getVisible(phone, 'quick-exit').click();
  await enterCalculatorPin(phone);
  await captureScreenAt(phone, 'hidden-alert-notice', 'panic-duress-revealed');
  await setOnline(phone, false);
  await phone.getByTestId(/^sms-/).first().waitFor();
  await captureScreenAt(phone, 'hidden-alert-notice', 'panic-duress-revealed-offline', 'start');
});

test('an alert after a new vault', async ({ phone, inbox, language }) => {
  await onboardWithContacts(phone, inbox, 'Ayanda', language);
  await startNewVaultWithContact(phone, inbox);
  await phone.getByTestId('contacts-earlier-vault').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'panic-new-vault-contacts');
  await getVisible(phone, 'header-back').click();
  await lockVault(phone);
  await phone.getByTestId('new-vault-notice').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'panic-new-vault-home');
  await holdUntilVisible(phone);
  await phone.getByTestId('alert-earlier-contacts').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'panic-new-vault-alert');
});
