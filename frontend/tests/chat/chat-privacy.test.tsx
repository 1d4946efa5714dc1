import { act, fireEvent, screen } from '@testing-library/react-native';

import { getChatSession } from '../../src/chat/chat-session';
import { CONVERSATION_RECORD } from '../../src/chat/conversation';
import { getVault } from '../../src/vault/get-vault';
import { enterPin, TEST_PIN } from '../vault/screen-helpers';
import { buildReply, QUESTION, renderChat } from './support';

type ChatContext = Awaited<ReturnType<typeof renderChat>>;

async function renderConversation() {
  const context = await renderChat();
  await context.sendMessage();
  await screen.findByTestId('chat-reply');
  return context;
}

async function backgroundAndResumeApp({ adapters }: ChatContext) {
  await act(() => adapters.platform.appState.setStatus('background'));
  await act(() => adapters.platform.appState.setStatus('active'));
}

async function chooseMenuAction({ user }: ChatContext, testId: string) {
  await user.press(screen.getByTestId('chat-menu'));
  await user.press(screen.getByTestId(testId));
}

async function openHistory(context: ChatContext) {
  await chooseMenuAction(context, 'chat-history');
  await enterPin(context.user, TEST_PIN);
  await screen.findByTestId('chat-history-screen');
}

it('closes the conversation when the app goes to the background', async () => {
  const context = await renderConversation();

  await backgroundAndResumeApp(context);

  expect(screen.queryByText(QUESTION)).toBeNull();
});

it('drops the conversation from memory on quick exit', async () => {
  const { user, runtime } = await renderConversation();

  await user.press(screen.getByTestId('quick-exit'));

  expect(getChatSession(runtime).state.get().conversation.messages).toEqual([]);
});

it('ignores a reply that arrives after the conversation was closed', async () => {
  const context = await renderChat();
  const response = Promise.withResolvers<ReturnType<typeof buildReply>>();
  context.api.on('POST /chat', () => response.promise);
  await context.sendMessage();
  await backgroundAndResumeApp(context);

  await act(async () => response.resolve(buildReply()));

  expect(screen.queryByTestId('chat-reply')).toBeNull();
});

it('keeps the text out of the persisted store', async () => {
  const { runtime } = await renderConversation();

  expect(JSON.stringify(runtime.store.getState())).not.toContain(QUESTION);
});

it('reopens an earlier conversation after the PIN', async () => {
  const context = await renderConversation();
  await backgroundAndResumeApp(context);
  await openHistory(context);

  await context.user.press(await screen.findByTestId('conversation-open'));

  expect(screen.getByTestId('chat-user-message')).toHaveTextContent(QUESTION);
});

it('closes a reopened conversation when the vault locks', async () => {
  const context = await renderConversation();
  await backgroundAndResumeApp(context);
  await openHistory(context);
  await context.user.press(await screen.findByTestId('conversation-open'));

  await act(() => getVault(context.runtime).lock());

  expect(screen.queryByText(QUESTION)).toBeNull();
});

it('keeps an unsent draft behind the PIN', async () => {
  const context = await renderChat();
  await fireEvent.changeText(screen.getByTestId('chat-input'), 'half a thought');
  await backgroundAndResumeApp(context);
  expect(screen.getByTestId('chat-input')).toHaveDisplayValue('');
  await openHistory(context);

  await context.user.press(await screen.findByTestId('conversation-open'));

  expect(screen.getByTestId('chat-input')).toHaveDisplayValue('half a thought');
});

it('erases a cleared conversation while the vault is locked', async () => {
  const context = await renderConversation();

  await chooseMenuAction(context, 'chat-clear');
  await context.user.press(screen.getByTestId('chat-clear-dialog-confirm'));
  await screen.findByText('Is what is happening to me abuse?');

  await openHistory(context);
  expect(await screen.findByText('No earlier chats')).toBeOnTheScreen();
  const records = await getVault(context.runtime).records.list(CONVERSATION_RECORD);
  expect(JSON.stringify(records)).not.toContain(QUESTION);
});

it('deletes an earlier conversation', async () => {
  const context = await renderConversation();
  await openHistory(context);

  await context.user.press(await screen.findByTestId('conversation-delete'));
  await context.user.press(screen.getByTestId('chat-clear-dialog-confirm'));

  await screen.findByText('No earlier chats');
  expect(await getVault(context.runtime).records.list(CONVERSATION_RECORD)).toEqual([]);
});

it('shows a warning when the conversation cannot be saved', async () => {
  const { sendMessage, runtime } = await renderChat();
  jest.spyOn(getVault(runtime).records, 'save').mockRejectedValue(new Error('disk is full'));
  jest.spyOn(console, 'warn').mockImplementation();

  await sendMessage();

  expect(await screen.findByTestId('chat-not-saved')).toBeOnTheScreen();
});
