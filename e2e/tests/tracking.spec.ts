import { callStaffApi } from '../support/console';
import { expect, test } from '../support/fixtures';
import { createLocation, raiseAlert, SOWETO } from '../support/phone-client';

test('the link in the SMS follows the phone', async ({ page, servers }) => {
  const phone = await raiseAlert(servers, { name: 'Thandi' });
  await page.goto(await phone.getTrackingUrl());
  await expect(page.getByTestId('tracking-status')).toContainText('Thandi needs help');

  await phone.sendPing({ lat: -26.27, lng: 27.87 });

  await expect(page.getByTestId('tracking-coordinates')).toHaveText('-26.27000, 27.87000');
});

test('the page shows each step of the control room', async ({ page, servers }) => {
  const phone = await raiseAlert(servers, { name: 'Thandi' });
  await page.goto(await phone.getTrackingUrl());
  const steps = [
    ['acknowledge', {}, 'has seen the alert'],
    ['response', { response: 'no_responder' }, 'No responder is available'],
    ['response', { response: 'responder_sent', etaMinutes: 5 }, 'Estimated arrival'],
    ['response', { response: 'arrived' }, 'has arrived'],
    ['resolve', { outcome: 'not_found' }, 'Nobody has confirmed that Thandi is safe'],
  ] as const;

  for (const [action, body, expectedText] of steps) {
    await callStaffApi(servers.apiUrl, 'dispatcher1', `/alerts/${phone.alertId}/${action}`, body);
    await expect(page.getByTestId('tracking-status')).toContainText(expectedText);
  }
});

test('an open page drops every coordinate when the alert ends', async ({ page, servers }) => {
  const phone = await raiseAlert(servers, { name: 'Thandi' });
  await page.goto(await phone.getTrackingUrl());
  await expect(page.getByTestId('tracking-coordinates')).toContainText('27.8631');

  await phone.resolveAlert();

  await expect(page.getByTestId('tracking-location-message')).toHaveText('The location is no longer shared.');
  expect(await page.content()).not.toContain('27.8631');
});

test('an old position shows its age', async ({ page, servers }) => {
  const phone = await raiseAlert(servers, { name: 'Thandi' }, { location: createLocation(SOWETO, 180_000) });

  await page.goto(await phone.getTrackingUrl());

  await expect(page.getByTestId('tracking-position-age')).toContainText('Last seen here 3 min ago');
});

test('the page opens in her language and can be switched', async ({ page, servers }) => {
  const phone = await raiseAlert(servers, { name: 'Thandi', language: 'zu' });
  await page.goto(await phone.getTrackingUrl());
  await expect(page.getByTestId('tracking-status')).toContainText('Thandi udinga usizo');

  await page.getByTestId('language-select').selectOption('af');

  await expect(page.getByTestId('tracking-status')).toContainText('Thandi het hulp nodig');
});

test.describe('in the af-ZA locale', () => {
  test.use({ locale: 'af-ZA' });

  test('an unknown link, which names no language, uses that of the browser', async ({ page, servers }) => {
    await page.goto(`${servers.apiUrl}/t/unknown`);

    await expect(page.getByTestId('tracking-status')).toContainText('bel 112');
  });

  test('the directions link uses a decimal point', async ({ page, servers }) => {
    const phone = await raiseAlert(servers, { name: 'Thandi' });

    await page.goto(await phone.getTrackingUrl());

    await expect(page.getByTestId('directions-link')).toHaveAttribute(
      'href',
      /destination=-26\.26120,27\.86310$/,
    );
  });
});

test('a network that blocks sockets still gets positions', async ({ page, servers }) => {
  const phone = await raiseAlert(servers, { name: 'Thandi' });
  await page.routeWebSocket('**/tracking/socket', (socket) => socket.close());
  await page.goto(await phone.getTrackingUrl());
  await expect(page.getByTestId('tracking-coordinates')).toBeVisible();

  await phone.sendPing({ lat: -26.27, lng: 27.87 });

  await expect(page.getByTestId('tracking-coordinates')).toHaveText('-26.27000, 27.87000');
});

test('an unknown link says so and still offers 112', async ({ page, servers }) => {
  await page.goto(`${servers.apiUrl}/t/unknown`);

  await expect(page.getByTestId('tracking-status')).toContainText('This link does not work');
  await expect(page.getByTestId('call-emergency-link')).toHaveAttribute('href', 'tel:112');
});

test('the page is one request of at most 30 KB', async ({ page, servers }) => {
  const phone = await raiseAlert(servers, { name: 'Thandi' });
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  const response = await page.goto(await phone.getTrackingUrl());
  await expect(page.getByTestId('tracking-coordinates')).toBeVisible();

  expect(requestUrls).toEqual([page.url()]);
  expect((await response!.request().sizes()).responseBodySize).toBeLessThanOrEqual(30_000);
});

test('nothing overflows a 320 px screen in isiZulu at 200% text', async ({ page, servers }) => {
  const phone = await raiseAlert(servers, { name: 'Nomthandazo', language: 'zu' });
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(await phone.getTrackingUrl());
  await expect(page.getByTestId('tracking-coordinates')).toBeVisible();

  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});
