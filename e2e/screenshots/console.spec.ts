import { randomUUID } from 'node:crypto';

import { callStaffApi, resolveQueuedAlerts, getQueueRow, signInToConsole } from '../support/console';
import { expect, test } from '../support/fixtures';
import { createLocation, PhoneClient, raiseAlert, SOWETO } from '../support/phone-client';
import { captureScreen } from '../support/screenshots';

const UMLAZI = { lat: -29.965, lng: 30.884 };
const KHAYELITSHA = { lat: -34.031, lng: 18.672 };

test.skip(({ language }) => language !== 'en', 'The console is in English only.');

test('console', async ({ page, servers }) => {
  const { apiUrl } = servers;
  await resolveQueuedAlerts(apiUrl);
  await page.goto(`${apiUrl}/console`);
  await expect(page.getByTestId('sign-in-button')).toBeVisible();
  await captureScreen(page, 'console-sign-in');
  await signInToConsole(page, apiUrl);
  await captureScreen(page, 'console-empty');

  const contacts = [{ name: 'Mama' }, { name: 'Zodwa' }, { name: 'Bongani', phone: '+27825550198' }];
  const thandi = await PhoneClient.signUp(servers, { name: 'Thandi', language: 'zu', contacts });
  await thandi.callApi('PUT', '/alerts/preferences', {
    isLocationSecret: false,
    emergencyProfile: { landmarks: 'Blue gate behind the spaza shop', childCount: 2, hasFirearm: true },
  });
  const nomsa = await raiseAlert(
    servers,
    { name: 'Nomsa' },
    { location: createLocation(UMLAZI), earlierAccounts: [{ contacts: [] }] },
  );
  const anele = await raiseAlert(servers, { name: 'Anele' }, { location: createLocation(KHAYELITSHA) });
  await anele.cancelAlert();
  await callStaffApi(apiUrl, 'dispatcher1', `/alerts/${nomsa.alertId}/response`, {
    response: 'responder_sent',
    etaMinutes: 6,
  });
  await thandi.startAlert();
  for (const step of [1, 2, 3, 4, 5]) {
    await thandi.sendPing(
      { lat: SOWETO.lat - step * 0.0002, lng: SOWETO.lng - (step % 2) * 0.0001 - step * 0.0003 },
      step * 10_000,
    );
  }
  await thandi.sendAudio(0, 8);
  await getQueueRow(page, 'Thandi').click();
  await expect(page.getByTestId('contacts-card')).toContainText('SMS failed');
  await captureScreen(page, 'console-new-alert');

  await getQueueRow(page, 'Nomsa').click();
  await page.getByTestId('note-input').fill('Car 7 left the depot.');
  await page.getByTestId('add-note-button').click();
  await page.setViewportSize({ width: 1366, height: 680 });
  await captureScreen(page, 'console-responder-sent-small-laptop');
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.getByTestId('resolve-button').click();
  await page.getByTestId('outcome-taken-to-safety').check();
  await captureScreen(page, 'console-resolve');
  await page.getByTestId('dialog-submit-button').click();
  await expect(getQueueRow(page, 'Nomsa')).toBeHidden();

  await getQueueRow(page, 'Anele').click();
  await captureScreen(page, 'console-ended-on-phone');

  await anele.startAlert({
    isDuress: true,
    isLocationSecret: true,
    startedAt: new Date(Date.now() - 600_000).toISOString(),
    ageMs: 600_000,
    location: createLocation(KHAYELITSHA, 540_000),
  });
  await getQueueRow(page, 'Duress').click();
  await captureScreen(page, 'console-duress-delayed');

  const lindiwe = await PhoneClient.signUp(servers, {
    name: 'Lindiwe Nomvula Mahlangu-van der Merwe',
    contacts: [],
  });
  const checkInPath = `/check-ins/${randomUUID()}`;
  await lindiwe.callApi('PUT', checkInPath, {
    durationSeconds: 600,
    note: 'Fetching my things from the house.',
  });
  await lindiwe.callApi('POST', `${checkInPath}/end`, { isDuress: true });
  await getQueueRow(page, 'Lindiwe').click();
  await captureScreen(page, 'console-check-in-no-location');

  await page.getByTestId('shortcuts-button').click();
  await captureScreen(page, 'console-shortcuts');
  await page.keyboard.press('Escape');
  await page.getByTestId('nav-history').click();
  await expect(page.getByTestId('history-alert').first()).toBeVisible();
  await captureScreen(page, 'console-history');

  await page.getByTestId('nav-alerts').click();
  await getQueueRow(page, 'Thandi').click();
  await page.setViewportSize({ width: 820, height: 1100 });
  await captureScreen(page, 'console-tablet');
  await page.setViewportSize({ width: 1440, height: 900 });
  await servers.stop('api');
  await expect(page.getByTestId('connection-lost-banner')).toBeVisible();
  await captureScreen(page, 'console-connection-lost');
  await servers.startApi();
  await expect(page.getByTestId('connection-status')).toHaveText('Live');
});
