import { Children, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

interface ChipRowProps {
  children: ReactNode;
  /** Shows every chip, in full rows of up to three. */
  isWrapping?: boolean;
}

/** Scrolls sideways to the screen's edges; its parent has the screen's horizontal padding. */
export function ChipRow({ children, isWrapping = false }: ChipRowProps): ReactElement {
  if (isWrapping) {
    return (
      <View style={styles.wrapping}>
        {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
      </View>
    );
  }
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
  cell: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.xl },
  content: { paddingHorizontal: spacing.xl, gap: spacing.sm },
});
