import type { Page } from '@playwright/test';

import { setOnline } from '../support/alerts';
import { writeEntry } from '../support/evidence';
import { expect, test } from '../support/fixtures';
import type { Inbox } from '../support/inbox';
import {
  completeOnboarding,
  enterPin,
  finishOnboarding,
  getVisible,
  signIn,
  TEST_PIN,
  verifyPhoneNumber,
} from '../support/onboarding';
import { fillReport } from '../support/reports';
import { DURESS_PIN, goBack, openSettings, setDuressPin } from '../support/settings';
import { lockVault } from '../support/vault';

const REAL_TEXT = 'He took my keys';
const DECOY_TEXT = 'Typed by somebody else';
const ABUSER_PIN = '905172';
const CONTACT = { name: 'Lerato', phone: '+27835550192' };
const PRIVATE_TEXT_PATTERN = new RegExp(`${REAL_TEXT}|${CONTACT.name}|555 0192`);

async function openTab(phone: Page, name: string) {
  await phone.getByTestId(`tab-${name}`).click();
}

/** Ends on Home, unlocked, with a contact, an entry and a conversation on the Chat tab. */
async function createUsedPhone(phone: Page, inbox: Inbox) {
  const account = await completeOnboarding(phone, { inbox, contacts: [CONTACT] });
  await openTab(phone, 'vault');
  await writeEntry(phone, REAL_TEXT, { title: REAL_TEXT });
  await openTab(phone, 'chat');
  await phone.getByTestId('chat-input').fill(REAL_TEXT);
  await phone.getByTestId('chat-send').click();
  await expect(phone.getByTestId('chat-reply')).toBeVisible();
  await openTab(phone, 'home');
  return account;
}

/** Starts and ends on Home. */
async function unlockVault(phone: Page, pin: string) {
  await lockVault(phone);
  await phone.getByTestId('tile-settings').click();
  await enterPin(phone, pin);
  await expect(phone.getByTestId('settings-screen')).toBeVisible();
  await goBack(phone);
}

/** Includes the hidden screens of the stack and the tabs. */
async function expectNoPrivateText(phone: Page) {
  await expect(phone.locator('body')).not.toContainText(PRIVATE_TEXT_PATTERN);
}

async function openChatHistory(phone: Page) {
  await openTab(phone, 'chat');
  await phone.getByTestId('chat-menu').click();
  await phone.getByTestId('chat-history').click();
}

test.describe('an abuser holds the phone without the PIN', () => {
  test('every private screen asks for the PIN and shows nothing', async ({ phone, inbox }) => {
    await createUsedPhone(phone, inbox);
    await lockVault(phone);

    const homeLinks = ['tile-reports', 'tile-cases', 'tile-settings', 'home-safety-plan'];
    for (const testId of [...homeLinks, 'readiness-contacts-locked']) {
      await phone.getByTestId(testId).click();
      await expect(getVisible(phone, 'lock-screen')).toBeVisible();
      await expectNoPrivateText(phone);
      await goBack(phone);
    }
    await openTab(phone, 'vault');
    await expect(getVisible(phone, 'lock-screen')).toBeVisible();
    await openChatHistory(phone);
    await expect(getVisible(phone, 'lock-screen')).toBeVisible();
    await expectNoPrivateText(phone);
  });

  test('a phone that she left open locks and closes the chat after 2 minutes', async ({ phone, inbox }) => {
    await phone.clock.install();
    await createUsedPhone(phone, inbox);
    await openTab(phone, 'chat');

    await phone.clock.fastForward('02:01');

    await expectNoPrivateText(phone);
    await openTab(phone, 'vault');
    await expect(getVisible(phone, 'lock-screen')).toBeVisible();
  });

  test('a new vault started with her SIM reveals nothing, and her PIN brings everything back', async ({
    phone,
    inbox,
  }) => {
    const { phoneNumber } = await createUsedPhone(phone, inbox);
    await openSettings(phone);
    await Promise.all([
      phone.waitForResponse(
        (response) => response.request().method() === 'PUT' && response.url().endsWith('/alerts/preferences'),
      ),
      phone.getByTestId('settings-location-secret').click(),
    ]);
    await lockVault(phone);

    await getVisible(phone, 'forgot-pin').click();
    await phone.getByTestId('start-new-vault').click();
    await verifyPhoneNumber(phone, inbox, phoneNumber);
    await enterPin(phone, ABUSER_PIN + ABUSER_PIN);
    await phone.getByTestId('recovery-code-postpone').click();
    await openSettings(phone);
    await phone.getByTestId('settings-location-secret').click();
    await goBack(phone);
    await openTab(phone, 'vault');
    await expect(getVisible(phone, 'vault-empty')).toBeVisible();
    await expectNoPrivateText(phone);

    await lockVault(phone);
    await enterPin(phone, TEST_PIN);
    await expect(getVisible(phone, 'evidence-row')).toContainText(REAL_TEXT);
    await openTab(phone, 'home');
    await expect(phone.getByTestId('home-screen').getByTestId('notice-earlier-vault')).toBeVisible();
    await openSettings(phone);
    await phone.getByTestId('settings-screen').getByTestId('notice-use-vault').click();
    await expect(phone.getByTestId('settings-contacts')).toContainText('1 of 5');
    await expect(phone.getByTestId('settings-location-secret')).toBeChecked();
  });
});

