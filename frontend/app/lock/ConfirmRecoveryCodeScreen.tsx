import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { FormField } from '../../src/components/FormField';
import { Hero } from '../../src/components/Hero';
import { useVault, useVaultErrorMessage } from '../../src/vault/hooks';
import { isConfirmationCorrect } from '../../src/vault/keys/recovery-code';
import { StepScreen } from '../onboarding/StepScreen';

interface ConfirmRecoveryCodeScreenProps {
  code: string;
  onBack: () => void;
  onConfirmed: () => void;
}

export function ConfirmRecoveryCodeScreen({
  code,
  onBack,
  onConfirmed,
}: ConfirmRecoveryCodeScreenProps): ReactElement {
  const { t } = useTranslation('vault');
  const vault = useVault();
  const getErrorMessage = useVaultErrorMessage();
  const schema = object({
    ending: string()
      .defined()
      .test('matches-code', t('recoveryCode.mismatch'), (input) => isConfirmationCorrect(code, input)),
  });
  const { control, handleSubmit } = useForm({ resolver: yupResolver(schema), defaultValues: { ending: '' } });
  const confirmation = useMutation({
    mutationFn: () => vault.credentials.confirmRecoveryCode(),
    onSuccess: () => onConfirmed(),
  });
  const submitEnding = (): void => void handleSubmit(() => confirmation.mutate())();

  return (
    <StepScreen
      testID="confirm-recovery-code-screen"
      onBack={onBack}
      footer={
        <>
          <Button
            testID="recovery-code-confirm"
            label={t('recoveryCode.confirm')}
            isLoading={confirmation.isPending}
            onPress={submitEnding}
          />
          <Button
            testID="recovery-code-show"
            variant="text"
            label={t('recoveryCode.showAgain')}
            onPress={onBack}
          />
        </>
      }
    >
      <Hero
        icon={PencilLine}
        title={t('recoveryCode.confirmTitle')}
        message={t('recoveryCode.confirmMessage')}
      />
      <FormField
        testID="recovery-code-ending"
        control={control}
        name="ending"
        label={t('recoveryCode.endingLabel')}
        placeholder="XXXX XXXX"
        autoCapitalize="characters"
        onSubmitEditing={submitEnding}
      />
      {confirmation.isError && <Banner tone="danger" message={getErrorMessage(confirmation.error)} />}
    </StepScreen>
  );
}
