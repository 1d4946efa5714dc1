import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../src/components/EmptyState';
import { Screen } from '../../src/components/Screen';
import { useAppSelector } from '../../src/store/hooks';
import { selectSwitchRefusalReason } from '../../src/vault/account/alert-selectors';
import { useVaultState } from '../../src/vault/hooks';
import { useAppNavigation } from '../navigation/hooks';
import { PhoneVerificationFlow } from '../onboarding/PhoneVerificationFlow';
import { LinkVaultFlow, type LinkMethod } from './LinkVaultFlow';

/** The current account stays in use until the last step, so leaving half-way changes nothing. */
function SwitchAccountFlow({ method }: { method: LinkMethod }): ReactElement {
  const { t } = useTranslation('vault');
  const navigation = useAppNavigation();
  const refusalReason = useAppSelector(selectSwitchRefusalReason);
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
  if (refusalReason) {
    return (
      <Screen testID="switch-unavailable-screen">
        <EmptyState
          icon={CircleAlert}
          tone="warning"
          title={t(`switchUnavailable.${refusalReason}Title`)}
          message={t('switchUnavailable.message')}
        />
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
