import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

import { getChatSession } from '../../src/chat/chat-session';
import { classifyCrisis, findLatestCrisisMessage, type ChatMessage } from '../../src/chat/conversation';
import { Banner } from '../../src/components/Banner';
import { renderListScrollViewAboveFooter } from '../../src/components/DividedScrollView';
import { OfflineBanner } from '../../src/components/OfflineBanner';
import { Screen } from '../../src/components/Screen';
import { useScreenSize } from '../../src/components/use-screen-size';
import { useDeviceOrigin } from '../../src/find-help/use-device-origin';
import { useService } from '../../src/runtime/hooks';
import { spacing } from '../../src/theme';
import { ChatIntro } from './ChatIntro';
import { ChatMenu } from './ChatMenu';
import { Composer } from './Composer';
import { CrisisBanner, ExpandedCrisisBanner } from './CrisisBanner';
import { PendingBubble, ReplyBubble, UserBubble } from './MessageBubble';
import { Referrals } from './Referrals';
import { SendFailure } from './SendFailure';
import { SuggestedQuestions } from './SuggestedQuestions';
import { useConversationScroll } from './use-conversation-scroll';

export function ChatScreen(): ReactElement {
  const { t } = useTranslation('chat');
  const session = useService(getChatSession);
  const { conversation, pendingMessage, failure, hasStorageFailed } = useSyncExternalStore(
    session.state.subscribe,
    session.state.get,
  );
  const { origin } = useDeviceOrigin();
  const { isShort, hasLargeText } = useScreenSize();
  const { messages, draft } = conversation;
  const crisisMessage = findLatestCrisisMessage(messages);
  const latestCrisis = crisisMessage && classifyCrisis(crisisMessage);
  // Only the server detects a crisis, so a message without a reply is treated as one.
  const crisis = failure ? 'unknown' : latestCrisis;
  const unansweredMessage = pendingMessage ?? failure?.message;
  // A pinned banner would leave a small screen no room for the conversation, so there it scrolls.
  const isBannerPinned = !hasLargeText;
  const isExpansionPinned = isBannerPinned && !isShort;
  const getScrollTarget = (): number | 'end' | null => {
    if (pendingMessage) return 'end';
    if (failure) return messages.length;
    if (messages.length === 0) return null;
    const startsAtBanner = !isExpansionPinned && crisisMessage === messages.at(-1);
    return messages.length - (startsAtBanner ? 1 : 2);
  };
  const scrollProps = useConversationScroll(getScrollTarget());

  const sendMessage = (text: string): void => {
    Keyboard.dismiss();
    void session.sendMessage(text, origin);
  };
  const renderMessage = (message: ChatMessage): ReactElement => {
    if (message === failure?.message) {
      return (
        <View style={styles.section}>
          {!isExpansionPinned && <ExpandedCrisisBanner crisis="unknown" />}
          <SendFailure {...failure} onRetry={() => sendMessage(message.text)} />
        </View>
      );
    }
    if (message.role === 'user') return <UserBubble text={message.text} />;
    return (
      <View style={styles.section}>
        {message === crisisMessage && !isExpansionPinned && (
          <ExpandedCrisisBanner crisis={classifyCrisis(message)} />
        )}
        <ReplyBubble message={message} />
        <Referrals referralIds={message.referralIds} origin={origin} />
      </View>
    );
  };
  const renderNextStep = (): ReactElement | null => {
    if (pendingMessage) return <PendingBubble />;
    if (failure) return null;
    return (
      <>
        <OfflineBanner message={t('offline')} />
        <SuggestedQuestions messages={messages} onChoose={sendMessage} />
      </>
    );
  };

  return (
    <Screen
      testID="chat-screen"
      title={t('title')}
      headerRight={<ChatMenu conversation={conversation} />}
      isScrollable={false}
      isPadded={false}
      footer={
        <Composer
          draft={draft}
          isSending={pendingMessage !== null}
          onChange={(text) => session.changeDraft(text)}
          onSend={() => sendMessage(draft)}
        />
      }
    >
      {isBannerPinned && (
        <View style={styles.pinnedBanner}>
          {crisis && isExpansionPinned ? <ExpandedCrisisBanner crisis={crisis} /> : <CrisisBanner />}
        </View>
      )}
      <FlatList
        key={conversation.id}
        testID="chat-messages"
        {...scrollProps}
        data={unansweredMessage ? [...messages, unansweredMessage] : messages}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <View style={styles.item}>{renderMessage(item)}</View>}
        ListHeaderComponent={
          <View style={[styles.section, styles.item]}>
            {!isBannerPinned && <CrisisBanner />}
            <ChatIntro />
          </View>
        }
        ListFooterComponent={
          <View style={styles.section}>
            {hasStorageFailed && <Banner testID="chat-not-saved" tone="warning" message={t('notSaved')} />}
            {renderNextStep()}
          </View>
        }
        renderScrollComponent={renderListScrollViewAboveFooter}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinnedBanner: { paddingHorizontal: spacing.xl, marginBottom: -spacing.xs },
  list: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  item: { paddingBottom: spacing.md },
  section: { gap: spacing.md },
});
