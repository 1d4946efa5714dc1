import {
  getQueuedAlerts,
  onboardWithContacts,
  setOnline,
  shortenCheckIns,
  startCheckIn,
  TRACKING_LINK_PATTERN,
} from '../support/alerts';
import { getQueueRow, signInToConsole } from '../support/console';
import { expect, test } from '../support/fixtures';
import { enterPin } from '../support/onboarding';

const EXPIRY_TIMEOUT_MS = 100_000;

test('the timer expires with the app closed and the worker restarted in between', async ({
  phone,
  page,
  servers,
  inbox,
}) => {
  test.slow();
  const [lerato] = await onboardWithContacts(phone, inbox, 'Thandi Expiry');
  const appUrl = phone.url();
  await shortenCheckIns(phone);
  const locationResponse = phone.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.url().endsWith('/location'),
  );
  await startCheckIn(phone, 'Walking home from the taxi rank');
  await locationResponse;
  await phone.goto('about:blank');
  await servers.stop('worker');
  await servers.startWorker();

  await signInToConsole(page, servers.apiUrl);
  await getQueueRow(page, 'Thandi Expiry').click({ timeout: EXPIRY_TIMEOUT_MS });
  await expect(page.getByText('Walking home from the taxi rank')).toBeVisible();
  await expect(page.getByTestId('alert-coordinates')).toContainText('26.2485');
  await inbox.waitForSms(lerato.phone, TRACKING_LINK_PATTERN);

  await phone.goto(appUrl);
  await phone.getByTestId('declare-safe').click();
  await enterPin(phone);
  await expect
    .poll(() => getQueuedAlerts(servers.apiUrl, 'Thandi Expiry'))
    .toMatchObject([{ state: 'resolved', source: 'check_in' }]);
});

test('she extends and then ends the timer with the PIN', async ({ phone, inbox }) => {
  await onboardWithContacts(phone, inbox, 'Thandi Extend');
  await startCheckIn(phone);
  await phone.getByTestId('extend-check-in').click();
  await phone.getByTestId('duration-15').click();
  await phone.getByTestId('confirm-extension').click();
  await enterPin(phone);
  await expect(phone.getByTestId('check-in-remaining')).toHaveText(/^4[345]:/);

  await phone.getByTestId('end-check-in').click();
  await enterPin(phone);
  await phone.getByTestId('check-in-done').click();
  await phone.reload();
  await phone.getByTestId('open-check-in').click();
  await expect(phone.getByTestId('check-in-setup-screen')).toBeVisible();
});

test('a timer that the server has not confirmed is not shown as running', async ({ phone, inbox }) => {
  await onboardWithContacts(phone, inbox, 'Thandi Unconfirmed');
  await setOnline(phone, false);
  await phone.getByTestId('open-check-in').click();
  await phone.getByTestId('check-in-note').fill('Meeting at the mall');
  await phone.getByTestId('start-check-in').click();
  await expect(phone.getByTestId('check-in-error')).toBeVisible();
  await expect(phone.getByTestId('check-in-note')).toHaveValue('Meeting at the mall');
});
