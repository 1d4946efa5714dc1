import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReminderPermission } from '../../src/cases/use-reminder-permission';
import { Banner } from '../../src/components/Banner';

/** Renders nothing if notifications are allowed. */
export function ReminderPermissionNotice(): ReactElement | null {
  const { t } = useTranslation('cases');
  const { t: tCommon } = useTranslation();
  const { status, requestPermission } = useReminderPermission();
  if (status === null || status === 'granted') return null;

  return (
    <Banner
      testID="reminder-permission-notice"
      tone="warning"
      icon={BellOff}
      message={t('reminder.notAllowed')}
      action={{
        testID: 'allow-reminders',
        label: status === 'blocked' ? tCommon('actions.openSettings') : t('reminder.allow'),
        onPress: requestPermission,
      }}
    />
  );
}
