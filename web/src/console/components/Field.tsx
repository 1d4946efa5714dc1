import { useId, type ReactElement } from 'react';

interface ControlProps {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Renders the input, select or textarea, which must receive `controlProps`. */
  children: (controlProps: ControlProps) => ReactElement;
}

export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  const id = useId();
  const description = error ?? hint;
  const descriptionId = description ? `${id}-description` : undefined;
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {children({ id, 'aria-invalid': Boolean(error), 'aria-describedby': descriptionId })}
      {description && (
        <p id={descriptionId} className={error ? 'field-error' : 'muted'}>
          {description}
        </p>
      )}
    </div>
  );
}
