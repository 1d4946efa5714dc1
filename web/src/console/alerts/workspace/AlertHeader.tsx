import type { ReactElement } from 'react';

import type { AlertSummary } from '../../../api/generated';
import { Notice } from '../../components/Notice';
import { formatAge, formatDate, formatDuration, formatTime } from '../../formatting';
import { useServerNowMs } from '../../use-server-now';
import { AlertBadges } from '../AlertBadges';
import { getTargetProgress } from '../arrival-target';
import { getCallerName, getReportedDelayMs } from '../labels';

function TargetTimer({ alert }: { alert: AlertSummary }): ReactElement {
  const { elapsedMs, fraction, isOverTarget, text } = getTargetProgress(alert, useServerNowMs());
  return (
    <div
      className={isOverTarget ? 'target-timer over-target' : 'target-timer'}
      role="timer"
      data-testid="target-timer"
    >
      <p className="row-between numeric">
        <strong>{formatDuration(elapsedMs)}</strong>
        <span>{text}</span>
      </p>
      <progress value={fraction} aria-label="Time used of the 8-minute arrival target" />
    </div>
  );
}

interface AlertHeaderProps {
  alert: AlertSummary;
  checkInNote: string | null;
}

export function AlertHeader({ alert, checkInNote }: AlertHeaderProps): ReactElement {
  const delayMs = getReportedDelayMs(alert);
  return (
    <section className="card stack alert-header" aria-label="Alert">
      <div className="row-between">
        <div className="alert-title">
          <h1 data-testid="alert-name">{getCallerName(alert)}</h1>
          <div data-testid="alert-status">
            <AlertBadges alert={alert} />
          </div>
        </div>
        <TargetTimer alert={alert} />
      </div>
      {alert.isDuress && (
        <Notice tone="critical">
          <strong>Duress PIN used.</strong> Somebody may be forcing the caller. The phone shows no alert. Do
          not call or text it.
        </Notice>
      )}
      {alert.needsReview && (
        <Notice tone="warning">
          <strong>Ended on the phone.</strong> Somebody else may have done it. Check the audio and the trail
          before you clear it.
        </Notice>
      )}
      {alert.source === 'check_in' && (
        <Notice tone="neutral">
          <strong>{alert.isDuress ? 'Raised by a check-in timer.' : 'The check-in timer ran out.'}</strong>{' '}
          {alert.position && 'The position is the last one that the phone sent.'}
          {checkInNote && <p className="user-text">Their note: “{checkInNote}”</p>}
        </Notice>
      )}
      {alert.source === 'sms' && (
        <Notice tone="neutral">
          <strong>Raised by SMS.</strong> The phone had no data. Positions and audio follow only if it
          reconnects.
        </Notice>
      )}
      {delayMs !== null && (
        <Notice tone="neutral">
          <strong>Reached us {formatAge(delayMs)} late.</strong> It was raised at{' '}
          {formatTime(alert.startedAt)} on {formatDate(alert.startedAt)}.
        </Notice>
      )}
    </section>
  );
}
