import type { ChatTurn } from '../api/generated';
import { getGuide, isGuideId, type GuideId } from '../guides/guides';
import type { Language } from '../i18n/languages';
import { defineRecordKind } from '../vault/records/record-kind';

export const MAX_MESSAGE_LENGTH = 2000;
const RECENT_TURN_COUNT = 6;
const STARTER_GUIDE_IDS: GuideId[] = ['what-is-abuse', 'protection-order', 'after-rape', 'shelters'];

export interface ChatMessage {
  id: string;
  role: ChatTurn['role'];
  text: string;
  language: Language;
  /** An ISO time. */
  at: string;
  referralIds: string[];
  guideIds: string[];
  isCrisis: boolean;
}

export interface Conversation {
  id: string;
  /** An ISO time. */
  updatedAt: string;
  messages: ChatMessage[];
  /** Text that has not been sent, or has had no reply yet. */
  draft: string;
}

/** `unknown` is a message that got no reply, and so was never analysed. */
export type Crisis = 'selfHarm' | 'danger' | 'unknown';

export const CONVERSATION_RECORD = defineRecordKind<Conversation>('conversation');

export function isEmptyConversation({ messages, draft }: Conversation): boolean {
  return messages.length === 0 && draft.trim() === '';
}

export function getRecentTurns(messages: ChatMessage[]): ChatTurn[] {
  return messages.slice(-RECENT_TURN_COUNT).map(({ role, text }) => ({ role, text }));
}

export function findLatestCrisisMessage(messages: ChatMessage[]): ChatMessage | undefined {
  return messages.filter((message) => message.isCrisis).at(-1);
}

export function classifyCrisis({ guideIds }: ChatMessage): Crisis {
  return guideIds.includes('suicidal-thoughts') ? 'selfHarm' : 'danger';
}

/** Returns common questions at the start, and later the unanswered ones related to the last reply. */
export function suggestQuestions(messages: ChatMessage[], language: Language): string[] {
  const answeredIds = messages.map(({ guideIds }) => guideIds[0]);
  const lastGuideId = answeredIds.at(-1) ?? '';
  const guideIds = isGuideId(lastGuideId)
    ? getGuide(lastGuideId, language).relatedGuideIds
    : STARTER_GUIDE_IDS;
  return guideIds.filter((id) => !answeredIds.includes(id)).map((id) => getGuide(id, language).question);
}
