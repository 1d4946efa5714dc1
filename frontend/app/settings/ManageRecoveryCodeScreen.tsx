import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Dialog } from '../../src/components/Dialog';
import { Hero } from '../../src/components/Hero';
import { Screen } from '../../src/components/Screen';
import { Text } from '../../src/components/Text';
import { useVault, useVaultState } from '../../src/vault/hooks';
import { ConfirmRecoveryCodeScreen } from '../lock/ConfirmRecoveryCodeScreen';
import { RecoveryCodeCard } from '../lock/RecoveryCodeCard';
import { useAppNavigation } from '../navigation/hooks';
import { MutationError } from './MutationError';
import { PinConfirmation } from './PinConfirmation';

function RecoveryCodeManager({ pin }: { pin: string }): ReactElement {
  const { t } = useTranslation('settings');
  const { t: tVault } = useTranslation('vault');
  const navigation = useAppNavigation();
  const vault = useVault();
  const { isRecoveryCodeConfirmed, hasPendingKeyChange } = useVaultState();
  const [isTypingBack, setIsTypingBack] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const replacement = useMutation({
    mutationFn: () => vault.credentials.replaceRecoveryCode(pin),
    onSuccess: () => setIsConfirming(false),
  });
  const code = vault.credentials.getRecoveryCode();

  if (isTypingBack)
    return (
      <ConfirmRecoveryCodeScreen
        code={code}
        onBack={() => setIsTypingBack(false)}
        onConfirmed={() => navigation.goBack()}
      />
    );
  return (
    <Screen
      testID="manage-recovery-code-screen"
      footer={
        <>
          {!isRecoveryCodeConfirmed && (
            <Button
              testID="recovery-code-saved"
              label={tVault('recoveryCode.saved')}
              onPress={() => setIsTypingBack(true)}
            />
          )}
          <Button
            testID="recovery-code-replace"
            variant="secondary"
            icon={RefreshCw}
            label={t('recovery.replace')}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <Hero icon={KeyRound} title={t('recovery.title')} message={tVault('recoveryCode.message')} />
      <RecoveryCodeCard code={code} />
      <Text variant="caption" color="textMuted" align="center">
        {tVault('recoveryCode.advice')}
      </Text>
      {hasPendingKeyChange && <Banner tone="warning" message={t('pin.backupPending')} />}
      <Dialog
        testID="replace-code-dialog"
        isVisible={isConfirming}
        title={t('recovery.replace')}
        message={t('recovery.replaceMessage')}
        confirmLabel={t('recovery.replace')}
        isLoading={replacement.isPending}
        onConfirm={() => replacement.mutate()}
        onCancel={() => setIsConfirming(false)}
      >
        <MutationError error={replacement.error} />
      </Dialog>
    </Screen>
  );
}

export function ManageRecoveryCodeScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <PinConfirmation title={t('recovery.title')}>
      {(pin) => <RecoveryCodeManager pin={pin} />}
    </PinConfirmation>
  );
}
