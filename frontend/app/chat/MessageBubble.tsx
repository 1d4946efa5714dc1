import BookOpen from 'lucide-react-native/icons/book-open';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ChatMessage } from '../../src/chat/conversation';
import { Pill } from '../../src/components/Pill';
import { Text } from '../../src/components/Text';
import { getGuide, isGuideId } from '../../src/guides/guides';
import { useAppSelector } from '../../src/store/hooks';
import { colors, radii, shadows, spacing } from '../../src/theme';
import { useAppNavigation } from '../navigation/hooks';
import { ReplyMarkdown } from './ReplyMarkdown';

export function UserBubble({ text }: { text: string }): ReactElement {
  return (
    <View testID="chat-user-message" style={[styles.bubble, styles.user]}>
      <Text color="textInverse">{text}</Text>
    </View>
  );
}

/** Memoised, because every keystroke renders the list and parsing Markdown is slow on a cheap phone. */
export const ReplyBubble = memo(function ReplyBubble({ message }: { message: ChatMessage }): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const language = useAppSelector((state) => state.account.language);
  const guideIds = message.guideIds.filter(isGuideId);
  return (
    <View testID="chat-reply" aria-live="polite" style={[styles.bubble, styles.assistant]}>
      <ReplyMarkdown text={message.text} />
      {guideIds.length > 0 && (
        <View style={styles.guideLinks}>
          {guideIds.map((guideId) => (
            <Pill
              key={guideId}
              testID={`chat-guide-${guideId}`}
              icon={BookOpen}
              label={t('guideLink', { title: getGuide(guideId, language).title })}
              onPress={() => navigation.navigate('Guide', { guideId })}
            />
          ))}
        </View>
      )}
    </View>
  );
});

export function PendingBubble(): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <View testID="chat-pending" role="status" style={[styles.bubble, styles.assistant, styles.pending]}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text color="textMuted" style={styles.pendingText}>
        {t('pending')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { borderRadius: radii.card, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  user: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    borderBottomRightRadius: spacing.sm,
    backgroundColor: colors.primary,
  },
  assistant: {
    paddingVertical: spacing.lg,
    borderBottomLeftRadius: spacing.sm,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  guideLinks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
    marginBottom: -spacing.sm,
  },
  pending: { alignSelf: 'flex-start', maxWidth: '100%', flexDirection: 'row', gap: spacing.md },
  pendingText: { flexShrink: 1 },
});
