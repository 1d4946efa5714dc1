import { yupResolver } from '@hookform/resolvers/yup';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useCodeRequest } from '../../src/account/use-code-request';
import { useErrorMessage } from '../../src/api/errors';
import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { EmergencyCall } from '../../src/components/EmergencyCall';
import { FormField } from '../../src/components/FormField';
import { Hero } from '../../src/components/Hero';
import { formatPhoneNumber } from '../../src/contacts/phone-number';
import { createMobileNumberSchema } from '../../src/contacts/schemas';
import type { CodeRequest } from '../../src/onboarding/slice';
import { useAppSelector } from '../../src/store/hooks';
import { PublicLinks } from './PublicLinks';
import { StepScreen } from './StepScreen';

interface PhoneFormProps {
  initialPhone: string;
  onCodeRequested: (request: CodeRequest) => void;
  onBack?: () => void;
}

export function PhoneForm({ initialPhone, onCodeRequested, onBack }: PhoneFormProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const { t: tContacts } = useTranslation('contacts');
  const getErrorMessage = useErrorMessage();
  const isOnboarding = useAppSelector((state) => state.onboarding.step === 'phone');
  const requestCode = useCodeRequest(onCodeRequested);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(
      object({
        phone: createMobileNumberSchema(tContacts).matches(
          /^(\+27|[^+]|$)/,
          t('errors.phone_not_south_african'),
        ),
      }),
    ),
    defaultValues: { phone: formatPhoneNumber(initialPhone) },
  });
  const submitForm = (): void => {
    if (!requestCode.isPending) void handleSubmit(({ phone }) => requestCode.mutate(phone))();
  };

  return (
    <StepScreen
      testID="onboarding-phone"
      onBack={onBack}
      footer={
        <>
          {requestCode.isError && (
            <Banner testID="phone-request-error" tone="danger" message={getErrorMessage(requestCode.error)} />
          )}
          <Button
            testID="phone-submit"
            label={t('phone.submit')}
            isLoading={requestCode.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Hero icon={Smartphone} title={t('phone.title')} message={t('phone.message')} />
      <FormField
        control={control}
        name="phone"
        testID="phone-input"
        label={t('phone.label')}
        hint={t('phone.hint')}
        keyboardType="phone-pad"
        autoComplete="tel"
        onSubmitEditing={submitForm}
      />
      {isOnboarding && (
        <>
          <Banner tone="neutral" title={t('phone.returningTitle')} message={t('phone.returningMessage')} />
          <PublicLinks />
        </>
      )}
      <EmergencyCall variant="link" />
    </StepScreen>
  );
}
