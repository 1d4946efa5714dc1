import type { TFunction } from 'i18next';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Siren from 'lucide-react-native/icons/siren';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isNotified } from '../../src/alerts/contact-statuses';
import { selectAlertContacts } from '../../src/alerts/selectors';
import { getAlertEngine } from '../../src/alerts/service';
import { getAlertTimeMs, type LocalAlert, type RecordingStatus } from '../../src/alerts/state';
import type { PhoneAlert, PhoneAlertContact } from '../../src/api/generated';
import { useFormatters } from '../../src/formatting/use-formatters';
import { usePermission } from '../../src/permissions/use-permission';
import { useAdapters, useService } from '../../src/runtime/hooks';
import { logError } from '../../src/runtime/log-error';
import { useAppSelector } from '../../src/store/hooks';
import { StatusRow, type RowStatus } from './StatusRow';

const STALE_FIX_AGE_MS = 30_000;
const RESPONSE_KEYS = {
  none: 'controlRoom.finding',
  responder_sent: 'controlRoom.sent',
  no_responder: 'controlRoom.noResponder',
  arrived: 'controlRoom.arrived',
} as const;

export function ControlRoomRow({ serverAlert }: { serverAlert: PhoneAlert | null }): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatTime } = useFormatters();
  const rowProps = { testID: 'alert-control-room', icon: Siren };
  if (!serverAlert) return <StatusRow {...rowProps} status="waiting" title={t('controlRoom.pending')} />;

  const { ackAt, response, responderEtaAt, isUnanswered } = serverAlert;
  if (!ackAt) {
    return (
      <StatusRow
        {...rowProps}
        status={isUnanswered ? 'problem' : 'waiting'}
        title={t('controlRoom.received')}
        subtitle={t('controlRoom.waiting')}
      />
    );
  }
  const detail =
    response === 'responder_sent' && responderEtaAt
      ? t('controlRoom.estimate', { time: formatTime(responderEtaAt) })
      : t(RESPONSE_KEYS[response]);
  return (
    <StatusRow
      {...rowProps}
      status={response === 'no_responder' || isUnanswered ? 'problem' : 'confirmed'}
      title={t('controlRoom.acknowledged')}
      subtitle={`${formatTime(ackAt)} · ${detail}`}
    />
  );
}

function formatAge(t: TFunction<'alerts'>, ageMs: number): string {
  const seconds = Math.max(0, Math.floor(ageMs / 1_000));
  if (seconds < 60) return t('age.seconds', { value: seconds });
  if (seconds < 3_600) return t('age.minutes', { value: Math.floor(seconds / 60) });
  return t('age.hours', { value: Math.floor(seconds / 3_600) });
}

function LocationOffRow(): ReactElement {
  const { t } = useTranslation('alerts');
  const { linking } = useAdapters().platform;
  const engine = useService(getAlertEngine);
  const permission = usePermission('location');

  const enableLocation = async (): Promise<void> => {
    if (permission.status === 'granted') await linking.openAppSettings();
    else await permission.request();
    engine.restartTracking();
  };
  return (
    <StatusRow
      testID="alert-location"
      icon={MapPinOff}
      status="problem"
      title={t('location.unavailable')}
      subtitle={t('location.unavailableDetail')}
      onPress={() => void enableLocation().catch((error: unknown) => logError('Enabling location', error))}
    />
  );
}

export function LocationRow({ alert, wallTimeMs }: { alert: LocalAlert; wallTimeMs: number }): ReactElement {
  const { t } = useTranslation('alerts');
  const isAvailable = useAppSelector((state) => state.alerts.isLocationAvailable);
  const isSecret = useAppSelector((state) => state.alerts.isLocationSecret);
  const { sharedFix, latestFix } = alert;
  const ageMs = getAlertTimeMs(alert, wallTimeMs) - (sharedFix?.timestampMs ?? -Infinity);
  const isFresh = ageMs <= STALE_FIX_AGE_MS;
  const rowProps = { testID: 'alert-location', icon: MapPin };

  if (!isAvailable && !isFresh) return <LocationOffRow />;
  if (!sharedFix) {
    return (
      <StatusRow
        {...rowProps}
        status="waiting"
        title={t(latestFix ? 'location.unsent' : 'location.searching')}
      />
    );
  }
  const freshTitle = t(isSecret ? 'location.sharingSecret' : 'location.sharing');
  return (
    <StatusRow
      {...rowProps}
      status={isFresh ? 'confirmed' : 'problem'}
      title={isFresh ? freshTitle : t('location.stale')}
      subtitle={t('location.detail', { metres: Math.ceil(sharedFix.accuracyM), age: formatAge(t, ageMs) })}
    />
  );
}

function joinNames(contacts: PhoneAlertContact[]): string {
  return contacts.map(({ name }) => name).join(', ');
}

export function ContactsRow({ serverAlert }: { serverAlert: PhoneAlert | null }): ReactElement {
  const { t } = useTranslation('alerts');
  const savedContactCount = useAppSelector((state) => selectAlertContacts(state).length);
  const rowProps = { testID: 'alert-contacts', icon: Users };
  if ((serverAlert?.contacts.length ?? savedContactCount) === 0) {
    return <StatusRow {...rowProps} status="information" title={t('contacts.none')} />;
  }
  if (!serverAlert) return <StatusRow {...rowProps} status="waiting" title={t('contacts.pending')} />;

  const { contacts } = serverAlert;
  const notified = contacts.filter(({ status }) => isNotified(status));
  const queued = contacts.filter(({ status }) => status === 'queued');
  const failed = contacts.filter(({ status }) => !isNotified(status) && status !== 'queued');
  const details = [
    joinNames(notified),
    queued.length > 0 && t('contacts.sending', { names: joinNames(queued) }),
    failed.length > 0 && t('contacts.failed', { names: joinNames(failed) }),
  ];
  const settledStatus: RowStatus = failed.length > 0 ? 'problem' : 'confirmed';
  return (
    <StatusRow
      {...rowProps}
      status={queued.length > 0 ? 'waiting' : settledStatus}
      title={t('contacts.notified', { notified: notified.length, total: contacts.length })}
      subtitle={details.filter(Boolean).join(' · ')}
    />
  );
}

type FinishedRecordingStatus = Exclude<RecordingStatus, 'recording' | 'none'>;

export function isRecordingFinished(status: RecordingStatus): status is FinishedRecordingStatus {
  return status !== 'recording' && status !== 'none';
}

export function RecordingRow({ status }: { status: FinishedRecordingStatus }): ReactElement {
  const { t } = useTranslation('alerts');
  if (status === 'saved') {
    return <StatusRow testID="alert-recording" icon={Mic} status="confirmed" title={t('recording.saved')} />;
  }
  const key = status === 'unavailable' ? 'recording.unavailable' : 'recording.saveFailed';
  return (
    <StatusRow
      testID="alert-recording"
      icon={MicOff}
      status="problem"
      title={t(key)}
      subtitle={t(`${key}Detail`)}
    />
  );
}
