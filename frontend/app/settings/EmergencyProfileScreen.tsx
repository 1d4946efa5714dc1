import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../src/components/Button';
import { Chip } from '../../src/components/Chip';
import { ChipRow } from '../../src/components/ChipRow';
import { DiscardGuard } from '../../src/components/DiscardGuard';
import { FormField } from '../../src/components/FormField';
import { ListCard } from '../../src/components/ListCard';
import { Screen } from '../../src/components/Screen';
import { Text } from '../../src/components/Text';
import { useRuntime } from '../../src/runtime/hooks';
import {
  convertToForm,
  convertToProfile,
  createEmergencyProfileSchema,
  type EmergencyProfileForm,
} from '../../src/settings/emergency-profile-form';
import {
  EMERGENCY_PROFILE_RECORD,
  EMPTY_EMERGENCY_PROFILE,
  saveEmergencyProfile,
} from '../../src/settings/records';
import { spacing } from '../../src/theme';
import { useVaultRecords } from '../../src/vault/hooks';
import { RecordsPendingScreen } from '../lock/RecordsPendingScreen';
import { useAppNavigation } from '../navigation/hooks';
import { MutationError } from './MutationError';

const QUESTIONS = ['isSafeToCall', 'hasFirearm', 'isAbuserPoliceOfficer'] as const;
const ANSWERS = [
  { key: 'yes', value: true },
  { key: 'no', value: false },
  { key: 'unanswered', value: null },
] as const;

interface QuestionProps {
  name: (typeof QUESTIONS)[number];
  value: boolean | null;
  onChange: (value: boolean | null) => void;
}

function Question({ name, value, onChange }: QuestionProps): ReactElement {
  const { t } = useTranslation('settings');
  const testID = `profile-${name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`;
  return (
    <View role="radiogroup" aria-label={t(`profile.${name}`)} style={styles.question}>
      <Text variant="bodyStrong">{t(`profile.${name}`)}</Text>
      <ChipRow isWrapping>
        {ANSWERS.map((answer) => (
          <Chip
            key={answer.key}
            testID={`${testID}-${answer.key}`}
            label={t(`profile.${answer.key}`)}
            isSelected={value === answer.value}
            onPress={() => onChange(answer.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

function ProfileForm({ defaultValues }: { defaultValues: EmergencyProfileForm }): ReactElement {
  const { t } = useTranslation('settings');
  const { t: tCommon } = useTranslation();
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ resolver: yupResolver(createEmergencyProfileSchema(t)), defaultValues });
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (form: EmergencyProfileForm) => saveEmergencyProfile(runtime, convertToProfile(form)),
  });
  const saveProfile = handleSubmit((form) => mutate(form));

  // Leaves after the render that disables DiscardGuard.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  return (
    <Screen
      testID="emergency-profile-screen"
      title={t('profile.title')}
      footer={
        <>
          <MutationError error={error} />
          <Button
            testID="profile-save"
            label={tCommon('actions.save')}
            isLoading={isPending}
            onPress={() => void saveProfile()}
          />
        </>
      }
    >
      <Text color="textMuted">{t('profile.message')}</Text>
      <ListCard>
        {QUESTIONS.map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => <Question name={name} value={field.value} onChange={field.onChange} />}
          />
        ))}
      </ListCard>
      <FormField
        control={control}
        name="childCount"
        testID="profile-child-count"
        label={t('profile.childCount')}
        inputMode="numeric"
      />
      <FormField
        control={control}
        name="landmarks"
        testID="profile-landmarks"
        label={t('profile.landmarks')}
        hint={t('profile.landmarksHint')}
        multiline
      />
      <DiscardGuard hasChanges={isDirty && !isSuccess} />
    </Screen>
  );
}

export function EmergencyProfileScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { status, records } = useVaultRecords(EMERGENCY_PROFILE_RECORD);
  if (status !== 'ready') return <RecordsPendingScreen title={t('profile.title')} status={status} />;
  return <ProfileForm defaultValues={convertToForm(records[0]?.profile ?? EMPTY_EMERGENCY_PROFILE)} />;
}

const styles = StyleSheet.create({ question: { gap: spacing.sm, paddingVertical: spacing.md } });
