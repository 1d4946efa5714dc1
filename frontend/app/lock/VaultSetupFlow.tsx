import { useState, type ReactElement } from 'react';

import { stepChanged } from '../../src/onboarding/slice';
import { useRuntime } from '../../src/runtime/hooks';
import { useVaultState } from '../../src/vault/hooks';
import type { VaultStatus } from '../../src/vault/vault-state';
import { LinkVaultFlow, type LinkMethod } from './LinkVaultFlow';
import { VaultLoadingScreen } from './VaultLoadingScreen';

interface VaultSetupFlowProps {
  /** After `restored` the account already has its name and contacts. */
  onComplete: (result: 'created' | 'restored') => void;
}

function getLinkMethod(status: VaultStatus): LinkMethod {
  if (status === 'absent') return 'create';
  return status === 'keys-missing' ? 'restore' : 'reopen';
}

function LoadedSetupFlow({ onComplete }: VaultSetupFlowProps): ReactElement {
  const { session, store } = useRuntime();
  const { status } = useVaultState();
  const [initial] = useState({ method: getLinkMethod(status), sessionToken: session.getToken() });
  if (initial.sessionToken === null) throw new Error('VaultSetupFlow requires a session token');
  return (
    <LinkVaultFlow
      initialMethod={initial.method}
      sessionToken={initial.sessionToken}
      onNewSessionNeeded={() => store.dispatch(stepChanged('phone'))}
      onComplete={() => onComplete(store.getState().account.displayName === '' ? 'created' : 'restored')}
    />
  );
}

/** Onboarding's step after sign-in. */
export function VaultSetupFlow(props: VaultSetupFlowProps): ReactElement {
  const { status } = useVaultState();
  return status === 'starting' || status === 'error' ? (
    <VaultLoadingScreen />
  ) : (
    <LoadedSetupFlow {...props} />
  );
}
