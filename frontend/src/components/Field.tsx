import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../theme';
import { FieldFrame } from './FieldFrame';
import { Input, inputFrameStyles, type InputProps } from './Input';

export interface FieldProps extends InputProps {
  testID: string;
  label: string;
  error?: string;
  hint?: string;
}

export function Field({
  testID,
  label,
  error,
  hint,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: FieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame testID={testID} label={label} error={error} hint={hint}>
      <Input
        testID={testID}
        aria-label={label}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          inputFrameStyles.frame,
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && inputFrameStyles.focused,
          Boolean(error) && inputFrameStyles.invalid,
          style,
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.button, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
});
