import { expect, type Page } from '@playwright/test';

import { getVisible } from './onboarding';

/** Starts on the reports list, and ends on the form. */
export async function fillReport(phone: Page, institution: string, description: string) {
  await getVisible(phone, 'report-new').click();
  await phone.getByTestId('report-type-police').click();
  await phone.getByTestId('report-institution').fill(institution);
  await phone.getByTestId('report-place').fill('Soweto');
  await phone.getByTestId('report-description').fill(description);
}

export async function attachAllEvidence(phone: Page) {
  await phone.getByTestId('report-attach').click();
  await phone.getByTestId('evidence-picker-all').click();
  await phone.getByTestId('evidence-picker-confirm').click();
}

export async function waitForReference(phone: Page) {
  const reference = phone.getByTestId('report-reference');
  await expect(reference).toHaveText(/^\w{5}-\w{5}$/);
  return reference.innerText();
}
