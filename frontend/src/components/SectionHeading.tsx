import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

export function SectionHeading({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text role="heading" variant="captionStrong" color="textMuted" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase', letterSpacing: 0.6, fontSize: 13, marginTop: spacing.xs },
});
