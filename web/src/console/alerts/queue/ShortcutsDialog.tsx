import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { areShortcutsEnabled, setShortcutsEnabled } from '../../use-shortcut';

const SHORTCUTS = {
  N: 'Next sounding alert',
  J: 'Down the queue',
  K: 'Up the queue',
  A: 'Acknowledge',
  T: 'Take over',
  S: 'Responder sent',
  U: 'No responder available',
  V: 'Responder arrived',
  R: 'Resolve',
  C: 'Clear',
  P: 'Play or stop the audio',
  M: 'Write a note',
};

export function ShortcutsDialog({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Dialog title="Keyboard shortcuts" onClose={onClose}>
      <ul className="shortcuts">
        {Object.entries(SHORTCUTS).map(([key, description]) => (
          <li key={key}>
            <kbd>{key}</kbd> {description}
          </li>
        ))}
      </ul>
      <p className="muted">Escape leaves the note field or closes a dialog. Arrow keys move in the queue.</p>
      <label className="choice">
        <input
          type="checkbox"
          defaultChecked={areShortcutsEnabled()}
          onChange={(event) => setShortcutsEnabled(event.target.checked)}
        />
        Use single-key shortcuts on this computer
      </label>
      <div className="dialog-actions">
        <Button onClick={onClose}>Close</Button>
      </div>
    </Dialog>
  );
}
