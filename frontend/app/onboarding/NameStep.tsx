import { yupResolver } from '@hookform/resolvers/yup';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createDisplayNameSchema } from '../../src/account/display-name-schema';
import { displayNameChanged } from '../../src/account/slice';
import { Button } from '../../src/components/Button';
import { EmergencyCall } from '../../src/components/EmergencyCall';
import { FormField } from '../../src/components/FormField';
import { Hero } from '../../src/components/Hero';
import { useAppDispatch, useAppSelector } from '../../src/store/hooks';
import { StepScreen, type StepProps } from './StepScreen';

export function NameStep({ onContinue }: StepProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const { t: tCommon } = useTranslation();
  const dispatch = useAppDispatch();
  const savedName = useAppSelector((state) => state.account.displayName);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(createDisplayNameSchema(t)),
    defaultValues: { displayName: savedName },
  });
  const saveName = handleSubmit(({ displayName }) => {
    dispatch(displayNameChanged(displayName));
    onContinue();
  });

  return (
    <StepScreen
      testID="onboarding-name"
      footer={
        <Button
          testID="onboarding-continue"
          label={tCommon('actions.continue')}
          onPress={() => void saveName()}
        />
      }
    >
      <Hero icon={UserRound} title={t('name.title')} message={t('name.message')} />
      <FormField
        control={control}
        name="displayName"
        testID="name-input"
        label={t('name.label')}
        hint={t('name.hint')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => void saveName()}
      />
      <EmergencyCall variant="link" />
    </StepScreen>
  );
}
