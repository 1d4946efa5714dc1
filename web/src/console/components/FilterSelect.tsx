import type { ReactElement } from 'react';

import { Field } from './Field';

interface FilterSelectProps<Value extends string> {
  label: string;
  testId: string;
  options: Record<Value, string>;
  value: Value | null | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterSelect<Value extends string>({
  label,
  testId,
  options,
  value,
  onChange,
}: FilterSelectProps<Value>): ReactElement {
  return (
    <Field label={label}>
      {(props) => (
        <select
          {...props}
          value={value ?? ''}
          onChange={(event) => onChange((event.target.value as Value) || undefined)}
          data-testid={testId}
        >
          <option value="">All</option>
          {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
            <option key={optionValue} value={optionValue}>
              {optionLabel}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}
