import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, StyleSheet } from 'react-native';

import { getChatSession } from '../../src/chat/chat-session';
import { CONVERSATION_RECORD, isEmptyConversation, type Conversation } from '../../src/chat/conversation';
import { Card } from '../../src/components/Card';
import { renderListScrollView } from '../../src/components/DividedScrollView';
import { EmptyState } from '../../src/components/EmptyState';
import { ErrorState } from '../../src/components/ErrorState';
import { IconButton } from '../../src/components/IconButton';
import { LoadingState } from '../../src/components/LoadingState';
import { Screen } from '../../src/components/Screen';
import { Text } from '../../src/components/Text';
import { useFormatters } from '../../src/formatting/use-formatters';
import { useService } from '../../src/runtime/hooks';
import { sizes, spacing } from '../../src/theme';
import { useVault, useVaultRecords } from '../../src/vault/hooks';
import { useAppNavigation } from '../navigation/hooks';
import { DeleteConversationDialog } from './DeleteConversationDialog';

interface ConversationCardProps {
  conversation: Conversation;
  onDelete: () => void;
}

function ConversationCard({ conversation, onDelete }: ConversationCardProps): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const session = useService(getChatSession);
  const { formatDateTime } = useFormatters();
  return (
    <Card style={styles.card}>
      <Pressable
        testID="conversation-open"
        role="button"
        onPress={() => {
          session.reopenConversation(conversation);
          navigation.goBack();
        }}
        style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
      >
        <Text variant="bodyStrong" numberOfLines={2}>
          {conversation.messages[0]?.text ?? conversation.draft}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatDateTime(conversation.updatedAt)}
        </Text>
      </Pressable>
      <IconButton
        testID="conversation-delete"
        variant="plain"
        icon={Trash}
        label={t('clear.action')}
        onPress={onDelete}
      />
    </Card>
  );
}

export function ChatHistoryScreen(): ReactElement {
  const { t } = useTranslation('chat');
  const vault = useVault();
  const { status, records } = useVaultRecords(CONVERSATION_RECORD);
  const [deletionId, setDeletionId] = useState<string | null>(null);
  const conversations = records
    .filter((conversation) => !isEmptyConversation(conversation))
    .sort((first, second) => second.updatedAt.localeCompare(first.updatedAt));

  const renderPlaceholder = (): ReactElement => {
    if (status === 'error') {
      return <ErrorState message={t('history.failed')} onRetry={() => vault.records.reload()} />;
    }
    if (status !== 'ready') return <LoadingState />;
    return (
      <EmptyState icon={MessagesSquare} title={t('history.emptyTitle')} message={t('history.emptyMessage')} />
    );
  };

  return (
    <Screen testID="chat-history-screen" title={t('history.title')} isScrollable={false} isPadded={false}>
      <FlatList
        data={conversations}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ConversationCard conversation={item} onDelete={() => setDeletionId(item.id)} />
        )}
        ListEmptyComponent={renderPlaceholder()}
        renderScrollComponent={renderListScrollView}
        contentContainerStyle={styles.list}
      />
      {deletionId && (
        <DeleteConversationDialog conversationId={deletionId} onClose={() => setDeletionId(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm, gap: spacing.xs },
  summary: { flex: 1, minHeight: sizes.touchTarget, gap: 2 },
  pressed: { opacity: 0.6 },
});
