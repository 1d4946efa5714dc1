import { Keyboard } from 'lucide-react';
import { useEffect, useRef, useState, type KeyboardEvent, type MouseEvent, type ReactElement } from 'react';

import type { AlertSummary } from '../../../api/generated';
import { Button } from '../../components/Button';
import { useShortcut } from '../../use-shortcut';
import { findNextAlarm } from './queue-order';
import { QueueRow } from './QueueRow';
import { ShortcutsDialog } from './ShortcutsDialog';

/** Bounds the number of directory requests when many alerts are queued. */
const MAX_TOWN_LOOKUP_COUNT = 20;

interface QueueProps {
  alerts: readonly AlertSummary[];
  selectedAlertId: string | undefined;
  onSelect: (alertId: string) => void;
}

export function Queue({ alerts, selectedAlertId, onSelect }: QueueProps): ReactElement {
  const listRef = useRef<HTMLUListElement>(null);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const selectedIndex = alerts.findIndex((alert) => alert.id === selectedAlertId);
  const selectedUrgency = alerts[selectedIndex]?.urgency;
  const alarmCount = alerts.filter((alert) => alert.isAlarming).length;

  function selectAlert(alert: AlertSummary | undefined): void {
    if (alert) {
      onSelect(alert.id);
    }
  }

  // One delegated handler keeps the rows' props stable, so that unchanged rows do not render.
  function handleClick({ target }: MouseEvent): void {
    const alertId = target instanceof Element && target.closest('button')?.dataset.alertId;
    if (alertId) {
      onSelect(alertId);
    }
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const indexesByKey: Record<string, number> = {
      ArrowDown: selectedIndex + 1,
      ArrowUp: selectedIndex - 1,
      Home: 0,
      End: alerts.length - 1,
    };
    const index = indexesByKey[event.key];
    if (index !== undefined) {
      event.preventDefault();
      selectAlert(alerts[index]);
    }
  }

  useShortcut('J', () => selectAlert(alerts[selectedIndex + 1]));
  useShortcut('K', () => selectAlert(alerts[selectedIndex - 1]));
  useShortcut('N', () => selectAlert(findNextAlarm(alerts, selectedIndex)));
  useShortcut('?', () => setIsHelpOpen(true));

  // An action changes the selected alert's urgency, which can move its row out of view.
  useEffect(() => {
    const row = listRef.current?.querySelector<HTMLElement>('[aria-current=true]');
    row?.scrollIntoView({ block: 'nearest' });
    if (listRef.current?.contains(document.activeElement)) {
      row?.focus();
    }
  }, [selectedAlertId, selectedUrgency]);

  return (
    <section className="queue" aria-labelledby="queue-title">
      <h2 id="queue-title" className="section-title">
        Queue · {alerts.length}
        {alarmCount > 0 && <span className="over-target"> · {alarmCount} sounding</span>}
      </h2>
      <ul ref={listRef} onClick={handleClick} onKeyDown={handleKeyDown}>
        {alerts.map((alert, index) => (
          <QueueRow
            key={alert.id}
            alert={alert}
            isSelected={index === selectedIndex}
            isTabStop={index === Math.max(selectedIndex, 0)}
            isContinuation={alerts[index - 1]?.userId === alert.userId}
            shouldLookUpTown={index < MAX_TOWN_LOOKUP_COUNT}
          />
        ))}
      </ul>
      <Button variant="plain" onClick={() => setIsHelpOpen(true)} data-testid="shortcuts-button">
        <Keyboard size={18} /> Keyboard shortcuts <kbd>?</kbd>
      </Button>
      {isHelpOpen && <ShortcutsDialog onClose={() => setIsHelpOpen(false)} />}
    </section>
  );
}
