import {
  getQueuedAlerts,
  holdUntilVisible,
  onboardWithContacts,
  pressDown,
  setOnline,
  takeSmsDraft,
  TRACKING_LINK_PATTERN,
} from '../support/alerts';
import { getQueueRow, signInToConsole } from '../support/console';
import { expect, test } from '../support/fixtures';
import { enterPin } from '../support/onboarding';

test('an alert runs through the app, the console and the tracking page', async ({
  phone,
  page,
  servers,
  inbox,
}) => {
  const [lerato, sipho] = await onboardWithContacts(phone, inbox, 'Thandi Journey');
  const tracking = await page.context().newPage();
  await signInToConsole(page, servers.apiUrl);

  await test.step('the hold reaches the console and the contacts', async () => {
    await holdUntilVisible(phone);
    await getQueueRow(page, 'Thandi Journey').click();
    await expect(page.getByTestId('alert-coordinates')).toContainText('26.2485');
    await expect(phone.getByTestId('alert-contacts')).toContainText('2 of 2');
    await tracking.goto(
      TRACKING_LINK_PATTERN.exec(await inbox.waitForSms(lerato.phone, TRACKING_LINK_PATTERN))![0],
    );
    await expect(tracking.getByTestId('tracking-coordinates')).toContainText('26.2485');
  });

  await test.step('her position moves on both pages, and the audio arrives', async () => {
    await phone.evaluate(() => window.nawePreview.setLocation({ lat: -26.2512, lng: 27.8577, accuracyM: 8 }));
    await expect(page.getByTestId('alert-coordinates')).toContainText('26.2512');
    await expect(tracking.getByTestId('tracking-coordinates')).toContainText('26.2512');
    await expect(page.getByTestId('audio-status')).toContainText('20 of 20 s');
    await expect(phone.getByTestId('alert-recording')).toContainText('saved in your vault');
  });

  await test.step("the dispatcher's steps reach the phone", async () => {
    await page.getByTestId('acknowledge-button').click();
    await expect(phone.getByTestId('alert-acknowledged')).toBeVisible();
    await page.getByTestId('responder-sent-button').click();
    await page.getByTestId('eta-input').fill('6');
    await page.getByTestId('dialog-submit-button').click();
    await expect(phone.getByTestId('alert-responder-sent')).toBeVisible();
    await expect(tracking.getByTestId('tracking-status')).toContainText(/responder/i);
  });

  await test.step("I'm safe ends it everywhere", async () => {
    await phone.getByTestId('declare-safe').click();
    await enterPin(phone);
    await expect(phone.getByTestId('ending-confirmed')).toBeVisible();
    await expect(tracking.getByTestId('tracking-coordinates')).toBeHidden();
    await expect(page.getByTestId('alert-status')).toContainText(/safe/i);
    await inbox.waitForSms(sipho.phone, /reported being safe/);
    expect(await inbox.getSmsBodies(sipho.phone)).toHaveLength(2);
  });
});

test('check 1, early release: a 3 s hold creates no alert', async ({ phone, servers, inbox }) => {
  await onboardWithContacts(phone, inbox, 'Thandi Early');
  // With the clock paused, a slow machine cannot stretch the hold to 5 s.
  await phone.clock.install();
  await phone.clock.pauseAt(Date.now() + 60_000);
  await pressDown(phone, 'panic-button');
  await phone.clock.runFor(100);
  await expect(phone.getByTestId('panic-button')).toContainText('Keep holding');
  await phone.clock.runFor(2_900);
  await phone.mouse.up();
  await expect(phone.getByTestId('panic-button')).toContainText('Hold for 5 s');
  await phone.clock.runFor(10_000);
  await expect(phone.getByTestId('panic-active-screen')).toBeHidden();
  expect(await getQueuedAlerts(servers.apiUrl, 'Thandi Early')).toEqual([]);
});

