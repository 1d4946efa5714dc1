import { clickInOrder } from '../support/cases';
import { test } from '../support/fixtures';
import { completeOnboarding } from '../support/onboarding';
import { captureScreen } from '../support/screenshots';

test('the safety plan', async ({ phone, inbox, language }) => {
  await completeOnboarding(phone, { inbox, language });
  await clickInOrder(phone, 'home-safety-plan');
  await captureScreen(phone, 'safety-plan-intro');
  await clickInOrder(phone, 'plan-start', 'sign-stalking', 'sign-strangulation');
  await captureScreen(phone, 'safety-plan-check');
  await clickInOrder(phone, 'plan-continue');
  await captureScreen(phone, 'safety-plan-result');
  await clickInOrder(phone, 'choose-leaving', 'section-places');
  await phone.getByTestId('answer-safe-place').fill('My aunt in Dobsonville');
  await captureScreen(phone, 'safety-plan-places');
  await clickInOrder(phone, 'plan-done', 'section-bag', 'bag-money', 'bag-identity');
  await captureScreen(phone, 'safety-plan-bag');
  await clickInOrder(phone, 'plan-done');
  await captureScreen(phone, 'safety-plan-overview');
  await clickInOrder(phone, 'plan-delete');
  await captureScreen(phone, 'safety-plan-delete');
});
