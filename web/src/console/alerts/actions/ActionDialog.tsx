import type { ReactElement } from 'react';

import {
  clearAlert,
  closeAlert,
  recordAlertResponse,
  type AlertDetail,
  type AlertOutcome,
  type AlertSummary,
} from '../../../api/generated';
import { Field } from '../../components/Field';
import { FormDialog } from '../../components/FormDialog';
import { getCallerName, OUTCOME_LABELS } from '../labels';
import type { AlertAction } from './available-actions';
import { MAX_NOTE_LENGTH } from './NoteForm';
import { useAlertMutation } from './use-alert-mutation';

export type DialogAction = Exclude<AlertAction, 'acknowledge' | 'take-over'>;

interface DialogDefinition {
  title: string;
  submitLabel: string;
  consequence: string;
  fields?: ReactElement;
  sendRequest(path: { alert_id: string }, form: FormData): Promise<{ data: AlertDetail }>;
}

const ESTIMATE_FIELD = (
  <Field label="Minutes until arrival" hint="Leave it empty if you have no estimate.">
    {(props) => (
      <input {...props} name="etaMinutes" type="number" min={1} max={600} data-testid="eta-input" />
    )}
  </Field>
);

const OUTCOME_FIELDS = (
  <>
    <fieldset className="choices">
      <legend>Outcome</legend>
      {Object.entries(OUTCOME_LABELS).map(([outcome, { text }]) => (
        <label key={outcome} className="choice">
          <input
            type="radio"
            name="outcome"
            value={outcome}
            required
            data-testid={`outcome-${outcome.replaceAll('_', '-')}`}
          />
          {text}
        </label>
      ))}
    </fieldset>
    <Field label="Note (optional)">
      {(props) => (
        <input
          {...props}
          name="note"
          maxLength={MAX_NOTE_LENGTH}
          autoComplete="off"
          data-testid="resolve-note-input"
        />
      )}
    </Field>
  </>
);

const DIALOGS: Record<DialogAction, DialogDefinition> = {
  'responder-sent': {
    title: 'Responder sent',
    submitLabel: 'Mark as sent',
    consequence: 'The caller and their contacts will see that a responder is on the way.',
    fields: ESTIMATE_FIELD,
    sendRequest: (path, form) =>
      recordAlertResponse({
        path,
        body: { response: 'responder_sent', etaMinutes: Number(form.get('etaMinutes')) || null },
      }),
  },
  'no-responder': {
    title: 'No responder available',
    submitLabel: 'Mark as unavailable',
    consequence:
      'The caller and their contacts will see that nobody is coming and that they should call 112. You can still send a responder later.',
    sendRequest: (path) => recordAlertResponse({ path, body: { response: 'no_responder' } }),
  },
  arrived: {
    title: 'Responder arrived',
    submitLabel: 'Mark as arrived',
    consequence:
      'This stops the 8-minute timer and cannot be undone. The alert stays open until you resolve it.',
    sendRequest: (path) => recordAlertResponse({ path, body: { response: 'arrived' } }),
  },
  resolve: {
    title: 'Resolve',
    submitLabel: 'Resolve the alert',
    consequence: 'Tracking stops and contacts are told the outcome. This cannot be undone.',
    fields: OUTCOME_FIELDS,
    sendRequest: (path, form) =>
      closeAlert({
        path,
        body: { outcome: form.get('outcome') as AlertOutcome, note: String(form.get('note')).trim() || null },
      }),
  },
  clear: {
    title: 'Clear',
    submitLabel: 'Clear from the queue',
    consequence:
      'This alert was ended on the phone, possibly by somebody else. Clear it only if nothing in the audio or the trail worries you.',
    sendRequest: (path) => clearAlert({ path }),
  },
};

interface ActionDialogProps {
  action: DialogAction;
  alert: AlertSummary;
  onClose: () => void;
  onAlertClosed: (() => void) | undefined;
}

export function ActionDialog({ action, alert, onClose, onAlertClosed }: ActionDialogProps): ReactElement {
  const { title, submitLabel, consequence, fields, sendRequest } = DIALOGS[action];
  const mutation = useAlertMutation();

  function handleSuccess({ clearedAt }: AlertDetail): void {
    onClose();
    if (clearedAt) {
      onAlertClosed?.();
    }
  }

  return (
    <FormDialog
      title={`${title}: ${getCallerName(alert)}`}
      submitLabel={submitLabel}
      mutation={mutation}
      onSubmit={(form) =>
        mutation.mutate(() => sendRequest({ alert_id: alert.id }, form), { onSuccess: handleSuccess })
      }
      onClose={onClose}
    >
      <p>{consequence}</p>
      {fields}
    </FormDialog>
  );
}
