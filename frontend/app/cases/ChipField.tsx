import type { ReactElement } from 'react';

import { Chip } from '../../src/components/Chip';
import { ChipRow } from '../../src/components/ChipRow';
import { FieldFrame } from '../../src/components/FieldFrame';

interface ChipFieldProps<Value> {
  testID: string;
  label: string;
  hint?: string;
  options: readonly Value[];
  value: Value;
  getLabel: (option: Value) => string;
  onChange: (option: Value) => void;
}

/** A choice of one option. Each chip's testID is `<testID>-<option>`. */
export function ChipField<Value extends string | number | null>({
  testID,
  label,
  hint,
  options,
  value,
  getLabel,
  onChange,
}: ChipFieldProps<Value>): ReactElement {
  return (
    <FieldFrame testID={testID} label={label} hint={hint}>
      <ChipRow isWrapping>
        {options.map((option) => {
          const optionId = `${testID}-${String(option ?? 'none').replaceAll('_', '-')}`;
          return (
            <Chip
              key={optionId}
              testID={optionId}
              label={getLabel(option)}
              isSelected={option === value}
              onPress={() => onChange(option)}
            />
          );
        })}
      </ChipRow>
    </FieldFrame>
  );
}
