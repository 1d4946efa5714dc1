import { useEffect, useRef, useState, type ComponentRef, type ReactElement, type Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { colors, spacing } from '../theme';

/** The content starts and ends with padding, which is not worth a divider. */
const MIN_HIDDEN_HEIGHT = { top: spacing.xs, bottom: spacing.xl };

interface DividedScrollViewProps extends ScrollViewProps {
  /** True when a fixed footer follows. The tab bar has a border of its own. */
  hasFooter?: boolean;
  onContentBelowChange?: (hasContentBelow: boolean) => void;
  ref?: Ref<ComponentRef<typeof ScrollView>>;
}

/** Draws a divider at the header and at the footer while content is scrolled behind them. */
export function DividedScrollView({
  hasFooter = false,
  onContentBelowChange,
  style,
  onScroll,
  onLayout,
  onContentSizeChange,
  ...scrollProps
}: DividedScrollViewProps): ReactElement {
  const metrics = useRef({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);
  useEffect(() => onContentBelowChange?.(hasContentBelow), [hasContentBelow, onContentBelowChange]);

  const updateMetrics = (changes: Partial<typeof metrics.current>): void => {
    const { offset, viewportHeight, contentHeight } = Object.assign(metrics.current, changes);
    setHasContentAbove(offset > MIN_HIDDEN_HEIGHT.top);
    setHasContentBelow(contentHeight - offset - viewportHeight > MIN_HIDDEN_HEIGHT.bottom);
  };

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      {...scrollProps}
      onScroll={(event) => {
        updateMetrics({ offset: event.nativeEvent.contentOffset.y });
        onScroll?.(event);
      }}
      onLayout={(event) => {
        updateMetrics({ viewportHeight: event.nativeEvent.layout.height });
        onLayout?.(event);
      }}
      onContentSizeChange={(contentWidth, contentHeight) => {
        updateMetrics({ contentHeight });
        onContentSizeChange?.(contentWidth, contentHeight);
      }}
      style={[
        styles.scrollView,
        hasContentAbove && styles.topDivider,
        hasContentBelow && hasFooter && styles.bottomDivider,
        style,
      ]}
    />
  );
}

/** A list's `renderScrollComponent` on a screen without a footer. */
export function renderListScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <DividedScrollView {...props} />;
}

/** A list's `renderScrollComponent` on a screen with a footer. */
export function renderListScrollViewAboveFooter(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <DividedScrollView {...props} hasFooter />;
}

const styles = StyleSheet.create({
  scrollView: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.transparent },
  topDivider: { borderTopColor: colors.divider },
  bottomDivider: { borderBottomColor: colors.divider },
});
