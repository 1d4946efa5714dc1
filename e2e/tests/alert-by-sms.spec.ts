import type { Page } from '@playwright/test';
import { randomBytes } from 'node:crypto';

import {
  dispatchAlert,
  getQueuedAlerts,
  holdUntilVisible,
  onboardWithContacts,
  setOnline,
  takeSmsDraft,
  TRACKING_LINK_PATTERN,
} from '../support/alerts';
import { getQueueRow, signInToConsole } from '../support/console';
import { expect, test } from '../support/fixtures';
import type { Inbox } from '../support/inbox';

const INBOUND_PHONE = '+27825550102';
const WEBHOOK_SECRET = 'kq3Xv8TnB1mZr6YwLd0HsJ9fUc4GpA7eNi2oVx5RtEg';

test.use({ serverEnv: { INBOUND_SMS_PHONE: INBOUND_PHONE, SMS_WEBHOOK_SECRET: WEBHOOK_SECRET } });

/** Calls the webhook as the SMS provider does. */
async function deliverSms(apiUrl: string, body: string) {
  const response = await fetch(`${apiUrl}/alerts/inbound-sms?secret=${WEBHOOK_SECRET}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify([{ type: 'RECEIVED', to: INBOUND_PHONE, body }]),
  });
  expect(response.status).toBe(200);
}

async function composeOfflineAlert(phone: Page, inbox: Inbox, displayName: string) {
  const contacts = await onboardWithContacts(phone, inbox, displayName);
  await phone.waitForLoadState('networkidle');
  await setOnline(phone, false);
  await holdUntilVisible(phone);
  return { contacts, draft: await takeSmsDraft(phone) };
}

test('the SMS raises the alert, which merges with the same alert when data returns', async ({
  phone,
  page,
  servers,
  inbox,
}) => {
  const { contacts, draft } = await composeOfflineAlert(phone, inbox, 'Thandi Sms');
  expect(draft.recipients).toContain(INBOUND_PHONE);
  await deliverSms(servers.apiUrl, draft.body);
  await signInToConsole(page, servers.apiUrl);
  await getQueueRow(page, 'Thandi Sms').click();
  await expect(page.getByTestId('alert-coordinates')).toContainText('26.2485');
  await inbox.waitForSms(contacts[0].phone, TRACKING_LINK_PATTERN);

  await page.getByTestId('acknowledge-button').click();
  await setOnline(phone, true);
  await expect(phone.getByTestId('alert-acknowledged')).toBeVisible();
  expect(await getQueuedAlerts(servers.apiUrl, 'Thandi Sms')).toMatchObject([{ source: 'sms' }]);
  expect(await inbox.getSmsBodies(contacts[0].phone)).toHaveLength(1);
});

test('a replayed SMS raises nothing', async ({ phone, servers, inbox }) => {
  const { draft } = await composeOfflineAlert(phone, inbox, 'Thandi Replay');
  await deliverSms(servers.apiUrl, draft.body);
  await dispatchAlert(servers.apiUrl, 'Thandi Replay', 'resolve', { outcome: 'safe' });
  await deliverSms(servers.apiUrl, draft.body);
  expect(await getQueuedAlerts(servers.apiUrl, 'Thandi Replay')).toEqual([]);
});

test('an SMS with a forged alert id raises nothing', async ({ phone, servers, inbox }) => {
  const { draft } = await composeOfflineAlert(phone, inbox, 'Thandi Forged');
  const code = Buffer.from(draft.body.split('NAWE:')[1]!, 'base64');
  const alertIdOffset = 5;
  randomBytes(16).copy(code, alertIdOffset);
  await deliverSms(servers.apiUrl, `NAWE:${code.toString('base64').replaceAll('=', '')}`);
  expect(await getQueuedAlerts(servers.apiUrl, 'Thandi Forged')).toEqual([]);
});
