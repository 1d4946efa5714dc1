import { expect, test } from '../support/fixtures';
import { completeOnboarding, enterCalculatorPin, getVisible } from '../support/onboarding';

test('a new user reaches Home ready for an alert, and stays there after a restart', async ({
  phone,
  inbox,
}) => {
  await completeOnboarding(phone, { inbox, contacts: [{ name: 'Lerato', phone: '083 555 0192' }] });
  await phone.getByTestId('readiness-contacts-ready').click();
  await expect(phone.getByTestId('contact-list')).toContainText('Lerato');
  await expect(phone.getByTestId('contacts-unsynced')).toBeHidden();
  await phone.reload();
  await expect(phone.getByTestId('home-display-name')).toHaveText('Thandi');
  for (const item of ['location-ready', 'microphone-ready', 'contacts-locked']) {
    await expect(phone.getByTestId(`readiness-${item}`)).toBeVisible();
  }
});

test('the calculator survives a restart, and the PIN returns unlocked', async ({ phone, inbox }) => {
  await completeOnboarding(phone, { inbox });
  await getVisible(phone, 'quick-exit').click();
  await phone.reload();
  await enterCalculatorPin(phone);
  await phone.getByTestId('readiness-contacts-missing').click();
  await expect(phone.getByTestId('contacts-screen')).toBeVisible();
});

test('the preview shows the app in a phone frame beside its controls', async ({ openPhone }) => {
  const page = await openPhone({ viewport: { width: 1280, height: 900 }, isMobile: false });
  const app = page.frameLocator('iframe');
  await app.getByTestId('emergency-call').click();
  await app.getByTestId('emergency-call-112').click();
  await expect(page.getByRole('complementary')).toContainText('tel:112');
});
