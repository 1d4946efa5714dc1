import { BellRing, Radio, Siren, VolumeX, WifiOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link, useMatch } from 'react-router';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { useAlarmSound } from '../../sound/alarm';
import { enableSound, useIsSoundEnabled } from '../../sound/audio-context';
import { useDocumentTitle } from '../../use-document-title';
import { useFeedState } from './AlertFeed';

export function FeedBadges(): ReactElement {
  const { connection } = useFeedState();
  const isSoundEnabled = useIsSoundEnabled();
  return (
    <>
      <span className="row" data-testid="connection-status">
        <Badge tone={connection === 'live' ? 'success' : 'error'}>
          <Radio size={14} />
          {{ connecting: 'Connecting', live: 'Live', lost: 'Offline' }[connection]}
        </Badge>
      </span>
      <Badge tone={isSoundEnabled ? 'success' : 'warning'}>
        <BellRing size={14} />
        {isSoundEnabled ? 'Sound on' : 'Sound off'}
      </Badge>
    </>
  );
}

/** The alarm sound, the title badge and the banners that no page may hide. */
export function FeedAlarms(): ReactElement {
  const { connection, queue } = useFeedState();
  const isSoundEnabled = useIsSoundEnabled();
  const isOnAlertsPage = useMatch('/alerts/*') !== null;
  const isLost = connection === 'lost';
  const alarmCount = [...queue.values()].filter((alert) => alert.isAlarming).length;
  const alarmText = alarmCount === 1 ? '1 alert needs attention' : `${alarmCount} alerts need attention`;
  const alertPattern = alarmCount > 0 ? 'alert' : null;
  const alertTitle = alarmCount > 0 ? `(${alarmCount}) ALERT` : null;

  useAlarmSound(isLost ? 'fault' : alertPattern);
  useDocumentTitle(isLost ? 'CONNECTION LOST' : alertTitle);

  return (
    <section aria-label="Warnings" className={isLost ? 'connection-lost' : undefined}>
      {isLost && (
        <div className="banner tone-critical" role="alert" data-testid="connection-lost-banner">
          <WifiOff size={28} />
          <p>
            <strong>Connection lost. You are not receiving new alerts.</strong> Everything below may be out of
            date. The console keeps trying and will catch up by itself.
          </p>
        </div>
      )}
      {!isSoundEnabled && (
        <div className="banner tone-warning" role="alert" data-testid="sound-off-banner">
          <VolumeX size={20} />
          <strong>The browser has blocked the alarm sound.</strong>
          <Button onClick={enableSound}>Turn on sound</Button>
        </div>
      )}
      <div role="alert">
        {alarmCount > 0 && isOnAlertsPage && <p className="visually-hidden">{alarmText}</p>}
        {alarmCount > 0 && !isOnAlertsPage && (
          <Link to="/alerts" className="banner tone-critical" data-testid="alarm-banner">
            <Siren size={24} />
            <strong>{alarmText}. Open the queue.</strong>
          </Link>
        )}
      </div>
    </section>
  );
}
