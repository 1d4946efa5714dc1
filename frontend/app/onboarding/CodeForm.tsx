import { useMutation } from '@tanstack/react-query';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCodeRequest } from '../../src/account/use-code-request';
import { useClockReading } from '../../src/alerts/use-clock-reading';
import { useErrorMessage } from '../../src/api/errors';
import { createSession } from '../../src/api/generated';
import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { EmergencyCall } from '../../src/components/EmergencyCall';
import { Field } from '../../src/components/Field';
import { Hero } from '../../src/components/Hero';
import { formatPhoneNumber } from '../../src/contacts/phone-number';
import type { CodeRequest } from '../../src/onboarding/slice';
import { fonts } from '../../src/theme';
import { StepScreen } from './StepScreen';

const CODE_LENGTH = 6;
const RESEND_DELAY_MS = 30_000;

interface CodeFormProps {
  codeRequest: CodeRequest;
  onCodeRequested: (request: CodeRequest) => void;
  onVerified: (token: string) => Promise<void> | void;
  onBack: () => void;
}

function useResendDelaySeconds(requestedAtMs: number): number {
  const nowMs = useClockReading().wallTimeMs;
  // The absolute value keeps a clock that was set back from prolonging the delay.
  return Math.max(0, Math.ceil((RESEND_DELAY_MS - Math.abs(nowMs - requestedAtMs)) / 1000));
}

export function CodeForm({
  codeRequest: { phone, requestedAtMs },
  onCodeRequested,
  onVerified,
  onBack,
}: CodeFormProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const { t: tCommon } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [code, setCode] = useState('');
  const resendDelaySeconds = useResendDelaySeconds(requestedAtMs);
  const verifyCode = useMutation({
    async mutationFn(enteredCode: string) {
      const { data } = await createSession({ body: { phone, code: enteredCode } });
      await onVerified(data.token);
    },
  });
  const resendCode = useCodeRequest((request) => {
    setCode('');
    verifyCode.reset();
    onCodeRequested(request);
  });

  const changeCode = (text: string): void => {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (verifyCode.isPending || digits === code) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) verifyCode.mutate(digits);
    else verifyCode.reset();
  };

  return (
    <StepScreen
      testID="onboarding-code"
      onBack={onBack}
      footer={
        <Button
          testID="code-submit"
          label={tCommon('actions.continue')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verifyCode.isPending}
          onPress={() => verifyCode.mutate(code)}
        />
      }
    >
      <Hero
        icon={MessageSquareText}
        title={t('code.title')}
        message={t('code.message', { phone: formatPhoneNumber(phone) })}
      />
      <Field
        testID="code-input"
        label={t('code.label')}
        hint={t('code.hint')}
        error={verifyCode.isError ? getErrorMessage(verifyCode.error) : undefined}
        value={code}
        onChangeText={changeCode}
        autoFocus
        keyboardType="number-pad"
        autoComplete="one-time-code"
        maxFontSizeMultiplier={1.25}
        style={styles.input}
      />
      {resendCode.isSuccess && <Banner testID="code-resent" tone="success" message={t('code.resent')} />}
      {resendCode.isError && (
        <Banner testID="code-resend-error" tone="danger" message={getErrorMessage(resendCode.error)} />
      )}
      <Button
        testID="code-resend"
        variant="text"
        label={
          resendDelaySeconds > 0 ? t('code.resendIn', { seconds: resendDelaySeconds }) : t('code.resend')
        }
        isDisabled={resendDelaySeconds > 0}
        isLoading={resendCode.isPending}
        onPress={() => resendCode.mutate(phone)}
      />
      <EmergencyCall variant="link" />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.heading, fontSize: 28, letterSpacing: 10, textAlign: 'center' },
});
