import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { CASE_DATE_RECORD, CASE_RECORD, INTERACTION_RECORD } from '../../src/cases/records';
import { toSastDate } from '../../src/formatting/formatters';
import { getVault } from '../../src/vault/get-vault';
import { createOpenVault, DURESS_PIN } from '../support/open-vault';
import { renderApp } from '../support/render-app';
import { createAdaptersAt, getReminders, saveCase, unlockVault } from './support';

async function renderCase({ dateTimes = [] as string[], adapters = createAdaptersAt() } = {}) {
  const app = await renderApp({ adapters, prepare: createOpenVault });
  const { details } = await act(() => saveCase(app.runtime, dateTimes));
  await app.navigate('Cases');
  await app.user.press(await screen.findByTestId('case-card'));
  const vault = getVault(app.runtime);
  const pressByTestId = async (testID: string) => app.user.press(await screen.findByTestId(testID));
  const fillField = async (testID: string, text: string) =>
    fireEvent.changeText(await screen.findByTestId(testID), text);
  return {
    ...app,
    vault,
    details,
    pressByTestId,
    fillField,
    async openAddOption(name: string) {
      await pressByTestId('case-add-entry');
      await pressByTestId(`case-add-${name}`);
    },
    saveEvidence: (title: string, caseId: string | null, incidentAt: string | null = null) =>
      act(() =>
        vault.evidence.save({
          content: { text: title },
          type: 'text',
          origin: 'written',
          fileName: 'entry.txt',
          mimeType: 'text/plain',
          title,
          caseId,
          incidentAt,
        }),
      ),
    saveInteraction: (summary: string) =>
      act(() =>
        vault.records.save(INTERACTION_RECORD, {
          id: randomUUID(),
          caseId: details.id,
          at: '2027-03-05T08:00:00.000Z',
          withRole: 'Detective',
          summary,
        }),
      ),
  };
}

it.each(['00:00:30', '07:00:00', '14:00:00', '23:50:00'])(
  'spec check 11, case reminder: a date for tomorrow with remindDaysBefore=1 is scheduled for today at %s SAST',
  async (time) => {
    const { runtime, pressByTestId, fillField, openAddOption } = await renderCase({
      adapters: createAdaptersAt(`2027-03-10T${time}+02:00`),
    });
    await openAddOption('date');
    await fillField('date-label', 'Hearing');
    expect(screen.getByTestId('date-remind-1')).toBeChecked();
    await pressByTestId('record-save');
    expect(await screen.findByTestId('next-date')).toHaveTextContent(/Tomorrow11 March 2027, 09:00Hearing/);

    const [reminder, ...others] = await act(() => getReminders(runtime));
    expect(others).toEqual([]);
    expect(reminder!.fireAtMs).toBeGreaterThanOrEqual(Date.parse(`2027-03-10T${time}+02:00`));
    expect(toSastDate(reminder!.fireAtMs).getDate()).toBe(10);
  },
);

async function submitCaseOffline(title: string) {
  const { adapters, user, navigate } = await renderApp({ prepare: createOpenVault });
  await act(() => adapters.platform.network.setOnline(false));
  await navigate('Cases');
  await user.press(await screen.findByTestId('case-add'));
  await fireEvent.changeText(screen.getByTestId('case-title'), title);
  await user.press(screen.getByTestId('record-save'));
}

it('rejects a blank case title', async () => {
  await submitCaseOffline('  ');
  expect(await screen.findByText('Give this case a name.')).toBeOnTheScreen();
});

it('creates a case offline', async () => {
  await submitCaseOffline(' Maintenance ');
  expect(await screen.findByTestId('case-heading')).toHaveTextContent('Maintenance');
});

it('shows dates, interactions and evidence on one timeline, newest first', async () => {
  const { details, saveEvidence, saveInteraction } = await renderCase({
    dateTimes: ['2027-03-02T09:00+02:00', '2027-04-01T09:00+02:00'],
  });
  await saveInteraction('Took my statement');
  await saveEvidence('Broken door', details.id, '2027-03-01T20:00:00.000Z');
  await saveEvidence('Unrelated', null);
  await waitFor(() =>
    expect(screen.getAllByTestId(/^timeline-/).map(({ props }) => props.testID)).toEqual([
      'timeline-date',
      'timeline-interaction',
      'timeline-date',
      'timeline-evidence',
    ]),
  );
});

it('links and unlinks evidence with the picker', async () => {
  const { vault, details, user, pressByTestId, saveEvidence, openAddOption } = await renderCase();
  const linkedId = await saveEvidence('Linked', details.id);
  const unlinkedId = await saveEvidence('Other', null);
  await openAddOption('link');
  for (const option of await screen.findAllByTestId('evidence-option')) await user.press(option);
  await pressByTestId('evidence-picker-confirm');
  await waitFor(async () => expect((await vault.evidence.getItem(linkedId)).caseId).toBeNull());
  expect((await vault.evidence.getItem(unlinkedId)).caseId).toBe(details.id);
});

