import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../src/components/Screen';
import { useScreenSize } from '../../src/components/use-screen-size';
import { PinPrompt } from '../lock/PinPrompt';

interface PinStepProps {
  subtitle: string;
  headerLeft?: ReactNode;
  onBack: () => void;
  onAccepted: (result: { isDuress: boolean }) => void;
}

/** Confirms an action with the PIN, without unlocking the vault. */
export function PinStep({ subtitle, headerLeft, onBack, onAccepted }: PinStepProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { isShort, hasLargeText } = useScreenSize();
  return (
    <Screen testID="confirm-pin-screen" headerLeft={headerLeft} onBack={onBack}>
      <PinPrompt
        mode="verify"
        title={t('safePin.title')}
        subtitle={isShort && hasLargeText ? undefined : subtitle}
        onAccepted={({ outcome }) => onAccepted({ isDuress: outcome === 'duress' })}
      />
    </Screen>
  );
}
