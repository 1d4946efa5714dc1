import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../src/components/ErrorState';
import { Screen } from '../../src/components/Screen';
import { useAppSelector } from '../../src/store/hooks';
import { selectCanSwitchAccount } from '../../src/vault/account/alert-selectors';
import { useVaultState } from '../../src/vault/hooks';
import { useAppNavigation } from '../navigation/hooks';
import { PhoneVerificationFlow } from '../onboarding/PhoneVerificationFlow';
import { LinkVaultFlow, type LinkMethod } from './LinkVaultFlow';

/** The current account stays in use until the last step, so leaving half-way changes nothing. */
function SwitchAccountFlow({ method }: { method: LinkMethod }): ReactElement {
  const { t } = useTranslation('vault');
  const navigation = useAppNavigation();
  const canSwitchAccount = useAppSelector(selectCanSwitchAccount);
  const [verification, setVerification] = useState<{
    phone: string;
    token: string;
    method: LinkMethod;
  } | null>(null);

  if (verification) {
    return (
      <LinkVaultFlow
        initialMethod={verification.method}
        sessionToken={verification.token}
        phone={verification.phone}
        onNewSessionNeeded={() => setVerification(null)}
        onComplete={() => navigation.popTo('Tabs')}
      />
    );
  }
  if (!canSwitchAccount) {
    return (
      <Screen testID="switch-unavailable-screen">
        <ErrorState message={t('errors.account_switch_unavailable')} />
      </Screen>
    );
  }
  return (
    <PhoneVerificationFlow
      onVerified={(verified) => setVerification({ ...verified, method })}
      onBack={() => navigation.goBack()}
    />
  );
}

export function NewVaultScreen(): ReactElement {
  return <SwitchAccountFlow method="create" />;
}

export function RestoreScreen(): ReactElement {
  const { status } = useVaultState();
  return (
    <SwitchAccountFlow method={status === 'absent' || status === 'keys-missing' ? 'restore' : 'reopen'} />
  );
}
