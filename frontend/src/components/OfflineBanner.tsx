import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../runtime/hooks';
import { Banner } from './Banner';

export function OfflineBanner({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Banner
      testID="offline-banner"
      tone="warning"
      icon={WifiOff}
      title={t('states.offlineTitle')}
      message={message ?? t('states.offlineMessage')}
    />
  );
}
