import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

interface ChipRowProps {
  children: ReactNode;
  isWrapping?: boolean;
}

/** Scrolls sideways to the screen's edges; its parent has the screen's horizontal padding. */
export function ChipRow({ children, isWrapping = false }: ChipRowProps): ReactElement {
  if (isWrapping) return <View style={styles.wrapping}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.xl },
  content: { paddingHorizontal: spacing.xl, gap: spacing.sm },
});
