import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getEndingKind } from '../../src/alerts/alert-phase';
import { getAlertEngine } from '../../src/alerts/service';
import { alertActions } from '../../src/alerts/slice';
import { useClockReading } from '../../src/alerts/use-clock-reading';
import { useService } from '../../src/runtime/hooks';
import { useAppDispatch, useAppSelector } from '../../src/store/hooks';
import { useAppNavigation } from '../navigation/hooks';
import { EndedAlertView } from './EndedAlertView';
import { OpenAlertView } from './OpenAlertView';
import { PinStep } from './PinStep';

export function PanicActiveScreen(): ReactElement | null {
  const { t } = useTranslation('alerts');
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const engine = useService(getAlertEngine);
  const now = useClockReading();
  const alert = useAppSelector((state) => state.alerts.items.find((item) => !item.isDismissed));
  const isLinkDown = useAppSelector((state) => state.alerts.isLinkDown);
  const [isPinShown, setIsPinShown] = useState(false);
  const hasAlert = alert !== undefined;

  useEffect(() => {
    if (!hasAlert) navigation.popToTop();
  }, [hasAlert, navigation]);
  useEffect(() => () => void dispatch(alertActions.endingsDismissed()), [dispatch]);

  if (!alert) return null;
  const endingKind = getEndingKind(alert);
  if (endingKind) {
    return <EndedAlertView alert={alert} kind={endingKind} onDone={() => navigation.popToTop()} />;
  }
  if (isPinShown) {
    return (
      <PinStep
        subtitle={t('safePin.subtitle')}
        onBack={() => setIsPinShown(false)}
        onAccepted={(result) => {
          engine.declareSafety(result);
          setIsPinShown(false);
        }}
      />
    );
  }
  return (
    <OpenAlertView
      alert={alert}
      now={now}
      isLinkDown={isLinkDown}
      onCancel={() => engine.cancelAlert(alert.id)}
      onSafe={() => setIsPinShown(true)}
    />
  );
}
