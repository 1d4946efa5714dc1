import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry?: () => void;
}

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      testID="error-state"
      icon={CircleAlert}
      tone="warning"
      title={t('states.errorTitle')}
      message={message}
      action={onRetry && { testID: 'retry', label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
