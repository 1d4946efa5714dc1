import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAlertEngine } from '../../src/alerts/service';
import { syncCheckInReminders } from '../../src/check-in/reminders';
import { Banner } from '../../src/components/Banner';
import { usePermission } from '../../src/permissions/use-permission';
import { useRuntime } from '../../src/runtime/hooks';
import { logError } from '../../src/runtime/log-error';

/** Says what the timer cannot do without the permission, and offers to request it. */
export function PermissionNotice({ name }: { name: 'location' | 'notifications' }): ReactElement | null {
  const { t } = useTranslation('checkIn');
  const runtime = useRuntime();
  const { status, request } = usePermission(name);
  if (status === null || status === 'granted') return null;

  const requestPermission = async (): Promise<void> => {
    await request();
    if (name === 'location') getAlertEngine(runtime).restartTracking();
    else await syncCheckInReminders(runtime);
  };
  return (
    <Banner
      testID={`check-in-${name}-notice`}
      tone="warning"
      message={t(`permission.${name}`)}
      action={{
        testID: `check-in-allow-${name}`,
        label: t('permission.allow'),
        onPress: () =>
          void requestPermission().catch((error: unknown) => logError(`Requesting ${name}`, error)),
      }}
    />
  );
}