it('deletes a case with its dates, interactions and reminders, and keeps its evidence', async () => {
  const { runtime, vault, details, pressByTestId, saveEvidence, saveInteraction } = await renderCase({
    dateTimes: ['2027-04-01T09:00+02:00'],
  });
  await saveEvidence('Broken door', details.id);
  await saveInteraction('Took my statement');
  await pressByTestId('case-edit');
  await pressByTestId('record-delete');
  await pressByTestId('record-delete-dialog-confirm');
  expect(await screen.findByTestId('cases-empty')).toBeOnTheScreen();
  expect((await vault.records.listAll()).filter(({ kind }) => kind.startsWith('case'))).toEqual([]);
  expect(await vault.evidence.list()).toMatchObject([{ title: 'Broken door' }]);
  expect(await act(() => getReminders(runtime))).toEqual([]);
});

it('shows a denied permission, and schedules once it is allowed', async () => {
  const adapters = createAdaptersAt();
  adapters.platform.permissions.setStatus('notifications', 'denied');
  const { pressByTestId } = await renderCase({ adapters, dateTimes: ['2027-04-01T09:00+02:00'] });
  expect(await screen.findByTestId('reminder-permission-notice')).toBeOnTheScreen();
  expect(screen.getByTestId('next-date')).not.toHaveTextContent(/Reminder/);
  await pressByTestId('allow-reminders');
  await waitFor(() => expect(adapters.reminders.reminders.getScheduledReminders()).toHaveLength(1));
});

it('refuses an interaction in the future', async () => {
  const { pressByTestId, openAddOption } = await renderCase();
  await openAddOption('interaction');
  await pressByTestId('interaction-when-time');
  await fireEvent(screen.getByTestId('date-time-picker'), 'change', new Date('2027-03-10T18:00+02:00'));
  await pressByTestId('record-save');
  expect(await screen.findByText('Choose a time that has already passed.')).toBeOnTheScreen();
});

it('shows a failed save and keeps the input', async () => {
  const { vault, pressByTestId, fillField, openAddOption } = await renderCase();
  jest.spyOn(vault.records, 'save').mockRejectedValueOnce(new Error('ENOSPC'));
  await openAddOption('date');
  await fillField('date-label', 'Hearing');
  await pressByTestId('record-save');
  expect(await screen.findByTestId('record-error')).toBeOnTheScreen();
  expect(screen.getByTestId('date-label')).toHaveDisplayValue('Hearing');
});

it('saves nothing that she chose to discard', async () => {
  const { vault, pressByTestId, fillField, openAddOption } = await renderCase();
  await openAddOption('date');
  await fillField('date-label', 'Hearing');
  await pressByTestId('header-back');
  await fireEvent.press(await screen.findByText('Leave'));
  await screen.findByTestId('timeline-empty');
  expect(await vault.records.list(CASE_DATE_RECORD)).toEqual([]);
});

it('reopens a form with its text after an auto-lock', async () => {
  const { runtime, vault, fillField, openAddOption } = await renderCase();
  await openAddOption('interaction');
  await fillField('interaction-summary', 'He refused to');
  await act(() => vault.lock());
  await unlockVault(runtime);
  expect(await screen.findByTestId('interaction-summary')).toHaveDisplayValue('He refused to');
});

it('saves typed text on a quick exit', async () => {
  const { runtime, vault, pressByTestId, fillField, openAddOption } = await renderCase();
  await openAddOption('interaction');
  await fillField('interaction-summary', 'He refused to');
  await pressByTestId('quick-exit');
  await unlockVault(runtime);
  expect(await vault.records.list(INTERACTION_RECORD)).toMatchObject([{ summary: 'He refused to' }]);
});

it('shows an empty list when the duress PIN unlocks an open case', async () => {
  const { runtime, vault } = await renderCase({ dateTimes: ['2027-04-01T09:00+02:00'] });
  await act(() => vault.lock());
  await unlockVault(runtime, DURESS_PIN);
  expect(await screen.findByTestId('cases-empty')).toBeOnTheScreen();
});

it('keeps a case typed in the decoy out of the real vault at a lock', async () => {
  const { runtime, vault, details, pressByTestId, fillField } = await renderCase();
  await unlockVault(runtime, DURESS_PIN);
  await pressByTestId('case-add');
  await fillField('case-title', 'Decoy case');
  await act(() => vault.lock());
  await unlockVault(runtime);
  expect(await vault.records.list(CASE_RECORD)).toEqual([details]);
  await unlockVault(runtime, DURESS_PIN);
  expect(await vault.records.list(CASE_RECORD)).toMatchObject([{ title: 'Decoy case' }]);
});

it('exports a chronology in date order, with her text escaped', async () => {
  const { adapters, details, pressByTestId, saveEvidence, saveInteraction } = await renderCase({
    dateTimes: ['2027-04-01T00:30+02:00'],
  });
  await saveInteraction('He said <b>no</b>');
  await saveEvidence('Broken door', details.id, '2027-03-01T20:00:00.000Z');
  await pressByTestId('case-export');
  await pressByTestId('export-format-summary');
  await pressByTestId('export-create');
  await within(screen.getByTestId('export-sheet')).findByTestId('export-share');
  expect(adapters.evidence.printer.printedHtml[0]).toMatch(
    /CAS 12\/3\/27.*Broken door.*He said &lt;b&gt;no.*1 April 2027, 00:30.*Hearing/s,
  );
});

it('starts a report from an interaction', async () => {
  const { pressByTestId, saveInteraction } = await renderCase();
  await saveInteraction('Refused to open a case');
  await pressByTestId('timeline-interaction');
  await pressByTestId('interaction-report');
  expect(await screen.findByDisplayValue('Detective: Refused to open a case')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Orlando SAPS')).toBeOnTheScreen();
});
