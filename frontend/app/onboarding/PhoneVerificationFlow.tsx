import { useState, type ReactElement } from 'react';

import type { CodeRequest } from '../../src/onboarding/slice';
import { CodeForm } from './CodeForm';
import { PhoneForm } from './PhoneForm';

interface PhoneVerificationFlowProps {
  /** Receives the token of a new, empty account. A rejection shows on the code screen. */
  onVerified: (result: { phone: string; token: string }) => Promise<void> | void;
  onBack?: () => void;
  initialCodeRequest?: CodeRequest | null;
  onCodeRequestChange?: (request: CodeRequest | null) => void;
}

/** The phone number screen, then the SMS code screen. It stores nothing. */
export function PhoneVerificationFlow({
  onVerified,
  onBack,
  initialCodeRequest = null,
  onCodeRequestChange,
}: PhoneVerificationFlowProps): ReactElement {
  const [codeRequest, setCodeRequest] = useState(initialCodeRequest);
  const [previousPhone, setPreviousPhone] = useState('');

  const changeCodeRequest = (request: CodeRequest | null): void => {
    setPreviousPhone(codeRequest?.phone ?? '');
    setCodeRequest(request);
    onCodeRequestChange?.(request);
  };

  if (!codeRequest)
    return <PhoneForm initialPhone={previousPhone} onBack={onBack} onCodeRequested={changeCodeRequest} />;
  return (
    <CodeForm
      codeRequest={codeRequest}
      onBack={() => changeCodeRequest(null)}
      onCodeRequested={changeCodeRequest}
      onVerified={(token) => onVerified({ phone: codeRequest.phone, token })}
    />
  );
}
