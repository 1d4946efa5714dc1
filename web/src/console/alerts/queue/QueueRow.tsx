import { Headset } from 'lucide-react';
import { memo, type ReactElement } from 'react';

import type { AlertSummary, Position } from '../../../api/generated';
import { formatCoordinates } from '../../../map/position';
import { formatDuration, formatShortTime } from '../../formatting';
import { useStaff } from '../../session/session';
import { useServerNowMs } from '../../use-server-now';
import { AlertBadges } from '../AlertBadges';
import { getTargetProgress } from '../arrival-target';
import { getCallerName, isAlertOpen } from '../labels';
import { useSurroundings } from '../use-surroundings';

const TOWN_DECIMAL_COUNT = 2;

interface QueueRowProps {
  alert: AlertSummary;
  isSelected: boolean;
  isTabStop: boolean;
  /** The row above belongs to the same user. */
  isContinuation: boolean;
  shouldLookUpTown: boolean;
}

function ElapsedTime({ alert }: { alert: AlertSummary }): ReactElement {
  const { elapsedMs, isOverTarget } = getTargetProgress(alert, useServerNowMs());
  return (
    <strong className={isOverTarget ? 'numeric over-target' : 'numeric'}>{formatDuration(elapsedMs)}</strong>
  );
}

function NearestTown({ position }: { position: Position }): string {
  const town = useSurroundings(position, TOWN_DECIMAL_COUNT).data?.town;
  return town ? `Near ${town.name}, ${town.province}` : formatCoordinates(position);
}

export const QueueRow = memo(function QueueRow({
  alert,
  isSelected,
  isTabStop,
  isContinuation,
  shouldLookUpTown,
}: QueueRowProps): ReactElement {
  const staff = useStaff();
  const { position, dispatcher } = alert;
  return (
    <li className={isContinuation ? 'queue-item queue-continuation' : 'queue-item'}>
      <button
        type="button"
        className={alert.isAlarming ? 'queue-row queue-alarming' : 'queue-row'}
        aria-current={isSelected}
        tabIndex={isTabStop ? 0 : -1}
        data-alert-id={alert.id}
        data-testid="queue-alert"
      >
        <span className="row-between">
          <span className="queue-name">
            {isContinuation ? `Also ${getCallerName(alert)}` : getCallerName(alert)}
          </span>
          {isAlertOpen(alert) ? (
            <ElapsedTime alert={alert} />
          ) : (
            <span className="muted numeric">at {formatShortTime(alert.startedAt)}</span>
          )}
        </span>
        <span className="muted">
          {!position && 'No location'}
          {position && (shouldLookUpTown ? <NearestTown position={position} /> : formatCoordinates(position))}
        </span>
        <AlertBadges alert={alert} />
        {dispatcher && (
          <span className="muted row">
            <Headset size={14} /> {dispatcher.id === staff.id ? 'You' : dispatcher.name}
          </span>
        )}
      </button>
    </li>
  );
});
