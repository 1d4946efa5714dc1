import type { Coordinates } from '../adapters/find-help';
import { sendChatMessage } from '../api/generated';
import { createUuid } from '../crypto/bytes';
import { roundCoordinates } from '../find-help/geo';
import { countCharacters } from '../formatting/count-characters';
import { logError } from '../runtime/log-error';
import { Mutex } from '../runtime/mutex';
import { ObservableValue } from '../runtime/observable-value';
import { defineService, type Runtime } from '../runtime/runtime';
import { getVault } from '../vault/get-vault';
import { IDLE_TIMEOUT_MS } from '../vault/lock/auto-lock';
import type { VaultState } from '../vault/vault-state';

import {
  CONVERSATION_RECORD,
  getRecentTurns,
  isEmptyConversation,
  MAX_MESSAGE_LENGTH,
  type ChatMessage,
  type Conversation,
} from './conversation';

/** Longer than the server waits for its assistant. */
const REPLY_TIMEOUT_MS = 20_000;

interface ChatState {
  conversation: Conversation;
  /** The message that is waiting for its reply. */
  pendingMessage: ChatMessage | null;
  /** The last message, if it got no reply. */
  failure: { error: unknown; message: ChatMessage } | null;
  hasStorageFailed: boolean;
}

/** The conversation on screen. It is held in memory and written to the vault after each reply. */
class ChatSession {
  readonly state: ObservableValue<ChatState>;
  private readonly storageMutex = new Mutex();
  private request: AbortController | null = null;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;
  /** The vault that the conversation belongs to. Null while locked, which saves to the primary vault. */
  private vaultId: string | null;

  constructor(private readonly runtime: Runtime) {
    this.state = new ObservableValue(this.createState());
    this.vaultId = getVault(runtime).state.get().openVaultId;
  }

  /** A new chat needs no PIN, so it has an idle timeout of its own. */
  recordActivity(): void {
    clearTimeout(this.idleTimer);
    if (isEmptyConversation(this.state.get().conversation)) return;
    this.idleTimer = setTimeout(() => this.closeConversation(), IDLE_TIMEOUT_MS);
  }

  /** Closes the conversation on each lock and unlock, so that it never moves between vaults. */
  handleVaultState({ status, openVaultId }: VaultState): void {
    if (openVaultId === this.vaultId) return;
    if (this.vaultId === null) {
      // A save would now reach the vault that has just opened, so the draft stays in the composer.
      const { draft } = this.state.get().conversation;
      this.resetState();
      this.changeDraft(draft);
    } else if (status === 'absent') {
      // The vault is being deleted.
      this.resetState();
    } else {
      this.closeConversation();
    }
    this.vaultId = openVaultId;
  }

  changeDraft(draft: string): void {
    this.updateState({ conversation: { ...this.state.get().conversation, draft }, failure: null });
  }

  /** Never rejects: a failure is reported in the state and leaves the draft unchanged. */
  async sendMessage(text: string, origin: Coordinates | null): Promise<void> {
    const { conversation, pendingMessage } = this.state.get();
    const length = countCharacters(text);
    if (pendingMessage || length === 0 || length > MAX_MESSAGE_LENGTH) return;

    const message = this.createMessage({ role: 'user', text: text.trim() });
    const request = new AbortController();
    this.request = request;
    this.updateState({ pendingMessage: message, failure: null });
    try {
      const { data } = await sendChatMessage({
        body: {
          text: message.text,
          language: message.language,
          turns: getRecentTurns(conversation.messages),
          ...(origin && roundCoordinates(origin)),
        },
        timeout: REPLY_TIMEOUT_MS,
        signal: request.signal,
      });
      // A captive portal answers 200 with its own page.
      if (!data.text) throw new Error('the response has no reply text');
      if (request.signal.aborted) return;
      this.addExchange(message, this.createMessage({ role: 'assistant', ...data }));
    } catch (error) {
      if (!request.signal.aborted) this.updateState({ pendingMessage: null, failure: { error, message } });
    }
  }

  /** Removes the conversation from the screen. Reading it again needs the PIN. */
  closeConversation(): void {
    const { conversation } = this.state.get();
    if (conversation.draft.trim() !== '') this.saveConversation(conversation);
    this.resetState();
  }

  reopenConversation(conversation: Conversation): void {
    if (conversation.id === this.state.get().conversation.id) return;
    this.closeConversation();
    this.updateState({ conversation });
  }

  /** Rejects, and keeps the conversation on screen, if its record cannot be erased. */
  async deleteConversation(id: string): Promise<void> {
    const vault = getVault(this.runtime);
    const isOnScreen = (): boolean => id === this.state.get().conversation.id;
    if (isOnScreen()) {
      this.request?.abort();
      this.updateState({ pendingMessage: null });
    }
    await this.storageMutex.runExclusive(async () => {
      const { status } = vault.state.get();
      if (status === 'unlocked') await vault.records.delete(id);
      // A locked vault accepts writes but not deletions, so an empty record replaces the text.
      if (status === 'locked') await vault.records.save(CONVERSATION_RECORD, this.createConversation(id));
    });
    if (isOnScreen()) this.resetState();
  }

  /** Drops the conversation and its draft from memory without saving them. */
  resetState(): void {
    this.request?.abort();
    this.updateState(this.createState());
  }

  private addExchange(message: ChatMessage, reply: ChatMessage): void {
    const { id, messages, draft } = this.state.get().conversation;
    const conversation = {
      id,
      updatedAt: reply.at,
      messages: [...messages, message, reply],
      // A suggested question leaves what she has typed in place.
      draft: draft.trim() === message.text ? '' : draft,
    };
    this.updateState({ conversation, pendingMessage: null });
    this.saveConversation(conversation);
  }

  private saveConversation(conversation: Conversation): void {
    const vaultId = this.vaultId ?? undefined;
    const setStorageFailure = (hasStorageFailed: boolean): void => {
      if (conversation.id === this.state.get().conversation.id) this.updateState({ hasStorageFailed });
    };
    this.storageMutex
      .runExclusive(() => getVault(this.runtime).records.save(CONVERSATION_RECORD, conversation, vaultId))
      .then(
        () => setStorageFailure(false),
        (error: unknown) => {
          logError('Saving a conversation', error);
          setStorageFailure(true);
        },
      );
  }

  private updateState(changes: Partial<ChatState>): void {
    this.state.set({ ...this.state.get(), ...changes });
    this.recordActivity();
  }

  private createState(): ChatState {
    const conversation = this.createConversation(createUuid(this.runtime.adapters.vault.crypto));
    return { conversation, pendingMessage: null, failure: null, hasStorageFailed: false };
  }

  private createConversation(id: string): Conversation {
    return { id, updatedAt: this.getCurrentTime(), messages: [], draft: '' };
  }

  private createMessage(fields: Pick<ChatMessage, 'role' | 'text'> & Partial<ChatMessage>): ChatMessage {
    return {
      id: createUuid(this.runtime.adapters.vault.crypto),
      language: this.runtime.store.getState().account.language,
      at: this.getCurrentTime(),
      referralIds: [],
      guideIds: [],
      isCrisis: false,
      ...fields,
    };
  }

  private getCurrentTime(): string {
    return new Date(this.runtime.adapters.platform.clock.getWallTimeMs()).toISOString();
  }
}

export const getChatSession = defineService((runtime) => new ChatSession(runtime));
