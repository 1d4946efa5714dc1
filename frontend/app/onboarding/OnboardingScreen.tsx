import type { ReactElement } from 'react';

import { stepChanged, type OnboardingStep } from '../../src/onboarding/slice';
import { useRuntime } from '../../src/runtime/hooks';
import { finishVaultStep } from '../../src/settings/onboarding-preferences';
import { useAppDispatch, useAppSelector } from '../../src/store/hooks';
import { VaultSetupFlow } from '../lock/VaultSetupFlow';
import { ContactsStep } from './ContactsStep';
import { DisguiseStep } from './DisguiseStep';
import { LanguageStep } from './LanguageStep';
import { NameStep } from './NameStep';
import { NoticeStep } from './NoticeStep';
import { PermissionStep } from './PermissionStep';
import { QuickExitStep } from './QuickExitStep';
import { SignInStep } from './SignInStep';

/** The current step is persisted, so onboarding resumes after a restart or a quick exit. */
export function OnboardingScreen(): ReactElement | null {
  const runtime = useRuntime();
  const dispatch = useAppDispatch();
  const step = useAppSelector((state) => state.onboarding.step);
  const linkTo = (nextStep: OnboardingStep) => (): void => {
    dispatch(stepChanged(nextStep));
  };

  switch (step) {
    case 'language':
      return <LanguageStep onContinue={linkTo('notice')} />;
    case 'notice':
      return <NoticeStep onBack={linkTo('language')} onContinue={linkTo('phone')} />;
    case 'phone':
      return <SignInStep onBack={linkTo('notice')} onContinue={linkTo('vault')} />;
    case 'vault':
      return <VaultSetupFlow onComplete={(result) => finishVaultStep(runtime, result)} />;
    case 'name':
      return <NameStep onContinue={linkTo('contacts')} />;
    case 'contacts':
      return <ContactsStep onBack={linkTo('name')} onContinue={linkTo('location')} />;
    case 'location':
      return <PermissionStep key={step} name={step} onContinue={linkTo('microphone')} />;
    case 'microphone':
      return (
        <PermissionStep
          key={step}
          name={step}
          onBack={linkTo('location')}
          onContinue={linkTo('quick-exit')}
        />
      );
    case 'quick-exit':
      return <QuickExitStep onBack={linkTo('microphone')} onContinue={linkTo('disguise')} />;
    case 'disguise':
      return <DisguiseStep onBack={linkTo('quick-exit')} onContinue={linkTo('complete')} />;
    case 'complete':
      return null;
  }
}
