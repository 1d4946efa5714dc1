import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAlertEngine } from '../../src/alerts/service';
import { isHiddenInSession } from '../../src/alerts/state';
import { Banner } from '../../src/components/Banner';
import { useRuntime, useService } from '../../src/runtime/hooks';
import { useAppSelector } from '../../src/store/hooks';
import { useVault, useVaultState } from '../../src/vault/hooks';
import { FallbackSmsButtons } from './FallbackSmsButtons';

/** Only the real PIN reveals a duress alert, so that she can end it, or send it by SMS. */
export function HiddenAlertNotice(): ReactElement | null {
  const { t } = useTranslation('alerts');
  const { session } = useRuntime();
  const engine = useService(getAlertEngine);
  const vault = useVault();
  const isRealVaultOpen = useVaultState().status === 'unlocked' && !vault.isDecoyOpen();
  const alert = useAppSelector((state) =>
    state.alerts.items.find((item) => isHiddenInSession(item, session.getToken())),
  );
  const isLinkDown = useAppSelector((state) => state.alerts.isLinkDown);
  if (!isRealVaultOpen || !alert) return null;

  const isConnected = alert.serverAlert !== null && !alert.isRefused && !isLinkDown;
  return (
    <>
      <Banner
        testID="hidden-alert-notice"
        tone={isConnected ? 'warning' : 'danger'}
        title={t('hidden.title')}
        message={t(isConnected ? 'hidden.message' : 'hidden.offline')}
        action={{
          testID: 'end-hidden-alert',
          label: t('actions.safe'),
          onPress: () => engine.declareSafety({ isDuress: false }),
        }}
      />
      {!isConnected && <FallbackSmsButtons alert={alert} />}
    </>
  );
}
