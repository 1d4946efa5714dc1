import type { Page } from '@playwright/test';

import {
  callStaffApi,
  resolveQueuedAlerts,
  getQueueRow,
  getStaffCookie,
  getStaffName,
  signInToConsole,
} from '../support/console';
import { expect, test } from '../support/fixtures';
import { createLocation, PhoneClient, raiseAlert, SOWETO } from '../support/phone-client';

test.beforeEach(({ servers }) => resolveQueuedAlerts(servers.apiUrl));

/** Counts the looping audio sources, which only the alarm uses. */
async function watchAlarmSound(page: Page) {
  await page.addInitScript(() => {
    const { start, stop } = AudioBufferSourceNode.prototype;
    const addToCount = (change: number) => {
      const { dataset } = document.documentElement;
      dataset.alarmCount = String(Number(dataset.alarmCount ?? 0) + change);
    };
    AudioBufferSourceNode.prototype.start = function (...parameters) {
      addToCount(Number(this.loop));
      start.apply(this, parameters);
    };
    AudioBufferSourceNode.prototype.stop = function () {
      addToCount(-Number(this.loop));
      stop.call(this);
    };
  });
  return page.locator('html');
}

test('a new alert sounds and marks the title until it is acknowledged', async ({ page, servers }) => {
  const root = await watchAlarmSound(page);
  await signInToConsole(page, servers.apiUrl);

  await raiseAlert(servers, { name: 'Thandi' });
  await expect(page).toHaveTitle(/^\(1\) ALERT/);
  await expect(root).toHaveAttribute('data-alarm-count', '1');
  await page.getByTestId('acknowledge-button').click();

  await expect(page).toHaveTitle('Nawe Control Room');
  await expect(root).toHaveAttribute('data-alarm-count', '0');
});

test('a new alert is announced on the History page', async ({ page, servers }) => {
  await signInToConsole(page, servers.apiUrl);
  await page.getByTestId('nav-history').click();

  await raiseAlert(servers, { name: 'Thandi' });
  await page.getByTestId('alarm-banner').click();

  await expect(page.getByTestId('alert-name')).toHaveText('Thandi');
});

test('the position follows the phone and a late ping does not replace it', async ({ page, servers }) => {
  const phone = await raiseAlert(servers, { name: 'Thandi' });
  await signInToConsole(page, servers.apiUrl);

  await phone.sendPing({ lat: -26.27, lng: 27.87 });
  await phone.sendPing({ lat: -26.25, lng: 27.85 }, 60_000);

  await expect(page.getByTestId('alert-trail').locator('polyline')).toHaveAttribute(
    'points',
    /^\S+ \S+ \S+$/,
  );
  await expect(page.getByTestId('alert-coordinates')).toHaveText('-26.27000, 27.87000');
});

test('an old position shows its age and the alert stays open', async ({ page, servers }) => {
  await raiseAlert(servers, { name: 'Thandi' }, { location: createLocation(SOWETO, 5 * 60_000) });
  await signInToConsole(page, servers.apiUrl);

  await expect(page.getByTestId('alert-position-age')).toHaveText('last seen 5 min ago');
  await expect(page.getByTestId('acknowledge-button')).toBeVisible();
});

test('the nearest town, police station and Thuthuzela centre are shown', async ({ page, servers }) => {
  await raiseAlert(servers, { name: 'Thandi' });
  await signInToConsole(page, servers.apiUrl);

  await expect(page.getByTestId('location-facts')).toContainText(
    /Soweto, Gauteng.*Police · \d.*Thuthuzela · \d/,
  );
});

test('audio arrives live and can be replayed after a reload', async ({ page, servers }) => {
  await signInToConsole(page, servers.apiUrl);
  const phone = await raiseAlert(servers, { name: 'Thandi' });

  await phone.sendAudio(0, 3);
  await expect(page.getByTestId('audio-status')).toContainText('3 of 20 s');
  await phone.sendAudio(3, 17);
  await page.reload();
  await expect(page.getByTestId('audio-status')).toHaveText('Recording · 20 of 20 s');
  await page.getByTestId('audio-position').fill('10');
  await page.getByTestId('alert-name').click();

  await expect(page.getByTestId('audio-position')).toHaveValue(/^1[1-9]$/);
});

test('shortcuts act on the selected alert and keep it selected while the queue reorders', async ({
  page,
  servers,
}) => {
  await raiseAlert(servers, { name: 'First' });
  await raiseAlert(servers, { name: 'Second' });
  const otherPhone = await PhoneClient.signUp(servers, { name: 'Other', contacts: [] });
  for (let index = 0; index < 19; index += 1) await otherPhone.startAlert();
  await signInToConsole(page, servers.apiUrl);
  const status = page.getByTestId('alert-status');
  const secondRow = getQueueRow(page, 'Second');
  await expect(page.getByTestId('queue-alert')).toHaveCount(21);
  await expect(page.getByTestId('alert-name')).toHaveText('First');

  await page.keyboard.press('j');
  await page.keyboard.press('a');
  await expect(secondRow).toContainText('Acknowledged');
  await page.keyboard.press('s');
  await page.keyboard.type('6\n');
  await expect(page.getByTestId('alert-owner')).toContainText('Responder expected at');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.keyboard.press('m');
  await page.keyboard.type('Car 7 is close\n');
  await expect(page.getByTestId('alert-timeline')).toContainText('Car 7 is close');
  await page.keyboard.press('Escape');
  await page.keyboard.press('v');
  await page.keyboard.press('Enter');
  await expect(status).toHaveText('Responder arrived');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.keyboard.press('r');
  await page.keyboard.press('Space');
  await page.keyboard.press('Enter');

  await expect(secondRow).toBeHidden();
  await expect(page.getByTestId('alert-name')).toHaveText('First');
});

