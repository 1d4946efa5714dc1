import type { Page } from '@playwright/test';

import { callStaffApi } from '../support/console';
import { expect, test } from '../support/fixtures';
import { raiseAlert } from '../support/phone-client';

const GPRS = { offline: false, latency: 800, downloadThroughput: 6_000, uploadThroughput: 3_000 };
const SOWETO_COORDINATES = '-26.26120, 27.86310';

test.use({ viewport: { width: 240, height: 320 } });

async function openBasicPage(page: Page, url: string, linkName = 'Show the alert') {
  await page.goto(url);
  await page.getByRole('link', { name: linkName }).click();
}

test('a 240 px screen on GPRS shows the position without overflow', async ({ page, servers }) => {
  const phone = await raiseAlert(servers, { name: 'Nomthandazo', language: 'zu' });
  const session = await page.context().newCDPSession(page);
  await session.send('Network.emulateNetworkConditions', GPRS);

  await page.goto(await phone.getTrackingUrl());

  await expect(page.getByTestId('tracking-coordinates')).toHaveText(SOWETO_COORDINATES);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(240);
});

test('the live page needs no built-in that is newer than ES2015', async ({ page, servers }) => {
  const phone = await raiseAlert(servers, { name: 'Thandi' });
  await page.addInitScript(`
    for (const name of ['entries', 'values', 'fromEntries', 'getOwnPropertyDescriptors']) delete Object[name];
    for (const name of ['includes', 'flat', 'flatMap', 'at']) delete Array.prototype[name];
    for (const name of ['padStart', 'replaceAll', 'matchAll']) delete String.prototype[name];
    for (const name of ['fetch', 'URLSearchParams', 'ResizeObserver', 'globalThis']) delete window[name];
    delete Promise.prototype.finally;
    delete NodeList.prototype.forEach;
  `);

  await page.goto(await phone.getTrackingUrl());

  await expect(page.getByTestId('tracking-coordinates')).toBeVisible();
  await expect(page.getByTestId('basic-links')).toBeHidden();
});

test('an engine that cannot parse the script gets the basic page', async ({ page, servers }) => {
  const phone = await raiseAlert(servers, { name: 'Thandi' });
  await page.route('**/t/*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replace('</script>', '#</script>') });
  });

  await openBasicPage(page, await phone.getTrackingUrl());

  await expect(page.getByTestId('tracking-coordinates')).toHaveText(SOWETO_COORDINATES);
});

test('a browser without WebSocket gets the basic page', async ({ page, servers }) => {
  const phone = await raiseAlert(servers, { name: 'Thandi' });
  await page.addInitScript('delete window.WebSocket');

  await openBasicPage(page, await phone.getTrackingUrl());

  await expect(page.getByTestId('tracking-coordinates')).toHaveText(SOWETO_COORDINATES);
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('the link alone reveals nothing, as in a link preview', async ({ page, servers }) => {
    const phone = await raiseAlert(servers, { name: 'Thandi' });

    const response = await page.goto(await phone.getTrackingUrl());

    expect(await response!.text()).not.toMatch(/Thandi|27\.8631/);
  });

  test('the alert opens in the chosen language', async ({ page, servers }) => {
    const phone = await raiseAlert(servers, { name: 'Thandi' });

    await openBasicPage(page, await phone.getTrackingUrl(), 'Bonisa isexwayiso');

    await expect(page.getByTestId('tracking-status')).toContainText('Thandi udinga usizo');
  });

  test('Refresh shows each step of the control room', async ({ page, servers }) => {
    const phone = await raiseAlert(servers, { name: 'Thandi' });
    await openBasicPage(page, await phone.getTrackingUrl());
    const steps = [
      ['acknowledge', {}, 'has seen the alert'],
      ['response', { response: 'responder_sent', etaMinutes: 5 }, 'Estimated arrival'],
      ['resolve', { outcome: 'not_found' }, 'Nobody has confirmed that Thandi is safe'],
    ] as const;

    for (const [action, body, expectedText] of steps) {
      await callStaffApi(servers.apiUrl, 'dispatcher1', `/alerts/${phone.alertId}/${action}`, body);
      await page.getByTestId('refresh-link').click();
      await expect(page.getByTestId('tracking-status')).toContainText(expectedText);
    }
  });

  test('a secret location is withheld', async ({ page, servers }) => {
    const phone = await raiseAlert(servers, { name: 'Thandi' }, { isLocationSecret: true });

    await openBasicPage(page, await phone.getTrackingUrl());

    await expect(page.getByText('Only the control room can see the location.')).toBeVisible();
    expect(await page.content()).not.toContain('27.8631');
  });

  test('markup in a name stays text', async ({ page, servers }) => {
    const phone = await raiseAlert(servers, { name: '<b>{time}</b>' });

    await openBasicPage(page, await phone.getTrackingUrl());

    await expect(page.getByRole('heading', { level: 1 })).toHaveText('<b>{time}</b> needs help');
  });

  test('an unknown link says so', async ({ page, servers }) => {
    await openBasicPage(page, `${servers.apiUrl}/t/unknown`);

    await expect(page.getByTestId('tracking-status')).toContainText('This link does not work');
  });
});
