import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, StyleSheet, type PressableProps } from 'react-native';

import { HOLD_DURATION_MS } from '../../src/alerts/constants';
import type { Hold } from '../../src/alerts/use-hold';
import { Text } from '../../src/components/Text';
import { useScreenSize } from '../../src/components/use-screen-size';
import { useAdapters } from '../../src/runtime/hooks';
import { colors, radii, spacing } from '../../src/theme';
import { ProgressRing } from './ProgressRing';

const RING_SIZE = 228;
const COMPACT_RING_SIZE = 188;
const RING_INSET = 19;
/** A shaking finger may drift this far from the button without ending the hold. */
const PRESS_RETENTION_OFFSET = 120;

const PALETTES = {
  panic: { idle: colors.panic, pressed: colors.error, shadow: 'rgba(220, 38, 38, 0.28)' },
  practice: { idle: colors.primary, pressed: colors.primaryPressed, shadow: 'rgba(27, 94, 53, 0.24)' },
} as const;

interface RoundButtonProps extends Omit<PressableProps, 'children' | 'style'> {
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

interface HoldButtonProps extends Pick<RoundButtonProps, 'palette' | 'symbol'> {
  testID: string;
  /** Names the accessibility action. */
  label: string;
  hold: Hold;
}

/** Assistive technology cannot hold, so its action starts the same countdown and then stops it. */
export function HoldButton({ label, hold, ...buttonProps }: HoldButtonProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { haptics } = useAdapters().platform;
  const { remainingSeconds, startHold, cancelHold } = hold;
  const isHolding = remainingSeconds !== null;
  const toggleCountdown = isHolding ? cancelHold : startHold;

  useEffect(() => {
    if (remainingSeconds === null) return;
    haptics.play('light');
    AccessibilityInfo.announceForAccessibility(String(remainingSeconds));
  }, [remainingSeconds, haptics]);

  return (
    <RoundButton
      {...buttonProps}
      ring={isHolding ? 'filling' : 'empty'}
      caption={isHolding ? t('button.keepHolding', { seconds: remainingSeconds }) : t('button.hold')}
      accessibilityHint={t('button.hint')}
      accessibilityActions={[{ name: 'activate', label }]}
      onAccessibilityAction={toggleCountdown}
      onAccessibilityTap={toggleCountdown}
      onPressIn={startHold}
      onPressOut={cancelHold}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      // Otherwise the scroll view takes the touch as soon as the finger moves.
      cancelable={false}
      blockNativeResponder
    />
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
