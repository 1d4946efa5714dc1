import { waitFor } from '@testing-library/react-native';

import { getChatSession } from '../../src/chat/chat-session';
import { CONVERSATION_RECORD } from '../../src/chat/conversation';
import { calculatorShown } from '../../src/quick-exit/slice';
import { deleteAccountAndLocalData } from '../../src/settings/leave-account';
import { IDLE_TIMEOUT_MS } from '../../src/vault/lock/auto-lock';
import { createOpenRuntime, DURESS_PIN, openDecoy, PIN } from '../settings/support';
import { buildReply, QUESTION } from './support';

async function createChat() {
  const context = await createOpenRuntime();
  context.api.on('POST /chat', () => buildReply());
  return { ...context, session: getChatSession(context.runtime) };
}

type Chat = Awaited<ReturnType<typeof createChat>>;

afterEach(() => jest.useRealTimers());

it.each<[string, (chat: Chat) => void]>([
  ['an idle lock', ({ vault }) => vault.lock()],
  ['going to the background', ({ adapters }) => adapters.platform.appState.setStatus('background')],
  [
    'a quick exit',
    ({ runtime, vault }) => {
      runtime.store.dispatch(calculatorShown());
      vault.lock();
    },
  ],
])('saves a draft typed in the decoy to the decoy alone on %s', async (_event, lockVault) => {
  const chat = await createChat();
  const { runtime, vault, session } = chat;
  await openDecoy(runtime);
  session.changeDraft('Typed in the decoy');

  lockVault(chat);

  await vault.unlock(PIN);
  expect(await vault.records.list(CONVERSATION_RECORD)).toEqual([]);
  await vault.unlock(DURESS_PIN);
  await waitFor(async () =>
    expect(await vault.records.list(CONVERSATION_RECORD)).toMatchObject([{ draft: 'Typed in the decoy' }]),
  );
});

it('does not continue a conversation of the real vault in the decoy', async () => {
  const { vault, session } = await createChat();
  await vault.credentials.setDuressPin(DURESS_PIN, { raisesSilentAlert: false });
  vault.lock();
  await session.sendMessage(QUESTION, null);

  await vault.unlock(DURESS_PIN);

  expect(session.state.get().conversation.messages).toEqual([]);
});

it('keeps the draft in the composer on an unlock', async () => {
  const { vault, session } = await createChat();
  vault.lock();
  session.changeDraft('half a thought');

  await vault.unlock(PIN);

  expect(session.state.get().conversation.draft).toBe('half a thought');
});

it('saves no draft to a vault that is being deleted', async () => {
  const { runtime, vault, session } = await createChat();
  const save = jest.spyOn(vault.records, 'save');
  session.changeDraft('half a thought');

  await deleteAccountAndLocalData(runtime);

  expect(save).not.toHaveBeenCalled();
});

it('closes a conversation after the idle timeout while the vault is locked', async () => {
  const { vault, session } = await createChat();
  vault.lock();
  jest.useFakeTimers();
  session.changeDraft('half a thought');

  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

  expect(session.state.get().conversation.draft).toBe('');
});

it('postpones the idle timeout on a touch', async () => {
  const { vault, session } = await createChat();
  vault.lock();
  jest.useFakeTimers();
  session.changeDraft('half a thought');
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);

  session.recordActivity();

  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);
  expect(session.state.get().conversation.draft).toBe('half a thought');
});