test('the dispatcher who acknowledges second sees who won and can take over', async ({ page, servers }) => {
  const phone = await raiseAlert(servers, { name: 'Thandi' });
  await signInToConsole(page, servers.apiUrl);
  // A sign-in can wait 30 s for an unused code, so it must not happen inside the route handler.
  await getStaffCookie(servers.apiUrl, 'dispatcher2');
  await page.route('**/acknowledge', async (route) => {
    await callStaffApi(servers.apiUrl, 'dispatcher2', `/alerts/${phone.alertId}/acknowledge`, {});
    await route.continue();
  });

  await page.getByTestId('acknowledge-button').click();
  await expect(page.getByText(`${getStaffName('dispatcher2')} acknowledged it first.`)).toBeVisible();
  await page.getByTestId('take-over-button').click();

  await expect(page.getByTestId('alert-owner')).toHaveText('You are handling this alert.');
});

test('a cancelled alert stays until it is cleared, then appears in History', async ({ page, servers }) => {
  const phone = await raiseAlert(servers, { name: 'Cancelled caller' });
  await signInToConsole(page, servers.apiUrl);

  await phone.cancelAlert();
  await expect(getQueueRow(page, 'Cancelled caller')).toContainText('Cancelled on the phone');
  await page.getByTestId('clear-button').click();
  await page.getByTestId('dialog-submit-button').click();
  await expect(page.getByText('No open alerts')).toBeVisible();
  await page.getByTestId('nav-history').click();
  await page.getByRole('link', { name: 'Cancelled caller' }).click();

  await expect(page.getByTestId('alert-timeline')).toContainText('Cleared');
});

test('a duress ending keeps the alert open and forbids a call', async ({ page, servers }) => {
  const phone = await raiseAlert(servers, { name: 'Thandi' });
  await signInToConsole(page, servers.apiUrl);

  await phone.resolveAlert({ isDuress: true });

  await expect(getQueueRow(page, 'Thandi')).toContainText('Duress');
  await expect(page.getByTestId('caller-card')).toContainText('Do not call');
});

test('a contact added without her earlier PIN is marked', async ({ page, servers }) => {
  const earlierAccounts = [{ contacts: [] }];
  await raiseAlert(servers, { name: 'Thandi' }, { earlierAccounts });

  await signInToConsole(page, servers.apiUrl);

  await expect(page.getByTestId('alert-contact')).toContainText('possibly by the abuser');
});

test('markup in a name or note stays text', async ({ page, servers }) => {
  await raiseAlert(servers, { name: '<b>Thandi</b>' });
  await signInToConsole(page, servers.apiUrl);

  await page.getByTestId('note-input').fill('<img src=x>');
  await page.getByTestId('add-note-button').click();

  await expect(page.getByTestId('alert-name')).toHaveText('<b>Thandi</b>');
  await expect(page.getByTestId('alert-timeline')).toContainText('<img src=x>');
});

test('a half-written note survives a switch to another alert', async ({ page, servers }) => {
  await raiseAlert(servers, { name: 'Thandi' });
  await raiseAlert(servers, { name: 'Nomsa' });
  await signInToConsole(page, servers.apiUrl);
  await getQueueRow(page, 'Thandi').click();

  await page.getByTestId('note-input').fill('Gate is locked');
  await getQueueRow(page, 'Nomsa').click();
  await expect(page.getByTestId('note-input')).toHaveValue('');
  await getQueueRow(page, 'Thandi').click();

  await expect(page.getByTestId('note-input')).toHaveValue('Gate is locked');
});

test('a lost connection is announced and the console catches up without a reload', async ({
  page,
  servers,
}) => {
  let isLinkUp = true;
  let closeSocket = () => Promise.resolve();
  await page.routeWebSocket('**/staff/alerts/socket', async (socket) => {
    closeSocket = () => socket.close();
    if (isLinkUp) socket.connectToServer();
    else await socket.close();
  });
  const firstPhone = await raiseAlert(servers, { name: 'Thandi' });
  await signInToConsole(page, servers.apiUrl);
  await expect(page.getByTestId('caller-card')).toBeVisible();

  isLinkUp = false;
  await closeSocket();
  await expect(page.getByTestId('connection-lost-banner')).toBeVisible();
  await expect(page).toHaveTitle(/^CONNECTION LOST/);
  await raiseAlert(servers, { name: 'Nomsa' });
  await firstPhone.sendAudio(0, 2);
  isLinkUp = true;

  await expect(getQueueRow(page, 'Nomsa')).toBeVisible();
  await expect(page.getByTestId('audio-status')).toContainText('2 of 20 s');
  await expect(page.getByTestId('connection-lost-banner')).toBeHidden();
});

test('a failed action says so and keeps the input', async ({ page, servers }) => {
  await raiseAlert(servers, { name: 'Thandi' });
  await signInToConsole(page, servers.apiUrl);
  await page.route('**/resolve', (route) => route.abort());
  await page.getByTestId('resolve-button').click();
  await page.getByTestId('outcome-safe').check();
  await page.getByTestId('resolve-note-input').fill('With a neighbour');

  await page.getByTestId('dialog-submit-button').click();

  await expect(page.getByRole('dialog')).toContainText('The server did not answer');
  await expect(page.getByTestId('resolve-note-input')).toHaveValue('With a neighbour');
});
