import Calculator from 'lucide-react-native/icons/calculator';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../src/components/Button';
import { Hero } from '../../src/components/Hero';
import { IconButton } from '../../src/components/IconButton';
import { Screen } from '../../src/components/Screen';
import { Text } from '../../src/components/Text';
import { colors, radii, spacing } from '../../src/theme';
import { CalculatorInstructions } from '../calculator/CalculatorInstructions';
import { useAppNavigation } from '../navigation/hooks';
import { PracticeCalculator } from './PracticeCalculator';

const EXERCISES = ['leave', 'alert', 'display', 'pin'] as const;

export function QuickExitPracticeScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { t: tQuickExit } = useTranslation('quickExit');
  const { t: tCommon } = useTranslation();
  const navigation = useAppNavigation();
  const [exerciseIndex, setExerciseIndex] = useState<number | null>(null);

  if (exerciseIndex === null) {
    return (
      <Screen
        testID="quick-exit-practice-screen"
        footer={
          <Button testID="practice-start" label={t('practice.start')} onPress={() => setExerciseIndex(0)} />
        }
      >
        <Hero icon={Calculator} title={tQuickExit('title')} message={tQuickExit('message')} />
        <CalculatorInstructions />
      </Screen>
    );
  }

  const exercise = EXERCISES[exerciseIndex];
  if (exercise === undefined) {
    return (
      <Screen
        testID="quick-exit-practice-done"
        footer={
          <Button
            testID="practice-done"
            label={tCommon('actions.done')}
            onPress={() => navigation.goBack()}
          />
        }
      >
        <Hero
          icon={CircleCheck}
          tone="success"
          title={t('practice.doneTitle')}
          message={t('practice.doneMessage')}
        />
        <CalculatorInstructions />
      </Screen>
    );
  }

  const completeExercise = (): void => setExerciseIndex(exerciseIndex + 1);
  return (
    <Screen
      key="exercise"
      testID="quick-exit-exercise"
      title={t('practice.progress', { step: exerciseIndex + 1, total: EXERCISES.length })}
      isScrollable={exercise === 'leave'}
      isPadded={exercise === 'leave'}
      onBack={() => setExerciseIndex(null)}
    >
      {exercise === 'leave' ? (
        <View style={styles.exercise}>
          <View style={styles.highlight}>
            <IconButton
              testID="practice-leave"
              icon={Calculator}
              label={t('practice.title')}
              onPress={completeExercise}
            />
          </View>
          <Text variant="heading" align="center">
            {t('practice.steps.leave')}
          </Text>
        </View>
      ) : (
        <PracticeCalculator step={exercise} onStepCompleted={completeExercise} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  exercise: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  highlight: { padding: spacing.xxl, borderRadius: radii.pill, backgroundColor: colors.tint },
});
