import { useMutation } from '@tanstack/react-query';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Hero } from '../../src/components/Hero';
import { PinKeypad } from '../../src/components/PinKeypad';
import { useScrollToTop } from '../../src/components/scroll-to-top';
import { useVaultErrorMessage } from '../../src/vault/hooks';

interface NewPinFormProps {
  /** Replace the texts of the first entry, for example for a duress PIN. */
  title?: string;
  message?: string;
  /** A rejection is shown, and the form starts again. */
  onSubmit: (pin: string) => Promise<void>;
}

/** Asks for a PIN twice. */
export function NewPinForm({ title, message, onSubmit }: NewPinFormProps): ReactElement {
  const { t } = useTranslation('vault');
  const getErrorMessage = useVaultErrorMessage();
  const scrollToTop = useScrollToTop();
  const [value, setValue] = useState('');
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  const restartForm = (reason: string): void => {
    setValue('');
    setFirstPin(null);
    setError(reason);
  };
  const submission = useMutation({
    mutationFn: onSubmit,
    onError: (cause) => restartForm(getErrorMessage(cause)),
  });

  const handleComplete = (pin: string): void => {
    if (firstPin === null) {
      setFirstPin(pin);
      setValue('');
      setError(undefined);
      // Large text can push the heading out of view, and only the heading asks for the repeat.
      scrollToTop();
    } else if (pin === firstPin) {
      submission.mutate(pin);
    } else {
      restartForm(t('newPin.mismatch'));
    }
  };

  return (
    <>
      {firstPin === null ? (
        <Hero
          icon={LockKeyhole}
          title={title ?? t('newPin.title')}
          message={message ?? t('newPin.warning')}
        />
      ) : (
        <Hero icon={LockKeyhole} title={t('newPin.repeatTitle')} message={t('newPin.repeatMessage')} />
      )}
      <PinKeypad
        value={value}
        onChange={setValue}
        onComplete={handleComplete}
        error={error}
        isDisabled={submission.isPending}
      />
    </>
  );
}
