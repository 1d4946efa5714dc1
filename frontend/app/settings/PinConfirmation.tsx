import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../src/components/Screen';
import { useVault, useVaultState } from '../../src/vault/hooks';
import { PinPrompt } from '../lock/PinPrompt';

interface PinConfirmationProps {
  title: string;
  children: (pin: string) => ReactElement;
}

/**
 * Asks for the PIN although a vault is open, and renders `children` until that vault locks.
 * It replaces `PinGate`, which would remount it and ask twice when the duress PIN opens the decoy.
 */
export function PinConfirmation({ title, children }: PinConfirmationProps): ReactElement {
  const { t } = useTranslation('settings');
  const vault = useVault();
  const { openVaultId } = useVaultState();
  const [confirmation, setConfirmation] = useState<{ pin: string; vaultId: string | null } | null>(null);

  if (confirmation && openVaultId !== null && confirmation.vaultId === openVaultId)
    return children(confirmation.pin);
  // Drops the PIN from memory when its vault locks.
  if (confirmation) setConfirmation(null);
  return (
    <Screen testID="pin-confirmation-screen" title={openVaultId === null ? undefined : title}>
      <PinPrompt
        mode="unlock"
        title={t('confirmPin')}
        onAccepted={({ pin }) => setConfirmation({ pin, vaultId: vault.state.get().openVaultId })}
      />
    </Screen>
  );
}
