import BookOpen from 'lucide-react-native/icons/book-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getChatSession } from '../../src/chat/chat-session';
import { isEmptyConversation, type Conversation } from '../../src/chat/conversation';
import { IconButton } from '../../src/components/IconButton';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { Sheet } from '../../src/components/Sheet';
import { useService } from '../../src/runtime/hooks';
import { useAppNavigation } from '../navigation/hooks';
import { DeleteConversationDialog } from './DeleteConversationDialog';

export function ChatMenu({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const session = useService(getChatSession);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [deletionId, setDeletionId] = useState<string | null>(null);
  const hasContent = !isEmptyConversation(conversation);
  const chooseAction = (action: () => void): void => {
    setIsMenuVisible(false);
    action();
  };

  return (
    <>
      <IconButton
        testID="chat-menu"
        icon={Ellipsis}
        label={t('menu.title')}
        onPress={() => setIsMenuVisible(true)}
      />
      <Sheet
        testID="chat-menu-sheet"
        isVisible={isMenuVisible}
        title={t('menu.title')}
        onClose={() => setIsMenuVisible(false)}
      >
        <ListCard>
          {hasContent && (
            <ListRow
              testID="chat-new"
              icon={SquarePen}
              title={t('menu.new')}
              onPress={() => chooseAction(() => session.closeConversation())}
            />
          )}
          <ListRow
            testID="chat-history"
            icon={Lock}
            title={t('history.title')}
            subtitle={t('menu.needsPin')}
            onPress={() => chooseAction(() => navigation.navigate('ChatHistory'))}
          />
          <ListRow
            testID="chat-menu-guides"
            icon={BookOpen}
            title={t('readGuides')}
            onPress={() => chooseAction(() => navigation.navigate('Guides'))}
          />
          {hasContent && (
            <ListRow
              testID="chat-clear"
              icon={Trash}
              tone="danger"
              title={t('clear.action')}
              onPress={() => chooseAction(() => setDeletionId(conversation.id))}
            />
          )}
        </ListCard>
      </Sheet>
      {deletionId && (
        <DeleteConversationDialog conversationId={deletionId} onClose={() => setDeletionId(null)} />
      )}
    </>
  );
}
