import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import type { ChatMessage } from '../../src/chat/conversation';

/** A new row reports its position after the list reports its size, so the scroll is repeated. */
const ROW_LAYOUT_DELAY_MS = 150;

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
  const isAutoScrolling = useRef(true);
  const contentHeight = useRef(0);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => {
    isAutoScrolling.current = true;
    return () => clearTimeout(timer.current);
  }, [target]);

  const scrollToEnd = (): void =>
    ref.current?.scrollToOffset({ offset: contentHeight.current, animated: false });
  const scrollToTarget = (): void => {
    if (!isAutoScrolling.current || target === null) return;
    if (target === 'end') scrollToEnd();
    else ref.current?.scrollToIndex({ index: target, animated: false });
  };

  return {
    ref,
    onContentSizeChange: (_width, height) => {
      contentHeight.current = height;
      scrollToTarget();
      clearTimeout(timer.current);
      timer.current = setTimeout(scrollToTarget, ROW_LAYOUT_DELAY_MS);
    },
    onScrollBeginDrag: () => {
      isAutoScrolling.current = false;
    },
    onScrollToIndexFailed: scrollToEnd,
  };
}
