import { useMutation } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { EmergencyCall } from '../../src/components/EmergencyCall';
import { Hero } from '../../src/components/Hero';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { usePermission } from '../../src/permissions/use-permission';
import { StepScreen, type StepProps } from './StepScreen';

const ICONS = { location: MapPin, microphone: Mic };

interface PermissionStepProps extends StepProps {
  name: keyof typeof ICONS;
}

export function PermissionStep({ name, onBack, onContinue }: PermissionStepProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const { t: tCommon } = useTranslation();
  const { status, request } = usePermission(name);
  const requestPermission = useMutation({
    mutationFn: request,
    onSuccess(nextStatus) {
      if (nextStatus === 'granted') onContinue();
    },
  });
  const isRefused = status === 'denied' || status === 'blocked' || requestPermission.isError;
  const canPrompt = status !== 'granted' && status !== 'blocked';
  const requestLabel = status === 'blocked' ? tCommon('actions.openSettings') : t(`${name}.allow`);

  return (
    <StepScreen
      testID={`onboarding-${name}`}
      onBack={onBack}
      footer={
        <>
          <Button
            testID="permission-allow"
            label={status === 'granted' ? tCommon('actions.continue') : requestLabel}
            onPress={requestPermission.mutate}
          />
          {status !== 'granted' && (
            <Button
              testID="permission-skip"
              variant="text"
              label={tCommon('actions.skip')}
              onPress={onContinue}
            />
          )}
        </>
      }
    >
      <Hero
        icon={ICONS[name]}
        title={t(`${name}.title`)}
        message={canPrompt ? t(`${name}.message`) : undefined}
      />
      {isRefused && <Banner testID="permission-refused" tone="warning" message={t(`${name}.refused`)} />}
      <ListCard>
        <ListRow icon={Siren} title={t('permission.duringAlert')} subtitle={t(`${name}.duringAlert`)} />
        <ListRow icon={EyeOff} title={t('permission.otherTimes')} subtitle={t(`${name}.otherTimes`)} />
      </ListCard>
      <EmergencyCall variant="link" />
    </StepScreen>
  );
}
