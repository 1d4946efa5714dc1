import { useRef, useState, type ReactElement } from 'react';

import { acknowledgeAlert, takeOverAlert, type AlertSummary } from '../../../api/generated';
import { getErrorCode, getErrorMessage } from '../../api-errors';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { formatDate, formatShortTime, formatTime } from '../../formatting';
import { useStaff } from '../../session/session';
import { useShortcut } from '../../use-shortcut';
import { ActionDialog, type DialogAction } from './ActionDialog';
import { listAvailableActions, type AlertAction } from './available-actions';
import { useAlertMutation } from './use-alert-mutation';

const ACTION_BUTTONS: Record<AlertAction, { label: string; key: string }> = {
  acknowledge: { label: 'Acknowledge', key: 'A' },
  'take-over': { label: 'Take over', key: 'T' },
  'responder-sent': { label: 'Responder sent', key: 'S' },
  'no-responder': { label: 'No responder', key: 'U' },
  arrived: { label: 'Responder arrived', key: 'V' },
  resolve: { label: 'Resolve', key: 'R' },
  clear: { label: 'Clear', key: 'C' },
};

interface ActionButtonProps {
  action: AlertAction;
  alert: AlertSummary;
  isFirst: boolean;
  onPress: () => void;
}

function ActionButton({ action, alert, isFirst, onPress }: ActionButtonProps): ReactElement {
  const { label, key } = ACTION_BUTTONS[action];
  const firstVariant = alert.isAlarming ? 'danger' : 'primary';
  useShortcut(key, onPress);
  return (
    <Button
      variant={isFirst ? firstVariant : 'secondary'}
      aria-keyshortcuts={key}
      onClick={onPress}
      data-testid={`${action}-button`}
    >
      {action === 'responder-sent' && alert.response === 'responder_sent' ? 'New ETA' : label}
      <kbd aria-hidden>{key}</kbd>
    </Button>
  );
}

function describeOwner(alert: AlertSummary, staffId: string): string {
  if (alert.clearedAt) {
    return `Closed at ${formatTime(alert.clearedAt)} on ${formatDate(alert.clearedAt)}.`;
  }
  if (!alert.dispatcher) {
    return 'Nobody is handling this alert.';
  }
  const owner = alert.dispatcher.id === staffId ? 'You are' : `${alert.dispatcher.name} is`;
  const estimate = alert.responderEtaAt
    ? ` Responder expected at ${formatShortTime(alert.responderEtaAt)}.`
    : '';
  return `${owner} handling this alert.${estimate}`;
}

interface ActionPanelProps {
  alert: AlertSummary;
  onClosed: (() => void) | undefined;
}

export function ActionPanel({ alert, onClosed }: ActionPanelProps): ReactElement {
  const staff = useStaff();
  const statusRef = useRef<HTMLParagraphElement>(null);
  const ownership = useAlertMutation();
  const [dialogAction, setDialogAction] = useState<DialogAction | null>(null);
  const isConflict = getErrorCode(ownership.error) === 'alert_owned_by_other';

  function startAction(action: AlertAction): void {
    // The action removes its button. From the status line, Tab reaches the next action.
    if (statusRef.current?.parentElement?.contains(document.activeElement)) {
      statusRef.current.focus();
    }
    const path = { alert_id: alert.id };
    if (action === 'acknowledge') {
      ownership.mutate(() => acknowledgeAlert({ path }));
    } else if (action === 'take-over') {
      ownership.mutate(() => takeOverAlert({ path }));
    } else {
      setDialogAction(action);
    }
  }

  return (
    <section className="card stack action-panel" aria-label="Actions" aria-busy={ownership.isPending}>
      <p ref={statusRef} tabIndex={-1} role="status" data-testid="alert-owner">
        <strong>{ownership.isPending ? 'Sending…' : describeOwner(alert, staff.id)}</strong>
      </p>
      {ownership.error && (
        <Notice tone="error">
          {isConflict
            ? `${alert.dispatcher?.name ?? 'Another dispatcher'} acknowledged it first.`
            : getErrorMessage(ownership.error)}
        </Notice>
      )}
      {!alert.clearedAt && (
        <div className="actions">
          {listAvailableActions(alert, staff.id).map((action, index) => (
            <ActionButton
              key={action}
              action={action}
              alert={alert}
              isFirst={index === 0}
              onPress={() => startAction(action)}
            />
          ))}
        </div>
      )}
      {dialogAction && (
        <ActionDialog
          action={dialogAction}
          alert={alert}
          onClose={() => setDialogAction(null)}
          onAlertClosed={onClosed}
        />
      )}
    </section>
  );
}
