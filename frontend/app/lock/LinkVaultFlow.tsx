import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { EmergencyCall } from '../../src/components/EmergencyCall';
import { useRuntime } from '../../src/runtime/hooks';
import { switchAccount } from '../../src/vault/account/account-actions';
import type { AccountLink } from '../../src/vault/account/vault-account';
import { useVault, useVaultState } from '../../src/vault/hooks';
import { StepScreen } from '../onboarding/StepScreen';
import { LockScreen } from './LockScreen';
import { NewPinForm } from './NewPinForm';
import { PinPrompt } from './PinPrompt';
import { RecoveryCodeFlow } from './RecoveryCodeFlow';
import { RestoreCredentialsFlow } from './RestoreCredentialsFlow';
import { RestoreRecordsFlow } from './RestoreRecordsFlow';

/** `reopen` uses the recovery code that this phone holds, so it needs only the PIN. */
export type LinkMethod = 'create' | 'restore' | 'reopen';

interface LinkVaultFlowProps {
  initialMethod: LinkMethod;
  /** The session of a newly verified number. */
  sessionToken: string;
  phone?: string;
  /** Called instead of showing `create` when `sessionToken` already has a vault. */
  onNewSessionNeeded: () => void;
  onComplete: (result: AccountLink['result']) => void;
}

/** Gives a newly verified number a vault: a new one, a restored one, or one on this phone. */
export function LinkVaultFlow({
  initialMethod,
  sessionToken,
  phone,
  onNewSessionNeeded,
  onComplete,
}: LinkVaultFlowProps): ReactElement {
  const { t } = useTranslation('vault');
  const runtime = useRuntime();
  const vault = useVault();
  const { status, openVaultId } = useVaultState();
  const [method, setMethod] = useState(initialMethod);
  const [step, setStep] = useState<{ name: 'records' | 'code'; result: AccountLink['result'] } | null>(null);

  const runLinkStep = async (linkVault: () => Promise<AccountLink>): Promise<void> => {
    const { result } = await switchAccount(runtime, linkVault, phone);
    const { isRestorePending, isRecoveryCodeConfirmed } = vault.state.get();
    if (isRestorePending) setStep({ name: 'records', result });
    else if (isRecoveryCodeConfirmed) onComplete(result);
    else setStep({ name: 'code', result });
  };
  const chooseCreate = (): void =>
    vault.account.isSessionLinked(sessionToken) ? onNewSessionNeeded() : setMethod('create');

  if (step) {
    if (status !== 'unlocked') return <LockScreen onForgotPin={onNewSessionNeeded} />;
    const Flow = step.name === 'records' ? RestoreRecordsFlow : RecoveryCodeFlow;
    return <Flow key={openVaultId} onDone={() => onComplete(step.result)} />;
  }

  const onBack = method === initialMethod ? undefined : () => setMethod(initialMethod);
  const createButton = (
    <Button
      testID="choose-create"
      variant="text"
      label={t('forgotPin.startNewVault')}
      onPress={chooseCreate}
    />
  );
  if (method === 'restore') {
    return (
      <RestoreCredentialsFlow
        onBack={onBack}
        secondaryAction={createButton}
        onSubmit={(credentials) =>
          runLinkStep(() => vault.account.restoreVault({ ...credentials, sessionToken }))
        }
      />
    );
  }
  if (method === 'reopen') {
    return (
      <StepScreen testID="reopen-vault-screen">
        <PinPrompt
          mode="unlock"
          title={t('reopen.title')}
          subtitle={t('reopen.message')}
          onAccepted={() => runLinkStep(() => vault.account.linkOpenVault(sessionToken))}
        />
        <Button
          testID="choose-restore"
          variant="text"
          label={t('reopen.useCode')}
          onPress={() => setMethod('restore')}
        />
        {createButton}
        <EmergencyCall variant="link" />
      </StepScreen>
    );
  }
  return (
    <StepScreen testID="create-pin-screen" onBack={onBack}>
      <NewPinForm onSubmit={(pin) => runLinkStep(() => vault.account.createVault({ pin, sessionToken }))} />
      <Button
        testID="choose-restore"
        variant="text"
        label={t('newPin.hasVault')}
        onPress={() => setMethod('restore')}
      />
      <EmergencyCall variant="link" />
    </StepScreen>
  );
}
