import { setOnline } from '../support/alerts';
import { test } from '../support/fixtures';
import { completeOnboarding, getVisible } from '../support/onboarding';
import { captureScreen } from '../support/screenshots';

const ITEM_COUNT = 40;

test('long lists and their sheets', async ({ phone, inbox, language }) => {
  await completeOnboarding(phone, { inbox, language });
  await setOnline(phone, false);
  await phone.evaluate((itemCount) => window.seedNaweVault(itemCount), ITEM_COUNT);

  await phone.getByTestId('tile-cases').click();
  await phone.getByTestId('case-add').click();
  await phone.getByTestId('case-title').fill('Maintenance');
  await getVisible(phone, 'header-back').click();
  await captureScreen(phone, 'full-vault-discard');
  await phone.getByTestId('discard-dialog-confirm').click();
  await phone.getByTestId('case-card').first().click();
  await phone.getByTestId('case-export').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'full-vault-case');
  await getVisible(phone, 'header-back').click();
  await getVisible(phone, 'header-back').click();

  await phone.getByTestId('tab-vault').click();
  await phone.getByTestId('filter-scope').click();
  await captureScreen(phone, 'full-vault-filter');
  await phone.getByTestId('scope-case').first().click();
  await phone.getByTestId('filter-scope-clear').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'full-vault-filtered');
  await phone.getByTestId('filter-scope-clear').click();
  await phone.getByTestId('export-items').click();
  await phone.getByTestId('evidence-picker-more').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'full-vault-picker-end');
  await phone.getByTestId('evidence-picker-close').click();
  await phone.getByTestId('evidence-row').first().click();
  await phone.getByTestId('evidence-move').click();
  await captureScreen(phone, 'full-vault-move');
});
