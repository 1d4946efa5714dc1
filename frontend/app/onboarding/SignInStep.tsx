import type { ReactElement } from 'react';

import { signedIn } from '../../src/account/slice';
import { codeRequestChanged } from '../../src/onboarding/slice';
import { useRuntime } from '../../src/runtime/hooks';
import { useAppSelector } from '../../src/store/hooks';
import { PhoneVerificationFlow } from './PhoneVerificationFlow';
import type { StepProps } from './StepScreen';

export function SignInStep({ onBack, onContinue }: StepProps): ReactElement {
  const { session, store } = useRuntime();
  const codeRequest = useAppSelector((state) => state.onboarding.codeRequest);
  return (
    <PhoneVerificationFlow
      initialCodeRequest={codeRequest}
      onCodeRequestChange={(request) => store.dispatch(codeRequestChanged(request))}
      onBack={onBack}
      onVerified={async ({ phone, token }) => {
        await session.setToken(token);
        store.dispatch(signedIn({ phone }));
        onContinue();
      }}
    />
  );
}
