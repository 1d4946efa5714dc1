import type { Page } from '@playwright/test';

import { signInToConsole } from '../support/console';
import { getServiceCards, searchFromPlace } from '../support/find-help';
import { expect, test } from '../support/fixtures';

async function openFindHelp(phone: Page, place: string, filter: string) {
  await phone.getByTestId('onboarding-find-help').click();
  await phone.getByTestId(`service-filter-${filter}`).click();
  await searchFromPlace(phone, place);
}

async function openDirectory(page: Page, apiUrl: string) {
  await signInToConsole(page, apiUrl, 'admin');
  await page.getByTestId('nav-directory').click();
}

test('spec check 8: the shelter filter lists only shelters, sorted by distance', async ({ phone }) => {
  await phone.getByTestId('onboarding-find-help').click();
  await phone.getByTestId('location-action').click();

  await phone.getByTestId('service-filter-shelter').click();

  await expect(getServiceCards(phone)).toHaveText([/Soweto Shelter/, /Johannesburg Shelter/]);
});

test('an old place name finds the renamed town without sign-in', async ({ phone }) => {
  await openFindHelp(phone, 'port elizabth', 'police');

  await expect(getServiceCards(phone)).toHaveText([/Gqeberha Police Station/]);
});

test('a service that an admin adds shows in the app as confirmed by staff', async ({
  page,
  phone,
  servers,
}) => {
  await openDirectory(page, servers.apiUrl);
  await page.getByTestId('directory-add-button').click();
  await page.getByTestId('entry-name-input').fill('<b>Added</b> Advice Office');
  await page.getByTestId('entry-province-select').selectOption('Northern Cape');
  await page.getByTestId('entry-coordinates-input').fill('-30,46; 20,49');
  await page.getByTestId('entry-confirmed-checkbox').check();
  await page.getByTestId('dialog-submit-button').click();
  await expect(page.getByText('<b>Added</b> Advice Office is saved.')).toBeVisible();

  await openFindHelp(phone, 'Brandvlei', 'counselling');
  await phone.getByText('<b>Added</b> Advice Office').click();

  await expect(phone.getByTestId('service-source')).toContainText('Confirmed by our staff');
});

test('a flagged service reaches the console, and retiring it removes it from the app', async ({
  page,
  phone,
  servers,
}) => {
  await openFindHelp(phone, 'Mahikeng', 'counselling');
  await phone.getByText('Example Mahikeng Counselling Centre').click();
  await phone.getByTestId('flag-service').click();
  await phone.getByTestId('flag-closed').click();
  await expect(phone.getByTestId('flag-sent')).toBeVisible();

  await openDirectory(page, servers.apiUrl);
  await page.getByTestId('directory-view-flagged').click();
  await expect(page.getByTestId('directory-entry')).toHaveText([/Mahikeng Counselling Centre.*Closed · 1/]);
  await page.getByTestId('entry-retire-button').click();
  await page.getByTestId('dialog-submit-button').click();
  await expect(page.getByTestId('directory-entry')).toHaveCount(0);

  await phone.reload();
  await openFindHelp(phone, 'Mahikeng', 'counselling');
  await expect(phone.getByTestId('no-services')).toBeVisible();
});
