import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Hero } from '../../src/components/Hero';
import { Screen } from '../../src/components/Screen';
import { useIsOnline } from '../../src/runtime/hooks';
import { useVault, useVaultState } from '../../src/vault/hooks';
import { NewPinForm } from '../lock/NewPinForm';
import { useAppNavigation } from '../navigation/hooks';
import { PinConfirmation } from './PinConfirmation';

function ChangePinFlow(): ReactElement {
  const { t } = useTranslation('settings');
  const { t: tCommon } = useTranslation();
  const navigation = useAppNavigation();
  const vault = useVault();
  const isOnline = useIsOnline();
  const { hasPendingKeyChange } = useVaultState();
  const [isChanged, setIsChanged] = useState(false);

  const changePin = async (pin: string): Promise<void> => {
    await vault.credentials.changePin(pin);
    setIsChanged(true);
  };

  if (!isChanged) {
    return (
      <Screen testID="change-pin-screen" title={t('pin.title')}>
        <NewPinForm title={t('pin.newTitle')} onSubmit={changePin} />
      </Screen>
    );
  }
  // A decoy has no backup, and must not claim to have updated one while the phone is offline.
  const isBackupPending = hasPendingKeyChange || (vault.isDecoyOpen() && !isOnline);
  return (
    <Screen
      key="changed"
      testID="pin-changed-screen"
      footer={
        <Button
          testID="pin-changed-done"
          label={tCommon('actions.done')}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <Hero icon={CircleCheck} tone="success" title={t('pin.doneTitle')} message={t('pin.doneMessage')} />
      {isBackupPending ? (
        <Banner testID="pin-backup-pending" tone="warning" message={t('pin.backupPending')} />
      ) : (
        <Banner testID="pin-backup-current" tone="success" message={t('pin.backupCurrent')} />
      )}
    </Screen>
  );
}

export function ChangePinScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return <PinConfirmation title={t('pin.title')}>{() => <ChangePinFlow />}</PinConfirmation>;
}
