import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isUnreachable } from '../../src/alerts/contact-statuses';
import { useAlertContacts } from '../../src/alerts/use-alert-contacts';
import { useBatteryOptimization } from '../../src/alerts/use-battery-optimization';
import { Banner } from '../../src/components/Banner';
import { useAppSelector } from '../../src/store/hooks';
import { useAppNavigation } from '../navigation/hooks';
import { HiddenAlertNotice } from './HiddenAlertNotice';

/** Shows what could stop the next alert. It renders nothing if there is no problem. */
export function AlertReadiness(): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useAppNavigation();
  const contactIds = useAlertContacts().map(({ id }) => id);
  const hasUnreachableContact = useAppSelector((state) => state.alerts.contactStatuses).some(
    ({ contactId, status }) => contactIds.includes(contactId) && isUnreachable(status),
  );
  const isGuidanceDismissed = useAppSelector((state) => state.alerts.isBatteryGuidanceDismissed);
  const isBatteryOptimized = useBatteryOptimization();

  return (
    <>
      <HiddenAlertNotice />
      {hasUnreachableContact && (
        <Banner
          testID="contact-problems"
          tone="warning"
          message={t('readiness.contactProblem')}
          action={{
            testID: 'check-contacts',
            label: t('readiness.openContacts'),
            onPress: () => navigation.navigate('PracticeMessages'),
          }}
        />
      )}
      {isBatteryOptimized && !isGuidanceDismissed && (
        <Banner
          testID="battery-prompt"
          icon={BatteryWarning}
          message={t('battery.prompt')}
          action={{
            testID: 'open-battery-guidance',
            label: t('battery.promptAction'),
            onPress: () => navigation.navigate('BatteryGuidance'),
          }}
        />
      )}
    </>
  );
}
