import { clickInOrder } from '../support/cases';
import { openItem, writeEntry } from '../support/evidence';
import { injectFileFault, stallRequests } from '../support/faults';
import { searchFromPlace } from '../support/find-help';
import { expect, test } from '../support/fixtures';
import { completeOnboarding, enterPin, finishOnboarding, getVisible, signIn } from '../support/onboarding';
import { captureScreen, captureScreenAt } from '../support/screenshots';
import { goBack } from '../support/settings';
import { submitRestore } from '../support/vault';

const RECORDS_URL = /\/vault\/records\?/;

test('pending searches', async ({ phone, language }) => {
  await phone.getByTestId(`language-${language}`).click();
  await phone.evaluate(() => window.nawePreview.setPermission('location', 'granted'));
  await stallRequests(phone, /\/(services|localities)\?/);
  await phone.getByTestId('onboarding-find-help').click();
  await captureScreenAt(phone, 'loading-state', 'loading-services');
  await searchFromPlace(phone, 'Middelburg');
  await captureScreenAt(phone, 'loading-state', 'loading-places');
});

test('pending file reads', async ({ phone, inbox, language }) => {
  await completeOnboarding(phone, { inbox, language });
  await phone.getByTestId('tab-vault').click();
  await writeEntry(phone, 'The lock was forced.', { title: 'Friday night' });
  await openItem(phone, 'Friday night');
  await injectFileFault(phone, 'stalled-read');
  await phone.getByTestId('preview-cover').click();
  await captureScreenAt(phone, 'preview-loading', 'loading-preview');
  await goBack(phone);
  await phone.getByTestId('export-items').click();
  await phone.getByTestId('evidence-picker-confirm').click();
  await phone.getByTestId('export-create').click();
  await captureScreenAt(phone, 'export-working', 'loading-export');

  await phone.reload();
  await phone.getByTestId('tab-vault').click();
  await injectFileFault(phone, 'stalled-read');
  await enterPin(phone);
  await captureScreenAt(phone, 'loading-state', 'loading-vault');
  await phone.getByTestId('tab-home').click();
  for (const name of ['cases', 'reports']) {
    await phone.getByTestId(`tile-${name}`).click();
    await captureScreenAt(phone, 'loading-state', `loading-${name}`);
    await goBack(phone);
  }
  await clickInOrder(phone, 'tab-chat', 'chat-menu', 'chat-history');
  await captureScreenAt(phone, 'loading-state', 'loading-chat-history');
});

test('a postponed restore', async ({ phone, openPhone, inbox, language }) => {
  const { recoveryCode } = await completeOnboarding(phone, { inbox, language });
  await phone.close();
  const newPhone = await openPhone();
  await signIn(newPhone, { inbox, language });
  await newPhone.route(RECORDS_URL, (route) => route.abort());
  await submitRestore(newPhone, recoveryCode);
  await newPhone.getByTestId('restore-later').click();
  await finishOnboarding(newPhone);
  await newPhone.getByTestId('tab-vault').click();
  await captureScreenAt(newPhone, 'notice-restore-pending', 'lock-restore-pending', 'start');
  await expect(newPhone.getByTestId('vault-empty')).toBeHidden();

  await newPhone.getByTestId('notice-finish-restore').click();
  await newPhone.getByTestId('restore-error-screen').waitFor();
  await captureScreen(newPhone, 'lock-finish-restore-offline');
  const { promise: captured, resolve: resumeRequests } = Promise.withResolvers<void>();
  await newPhone.route(RECORDS_URL, (route) => captured.then(() => route.continue()));
  await getVisible(newPhone, 'retry').click();
  await captureScreenAt(newPhone, 'loading-state', 'loading-restore');
  resumeRequests();
  await captureScreenAt(newPhone, 'restored-second-pin', 'lock-finish-restore-done');
});
