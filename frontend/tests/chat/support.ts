import { fireEvent, screen } from '@testing-library/react-native';

import type { ChatResponse } from '../../src/api/generated';
import { buildService } from '../find-help/support';
import { renderApp } from '../support/render-app';
import { createLockedVault } from '../vault/screen-helpers';

export const QUESTION = 'How do I get a protection order from my ex?';

export function buildReply(fields: Partial<ChatResponse> = {}) {
  const body: ChatResponse = {
    text: 'Applying is **free**.',
    referralIds: [],
    guideIds: ['protection-order'],
    isCrisis: false,
    ...fields,
  };
  return { body };
}

/** Opens the Chat tab with a locked vault. */
export async function renderChat(reply: Partial<ChatResponse> = {}) {
  const context = await renderApp({ prepare: createLockedVault });
  context.api.on('POST /chat', () => buildReply(reply));
  context.api.on('GET /services/by-id', () => ({
    body: [buildService('office'), buildService('lapsed', { verified: false })],
  }));
  await context.navigate('Tabs', { screen: 'Chat' });
  const sendMessage = async (text = QUESTION) => {
    await fireEvent.changeText(screen.getByTestId('chat-input'), text);
    await context.user.press(screen.getByTestId('chat-send'));
  };
  return { ...context, sendMessage };
}
