import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones, type Tone } from '../theme';
import type { Action } from './Banner';
import { Button } from './Button';
import { Text } from './Text';
import { useScreenSize } from './use-screen-size';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  testID?: string;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  tone = 'primary',
  action,
  testID = 'empty-state',
}: EmptyStateProps): ReactElement {
  const { isShort, hasLargeText } = useScreenSize();
  const diameter = isShort ? 84 : 128;
  return (
    <View testID={testID} style={[styles.state, !hasLargeText && styles.padded]}>
      {!(isShort && hasLargeText) && (
        <View
          aria-hidden
          style={[
            styles.illustration,
            {
              width: diameter,
              height: diameter,
              borderWidth: diameter / 7,
              borderColor: tones[tone][tone === 'primary' ? 'background' : 'border'],
            },
          ]}
        >
          <Icon size={diameter * 0.32} color={tones[tone].foreground} />
        </View>
      )}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} variant="secondary" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  padded: { paddingHorizontal: spacing.sm },
  illustration: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  action: { alignSelf: 'center', maxWidth: '100%', marginTop: spacing.md, paddingHorizontal: spacing.xxl },
});
