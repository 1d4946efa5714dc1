import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useHold } from '../../src/alerts/use-hold';
import { Text } from '../../src/components/Text';
import { radii, spacing } from '../../src/theme';
import { useVault } from '../../src/vault/hooks';
import { Calculator } from '../calculator/Calculator';

const ZERO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

interface PracticeCalculatorProps {
  step: 'alert' | 'display' | 'pin';
  onStepCompleted: () => void;
}

/** The real calculator without the alert engine. A wrong PIN still counts toward the lockout. */
export function PracticeCalculator({ step, onStepCompleted }: PracticeCalculatorProps): ReactElement {
  const { t } = useTranslation('settings');
  const vault = useVault();
  const { remainingSeconds, startHold, cancelHold } = useHold({ onComplete: onStepCompleted });
  const pinCheck = useMutation({
    async mutationFn(pin: string) {
      const { outcome } = await vault.verifyPin(pin);
      if (outcome !== 'correct' && outcome !== 'duress') throw new Error(`outcome=${outcome}`);
    },
    onSuccess: onStepCompleted,
  });

  return (
    <>
      <View style={styles.instruction}>
        <Text
          testID={`practice-step-${step}`}
          aria-live="polite"
          variant="bodyStrong"
          color={pinCheck.isError ? 'error' : 'text'}
          maxFontSizeMultiplier={1.1}
          style={styles.text}
        >
          {t(pinCheck.isError ? 'practice.wrongPin' : `practice.steps.${step}`)}
        </Text>
        {remainingSeconds !== null && (
          <Text variant="title" color="primary">
            {remainingSeconds}
          </Text>
        )}
      </View>
      <View style={styles.calculator}>
        <SafeAreaInsetsContext value={ZERO_INSETS}>
          <Calculator
            onPinEntered={(pin) => step === 'pin' && pinCheck.mutate(pin)}
            onDisplayHeld={() => step === 'display' && onStepCompleted()}
            onEqualsPressIn={step === 'alert' ? startHold : undefined}
            onEqualsPressOut={cancelHold}
          />
        </SafeAreaInsetsContext>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  instruction: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  text: { flex: 1 },
  calculator: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
});
