import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../theme';
import { Input, inputFrameStyles, type InputProps } from './Input';
import { useScreenSize } from './use-screen-size';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends Omit<InputProps, 'style' | 'onFocus' | 'onBlur'> {
  testID: string;
  /** Read by screen readers. */
  label: string;
  /** Replaces `placeholder` while the field has no focus. */
  blurredPlaceholder?: string;
  trailing?: ReactNode;
}

export function SearchField({
  label,
  placeholder,
  blurredPlaceholder = placeholder,
  trailing,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { hasLargeText } = useScreenSize();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[inputFrameStyles.frame, styles.field, isFocused && inputFrameStyles.focused]}>
      {!hasLargeText && <Search size={20} color={colors.textMuted} />}
      <Input
        aria-label={label}
        placeholder={isFocused ? placeholder : blurredPlaceholder}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.4}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm, paddingLeft: spacing.md },
  // The frame shows the focus, so the input has no outline of its own.
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget, outlineStyle: 'solid', outlineWidth: 0 },
});
