import Eye from 'lucide-react-native/icons/eye';
import History from 'lucide-react-native/icons/history';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { EmergencyCall } from '../../src/components/EmergencyCall';
import { Hero } from '../../src/components/Hero';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { useAppNavigation } from '../navigation/hooks';
import { StepScreen, type StepProps } from './StepScreen';

const NOTICE_POINTS = [
  { name: 'phone', icon: Smartphone },
  { name: 'history', icon: History },
  { name: 'spyware', icon: Eye },
  { name: 'response', icon: Siren },
] as const;

export function NoticeStep({ onBack, onContinue }: StepProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const { t: tSettings } = useTranslation('settings');
  const navigation = useAppNavigation();
  return (
    <StepScreen
      testID="onboarding-notice"
      onBack={onBack}
      footer={
        <>
          <Button testID="onboarding-continue" label={t('notice.accept')} onPress={onContinue} />
          <EmergencyCall variant="link" />
        </>
      }
    >
      <Hero icon={ShieldCheck} title={t('notice.title')} />
      <ListCard>
        {NOTICE_POINTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`notice.${name}.title`)}
            subtitle={t(`notice.${name}.text`)}
          />
        ))}
      </ListCard>
      <Button
        testID="onboarding-privacy"
        variant="text"
        label={tSettings('privacy.title')}
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
    </StepScreen>
  );
}
