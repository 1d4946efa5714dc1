import type { ReactElement, ReactNode, SubmitEvent } from 'react';

import { getErrorMessage } from '../api-errors';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Notice } from './Notice';

interface FormDialogProps {
  title: string;
  submitLabel: string;
  mutation: { isPending: boolean; error: unknown };
  onSubmit: (form: FormData) => void;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog around one request. A refusal is shown in it, with the input intact. */
export function FormDialog({
  title,
  submitLabel,
  mutation,
  onSubmit,
  onClose,
  children,
}: FormDialogProps): ReactElement {
  function handleSubmit(event: SubmitEvent<HTMLFormElement>): void {
    event.preventDefault();
    onSubmit(new FormData(event.currentTarget));
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <form className="stack" onSubmit={handleSubmit}>
        {children}
        {mutation.error !== null && <Notice tone="error">{getErrorMessage(mutation.error)}</Notice>}
        <div className="dialog-actions">
          <Button type="submit" disabled={mutation.isPending} data-testid="dialog-submit-button">
            {submitLabel}
          </Button>
          <Button variant="plain" onClick={onClose} data-testid="dialog-cancel-button">
            Cancel
          </Button>
        </div>
      </form>
    </Dialog>
  );
}
