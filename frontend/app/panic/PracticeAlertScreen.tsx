import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Siren from 'lucide-react-native/icons/siren';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { simulatePracticeAlert } from '../../src/alerts/practice-alert';
import { useAlertContacts } from '../../src/alerts/use-alert-contacts';
import { useClockReading } from '../../src/alerts/use-clock-reading';
import { Button } from '../../src/components/Button';
import { Hero } from '../../src/components/Hero';
import { Screen } from '../../src/components/Screen';
import { useAppNavigation } from '../navigation/hooks';
import { OpenAlertView } from './OpenAlertView';
import { PinStep } from './PinStep';
import { PracticeMessagesLink } from './PracticeMessagesLink';

export function PracticeAlertScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useAppNavigation();
  const contactCount = useAlertContacts().length;
  // Practice needs no PIN, so it does not show the real names.
  const contactNames = Array.from({ length: contactCount }, (_, index) =>
    t('practice.contactName', { number: index + 1 }),
  );
  const now = useClockReading();
  const [start] = useState(now);
  const [step, setStep] = useState<'alert' | 'pin' | 'done'>('alert');
  const returnHome = (): void => navigation.popTo('Tabs');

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
        footer={<Button testID="practice-done" label={t('actions.home')} onPress={returnHome} />}
      >
        <Hero icon={GraduationCap} title={t('practice.done.title')} message={t('practice.done.message')} />
        <PracticeMessagesLink />
      </Screen>
    );
  }
  return (
    <OpenAlertView
      alert={simulatePracticeAlert(start, now, contactNames)}
      now={now}
      isLinkDown={false}
      practiceAction={
        <Button
          testID="practice-real-help"
          variant="dangerOutline"
          icon={Siren}
          label={t('practice.realAlert')}
          onPress={returnHome}
        />
      }
      onCancel={() => setStep('done')}
      onSafe={() => setStep('pin')}
    />
  );
}
