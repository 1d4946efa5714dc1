import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Button } from '../../src/components/Button';
import { FormField } from '../../src/components/FormField';
import { Hero } from '../../src/components/Hero';
import { OfflineBanner } from '../../src/components/OfflineBanner';
import { PinKeypad } from '../../src/components/PinKeypad';
import { useVaultErrorMessage, useVaultState } from '../../src/vault/hooks';
import { parseRecoveryCode } from '../../src/vault/keys/recovery-code';
import { StepScreen } from '../onboarding/StepScreen';

interface RestoreCredentialsFlowProps {
  onSubmit: (credentials: { recoveryCode: string; pin: string }) => Promise<void>;
  onBack?: () => void;
  secondaryAction: ReactNode;
}

/** Asks for the recovery code, then the PIN. */
export function RestoreCredentialsFlow({
  onSubmit,
  onBack,
  secondaryAction,
}: RestoreCredentialsFlowProps): ReactElement {
  const { t } = useTranslation('vault');
  const { t: tCommon } = useTranslation();
  const getErrorMessage = useVaultErrorMessage();
  const { status } = useVaultState();
  const schema = object({
    code: string()
      .defined()
      .test('is-code', t('restore.invalidCode'), (input) => parseRecoveryCode(input) !== null),
  });
  const { control, handleSubmit } = useForm({ resolver: yupResolver(schema), defaultValues: { code: '' } });
  const [recoveryCode, setRecoveryCode] = useState<string | null>(null);
  const [value, setValue] = useState('');
  const submission = useMutation({ mutationFn: onSubmit, onError: () => setValue('') });

  if (recoveryCode !== null) {
    const editCode = (): void => {
      submission.reset();
      setValue('');
      setRecoveryCode(null);
    };
    return (
      <StepScreen testID="restore-pin-screen" onBack={editCode}>
        <Hero
          icon={Lock}
          title={t('lock.title')}
          message={t(submission.isPending ? 'restore.checking' : 'restore.pinMessage')}
        />
        <PinKeypad
          value={value}
          onChange={setValue}
          onComplete={(pin) => submission.mutate({ recoveryCode, pin })}
          error={submission.isError ? getErrorMessage(submission.error) : undefined}
          isDisabled={submission.isPending}
        />
        <Button testID="restore-edit-code" variant="text" label={t('restore.editCode')} onPress={editCode} />
      </StepScreen>
    );
  }

  const submitCode = (): void => void handleSubmit(({ code }) => setRecoveryCode(parseRecoveryCode(code)))();
  return (
    <StepScreen
      testID="restore-code-screen"
      onBack={onBack}
      footer={
        <>
          <Button testID="restore-continue" label={tCommon('actions.continue')} onPress={submitCode} />
          {secondaryAction}
        </>
      }
    >
      <Hero
        icon={KeyRound}
        title={t('restore.title')}
        message={t(status === 'keys-missing' ? 'restore.keysMissing' : 'restore.message')}
      />
      <OfflineBanner />
      <FormField
        testID="restore-code"
        control={control}
        name="code"
        label={t('restore.codeLabel')}
        hint={t('restore.codeHint')}
        autoCapitalize="characters"
        onSubmitEditing={submitCode}
      />
    </StepScreen>
  );
}
