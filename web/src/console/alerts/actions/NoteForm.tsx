import { useRef, useState, type KeyboardEvent, type ReactElement, type SubmitEvent } from 'react';

import { addAlertNote } from '../../../api/generated';
import { getErrorMessage } from '../../api-errors';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { useShortcut } from '../../use-shortcut';
import { useAlertMutation } from './use-alert-mutation';

export const MAX_NOTE_LENGTH = 2000;

/** A half-written note survives a switch to another alert. */
const draftsByAlertId = new Map<string, string>();

export function NoteForm({ alertId }: { alertId: string }): ReactElement {
  const inputRef = useRef<HTMLTextAreaElement>(null);
  const [text, setText] = useState(draftsByAlertId.get(alertId) ?? '');
  const mutation = useAlertMutation();

  useShortcut('M', () => inputRef.current?.focus());

  function updateDraft(nextText: string): void {
    draftsByAlertId.set(alertId, nextText);
    setText(nextText);
  }

  function handleSubmit(event: SubmitEvent): void {
    event.preventDefault();
    if (text.trim() && !mutation.isPending) {
      mutation.mutate(async () => {
        const response = await addAlertNote({ path: { alert_id: alertId }, body: { text } });
        updateDraft('');
        return response;
      });
    }
  }

  function handleKeyDown(event: KeyboardEvent<HTMLTextAreaElement>): void {
    if (event.key === 'Escape') {
      event.currentTarget.blur();
    } else if (event.key === 'Enter' && !event.shiftKey) {
      event.preventDefault();
      event.currentTarget.form?.requestSubmit();
    }
  }

  return (
    <form className="note-form" onSubmit={handleSubmit}>
      <Field label="Add a note" error={mutation.error ? getErrorMessage(mutation.error) : undefined}>
        {(props) => (
          <textarea
            {...props}
            ref={inputRef}
            rows={1}
            value={text}
            maxLength={MAX_NOTE_LENGTH}
            readOnly={mutation.isPending}
            aria-keyshortcuts="M"
            onChange={(event) => updateDraft(event.target.value)}
            onKeyDown={handleKeyDown}
            data-testid="note-input"
          />
        )}
      </Field>
      <Button type="submit" variant="secondary" data-testid="add-note-button">
        Add
      </Button>
    </form>
  );
}
