import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhoneAlert } from '../../src/api/generated';
import { useFormatters } from '../../src/formatting/use-formatters';
import { ProgressRow } from './ProgressRow';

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
  if (!serverAlert) return <ProgressRow {...rowProps} status="waiting" title={t('controlRoom.pending')} />;

  const { ackAt, response, responderEtaAt, isUnanswered } = serverAlert;
  if (!ackAt) {
    return (
      <ProgressRow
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
    <ProgressRow
      {...rowProps}
      status={response === 'no_responder' || isUnanswered ? 'problem' : 'confirmed'}
      title={t('controlRoom.acknowledged')}
      subtitle={`${formatTime(ackAt)} · ${detail}`}
    />
  );
}
