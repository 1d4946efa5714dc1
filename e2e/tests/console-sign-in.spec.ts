import { createUnusedCode, signInToConsole, STAFF_PASSWORD } from '../support/console';
import { expect, test } from '../support/fixtures';

test('a wrong code is refused and the right one opens the queue', async ({ page, servers }) => {
  await page.goto(`${servers.apiUrl}/console`);
  await page.getByTestId('username-input').fill('dispatcher2');
  await page.getByTestId('password-input').fill(STAFF_PASSWORD);
  await page.getByTestId('code-input').fill('12345');
  await page.getByTestId('sign-in-button').click();
  await expect(page.getByRole('alert')).toContainText('is wrong');

  await page.getByTestId('code-input').fill(await createUnusedCode(servers.apiUrl, 'dispatcher2'));
  await page.getByTestId('sign-in-button').click();

  await expect(page.getByTestId('connection-status')).toHaveText('Live');
});

test('signing out returns to the sign-in page', async ({ page, servers }) => {
  await signInToConsole(page, servers.apiUrl, 'dispatcher2');

  await page.getByTestId('sign-out-button').click();
  await page.getByTestId('dialog-submit-button').click();

  await expect(page.getByTestId('sign-in-button')).toBeVisible();
});

test('a session that ends elsewhere is announced', async ({ page, servers }) => {
  await signInToConsole(page, servers.apiUrl, 'dispatcher1');

  await page.request.delete(`${servers.apiUrl}/staff/session`);
  // A request that is already in flight can detect the ending first and remove the link.
  await page.getByTestId('nav-history').evaluateAll((links: HTMLElement[]) => links[0]?.click());

  await expect(page.getByRole('alert').filter({ hasText: 'Your session has ended' })).toBeVisible();
});

test('an admin has no Alerts page', async ({ page, servers }) => {
  await signInToConsole(page, servers.apiUrl, 'admin');

  await expect(page.getByTestId('nav-alerts')).toBeHidden();
});
