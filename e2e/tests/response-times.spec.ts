import { callStaffApi, signInToConsole } from '../support/console';
import { expect, test } from '../support/fixtures';
import { raiseAlert } from '../support/phone-client';

// The page counts every alert in the database, and a setting of its own gives this file its own servers.
test.use({ serverEnv: { DAILY_ALERT_SMS_LIMIT: '99' } });

test('an alert that had no responder counts against the target', async ({ page, servers }) => {
  const { apiUrl } = servers;
  for (const response of ['arrived', 'no_responder']) {
    const phone = await raiseAlert(servers, { name: 'Thandi' });
    await callStaffApi(apiUrl, 'dispatcher1', `/alerts/${phone.alertId}/response`, { response });
  }

  await signInToConsole(page, apiUrl, 'admin');
  await page.getByTestId('nav-response-times').click();

  await expect(page.getByTestId('on-time-share')).toHaveText('50% 1 of 2');
});
