import { signInToConsole } from '../support/console';
import { getServiceCards, searchFromPlace } from '../support/find-help';
import { expect, test } from '../support/fixtures';
import { completeOnboarding, getVisible } from '../support/onboarding';
import { captureScreen, captureScreenAt } from '../support/screenshots';

test('find help', async ({ phone, inbox, language }) => {
  const press = (testId: string) => getVisible(phone, testId).click();
  const capture = (testId: string, name: string) =>
    captureScreenAt(phone, testId, `find-help-${name}`, 'nearest');
  await completeOnboarding(phone, { inbox, language, grantsPermissions: false });
  await press('tab-find-help');
  await capture('location-not-allowed', 'location');
  await press('location-action');
  await expect(getServiceCards(phone).first()).toBeVisible();
  await capture('service-filter-all', 'list');
  await capture('service-call-sp_demo_1', 'card');

  await press('map-toggle');
  await capture('map-dialog-confirm', 'map-notice');
  await press('map-dialog-confirm');
  await press('map-pin-sp_demo_1');
  await capture('service-map', 'map');
  await press('map-toggle');

  await press('service-open-sp_demo_1');
  await expect(getVisible(phone, 'service-source')).toBeVisible();
  await captureScreen(phone, 'find-help-detail');
  await press('flag-service');
  await capture('flag-closed', 'flag');
  await press('flag-closed');
  await capture('flag-sent', 'flag-sent');
  await press('header-back');

  await press('service-filter-shelter');
  await capture('service-call-sp_demo_2', 'shelters');
  await press('service-open-sp_demo_2');
  await captureScreen(phone, 'find-help-shelter-detail');
  await press('header-back');
  await press('open-helplines');
  await capture('helpline-emergency', 'helplines');
  await press('header-back');

  await searchFromPlace(phone, 'Middelburg');
  await capture('place-suggestion-0', 'place-choice');
  await searchFromPlace(phone, 'Xyzzy');
  await capture('place-not-found', 'place-not-found');
  await searchFromPlace(phone, 'Steinkopf');
  await capture('search-widened', 'widened');
  await searchFromPlace(phone, 'Brandvlei');
  await capture('no-services', 'empty');
  await phone.evaluate(() => window.nawePreview.setOnline(false));
  await capture('cached-list', 'cached');
});

test('find help offline on first launch', async ({ phone, language }) => {
  await phone.getByTestId(`language-${language}`).click();
  await phone.evaluate(() => window.nawePreview.setOnline(false));
  await phone.getByTestId('onboarding-find-help').click();
  await expect(phone.getByTestId('offline-state')).toBeVisible();
  await captureScreen(phone, 'find-help-offline');
});

test('a failed search and a retired service', async ({ phone, language }) => {
  await phone.getByTestId(`language-${language}`).click();
  await phone.evaluate(() => window.nawePreview.setPermission('location', 'granted'));
  const searchUrl = /\/services\?/;
  await phone.route(searchUrl, async (route) =>
    route.fulfill({ response: await route.fetch(), status: 503, json: { code: 'service_unavailable' } }),
  );
  await phone.getByTestId('onboarding-find-help').click();
  await captureScreenAt(phone, 'error-state', 'find-help-error');

  await phone.unroute(searchUrl);
  await phone.route(/\/services\/by-id/, async (route) =>
    route.fulfill({ response: await route.fetch(), json: [] }),
  );
  await phone.getByTestId('retry').click();
  await phone.getByTestId('service-open-sp_demo_1').click();
  await captureScreenAt(phone, 'service-retired', 'find-help-retired');
});

test('a location without a fix or permission', async ({ phone, language }) => {
  await phone.getByTestId(`language-${language}`).click();
  await phone.evaluate(() => window.nawePreview.setPermission('location', 'blocked'));
  await phone.getByTestId('onboarding-find-help').click();
  await captureScreenAt(phone, 'location-blocked', 'find-help-location-blocked', 'nearest');
  await phone.evaluate(() => {
    window.nawePreview.setLocation(null);
    window.nawePreview.setPermission('location', 'granted');
  });
  await captureScreenAt(phone, 'location-unavailable', 'find-help-location-unavailable', 'nearest');
});

test('console directory', async ({ page, servers, language }) => {
  test.skip(language !== 'en', 'The console is in English only.');
  await page.request.post(`${servers.apiUrl}/services/sp_demo_88/flags`, {
    data: { reason: 'wrong_number' },
  });
  await signInToConsole(page, servers.apiUrl, 'admin');
  await page.getByTestId('nav-directory').click();
  await expect(page.getByTestId('directory-entry').first()).toBeVisible();
  await captureScreen(page, 'console-directory');

  await page.getByTestId('entry-edit-button').first().click();
  await page.getByTestId('entry-coordinates-input').fill('26.2, -29.1');
  await page.getByTestId('dialog-submit-button').click();
  await expect(page.getByText(/swapped/)).toBeVisible();
  await captureScreen(page, 'console-directory-edit');
  await page.getByTestId('entry-type-select').selectOption('shelter');
  await captureScreen(page, 'console-directory-shelter');
  await page.getByTestId('dialog-cancel-button').click();

  await page.getByTestId('directory-view-retired').click();
  await expect(page.getByTestId('directory-entry')).toHaveCount(0);
  await captureScreen(page, 'console-directory-empty');
});
