import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../src/components/ProgressBar';
import { Screen } from '../../src/components/Screen';
import { ONBOARDING_STEPS } from '../../src/onboarding/slice';
import { useAppSelector } from '../../src/store/hooks';
import { sizes, spacing } from '../../src/theme';

export interface StepProps {
  onContinue: () => void;
  onBack?: () => void;
}

interface StepScreenProps {
  testID: string;
  onBack?: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A step of a flow, with a progress bar during onboarding. Steps are not stack routes, so Android's
 * back button is wired to `onBack` here.
 */
export function StepScreen({ onBack, ...screenProps }: StepScreenProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const step = useAppSelector((state) => state.onboarding.step);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack?.();
        return onBack !== undefined;
      });
      return () => subscription.remove();
    }, [onBack]),
  );

  const progressBar = (
    <View style={[styles.progress, !onBack && styles.centredProgress]}>
      <ProgressBar
        label={t('progress')}
        progress={ONBOARDING_STEPS.indexOf(step) / (ONBOARDING_STEPS.length - 1)}
      />
    </View>
  );
  return (
    <Screen {...screenProps} onBack={onBack} headerLeft={step === 'complete' ? undefined : progressBar} />
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg },
  centredProgress: { marginLeft: sizes.touchTarget + spacing.md },
});
