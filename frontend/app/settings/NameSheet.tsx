import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createDisplayNameSchema } from '../../src/account/display-name-schema';
import { Button } from '../../src/components/Button';
import { DiscardDialog } from '../../src/components/DiscardDialog';
import { FormField } from '../../src/components/FormField';
import { Sheet } from '../../src/components/Sheet';
import { Text } from '../../src/components/Text';
import { usePreferences, usePreferencesUpdate } from '../../src/settings/hooks';
import { MutationError } from './MutationError';

export function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const { t: tOnboarding } = useTranslation('onboarding');
  const { t: tCommon } = useTranslation();
  const { displayName } = usePreferences();
  const update = usePreferencesUpdate();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: yupResolver(createDisplayNameSchema(tOnboarding)),
    defaultValues: { displayName },
  });
  const saveName = handleSubmit((changes) => update.mutate(changes, { onSuccess: onClose }));

  return (
    <Sheet
      isVisible
      testID="name-sheet"
      title={t('name.title')}
      onClose={isDirty ? () => setIsDiscarding(true) : onClose}
      footer={
        <Button
          testID="name-save"
          label={tCommon('actions.save')}
          isLoading={update.isPending}
          onPress={() => void saveName()}
        />
      }
    >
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
      <MutationError error={update.error} />
      <DiscardDialog isVisible={isDiscarding} onConfirm={onClose} onCancel={() => setIsDiscarding(false)} />
    </Sheet>
  );
}
