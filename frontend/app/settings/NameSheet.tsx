import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createDisplayNameSchema } from '../../src/account/display-name-schema';
import { Button } from '../../src/components/Button';
import { DiscardDialog } from '../../src/components/DiscardDialog';
import { FormField } from '../../src/components/FormField';
import { Sheet } from '../../src/components/Sheet';
import { Text } from '../../src/components/Text';
import { useDiscardConfirmation } from '../../src/components/use-discard-confirmation';
import { usePreferences, usePreferencesUpdate } from '../../src/settings/hooks';
import { MutationError } from './MutationError';

export function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const { t: tOnboarding } = useTranslation('onboarding');
  const { t: tCommon } = useTranslation();
  const { displayName } = usePreferences();
  const update = usePreferencesUpdate();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: yupResolver(createDisplayNameSchema(tOnboarding)),
    defaultValues: { displayName },
  });
  const { requestClose, dialogProps } = useDiscardConfirmation(isDirty, onClose);
  const saveName = handleSubmit((changes) => update.mutate(changes, { onSuccess: onClose }));

  return (
    <Sheet
      isVisible
      testID="name-sheet"
      title={t('name.title')}
      onClose={requestClose}
      footer={
        <Button
          testID="name-save"
          label={tCommon('actions.save')}
          isLoading={update.isPending}
          onPress={() => void saveName()}
        />
      }
    >
      <MutationError error={update.error} />
      <FormField
        control={control}
        name="displayName"
        testID="name-input"
        label={tOnboarding('name.label')}
        hint={tOnboarding('name.hint')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => void saveName()}
      />
      <Text variant="caption" color="textMuted">
        {tOnboarding('name.message')}
      </Text>
      <DiscardDialog {...dialogProps} />
    </Sheet>
  );
}
