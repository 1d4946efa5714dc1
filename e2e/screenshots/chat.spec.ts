import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { completeOnboarding, getVisible } from '../support/onboarding';
import { captureScreen } from '../support/screenshots';

async function sendMessage(phone: Page, text: string) {
  await phone.getByTestId('chat-input').fill(text);
  await phone.getByTestId('chat-send').click();
}

async function chooseMenuAction(phone: Page, testId: string) {
  await phone.getByTestId('chat-menu').click();
  await phone.getByTestId(testId).click();
}

test.beforeEach(async ({ phone, inbox, language }) => {
  await completeOnboarding(phone, { inbox, language });
  await phone.getByTestId('tab-chat').click();
});

test('conversation', async ({ phone }) => {
  await captureScreen(phone, 'chat-start');
  await phone.getByTestId('chat-suggestion-1').click();
  await expect(phone.getByTestId(/^service-open-/).first()).toBeAttached();
  await captureScreen(phone, 'chat-reply');
  await phone.getByTestId('chat-guides').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'chat-referrals');
  await sendMessage(phone, 'how much does it cost?');
  await expect(phone.getByTestId('chat-reply')).toHaveCount(2);
  await captureScreen(phone, 'chat-follow-up');

  await phone.getByTestId('chat-menu').click();
  await captureScreen(phone, 'chat-menu');
  await phone.getByTestId('chat-history').click();
  await captureScreen(phone, 'chat-history');
  await phone.getByTestId('conversation-delete').click();
  await captureScreen(phone, 'chat-clear');
  await phone.getByTestId('chat-clear-dialog-confirm').click();
  await captureScreen(phone, 'chat-history-empty');
});

test('crisis', async ({ phone }) => {
  await sendMessage(phone, 'he is at the door with a knife');
  await expect(phone.getByTestId('crisis-call-emergency')).toBeInViewport();
  await captureScreen(phone, 'chat-crisis-danger');
  await chooseMenuAction(phone, 'chat-new');
  await sendMessage(phone, 'angisafuni ukuphila');
  await expect(phone.getByTestId('crisis-call-emergency')).toBeInViewport();
  await captureScreen(phone, 'chat-crisis-self-harm');
  await phone.getByTestId('crisis-panic').click();
  await captureScreen(phone, 'chat-crisis-help');
});

test('sending and failure', async ({ phone, language }) => {
  const heldRequest = new Promise<() => Promise<void>>((resolve) => {
    void phone.route('**/chat', (route) => resolve(() => route.abort()));
  });
  await sendMessage(phone, language === 'zu' ? 'ngifuna ukuzibulala' : 'I want to kill myself');
  const failRequest = await heldRequest;
  await captureScreen(phone, 'chat-sending');
  await failRequest();
  for (const testId of ['crisis-call-emergency', 'crisis-panic', 'crisis-call-suicide-crisis-line']) {
    await expect(phone.getByTestId(testId)).toBeInViewport({ ratio: 0.9 });
  }
  await captureScreen(phone, 'chat-failed');
  await phone.getByTestId('guide-open-suicidal-thoughts').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'chat-failed-guides');
  await phone.getByTestId('chat-input').fill('I need help. '.repeat(160));
  await captureScreen(phone, 'chat-too-long');
});

test('guides', async ({ phone }) => {
  await chooseMenuAction(phone, 'chat-menu-guides');
  await captureScreen(phone, 'guides-library');
  await phone.getByTestId('guides-search').fill('volcano');
  await captureScreen(phone, 'guides-no-results');
  await phone.getByTestId('guides-search').fill('protection order');
  await captureScreen(phone, 'guides-search');
  await phone.getByTestId('guide-open-protection-order').click();
  await captureScreen(phone, 'guides-guide');
  await phone.getByTestId('guide-sources').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'guides-guide-end');
  await phone.getByTestId('guide-sources').click();
  await captureScreen(phone, 'guides-sources');
  await phone.getByTestId('guide-sources-sheet-close').click();

  await getVisible(phone, 'header-back').click();
  await phone.getByTestId('guides-search').fill('rape');
  await phone.getByTestId('guide-open-after-rape').click();
  await captureScreen(phone, 'guides-after-rape');
  await phone.getByTestId('guide-step-1').click();
  await phone.getByTestId('guide-step-5').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'guides-after-rape-checklist');
});
