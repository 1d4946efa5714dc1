import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Siren from 'lucide-react-native/icons/siren';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { simulateContactStatus, simulatePracticeAlert } from '../../src/alerts/practice-alert';
import { useClockReading } from '../../src/alerts/use-clock-reading';
import { Button } from '../../src/components/Button';
import { Hero } from '../../src/components/Hero';
import { Screen } from '../../src/components/Screen';
import { useAppNavigation } from '../navigation/hooks';
import { OpenAlertView } from './OpenAlertView';
import { PinStep } from './PinStep';
import { PracticeMessagesLink } from './PracticeMessagesLink';

/** Practice needs no PIN, so it shows neither the names nor the number of her contacts. */
const PRACTICE_CONTACT_NUMBERS = [1, 2];

export function PracticeAlertScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useAppNavigation();
  const now = useClockReading();
  const [start] = useState(now);
  const [step, setStep] = useState<'alert' | 'pin' | 'done'>('alert');
  const navigateHome = (): void => navigation.popTo('Tabs');

  if (step === 'pin') {
    return (
      <PinStep
        isPractice
        subtitle={t('practice.banner')}
        onBack={() => setStep('alert')}
        onAccepted={() => setStep('done')}
      />
    );
  }
  if (step === 'done') {
    return (
      <Screen
        testID="practice-done-screen"
        hasBackButton={false}
        footer={<Button testID="practice-done" label={t('actions.home')} onPress={navigateHome} />}
      >
        <Hero icon={GraduationCap} title={t('practice.done.title')} message={t('practice.done.message')} />
        <PracticeMessagesLink />
      </Screen>
    );
  }
  const contacts = PRACTICE_CONTACT_NUMBERS.map((number) => ({
    label: t('practice.contactName', { number }),
    status: simulateContactStatus(start, now),
  }));
  return (
    <OpenAlertView
      alert={simulatePracticeAlert(start, now)}
      now={now}
      isLinkDown={false}
      practice={{
        contacts,
        action: (
          <Button
            testID="practice-real-help"
            variant="dangerOutline"
            icon={Siren}
            label={t('practice.realAlert')}
            onPress={navigateHome}
          />
        ),
      }}
      onCancel={() => setStep('done')}
      onSafe={() => setStep('pin')}
    />
  );
}
