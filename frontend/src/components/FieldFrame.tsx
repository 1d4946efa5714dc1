import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '../theme';
import { Text } from './Text';
import { useScreenSize } from './use-screen-size';

interface FieldFrameProps {
  testID: string;
  label: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

/** Puts a label above an input, and its error or hint below. */
export function FieldFrame({ testID, label, error, hint, children }: FieldFrameProps): ReactElement {
  const { hasLargeText } = useScreenSize();
  return (
    <View style={styles.frame}>
      <Text variant="captionStrong">{label}</Text>
      {children}
      {error ? (
        <View style={styles.error}>
          {!hasLargeText && (
            <CircleAlert size={sizes.smallIcon} color={colors.error} style={styles.errorIcon} />
          )}
          <Text
            testID={`${testID}-error`}
            role="alert"
            aria-live="polite"
            variant="caption"
            color="error"
            style={styles.errorText}
          >
            {error}
          </Text>
        </View>
      ) : null}
      {!error && hint ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  error: { flexDirection: 'row', gap: 6 },
  errorIcon: { marginTop: 2 },
  errorText: { flex: 1 },
});