test('check 2, full activation: the alert is active, contacts get the SMS and the countdown runs', async ({
  phone,
  servers,
  inbox,
}) => {
  const contacts = await onboardWithContacts(phone, inbox, 'Thandi Full');
  await holdUntilVisible(phone);
  await expect(phone.getByTestId('recording-countdown')).toHaveText(/^(20|1\d)$/);
  for (const contact of contacts) await inbox.waitForSms(contact.phone, /Thandi Full needs help/);
  expect(await getQueuedAlerts(servers.apiUrl, 'Thandi Full')).toMatchObject([{ state: 'active' }]);
});

test('check 4, cancel window: the alert is cancelled and contacts get the false-alarm SMS', async ({
  phone,
  servers,
  inbox,
}) => {
  const contacts = await onboardWithContacts(phone, inbox, 'Thandi Cancel');
  await holdUntilVisible(phone);
  await expect(phone.getByTestId('alert-active')).toBeVisible();
  await phone.getByTestId('cancel-alert').click();
  for (const contact of contacts) await inbox.waitForSms(contact.phone, /false alarm/);
  expect(await getQueuedAlerts(servers.apiUrl, 'Thandi Cancel')).toMatchObject([{ state: 'cancelled' }]);
});

test('check 5, offline panic: an SMS is composed, and the alert and audio follow later', async ({
  phone,
  page,
  servers,
  inbox,
}) => {
  const contacts = await onboardWithContacts(phone, inbox, 'Thandi Offline');
  await setOnline(phone, false);
  await holdUntilVisible(phone);
  expect(await takeSmsDraft(phone)).toMatchObject({
    recipients: expect.arrayContaining(contacts.map((contact) => contact.phone)),
    body: expect.stringContaining('?q=-26.24850,27.85400'),
  });
  await expect(phone.getByTestId('alert-recording')).toContainText('saved in your vault', {
    timeout: 40_000,
  });
  expect(await getQueuedAlerts(servers.apiUrl, 'Thandi Offline')).toEqual([]);

  await setOnline(phone, true);
  await signInToConsole(page, servers.apiUrl);
  await getQueueRow(page, 'Thandi Offline').click();
  await expect(page.getByTestId('audio-status')).toContainText('20 of 20 s');
});

test('an alert that was cancelled offline reaches the console after a restart, with no SMS', async ({
  phone,
  servers,
  inbox,
}) => {
  const [lerato] = await onboardWithContacts(phone, inbox, 'Thandi Late');
  await setOnline(phone, false);
  await holdUntilVisible(phone);
  await takeSmsDraft(phone);
  await phone.getByTestId('cancel-alert').click();
  await expect(phone.getByTestId('ending-unconfirmed')).toBeVisible();
  await phone.getByTestId('alert-done').click();
  await phone.reload();
  await expect(phone.getByTestId('panic-button')).toBeVisible();
  await setOnline(phone, true);
  await expect
    .poll(() => getQueuedAlerts(servers.apiUrl, 'Thandi Late'))
    .toMatchObject([{ state: 'cancelled' }]);
  expect(await inbox.getSmsBodies(lerato.phone)).toEqual([]);
});

test('three activate-and-end cycles each reach the console', async ({ phone, servers, inbox }) => {
  await onboardWithContacts(phone, inbox, 'Thandi Cycles');
  for (let cycleIndex = 0; cycleIndex < 3; cycleIndex += 1) {
    await holdUntilVisible(phone);
    await phone.getByTestId('cancel-alert').click();
    await phone.getByTestId('alert-done').click();
  }
  await expect.poll(() => getQueuedAlerts(servers.apiUrl, 'Thandi Cycles')).toHaveLength(3);
});

test('an alert resumes after the app is killed and the API restarts', async ({
  phone,
  page,
  servers,
  inbox,
}) => {
  await onboardWithContacts(phone, inbox, 'Thandi Restart');
  await holdUntilVisible(phone);
  await expect(phone.getByTestId('alert-active')).toBeVisible();
  await servers.stop('api');
  await phone.evaluate(() => window.nawePreview.setLocation({ lat: -26.3001, lng: 27.9001, accuracyM: 8 }));
  await phone.reload();
  await takeSmsDraft(phone);
  await servers.startApi();
  await signInToConsole(page, servers.apiUrl);
  await getQueueRow(page, 'Thandi Restart').click();
  await expect(page.getByTestId('alert-coordinates')).toContainText('26.3001');
});
