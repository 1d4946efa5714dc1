import { useRoute } from '@react-navigation/native';
import { Fragment, type ReactElement, type ReactNode } from 'react';

import { useVaultState } from '../../src/vault/hooks';
import { useAppNavigation } from '../navigation/hooks';
import { LockScreen } from './LockScreen';
import { MissingVaultScreen } from './MissingVaultScreen';
import { VaultLoadingScreen } from './VaultLoadingScreen';

/** Renders `children` only while a vault is open, and remounts them when another one opens. */
export function PinGate({ children }: { children: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  const route = useRoute();
  const { status, openVaultId } = useVaultState();
  if (status === 'unlocked') return <Fragment key={openVaultId}>{children}</Fragment>;
  if (status === 'locked')
    return (
      <LockScreen
        onAddEvidence={route.name === 'Vault' ? () => navigation.navigate('AddEvidence') : undefined}
        onForgotPin={() => navigation.navigate('ForgotPin')}
      />
    );
  if (status === 'starting' || status === 'error') return <VaultLoadingScreen />;
  return <MissingVaultScreen />;
}
