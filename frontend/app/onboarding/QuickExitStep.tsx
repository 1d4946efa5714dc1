import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { EmergencyCall } from '../../src/components/EmergencyCall';
import { Hero } from '../../src/components/Hero';
import { useQuickExit } from '../../src/quick-exit/use-quick-exit';
import { CalculatorInstructions } from '../calculator/CalculatorInstructions';
import { StepScreen, type StepProps } from './StepScreen';

export function QuickExitStep({ onBack, onContinue }: StepProps): ReactElement {
  const { t } = useTranslation('quickExit');
  const { t: tCommon } = useTranslation();
  const showCalculator = useQuickExit();
  return (
    <StepScreen
      testID="onboarding-quick-exit"
      onBack={onBack}
      footer={
        <Button testID="onboarding-continue" label={tCommon('actions.continue')} onPress={onContinue} />
      }
    >
      <Hero icon={Calculator} title={t('title')} message={t('message')} />
      <CalculatorInstructions />
      <Button
        testID="quick-exit-try"
        variant="secondary"
        icon={Calculator}
        label={t('try')}
        onPress={showCalculator}
      />
      <EmergencyCall variant="link" />
    </StepScreen>
  );
}
