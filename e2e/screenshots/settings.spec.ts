import { holdUntilVisible, setOnline } from '../support/alerts';
import { downloadShare } from '../support/evidence';
import { expect, test } from '../support/fixtures';
import { completeOnboarding, enterCalculatorPin, enterPin, TEST_PIN } from '../support/onboarding';
import { captureScreen, captureScreenAt } from '../support/screenshots';
import { DURESS_PIN, goBack, openSettings, openWithPin } from '../support/settings';

test.beforeEach(async ({ phone, inbox, language }) => {
  await completeOnboarding(phone, { inbox, language });
  await openSettings(phone);
});

test('list and profile', async ({ phone }) => {
  await captureScreen(phone, 'settings-list-1');
  await captureScreenAt(phone, 'settings-change-pin', 'settings-list-2', 'start');
  await captureScreenAt(phone, 'settings-delete-account', 'settings-list-3', 'start');
  for (const name of ['name', 'language']) {
    await phone.getByTestId(`settings-${name}`).click();
    await captureScreen(phone, `settings-${name}`);
    await phone.keyboard.press('Escape');
  }
  await setOnline(phone, false);
  await phone.getByTestId('settings-emergency-profile').click();
  await phone.getByTestId('profile-is-safe-to-call-no').click();
  await captureScreen(phone, 'settings-profile');
  await phone.getByTestId('profile-child-count').fill('44');
  await phone.getByTestId('profile-landmarks').fill('Blue gate, behind the spaza shop');
  await phone.getByTestId('profile-save').click();
  await captureScreenAt(phone, 'profile-child-count', 'settings-profile-error', 'start');
  await phone.getByTestId('profile-child-count').fill('2');
  await phone.getByTestId('profile-save').click();
  await phone.getByTestId('settings-sign-out').click();
  await captureScreen(phone, 'settings-sign-out');
});

test('PINs and recovery code', async ({ phone }) => {
  await phone.getByTestId('settings-duress-pin').click();
  await captureScreen(phone, 'settings-pin-confirmation');
  await enterPin(phone);
  await phone.getByTestId('duress-intro-screen').waitFor();
  await captureScreen(phone, 'settings-duress-intro');
  await phone.getByTestId('duress-set-up').click();
  await phone.getByTestId('duress-silent-alert').click();
  await captureScreen(phone, 'settings-duress-choice');
  await phone.getByTestId('duress-continue').click();
  await enterPin(phone, DURESS_PIN + DURESS_PIN);
  await phone.getByTestId('duress-active-screen').waitFor();
  await captureScreen(phone, 'settings-duress-active');
  await phone.getByTestId('duress-remove').click();
  await captureScreen(phone, 'settings-duress-remove');
  await phone.getByTestId('duress-remove-dialog-cancel').click();
  await goBack(phone);
  await openWithPin(phone, 'settings-recovery-code');
  await captureScreen(phone, 'settings-recovery-code');
  await phone.getByTestId('recovery-code-replace').click();
  await captureScreen(phone, 'settings-recovery-code-replace');
  await phone.getByTestId('replace-code-dialog-cancel').click();
  await goBack(phone);
  await setOnline(phone, false);
  await openWithPin(phone, 'settings-change-pin');
  await captureScreen(phone, 'settings-change-pin');
  await enterPin(phone, '205817205817');
  await phone.getByTestId('pin-changed-screen').waitFor();
  await captureScreen(phone, 'settings-pin-changed-offline');
});

test('hiding the app', async ({ phone }) => {
  await phone.getByTestId('settings-disguise').click();
  await captureScreen(phone, 'settings-disguise');
  await goBack(phone);
  await phone.getByTestId('settings-quick-exit').click();
  await captureScreen(phone, 'settings-practice-intro');
  await phone.getByTestId('practice-start').click();
  await captureScreen(phone, 'settings-practice-leave');
  await phone.getByTestId('practice-leave').click();
  await captureScreen(phone, 'settings-practice-calculator');
  await holdUntilVisible(phone, 'calculator-key-equals', 'practice-step-display');
  await holdUntilVisible(phone, 'calculator-display', 'practice-step-pin');
  await enterCalculatorPin(phone, TEST_PIN);
  await expect(phone.getByTestId('quick-exit-practice-done')).toBeVisible();
  await captureScreen(phone, 'settings-practice-done');
});

test('data and deletion', async ({ phone }) => {
  for (const name of ['privacy', 'about']) {
    await phone.getByTestId(`settings-${name}`).click();
    await captureScreen(phone, `settings-${name}`);
    await goBack(phone);
  }
  await openWithPin(phone, 'settings-export');
  await captureScreen(phone, 'settings-export');
  await setOnline(phone, false);
  await downloadShare(phone, () => phone.getByTestId('data-export-create').click());
  await captureScreenAt(phone, 'export-done', 'settings-export-offline-done', 'start');
  await goBack(phone);
  await openWithPin(phone, 'settings-delete-account');
  await captureScreen(phone, 'settings-delete-offline');
  await phone.getByTestId('delete-account').click();
  await captureScreen(phone, 'settings-delete-dialog');
});
