import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { EmergencyCall } from '../../src/components/EmergencyCall';
import { usePreferences, usePreferencesUpdate } from '../../src/settings/hooks';
import { DisguiseDetails } from '../settings/DisguiseDetails';
import { StepScreen, type StepProps } from './StepScreen';

/** It can only enable the disguise, because onboarding does not always follow a PIN entry. */
export function DisguiseStep({ onBack, onContinue }: StepProps): ReactElement {
  const { t } = useTranslation('settings');
  const { t: tCommon } = useTranslation();
  const { isDisguised } = usePreferences();
  const update = usePreferencesUpdate();
  const isEnabled = isDisguised && !update.isPending;
  return (
    <StepScreen
      testID="onboarding-disguise"
      onBack={onBack}
      footer={
        <>
          {update.isError && <Banner tone="danger" message={t('disguise.failed')} />}
          {!isEnabled && (
            <Button
              testID="disguise-enable"
              label={t('disguise.use')}
              isLoading={update.isPending}
              onPress={() => update.mutate({ isDisguised: true }, { onSuccess: onContinue })}
            />
          )}
          <Button
            testID="onboarding-continue"
            label={tCommon(isEnabled ? 'actions.done' : 'actions.skip')}
            variant={isEnabled ? 'primary' : 'text'}
            onPress={onContinue}
          />
        </>
      }
    >
      <DisguiseDetails />
      <EmergencyCall variant="link" />
    </StepScreen>
  );
}
