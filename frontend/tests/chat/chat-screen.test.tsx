import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeHttpApi } from '../fakes/http-api';
import { buildReply, QUESTION, renderChat } from './support';

it('says that it is automated', async () => {
  await renderChat();

  expect(screen.getByTestId('chat-intro')).toHaveTextContent(/automated assistant/);
});

it('shows the emergency numbers', async () => {
  await renderChat();

  expect(screen.getByTestId('crisis-banner')).toHaveTextContent(/112 or 10111.*0800\s428\s428/);
});

it('renders the reply as Markdown', async () => {
  const { sendMessage } = await renderChat();

  await sendMessage();

  expect(await screen.findByTestId('chat-reply')).toHaveTextContent(/^Applying is free\./);
});

it('empties the draft after a reply', async () => {
  const { sendMessage } = await renderChat();

  await sendMessage();

  await screen.findByTestId('chat-reply');
  expect(screen.getByTestId('chat-input')).toHaveDisplayValue('');
});

it('shows an image or link in a reply as text', async () => {
  const text = '![a](https://tracker.example/a.png) [b](https://tracker.example)';
  const { sendMessage } = await renderChat({ text, guideIds: [] });

  await sendMessage();

  expect(await screen.findByTestId('chat-reply')).toHaveTextContent(text);
});

it('sends the recent turns', async () => {
  const { sendMessage, api } = await renderChat();
  await sendMessage();
  await screen.findByTestId('chat-reply');

  await sendMessage('What must I bring?');

  const request = api.getRequests('POST /chat')[1]!;
  expect(request.body.turns).toEqual([
    { role: 'user', text: QUESTION },
    { role: 'assistant', text: 'Applying is **free**.' },
  ]);
});

it('sends a suggested question and keeps the draft', async () => {
  const { user } = await renderChat();
  await fireEvent.changeText(screen.getByTestId('chat-input'), 'unfinished');

  await user.press(screen.getByTestId('chat-suggestion-1'));

  await screen.findByTestId('chat-reply');
  expect(screen.getByTestId('chat-user-message')).toHaveTextContent('How do I get a protection order?');
  expect(screen.getByTestId('chat-input')).toHaveDisplayValue('unfinished');
});

it('opens a referral in Find Help', async () => {
  const { sendMessage, user } = await renderChat({ referralIds: ['office'] });
  await sendMessage();

  await user.press(await screen.findByTestId('service-open-office'));

  expect(await screen.findByTestId('service-detail-screen')).toBeOnTheScreen();
});

it('omits a referral that is no longer verified', async () => {
  const { sendMessage } = await renderChat({ referralIds: ['office', 'lapsed'] });

  await sendMessage();

  await screen.findByTestId('service-open-office');
  expect(screen.queryByTestId('service-open-lapsed')).toBeNull();
});

it('opens a linked guide and ignores an unknown one', async () => {
  const { sendMessage, user } = await renderChat({ guideIds: ['newer-guide', 'shelters'] });
  await sendMessage();

  await user.press(await screen.findByTestId(/^chat-guide-/));

  expect(screen.getByTestId('guide-title')).toHaveTextContent('Find a shelter');
});

it.each([
  ['safety-planning', 'gbv-command-centre', 'tel:0800428428'],
  ['suicidal-thoughts', 'suicide-crisis-line', 'tel:0800567567'],
])('expands the banner with the helpline for a crisis about %s', async (guideId, helplineId, expectedUrl) => {
  const { sendMessage, user, adapters } = await renderChat({ isCrisis: true, guideIds: [guideId] });
  await sendMessage();

  await user.press(await screen.findByTestId(`crisis-call-${helplineId}`));

  expect(adapters.platform.linking.openedUrls).toEqual([expectedUrl]);
});

it('reaches the panic button from the expanded banner', async () => {
  const { sendMessage, user } = await renderChat({ isCrisis: true });
  await sendMessage();

  await user.press(await screen.findByTestId('crisis-panic'));

  expect(screen.getByTestId('panic-button')).toBeOnTheScreen();
});

describe('a failed send', () => {
  const CRISIS_MESSAGE = 'I want to kill myself';

  async function failToSend(response: ReturnType<Parameters<FakeHttpApi['on']>[1]> = 'network-error') {
    const context = await renderChat();
    context.api.on('POST /chat', () => response);
    await context.sendMessage(CRISIS_MESSAGE);
    await screen.findByTestId('chat-failure');
    return context;
  }

  it.each([
    ['no connection', 'network-error'],
    ['a timeout', 'timeout'],
    ['a server error', { status: 503, body: { code: 'assistant_unavailable' } }],
    ['a captive portal', { body: '<html>Buy data</html>' }],
  ] as const)('shows 112, the panic shortcut and the suicide line after %s', async (_name, response) => {
    await failToSend(response);

    expect(screen.getByTestId('crisis-banner-expanded')).toHaveTextContent(/112.*SOS.*0800\s567\s567/);
  });

  it('keeps the draft', async () => {
    await failToSend();

    expect(screen.getByTestId('chat-input')).toHaveDisplayValue(CRISIS_MESSAGE);
  });

  it('offers the guide that matches the message', async () => {
    const { user } = await failToSend();

    await user.press(await screen.findByTestId('guide-open-suicidal-thoughts'));

    expect(screen.getByTestId('guide-title')).toHaveTextContent('Thoughts of ending your life');
  });

  it('is repeated by "Try again"', async () => {
    const { user, api } = await failToSend();
    api.on('POST /chat', () => buildReply());

    await user.press(screen.getByTestId('chat-retry'));

    await screen.findByTestId('chat-reply');
    expect(screen.getByTestId('chat-user-message')).toHaveTextContent(CRISIS_MESSAGE);
  });
});

it('does not send an empty message', async () => {
  const { sendMessage, api } = await renderChat();

  await sendMessage('  \n');

  expect(api.getRequests('POST /chat')).toEqual([]);
});

it('explains that a message is too long and does not send it', async () => {
  const { sendMessage, api } = await renderChat();

  await sendMessage('a'.repeat(2001));

  expect(screen.getByTestId('chat-too-long')).toHaveTextContent(/2001.*2000/);
  expect(api.getRequests('POST /chat')).toEqual([]);
});
