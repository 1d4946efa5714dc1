import type { AlertSummary } from '../../../api/generated';

function compareUrgency(first: AlertSummary, second: AlertSummary): number {
  return (
    first.urgency - second.urgency ||
    Date.parse(first.startedAt) - Date.parse(second.startedAt) ||
    first.id.localeCompare(second.id)
  );
}

/** Sorts by urgency, then age. A user's other alerts follow her most urgent one. */
export function orderQueue(alerts: Iterable<AlertSummary>): AlertSummary[] {
  const alertsByUser = new Map<string, AlertSummary[]>();
  for (const alert of [...alerts].sort(compareUrgency)) {
    alertsByUser.set(alert.userId, [...(alertsByUser.get(alert.userId) ?? []), alert]);
  }
  return [...alertsByUser.values()].flat();
}

/** The next alarming alert after `selectedIndex`, wrapping around. */
export function findNextAlarm(
  alerts: readonly AlertSummary[],
  selectedIndex: number,
): AlertSummary | undefined {
  return (
    alerts.find((alert, index) => alert.isAlarming && index > selectedIndex) ??
    alerts.find((alert) => alert.isAlarming)
  );
}
