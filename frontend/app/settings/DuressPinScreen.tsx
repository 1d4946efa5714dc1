import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { ChoiceRow } from '../../src/components/ChoiceRow';
import { Hero } from '../../src/components/Hero';
import { ListCard } from '../../src/components/ListCard';
import { Screen } from '../../src/components/Screen';
import { useVault, useVaultState } from '../../src/vault/hooks';
import { NewPinForm } from '../lock/NewPinForm';
import { DuressOverview } from './DuressOverview';
import { PinConfirmation } from './PinConfirmation';

function DuressPinFlow(): ReactElement {
  const { t } = useTranslation('settings');
  const { t: tCommon } = useTranslation();
  const vault = useVault();
  const { duressSettings } = useVaultState();
  const [step, setStep] = useState<'overview' | 'choice' | 'pin'>('overview');
  // Neither answer is safe for everybody, so none is preselected.
  const [raisesSilentAlert, setRaisesSilentAlert] = useState<boolean | null>(null);

  if (step === 'overview') return <DuressOverview onSetUp={() => setStep('choice')} />;
  if (step === 'pin' && raisesSilentAlert !== null) {
    const setDuressPin = async (pin: string): Promise<void> => {
      await vault.credentials.setDuressPin(pin, { raisesSilentAlert });
      setStep('overview');
    };
    return (
      <Screen key="pin" testID="duress-pin-screen" onBack={() => setStep('choice')}>
        <NewPinForm title={t('duress.pinTitle')} message={t('duress.pinMessage')} onSubmit={setDuressPin} />
      </Screen>
    );
  }
  return (
    <Screen
      testID="duress-choice-screen"
      onBack={() => setStep('overview')}
      footer={
        <Button
          testID="duress-continue"
          label={tCommon('actions.continue')}
          isDisabled={raisesSilentAlert === null}
          onPress={() => setStep('pin')}
        />
      }
    >
      <Hero title={t('duress.choiceTitle')} message={t('duress.choiceMessage')} />
      <ListCard>
        <ChoiceRow
          testID="duress-silent-alert"
          icon={BellRing}
          title={t('duress.silent.title')}
          subtitle={t('duress.silent.text')}
          isSelected={raisesSilentAlert === true}
          onPress={() => setRaisesSilentAlert(true)}
        />
        <ChoiceRow
          testID="duress-no-alert"
          icon={BellOff}
          title={t('duress.quiet.title')}
          subtitle={t('duress.quiet.text')}
          isSelected={raisesSilentAlert === false}
          onPress={() => setRaisesSilentAlert(false)}
        />
      </ListCard>
      <Banner testID="duress-indicator-note" tone="warning" message={t('duress.indicator')} />
      {duressSettings && <Banner tone="neutral" message={t('duress.eraseWarning')} />}
    </Screen>
  );
}

export function DuressPinScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return <PinConfirmation title={t('duress.title')}>{() => <DuressPinFlow />}</PinConfirmation>;
}
