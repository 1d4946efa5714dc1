import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenAlert } from '../../src/alerts/use-open-alert';
import { Button } from '../../src/components/Button';
import { EmptyState } from '../../src/components/EmptyState';
import { Screen } from '../../src/components/Screen';
import { useAppSelector } from '../../src/store/hooks';
import { useAppNavigation } from '../navigation/hooks';
import { CheckInSetup } from './CheckInSetup';
import { RunningCheckIn } from './RunningCheckIn';

export function CheckInScreen(): ReactElement {
  const { t } = useTranslation('checkIn');
  const { t: tAlerts } = useTranslation('alerts');
  const navigation = useAppNavigation();
  const timer = useAppSelector((state) => state.checkIn.timer);
  const [shownTimerId, setShownTimerId] = useState(timer?.id);
  if (timer && timer.id !== shownTimerId) setShownTimerId(timer.id);
  // An expired timer becomes an alert with the same id.
  const openAlert = useOpenAlert();
  const hasExpired = openAlert !== null && openAlert.id === shownTimerId;

  useEffect(() => {
    if (hasExpired) navigation.replace('PanicActive');
  }, [hasExpired, navigation]);

  if (timer) return <RunningCheckIn timer={timer} />;
  if (!shownTimerId) return <CheckInSetup />;
  return (
    <Screen
      testID="check-in-ended-screen"
      hasBackButton={false}
      footer={
        <Button
          testID="check-in-done"
          label={tAlerts('actions.home')}
          onPress={() => navigation.popTo('Tabs')}
        />
      }
    >
      {!hasExpired && <EmptyState icon={ShieldCheck} title={t('ended.title')} message={t('ended.message')} />}
    </Screen>
  );
}
