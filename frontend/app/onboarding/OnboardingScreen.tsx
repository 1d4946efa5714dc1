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
  const createStepLink = (nextStep: OnboardingStep) => (): void => {
    dispatch(stepChanged(nextStep));
  };

  switch (step) {
    case 'language':
      return <LanguageStep onContinue={createStepLink('notice')} />;
    case 'notice':
      return <NoticeStep onBack={createStepLink('language')} onContinue={createStepLink('phone')} />;
    case 'phone':
      return <SignInStep onBack={createStepLink('notice')} onContinue={createStepLink('vault')} />;
    case 'vault':
      return <VaultSetupFlow onComplete={(result) => finishVaultStep(runtime, result)} />;
    case 'name':
      return <NameStep onContinue={createStepLink('contacts')} />;
    case 'contacts':
      return <ContactsStep onBack={createStepLink('name')} onContinue={createStepLink('location')} />;
    case 'location':
      return <PermissionStep key={step} name={step} onContinue={createStepLink('microphone')} />;
    case 'microphone':
      return (
        <PermissionStep
          key={step}
          name={step}
          onBack={createStepLink('location')}
          onContinue={createStepLink('quick-exit')}
        />
      );
    case 'quick-exit':
      return <QuickExitStep onBack={createStepLink('microphone')} onContinue={createStepLink('disguise')} />;
    case 'disguise':
      return <DisguiseStep onBack={createStepLink('quick-exit')} onContinue={createStepLink('complete')} />;
    case 'complete':
      return null;
  }
}
