import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import type { ChatMessage } from '../../src/chat/conversation';

type ScrollProps = Pick<
  FlatListProps<ChatMessage>,
  'onContentSizeChange' | 'onScrollBeginDrag' | 'onScrollToIndexFailed'
> & { ref: RefObject<FlatList<ChatMessage> | null> };

/**
 * Keeps the list at `target` while a reply and its cards load, until she scrolls. An index puts that
 * message at the top, so that a long reply is read from its start.
 */
export function useConversationScroll(target: number | 'end' | null): ScrollProps {
  const ref = useRef<FlatList<ChatMessage>>(null);
  const isFollowing = useRef(true);
  useEffect(() => {
    isFollowing.current = true;
  }, [target]);

  const scrollToEnd = (): void => ref.current?.scrollToEnd({ animated: false });
  return {
    ref,
    onContentSizeChange: () => {
      if (!isFollowing.current || target === null) return;
      if (target === 'end') scrollToEnd();
      else ref.current?.scrollToIndex({ index: target, animated: false });
    },
    onScrollBeginDrag: () => {
      isFollowing.current = false;
    },
    onScrollToIndexFailed: scrollToEnd,
  };
}
