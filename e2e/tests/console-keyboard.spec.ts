import type { Locator, Page } from '@playwright/test';

import { createUnusedCode, resolveQueuedAlerts, signInToConsole, STAFF_PASSWORD } from '../support/console';
import { expect, test } from '../support/fixtures';
import { raiseAlert } from '../support/phone-client';

const CALLER_NAMES = Array.from({ length: 20 }, (_value, index) => `Caller ${index + 1}`);
const MAX_TAB_COUNT = 15;

test.beforeEach(({ servers }) => resolveQueuedAlerts(servers.apiUrl));

async function tabTo(page: Page, target: Locator) {
  for (let count = 0; count < MAX_TAB_COUNT; count += 1) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

async function pressKeys(page: Page, ...keys: string[]) {
  for (const key of keys) await page.keyboard.press(key);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a dispatcher signs in and resolves 20 alerts with the keyboard alone', async ({ page, servers }) => {
  test.slow();
  await Promise.all(CALLER_NAMES.map((name) => raiseAlert(servers, { name })));
  const queueRows = page.getByTestId('queue-alert');
  const status = page.getByTestId('alert-status');

  await test.step('sign in', async () => {
    await page.goto(`${servers.apiUrl}/console`);
    await expect(page.getByTestId('username-input')).toBeFocused();
    for (const text of ['dispatcher2', STAFF_PASSWORD]) {
      await page.keyboard.type(text);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.type(`${await createUnusedCode(servers.apiUrl, 'dispatcher2')}\n`);
    await expect(queueRows).toHaveCount(CALLER_NAMES.length);
    await expect(page.getByTestId('sound-off-banner')).toBeHidden();
  });

  await test.step('send a responder to each', async () => {
    for (let sentCount = 1; sentCount <= CALLER_NAMES.length; sentCount += 1) {
      await pressKeys(page, 'n', 'a');
      await expect(status).toHaveText('Acknowledged');
      await pressKeys(page, 's', '6', 'Enter');
      await expect(queueRows.filter({ hasText: 'Responder sent' })).toHaveCount(sentCount);
    }
    await expect(page).toHaveTitle('Nawe Control Room');
  });

  await test.step('mark each arrival and resolve', async () => {
    for (let openCount = CALLER_NAMES.length; openCount > 0; openCount -= 1) {
      await expect(status).toHaveText('Responder sent');
      await expect(page.locator('[aria-current=true]')).toBeInViewport();
      await pressKeys(page, 'v', 'Enter');
      await expect(status).toHaveText('Responder arrived');
      await pressKeys(page, 'r', 'Space', 'Enter');
      await expect(queueRows).toHaveCount(openCount - 1);
    }
    await expect(page.getByText('No open alerts')).toBeVisible();
  });
});

test('with Tab and Enter alone, the next action is one Tab after the last', async ({ page, servers }) => {
  await raiseAlert(servers, { name: 'Thandi' });
  await signInToConsole(page, servers.apiUrl);
  await expect(page.getByTestId('caller-card')).toBeVisible();
  await tabTo(page, page.getByTestId('acknowledge-button'));

  await page.keyboard.press('Enter');
  await expect(page.getByTestId('responder-sent-button')).toBeVisible();
  await page.keyboard.press('Tab');

  await expect(page.getByTestId('responder-sent-button')).toBeFocused();
});