test.describe('an abuser makes her enter the duress PIN', () => {
  async function createDecoyPhone(phone: Page, inbox: Inbox) {
    const account = await createUsedPhone(phone, inbox);
    await setDuressPin(phone);
    await unlockVault(phone, DURESS_PIN);
    return account;
  }

  test('the decoy shows nothing real, and what he types there stays there', async ({ phone, inbox }) => {
    await createDecoyPhone(phone, inbox);

    await openChatHistory(phone);
    await expect(phone.getByText('No earlier chats')).toBeVisible();
    await goBack(phone);
    await phone.getByTestId('chat-input').fill(DECOY_TEXT);
    await openTab(phone, 'home');
    await unlockVault(phone, DURESS_PIN);
    await phone.getByTestId('tile-reports').click();
    await fillReport(phone, DECOY_TEXT, DECOY_TEXT);
    await lockVault(phone);
    await phone.reload();
    await openTab(phone, 'vault');
    await enterPin(phone, DURESS_PIN);
    await expect(getVisible(phone, 'vault-empty')).toBeVisible();
    await getVisible(phone, 'add-evidence').click();
    await phone.getByTestId('source-entry').click();
    await phone.getByTestId('entry-text').fill(DECOY_TEXT);
    await expectNoPrivateText(phone);
    await lockVault(phone);
    await expect(phone.getByTestId('evidence-saved')).toBeVisible();

    await phone.reload();
    await openTab(phone, 'vault');
    await enterPin(phone, TEST_PIN);
    await expect(phone.getByTestId('evidence-row')).toHaveText([new RegExp(REAL_TEXT)]);
    await openChatHistory(phone);
    await expect(phone.getByTestId('conversation-open')).toHaveText([new RegExp(REAL_TEXT)]);
    await goBack(phone);
    await openTab(phone, 'home');
    await phone.getByTestId('tile-reports').click();
    await expect(phone.getByTestId('reports-empty')).toBeVisible();
  });

  test('signing out and in again in another language leaves her account as it was', async ({
    phone,
    inbox,
  }) => {
    const { phoneNumber } = await createDecoyPhone(phone, inbox);
    await openSettings(phone);
    await phone.getByTestId('settings-sign-out').click();
    await phone.getByTestId('sign-out-dialog-confirm').click();

    await signIn(phone, { inbox, language: 'af' });
    await enterPin(phone, DURESS_PIN);
    await finishOnboarding(phone);
    await expect(phone.getByTestId('tile-settings')).toHaveText('Instellings');
    await expectNoPrivateText(phone);

    await unlockVault(phone, TEST_PIN);
    await openSettings(phone);
    await expect(phone.getByTestId('settings-language')).toContainText('English');
    await expect(phone.getByTestId('settings-name')).toContainText(phoneNumber.slice(-4));
    await expect(phone.getByTestId('settings-contacts')).toContainText('1 of 5');
  });
});

test('the morning after a rape, signed out and offline, three taps reach the 72-hour guidance and a call', async ({
  phone,
}) => {
  await expect(phone.getByTestId('onboarding-language')).toBeVisible();
  await setOnline(phone, false);
  const tapWithoutScrolling = async (testId: string) => {
    await expect(getVisible(phone, testId)).toBeInViewport();
    await getVisible(phone, testId).click();
  };

  await tapWithoutScrolling('onboarding-guides');
  await tapWithoutScrolling('guide-open-after-rape');
  await expect(phone.getByTestId('care-deadlines')).toContainText('72 hours');
  await tapWithoutScrolling('helpline-gbv-command-centre');

  await expect
    .poll(() => phone.evaluate(() => window.nawePreview.getEvents().map(({ detail }) => detail)))
    .toContain('tel:0800428428');
});
