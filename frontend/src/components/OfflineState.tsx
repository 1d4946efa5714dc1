import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface OfflineStateProps {
  message?: string;
  onRetry?: () => void;
}

export function OfflineState({ message, onRetry }: OfflineStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      testID="offline-state"
      icon={WifiOff}
      tone="neutral"
      title={t('states.offlineTitle')}
      message={message ?? t('states.offlineMessage')}
      action={onRetry && { testID: 'retry', label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
