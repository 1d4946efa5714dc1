import type { LucideIcon } from 'lucide-react-native';
import CircleX from 'lucide-react-native/icons/circle-x';
import Headset from 'lucide-react-native/icons/headset';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isEndingConfirmed, type EndingKind } from '../../src/alerts/alert-phase';
import { createFalseAlarmDraft } from '../../src/alerts/sms-drafts';
import type { LocalAlert } from '../../src/alerts/state';
import { useDisplayedContacts } from '../../src/alerts/use-displayed-contacts';
import { Button } from '../../src/components/Button';
import { EmergencyCall } from '../../src/components/EmergencyCall';
import { Hero } from '../../src/components/Hero';
import { ListCard } from '../../src/components/ListCard';
import { Screen } from '../../src/components/Screen';
import { useRuntime } from '../../src/runtime/hooks';
import { useAppSelector } from '../../src/store/hooks';
import type { Tone } from '../../src/theme';
import { isRecordingFinished, RecordingRow } from './RecordingRow';
import { SmsButtons } from './SmsButtons';
import { ProgressRow } from './ProgressRow';

const ENDING_STYLES: Record<EndingKind, { testID: string; icon: LucideIcon; tone: Tone }> = {
  cancelled: { testID: 'alert-cancelled', icon: CircleX, tone: 'neutral' },
  safe: { testID: 'alert-safe', icon: ShieldCheck, tone: 'primary' },
  closed: { testID: 'alert-closed', icon: Headset, tone: 'primary' },
  notFound: { testID: 'alert-not-found', icon: SearchX, tone: 'danger' },
};

interface EndedAlertViewProps {
  alert: LocalAlert;
  kind: EndingKind;
  onDone: () => void;
}

export function EndedAlertView({ alert, kind, onDone }: EndedAlertViewProps): ReactElement {
  const { t } = useTranslation('alerts');
  const falseAlarmDraft = createFalseAlarmDraft(useRuntime(), alert);
  const hasDisplayedContacts = useDisplayedContacts(alert).length > 0;
  const isLinkDown = useAppSelector((state) => state.alerts.isLinkDown);
  const { testID, icon, tone } = ENDING_STYLES[kind];
  const isClosedByDispatcher = kind === 'closed' || kind === 'notFound';
  const isConfirmed = isEndingConfirmed(alert);
  const hasServerContacts = (alert.serverAlert?.contacts.length ?? 0) > 0;
  const isServerSmsMissing = isConfirmed ? alert.hasOpenedFallbackSms && !hasServerContacts : isLinkDown;
  // A duress alert keeps recording, so this ending never mentions the recording.
  const canShowRecording = kind !== 'safe';

  return (
    <Screen
      testID={testID}
      hasBackButton={false}
      footer={
        <>
          {isClosedByDispatcher && <EmergencyCall variant={kind === 'notFound' ? 'solid' : 'outline'} />}
          <Button testID="alert-done" label={t('actions.home')} onPress={onDone} />
        </>
      }
    >
      <Hero icon={icon} tone={tone} title={t(`ending.${kind}.title`)} message={t(`ending.${kind}.message`)} />
      {kind === 'cancelled' && isServerSmsMissing && falseAlarmDraft && (
        <SmsButtons
          options={[{ testID: 'sms-false-alarm', label: t('fallback.falseAlarm'), draft: falseAlarmDraft }]}
        />
      )}
      <ListCard>
        {!isClosedByDispatcher && (
          <ProgressRow
            testID={isConfirmed ? 'ending-confirmed' : 'ending-unconfirmed'}
            icon={Siren}
            status={isConfirmed ? 'confirmed' : 'waiting'}
            title={t(isConfirmed ? 'ending.confirmed' : 'ending.unconfirmed')}
            subtitle={isConfirmed ? undefined : t('ending.unconfirmedDetail')}
          />
        )}
        {isConfirmed && hasDisplayedContacts && (
          <ProgressRow
            testID="ending-contacts"
            icon={Users}
            status="information"
            title={t(kind === 'cancelled' ? 'ending.falseAlarmSms' : 'ending.endedSms')}
          />
        )}
        <ProgressRow
          testID="ending-location"
          icon={MapPinOff}
          status="confirmed"
          title={t('ending.locationStopped')}
        />
        {canShowRecording && isRecordingFinished(alert.recordingStatus) && (
          <RecordingRow status={alert.recordingStatus} />
        )}
      </ListCard>
    </Screen>
  );
}
