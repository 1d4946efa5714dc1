import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useAdapters } from '../runtime/hooks';
import { colors, radii, shadows, sizes, spacing } from '../theme';
import { Text } from './Text';
import { useScreenSize } from './use-screen-size';

export const PIN_LENGTH = 6;

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface PinKeypadProps {
  value: string;
  onChange: (value: string) => void;
  onComplete: (pin: string) => void;
  error?: string;
  isDisabled?: boolean;
}

export function PinKeypad({
  value,
  onChange,
  onComplete,
  error,
  isDisabled = false,
}: PinKeypadProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAdapters().platform;
  const { isShort } = useScreenSize();
  const keyStyle = [styles.key, isShort && styles.shortKey];

  const appendDigit = (digit: string): void => {
    if (value.length >= PIN_LENGTH) return;
    const nextValue = value + digit;
    haptics.play('selection');
    onChange(nextValue);
    if (nextValue.length === PIN_LENGTH) onComplete(nextValue);
  };

  const renderDigitKey = (digit: string): ReactElement => (
    <Pressable
      key={digit}
      testID={`pin-key-${digit}`}
      role="button"
      disabled={isDisabled}
      onPress={() => appendDigit(digit)}
      style={({ pressed }) => [keyStyle, styles.digitKey, pressed && styles.pressedKey]}
    >
      <Text variant="display">{digit}</Text>
    </Pressable>
  );

  return (
    <View testID="pin-pad" style={styles.pad}>
      <View
        accessible
        role="img"
        aria-label={t('pinPad.progress', { entered: value.length, total: PIN_LENGTH })}
        aria-live="polite"
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              index < value.length && styles.filledDot,
              Boolean(error) && value === '' && styles.invalidDot,
            ]}
          />
        ))}
      </View>
      <View aria-live="assertive" style={styles.error}>
        {error ? (
          <Text testID="pin-error" role="alert" variant="captionStrong" color="error" align="center">
            {error}
          </Text>
        ) : null}
      </View>
      <View style={[styles.keys, isShort && styles.shortKeys, isDisabled && styles.disabled]}>
        {DIGIT_ROWS.map((digits) => (
          <View key={digits.join('')} style={styles.row}>
            {digits.map(renderDigitKey)}
          </View>
        ))}
        <View style={styles.row}>
          <View style={keyStyle} />
          {renderDigitKey('0')}
          <Pressable
            testID="pin-key-delete"
            role="button"
            aria-label={t('pinPad.delete')}
            disabled={isDisabled}
            onPress={() => onChange(value.slice(0, -1))}
            style={({ pressed }) => [keyStyle, pressed && styles.pressedKey]}
          >
            <Delete size={26} color={colors.text} />
          </Pressable>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { alignItems: 'center', gap: 6 },
  dots: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.xs },
  dot: { width: 16, height: 16, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.primary },
  filledDot: { backgroundColor: colors.primary },
  invalidDot: { borderColor: colors.error },
  error: { minHeight: 20, alignSelf: 'stretch' },
  keys: { gap: spacing.md, marginTop: spacing.xs },
  shortKeys: { gap: spacing.sm, marginTop: 0 },
  row: { flexDirection: 'row', gap: spacing.xl },
  key: { width: 78, height: 78, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  shortKey: { height: sizes.touchTarget },
  digitKey: { backgroundColor: colors.surface, ...shadows.card },
  pressedKey: { backgroundColor: colors.tintPressed },
  disabled: { opacity: 0.45 },
});
