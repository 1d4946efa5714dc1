import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Hero } from '../../src/components/Hero';
import { Text } from '../../src/components/Text';
import { useVault } from '../../src/vault/hooks';
import { StepScreen } from '../onboarding/StepScreen';
import { ConfirmRecoveryCodeScreen } from './ConfirmRecoveryCodeScreen';
import { RecoveryCodeCard } from './RecoveryCodeCard';

/** Shows the open vault's code and asks for part of it back. `onDone` also follows a postponement. */
export function RecoveryCodeFlow({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation('vault');
  const vault = useVault();
  const [code] = useState(() => vault.credentials.getRecoveryCode());
  const [isConfirming, setIsConfirming] = useState(false);

  if (isConfirming)
    return (
      <ConfirmRecoveryCodeScreen code={code} onBack={() => setIsConfirming(false)} onConfirmed={onDone} />
    );
  return (
    <StepScreen
      testID="recovery-code-screen"
      footer={
        <>
          <Button
            testID="recovery-code-saved"
            label={t('recoveryCode.saved')}
            onPress={() => setIsConfirming(true)}
          />
          <Button
            testID="recovery-code-postpone"
            variant="text"
            label={t('recoveryCode.postpone')}
            onPress={onDone}
          />
        </>
      }
    >
      <Hero icon={KeyRound} title={t('recoveryCode.title')} message={t('recoveryCode.message')} />
      <RecoveryCodeCard code={code} />
      <Text variant="caption" color="textMuted" align="center">
        {t('recoveryCode.advice')}
      </Text>
      <Banner tone="warning" message={t('recoveryCode.warning')} />
    </StepScreen>
  );
}
