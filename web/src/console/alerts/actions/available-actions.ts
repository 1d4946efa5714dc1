import type { AlertSummary } from '../../../api/generated';

export type AlertAction =
  'acknowledge' | 'take-over' | 'responder-sent' | 'no-responder' | 'arrived' | 'resolve' | 'clear';

const ACTIONS_BY_RESPONSE: Record<AlertSummary['response'], AlertAction[]> = {
  none: ['responder-sent', 'no-responder', 'resolve'],
  no_responder: ['responder-sent', 'resolve'],
  responder_sent: ['arrived', 'responder-sent', 'no-responder', 'resolve'],
  arrived: ['resolve'],
};

/** The actions that the server would accept from `staffId`, the expected next step first. */
export function listAvailableActions(alert: AlertSummary, staffId: string): AlertAction[] {
  if (alert.clearedAt) {
    return [];
  }
  const reviewActions: AlertAction[] = alert.needsReview ? ['clear'] : [];
  if (alert.dispatcher && alert.dispatcher.id !== staffId) {
    return ['take-over', ...reviewActions];
  }
  if (alert.isAlarming && !alert.dispatcher) {
    return ['acknowledge', ...reviewActions, 'resolve'];
  }
  const alarmActions: AlertAction[] = alert.isAlarming ? ['acknowledge'] : [];
  return [...alarmActions, ...reviewActions, ...ACTIONS_BY_RESPONSE[alert.response]];
}
