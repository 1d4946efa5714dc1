import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { RISK_SIGNS, SAFETY_PLAN_RECORD } from '../../src/safety-plan/plan';
import { getVault } from '../../src/vault/get-vault';
import { unlockVault } from '../cases/support';
import { createOpenVault, DURESS_PIN } from '../support/open-vault';
import { renderApp } from '../support/render-app';

async function renderPlan() {
  const app = await renderApp({ prepare: createOpenVault });
  const vault = getVault(app.runtime);
  const pressByTestId = async (...testIDs: string[]) => {
    for (const testID of testIDs) await app.user.press(await screen.findByTestId(testID));
  };
  const typeCodeWord = async () => {
    await pressByTestId('plan-start', 'plan-continue', 'choose-staying', 'section-code-word');
    await fireEvent.changeText(screen.getByTestId('answer-code-word'), 'blue dress');
  };
  await pressByTestId('home-safety-plan');
  return {
    ...app,
    vault,
    pressByTestId,
    typeCodeWord,
    listPlans: () => vault.records.list(SAFETY_PLAN_RECORD),
  };
}

const SAVED_CODE_WORD = [{ answers: { codeWord: 'blue dress' } }];

it('stores nothing until she answers', async () => {
  const { pressByTestId, listPlans } = await renderPlan();
  await pressByTestId('header-back');
  expect(await listPlans()).toEqual([]);
});

it('never says that she is safe when no sign is ticked', async () => {
  const { pressByTestId } = await renderPlan();
  await pressByTestId('plan-start', 'plan-continue');
  expect(screen.getByText(/cannot tell you that you are safe/)).toBeOnTheScreen();
});

it.each([1, RISK_SIGNS.length])('gives the same warning, with no score, for %i signs', async (signCount) => {
  const { user, pressByTestId } = await renderPlan();
  await pressByTestId('plan-start');
  for (const sign of screen.getAllByTestId(/^sign-/).slice(-signCount)) await user.press(sign);
  await pressByTestId('plan-continue');
  expect(screen.getByText('You may be in serious danger')).toBeOnTheScreen();
  expect(screen.getByTestId('plan-result')).not.toHaveTextContent(/score|%|\d (out )?of \d/i);
});

it('treats strangulation as a medical emergency', async () => {
  const { pressByTestId } = await renderPlan();
  await pressByTestId('plan-start', 'sign-strangulation', 'plan-continue');
  expect(screen.getByTestId('advice-strangulation')).toHaveTextContent(/medical emergency/);
});

it('keeps her answers when she changes from staying to leaving', async () => {
  const { pressByTestId, typeCodeWord } = await renderPlan();
  await typeCodeWord();
  await pressByTestId('header-back', 'path-leaving', 'section-code-word');
  expect(screen.getByTestId('answer-code-word')).toHaveDisplayValue('blue dress');
});

it('saves one record without a save button', async () => {
  const { typeCodeWord, listPlans } = await renderPlan();
  await typeCodeWord();
  await waitFor(async () => expect(await listPlans()).toMatchObject(SAVED_CODE_WORD));
});

it('reopens the same page with her text after an auto-lock', async () => {
  const { runtime, vault, typeCodeWord } = await renderPlan();
  await typeCodeWord();
  await act(() => vault.lock());
  expect(screen.queryByDisplayValue('blue dress')).not.toBeOnTheScreen();
  await unlockVault(runtime);
  expect(await screen.findByTestId('answer-code-word')).toHaveDisplayValue('blue dress');
});

it('keeps her text on a quick exit', async () => {
  const { runtime, pressByTestId, typeCodeWord, listPlans } = await renderPlan();
  await typeCodeWord();
  await pressByTestId('quick-exit');
  await unlockVault(runtime);
  expect(await listPlans()).toMatchObject(SAVED_CODE_WORD);
});

it('shows the duress PIN the introduction, not the page that was open', async () => {
  const { runtime, vault, typeCodeWord } = await renderPlan();
  await typeCodeWord();
  await act(() => vault.lock());
  await unlockVault(runtime, DURESS_PIN);
  expect(await screen.findByTestId('plan-intro')).toBeOnTheScreen();
});

it('keeps a plan typed in the decoy out of the real vault', async () => {
  const { runtime, vault, typeCodeWord, listPlans } = await renderPlan();
  await unlockVault(runtime, DURESS_PIN);
  await typeCodeWord();
  await act(() => vault.lock());
  await unlockVault(runtime);
  expect(await listPlans()).toEqual([]);
});

it('shows a failed save, and saves on a retry', async () => {
  const { vault, pressByTestId, typeCodeWord, listPlans } = await renderPlan();
  const save = jest.spyOn(vault.records, 'save').mockRejectedValue(new Error('ENOSPC'));
  await typeCodeWord();
  const retry = await screen.findByTestId('plan-retry');
  save.mockRestore();
  await fireEvent.press(retry);
  await waitFor(async () => expect(await listPlans()).toMatchObject(SAVED_CODE_WORD));
  await pressByTestId('plan-done');
  expect(screen.queryByTestId('plan-error')).not.toBeOnTheScreen();
});

it('deletes the plan', async () => {
  const { pressByTestId, typeCodeWord, listPlans } = await renderPlan();
  await typeCodeWord();
  await waitFor(async () => expect(await listPlans()).toHaveLength(1));
  await pressByTestId('plan-done', 'plan-delete', 'plan-delete-dialog-confirm');
  await screen.findByTestId('home-screen');
  expect(await listPlans()).toEqual([]);
});
