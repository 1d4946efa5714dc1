import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Hero } from '../../src/components/Hero';
import { PinKeypad } from '../../src/components/PinKeypad';
import { useVault, useVaultErrorMessage } from '../../src/vault/hooks';
import { LockoutCountdown } from './LockoutCountdown';

export interface AcceptedPin {
  outcome: 'correct' | 'duress';
  pin: string;
}

interface PinPromptProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** `verify` checks the PIN without opening the vault. */
  mode: 'unlock' | 'verify';
  /** The pad stays disabled until a returned promise settles, and shows its error. */
  onAccepted?: (accepted: AcceptedPin) => void | Promise<void>;
}

/** Every prompt shares one attempt count, and shows the countdown instead of the pad after 5 errors. */
export function PinPrompt({ title, subtitle, icon = Lock, mode, onAccepted }: PinPromptProps): ReactElement {
  const { t } = useTranslation('vault');
  const vault = useVault();
  const getErrorMessage = useVaultErrorMessage();
  const remainingMs = useSyncExternalStore(
    vault.lockout.remainingMs.subscribe,
    vault.lockout.remainingMs.get,
  );
  const [value, setValue] = useState('');
  const check = useMutation({
    async mutationFn(pin: string) {
      const result = await (mode === 'unlock' ? vault.unlock(pin) : vault.verifyPin(pin));
      if (result.outcome === 'correct' || result.outcome === 'duress')
        await onAccepted?.({ outcome: result.outcome, pin });
      return result;
    },
    onSettled: () => setValue(''),
  });

  if (remainingMs > 0) return <LockoutCountdown remainingMs={remainingMs} />;

  const wrongPinMessage =
    check.data?.outcome === 'wrong'
      ? t('lock.wrongPin', { count: check.data.remainingAttemptCount })
      : undefined;
  return (
    <>
      <Hero icon={icon} title={title} message={subtitle} />
      <PinKeypad
        value={value}
        onChange={setValue}
        onComplete={check.mutate}
        error={check.isError ? getErrorMessage(check.error) : wrongPinMessage}
        isDisabled={check.isPending}
      />
    </>
  );
}
