import Delete from 'lucide-react-native/icons/delete';
import { useReducer, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HOLD_RETENTION_OFFSET } from '../../src/alerts/constants';
import { PIN_LENGTH } from '../../src/components/PinKeypad';
import {
  formatExpression,
  getTypedDigits,
  hasError,
  INITIAL_CALCULATOR_STATE,
  reduceCalculator,
  type CalculatorKey,
} from '../../src/quick-exit/calculator';
import { calculatorColors, radii, spacing } from '../../src/theme';

const DISPLAY_HOLD_MS = 5000;

const KEY_ROWS: CalculatorKey[][] = [
  ['AC', '⌫', '%', '÷'],
  ['7', '8', '9', '×'],
  ['4', '5', '6', '−'],
  ['1', '2', '3', '+'],
  ['±', '0', '.', '='],
];

const KEY_NAMES: Partial<Record<CalculatorKey, string>> = {
  AC: 'clear',
  '⌫': 'delete',
  '%': 'percent',
  '÷': 'divide',
  '×': 'multiply',
  '−': 'subtract',
  '+': 'add',
  '±': 'negate',
  '.': 'decimal',
  '=': 'equals',
};

function getKeyColor(rowIndex: number, columnIndex: number): string {
  if (columnIndex === 3) return calculatorColors.operatorKey;
  return rowIndex === 0 ? calculatorColors.functionKey : calculatorColors.digitKey;
}

function getDisplayFontSize(text: string): number {
  if (text.length <= 8) return 56;
  return text.length <= 13 ? 36 : 26;
}

interface CalculatorProps {
  /** Called when `=` follows exactly six typed digits. */
  onPinEntered: (pin: string) => void;
  onDisplayHeld: () => void;
  onEqualsPressIn?: () => void;
  onEqualsPressOut: () => void;
}

/** A working calculator in the system font. It makes no sound and no vibration. */
export function Calculator({
  onPinEntered,
  onDisplayHeld,
  onEqualsPressIn,
  onEqualsPressOut,
}: CalculatorProps): ReactElement {
  const { t } = useTranslation('quickExit');
  const insets = useSafeAreaInsets();
  const [state, dispatchKey] = useReducer(reduceCalculator, INITIAL_CALCULATOR_STATE);
  const displayText = hasError(state) ? t('error') : formatExpression(state);

  const pressKey = (key: CalculatorKey): void => {
    const pin = key === '=' ? getTypedDigits(state, PIN_LENGTH) : null;
    dispatchKey(key);
    if (pin !== null) onPinEntered(pin);
  };

  return (
    <View
      testID="calculator"
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.lg }]}
    >
      <Pressable
        testID="calculator-display"
        android_disableSound
        delayLongPress={DISPLAY_HOLD_MS}
        onLongPress={onDisplayHeld}
        accessibilityActions={[{ name: 'longpress' }]}
        onAccessibilityAction={onDisplayHeld}
        style={styles.display}
      >
        <Text allowFontScaling={false} numberOfLines={1} style={styles.history}>
          {state.history}
        </Text>
        <Text
          testID="calculator-value"
          aria-live="polite"
          allowFontScaling={false}
          style={[styles.value, { fontSize: getDisplayFontSize(displayText) }]}
        >
          {displayText}
        </Text>
      </Pressable>
      <View style={styles.keys}>
        {KEY_ROWS.map((keys, rowIndex) => (
          <View key={keys.join('')} style={styles.row}>
            {keys.map((key, columnIndex) => (
              <Pressable
                key={key}
                testID={`calculator-key-${KEY_NAMES[key] ?? key}`}
                role="button"
                aria-label={key === '⌫' ? t('delete') : key}
                android_disableSound
                onPress={() => pressKey(key)}
                pressRetentionOffset={key === '=' ? HOLD_RETENTION_OFFSET : undefined}
                onPressIn={key === '=' ? onEqualsPressIn : undefined}
                onPressOut={key === '=' ? onEqualsPressOut : undefined}
                style={({ pressed }) => [
                  styles.key,
                  { backgroundColor: getKeyColor(rowIndex, columnIndex) },
                  pressed && styles.pressedKey,
                ]}
              >
                {key === '⌫' ? (
                  <Delete size={26} color={calculatorColors.text} />
                ) : (
                  <Text allowFontScaling={false} style={styles.keyLabel}>
                    {key}
                  </Text>
                )}
              </Pressable>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingHorizontal: spacing.lg, backgroundColor: calculatorColors.background },
  display: {
    flex: 2,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.lg,
    overflow: 'hidden',
  },
  history: { color: calculatorColors.mutedText, fontSize: 20, textAlign: 'right' },
  value: { color: calculatorColors.text, fontWeight: '300', textAlign: 'right' },
  keys: { flex: 3, gap: 10 },
  row: { flex: 1, flexDirection: 'row', gap: 10 },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.card },
  pressedKey: { opacity: 0.6 },
  keyLabel: { color: calculatorColors.text, fontSize: 28 },
});
