import { useState, type ComponentRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useService } from '../runtime/hooks';
import { colors, fonts, radii, sizes, spacing } from '../theme';
import { getVault } from '../vault/get-vault';
import { FieldFrame } from './FieldFrame';

export interface FieldProps extends TextInputProps {
  testID: string;
  label: string;
  error?: string;
  hint?: string;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function Field({
  testID,
  label,
  error,
  hint,
  style,
  onFocus,
  onBlur,
  onChangeText,
  ...inputProps
}: FieldProps): ReactElement {
  const vault = useService(getVault);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame testID={testID} label={label} error={error} hint={hint}>
      <TextInput
        testID={testID}
        aria-label={label}
        // Autocorrect and autofill would keep typed words where another user of the phone sees them.
        autoCorrect={false}
        autoComplete="off"
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accentLight}
        cursorColor={colors.primary}
        {...inputProps}
        onChangeText={(text) => {
          // The keyboard's touches do not reach the app, so typing has to postpone the idle lock.
          vault.autoLock.recordActivity();
          onChangeText?.(text);
        }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.body,
    fontSize: 16,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
});
