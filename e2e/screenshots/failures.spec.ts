import type { Page } from '@playwright/test';

import { failExternalApps } from '../support/faults';
import { expect, test } from '../support/fixtures';
import { getServiceCards } from '../support/find-help';
import { createPhoneNumber } from '../support/inbox';
import { completeOnboarding, getVisible } from '../support/onboarding';
import { captureScreen, captureScreenAt } from '../support/screenshots';

const VAULT_INDEX_KEY = 'secure/vault.index';

/** Replaces one stored value, or removes it if `value` is null, and restarts the app. */
async function restartWithStoredValue(phone: Page, key: string, value: string | null) {
  await phone.addInitScript(
    (entry) =>
      entry.value === null
        ? localStorage.removeItem(entry.key)
        : localStorage.setItem(entry.key, entry.value),
    { key, value },
  );
  await phone.reload();
}

test('start-up failure', async ({ phone, language }) => {
  await restartWithStoredValue(phone, 'secure/store-device-key', 'damaged');
  await phone.getByTestId(`startup-language-${language}`).click();
  await captureScreenAt(phone, 'startup-retry', 'failure-start-up');
  await failExternalApps(phone);
  await phone.getByTestId('startup-call-112').click();
  await captureScreenAt(phone, 'startup-call-failed', 'failure-start-up-call');
});

test('screen failure', async ({ phone, language }) => {
  await phone.getByTestId(`language-${language}`).click();
  await phone.evaluate(() => window.nawePreview.setPermission('location', 'granted'));
  await phone.getByTestId('onboarding-find-help').click();
  await expect(getServiceCards(phone).first()).toBeVisible();
  // Every date is then invalid, so the next screen that formats one throws.
  await phone.evaluate(() => {
    Object.assign(Date.prototype, { getUTCMonth: () => NaN });
  });
  await phone.getByTestId('service-open-sp_demo_1').click();
  await getVisible(phone, 'screen-failure').waitFor();
  await captureScreen(phone, 'failure-screen');
});

test('failed code request', async ({ phone, language }) => {
  await phone.getByTestId(`language-${language}`).click();
  await phone.getByTestId('onboarding-continue').click();
  await phone.getByTestId('onboarding-continue').click();
  await phone.evaluate(() => window.nawePreview.setOnline(false));
  await phone.getByTestId('phone-input').fill(createPhoneNumber());
  await phone.getByTestId('phone-submit').click();
  await captureScreenAt(phone, 'phone-request-error', 'failure-code-request');

  await phone.evaluate(() => window.nawePreview.setOnline(true));
  await phone.getByTestId('phone-submit').click();
  await phone.getByTestId('code-input').waitFor();
  await phone.evaluate(() => window.nawePreview.setOnline(false));
  await phone.clock.setSystemTime(Date.now() + 60_000);
  await phone.getByTestId('code-resend').click();
  await captureScreenAt(phone, 'code-resend-error', 'failure-code-resend');
});

test.describe('after onboarding', () => {
  test.beforeEach(({ phone, inbox, language }) => completeOnboarding(phone, { inbox, language }));

  test('missing vault', async ({ phone }) => {
    await restartWithStoredValue(phone, VAULT_INDEX_KEY, null);
    await phone.getByTestId('tab-vault').click();
    await phone.getByTestId('missing-vault-screen').waitFor();
    await captureScreen(phone, 'failure-vault-missing');
  });

  test('unreadable vault keys', async ({ phone }) => {
    await restartWithStoredValue(phone, VAULT_INDEX_KEY, 'damaged');
    await phone.getByTestId('tab-vault').click();
    await phone.getByTestId('error-state').waitFor();
    await captureScreen(phone, 'failure-vault-keys');
  });

  test('vault keys that are still being read', async ({ phone }) => {
    await phone.addInitScript((stalledKey) => {
      const getItem = localStorage.getItem.bind(localStorage);
      // The storage stand-in resolves with the returned value, so a pending promise stalls the read.
      Object.assign(Storage.prototype, {
        getItem: (key: string) => (key === stalledKey ? new Promise(() => undefined) : getItem(key)),
      });
    }, VAULT_INDEX_KEY);
    await phone.reload();
    await phone.getByTestId('tab-vault').click();
    await captureScreenAt(phone, 'loading-state', 'loading-vault-keys');
  });

  test('unreadable contacts', async ({ phone }) => {
    await restartWithStoredValue(phone, 'storage/persist:contacts', 'damaged');
    await captureScreenAt(phone, 'storage-warning', 'failure-storage');
  });
});
