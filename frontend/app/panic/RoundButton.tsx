import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps } from 'react-native';

import { HOLD_DURATION_MS } from '../../src/alerts/constants';
import { Text } from '../../src/components/Text';
import { useScreenSize } from '../../src/components/use-screen-size';
import { colors, radii, spacing } from '../../src/theme';
import { ProgressRing } from './ProgressRing';

const RING_SIZE = 228;
const COMPACT_RING_SIZE = 188;
const RING_INSET = 19;

const PALETTES = {
  panic: { idle: colors.panic, pressed: colors.error, shadow: 'rgba(220, 38, 38, 0.28)' },
  practice: { idle: colors.primary, pressed: colors.primaryPressed, shadow: 'rgba(27, 94, 53, 0.24)' },
} as const;

export interface RoundButtonProps extends Omit<PressableProps, 'children' | 'style'> {
  palette: keyof typeof PALETTES;
  /** The large word or icon. */
  symbol: ReactNode;
  caption: string;
  ring: 'empty' | 'filling' | 'full';
}

export function RoundButton({
  palette,
  symbol,
  caption,
  ring,
  ...pressableProps
}: RoundButtonProps): ReactElement {
  const ringSize = useScreenSize().isShort ? COMPACT_RING_SIZE : RING_SIZE;
  const diameter = ringSize - 2 * RING_INSET;
  const { idle, pressed: pressedColor, shadow } = PALETTES[palette];
  return (
    <ProgressRing
      restartKey={ring}
      size={ringSize}
      color={idle}
      durationSeconds={HOLD_DURATION_MS / 1_000}
      isGrowing={ring !== 'full'}
      isPlaying={ring === 'filling'}
    >
      <Pressable
        role="button"
        {...pressableProps}
        style={({ pressed }) => [
          styles.button,
          { width: diameter, height: diameter, boxShadow: `0 10px 24px ${shadow}` },
          { backgroundColor: pressed ? pressedColor : idle },
          pressed && styles.pressed,
        ]}
      >
        {symbol}
        <Text variant="captionStrong" color="textInverse" align="center" maxFontSizeMultiplier={1.2}>
          {caption}
        </Text>
      </Pressable>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    userSelect: 'none',
  },
  pressed: { transform: [{ scale: 0.97 }] },
});
