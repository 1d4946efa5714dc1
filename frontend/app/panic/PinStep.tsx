import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../src/components/Pill';
import { Screen } from '../../src/components/Screen';
import { useScreenSize } from '../../src/components/use-screen-size';
import { useVault } from '../../src/vault/hooks';
import { PinPrompt } from '../lock/PinPrompt';

interface PinStepProps {
  subtitle: string;
  isPractice?: boolean;
  onBack: () => void;
  onAccepted: (result: { isDuress: boolean }) => void;
}

/** Confirms an action with the PIN, without unlocking the vault. */
export function PinStep({ subtitle, isPractice = false, onBack, onAccepted }: PinStepProps): ReactElement {
  const { t } = useTranslation('alerts');
  const vault = useVault();
  const { isShort, hasLargeText } = useScreenSize();
  return (
    <Screen
      testID="confirm-pin-screen"
      headerLeft={
        isPractice ? (
          <Pill
            maxFontSizeMultiplier={1.25}
            tone="warning"
            icon={GraduationCap}
            label={t('practice.label')}
          />
        ) : undefined
      }
      onBack={onBack}
    >
      <PinPrompt
        mode="verify"
        title={t('safePin.title')}
        subtitle={isShort && hasLargeText ? undefined : subtitle}
        onAccepted={({ outcome }) => {
          // An open real vault would reveal the hidden alert on Home. Both PINs lock, to look alike.
          if (!isPractice) vault.lock();
          onAccepted({ isDuress: outcome === 'duress' });
        }}
      />
    </Screen>
  );
}
