import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, tones, type Tone } from '../theme';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  onPress?: () => void;
  testID?: string;
  accessibilityLabel?: string;
  /** Nearly fills the touch target, so that wrapped rows of pills are evenly spaced. */
  isTall?: boolean;
  /** Limits text scaling where the width is fixed, as in a header. */
  maxFontSizeMultiplier?: number;
}

export function Pill({
  label,
  tone = 'primary',
  icon: Icon,
  onPress,
  testID,
  accessibilityLabel,
  isTall = false,
  maxFontSizeMultiplier = 2,
}: PillProps): ReactElement {
  const { foreground, background, border } = tones[tone];
  const pill = (
    <View
      testID={onPress ? undefined : testID}
      style={[styles.pill, isTall && styles.tall, { backgroundColor: background, borderColor: border }]}
    >
      {Icon && <Icon size={14} strokeWidth={2.4} color={foreground} style={styles.icon} />}
      <Text
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        variant="captionStrong"
        style={[styles.label, { color: foreground }]}
      >
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;
  return (
    <Pressable
      testID={testID}
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      {pill}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  tall: { minHeight: sizes.touchTarget - spacing.sm, borderRadius: radii.card },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1, fontSize: 13 },
  target: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
});
