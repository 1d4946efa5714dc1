import type { ComponentRef, ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useService } from '../runtime/hooks';
import { colors, fonts, radii } from '../theme';
import { getVault } from '../vault/get-vault';

export interface InputProps extends TextInputProps {
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** The unframed text input behind every field. */
export function Input({ style, onChangeText, ...inputProps }: InputProps): ReactElement {
  const vault = useService(getVault);
  return (
    <TextInput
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
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { color: colors.text, fontFamily: fonts.body, fontSize: 16 },
});

export const inputFrameStyles = StyleSheet.create({
  frame: {
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
});
