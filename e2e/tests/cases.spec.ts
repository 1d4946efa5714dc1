import type { Page } from '@playwright/test';

import {
  clickInOrder,
  fillCase,
  fillDate,
  fillInteraction,
  getReminderTimes,
  getSastDay,
  saveForm,
} from '../support/cases';
import { expect, test } from '../support/fixtures';
import {
  completeOnboarding,
  enterCalculatorPin,
  finishOnboarding,
  getVisible,
  signIn,
} from '../support/onboarding';
import { submitRestore } from '../support/vault';

/** Returns the set of record ids that the server has accepted from `page`, kept up to date. */
function trackUploadedRecords(page: Page) {
  const ids = new Set<string>();
  page.on('response', (response) => {
    if (!response.ok() || !response.url().endsWith('/vault/records')) return;
    const body = response.request().postDataJSON() as { id: string }[] | null;
    body?.forEach(({ id }) => ids.add(id));
  });
  return ids;
}

test('a case and a safety plan made offline come back in a restore, with the reminder', async ({
  phone,
  openPhone,
  inbox,
}) => {
  const { recoveryCode } = await completeOnboarding(phone, { inbox });
  const uploadedIds = trackUploadedRecords(phone);
  await phone.evaluate(() => window.nawePreview.setOnline(false));
  await clickInOrder(
    phone,
    'home-safety-plan',
    'plan-start',
    'sign-stalking',
    'plan-continue',
    'choose-leaving',
    'section-code-word',
  );
  await phone.getByTestId('answer-code-word').fill('blue dress');
  await clickInOrder(phone, 'quick-exit');
  await enterCalculatorPin(phone);
  await clickInOrder(phone, 'tile-cases');
  await fillCase(phone, 'Protection order', 'CAS 123/1/27');
  await saveForm(phone);
  await fillDate(phone, 'Return date', getSastDay(10));
  await clickInOrder(phone, 'date-remind-3');
  await saveForm(phone);
  await fillInteraction(phone, 'Court clerk', 'Gave me the form', getSastDay(-2));
  await saveForm(phone);
  const expectedTimes = [new Date(`${getSastDay(7)}T08:00+02:00`)];
  await expect.poll(() => getReminderTimes(phone)).toEqual(expectedTimes);
  await phone.evaluate(() => window.nawePreview.setOnline(true));
  await expect.poll(() => uploadedIds.size, { timeout: 60_000 }).toBe(4);

  const newPhone = await openPhone();
  await signIn(newPhone, { inbox });
  await submitRestore(newPhone, recoveryCode);
  await clickInOrder(newPhone, 'allow-reminders', 'restore-done');
  await expect.poll(() => getReminderTimes(newPhone)).toEqual(expectedTimes);
  await finishOnboarding(newPhone);
  await clickInOrder(newPhone, 'tile-cases', 'case-card');
  await expect(getVisible(newPhone, 'case-detail-screen')).toContainText('CAS 123/1/27');
  await expect(newPhone.getByTestId('next-date')).toContainText('Return date');
  await expect(newPhone.getByTestId('timeline-interaction')).toContainText('Gave me the form');
  await clickInOrder(newPhone, 'header-back', 'header-back', 'home-safety-plan', 'section-code-word');
  await expect(newPhone.getByTestId('answer-code-word')).toHaveValue('blue dress');
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`dates around midnight keep their SAST day and reminder in ${timezoneId}`, async ({
    openPhone,
    inbox,
  }) => {
    const phone = await openPhone({ timezoneId });
    await completeOnboarding(phone, { inbox });
    await clickInOrder(phone, 'tile-cases');
    await fillCase(phone, 'Assault');
    await saveForm(phone);
    await fillDate(phone, 'Before midnight', '2040-03-10', '23:30');
    await saveForm(phone);
    await fillDate(phone, 'After midnight', '2040-03-11', '00:30');
    await saveForm(phone);

    await expect(phone.getByTestId('timeline-date')).toContainText([
      '11 March 2040, 00:30',
      '10 March 2040, 23:30',
    ]);
    await expect
      .poll(() => getReminderTimes(phone))
      .toEqual([new Date('2040-03-09T08:00+02:00'), new Date('2040-03-10T08:00+02:00')]);
  });
}

test('free legal help lists the advice line and the nearest office', async ({ phone, inbox }) => {
  await completeOnboarding(phone, { inbox });
  await clickInOrder(phone, 'tile-cases', 'open-legal-help');
  await expect(phone.getByTestId('helpline-list')).toContainText('0800 110 110');
  await expect(phone.getByTestId(/^service-open-/).first()).toContainText('Legal');
});
