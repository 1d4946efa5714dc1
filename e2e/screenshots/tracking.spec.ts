import { callStaffApi } from '../support/console';
import { expect, test } from '../support/fixtures';
import { createLocation, raiseAlert, SOWETO } from '../support/phone-client';
import { captureScreen } from '../support/screenshots';

// Until the alert has loaded, the page knows only the browser's language.
test.use({ locale: ({ language }, use) => use(`${language}-ZA`) });

test('tracking page', async ({ page, servers, language, phoneViewport }) => {
  const options = { name: 'Thandi', language };
  await page.setViewportSize(phoneViewport);

  async function captureLink(url: string, name: string) {
    await page.goto(url);
    await expect(page.getByTestId('call-control-room-link')).toBeVisible();
    await captureScreen(page, name);
  }

  const phone = await raiseAlert(servers, options);
  for (const step of [1, 2, 3]) {
    await phone.sendPing(
      { lat: SOWETO.lat - step * step * 0.0001, lng: SOWETO.lng - step * 0.0004 },
      step * 10_000,
    );
  }
  const url = await phone.getTrackingUrl();
  const alertPath = `/alerts/${phone.alertId}`;
  await captureLink(url, 'tracking-waiting');
  await page.goto(`${url}?language=${language}`);
  await captureScreen(page, 'tracking-basic');
  await callStaffApi(servers.apiUrl, 'dispatcher1', `${alertPath}/response`, {
    response: 'responder_sent',
    etaMinutes: 6,
  });
  await captureLink(url, 'tracking-responder-sent');
  await callStaffApi(servers.apiUrl, 'dispatcher1', `${alertPath}/resolve`, { outcome: 'taken_to_safety' });
  await captureLink(url, 'tracking-ended');

  const stalePhone = await raiseAlert(servers, options, { location: createLocation(SOWETO, 240_000) });
  await captureLink(await stalePhone.getTrackingUrl(), 'tracking-stale');
  await stalePhone.cancelAlert();
  await captureLink(await stalePhone.getTrackingUrl(), 'tracking-cancelled');

  const secretPhone = await raiseAlert(servers, options, { isLocationSecret: true });
  await captureLink(await secretPhone.getTrackingUrl(), 'tracking-location-secret');

  await page.goto(`${servers.apiUrl}/t/unknown`);
  await expect(page.getByTestId('tracking-status')).toContainText('112');
  await captureScreen(page, 'tracking-unknown-link');

  await page.routeWebSocket('**/tracking/socket', (socket) => socket.close());
  await page.route('**/tracking/alert', (route) => route.abort());
  await page.goto(url);
  await expect(page.getByTestId('tracking-offline')).toBeVisible();
  await captureScreen(page, 'tracking-offline');

  await page.addInitScript('delete window.WebSocket');
  await page.goto(url);
  await captureScreen(page, 'tracking-basic-links');
});
