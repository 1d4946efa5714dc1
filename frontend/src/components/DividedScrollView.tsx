import { useRef, useState, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, spacing } from '../theme';

/** The content starts and ends with padding, which is not worth a divider. */
const MIN_HIDDEN_HEIGHT = { top: spacing.xs, bottom: spacing.xl };

interface DividedScrollViewProps {
  children: ReactNode;
  /** True when a fixed footer follows. */
  hasFooter: boolean;
  style?: StyleProp<ViewStyle>;
  contentContainerStyle: StyleProp<ViewStyle>;
  ref?: Ref<ComponentRef<typeof ScrollView>>;
}

/** Draws a divider at the header and at the footer while content is scrolled behind them. */
export function DividedScrollView({
  hasFooter,
  style,
  ...scrollProps
}: DividedScrollViewProps): ReactElement {
  const metrics = useRef({ offset: 0, viewportHeight: Infinity, contentHeight: 0 });
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);

  const updateMetrics = (changes: Partial<typeof metrics.current>): void => {
    const { offset, viewportHeight, contentHeight } = Object.assign(metrics.current, changes);
    setHasContentAbove(offset > MIN_HIDDEN_HEIGHT.top);
    setHasContentBelow(contentHeight - offset - viewportHeight > MIN_HIDDEN_HEIGHT.bottom);
  };

  return (
    <ScrollView
      {...scrollProps}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y })}
      onLayout={({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height })}
      onContentSizeChange={(_width, contentHeight) => updateMetrics({ contentHeight })}
      style={[
        styles.scrollView,
        hasContentAbove && styles.topDivider,
        hasContentBelow && hasFooter && styles.bottomDivider,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.transparent },
  topDivider: { borderTopColor: colors.divider },
  bottomDivider: { borderBottomColor: colors.divider },
});
