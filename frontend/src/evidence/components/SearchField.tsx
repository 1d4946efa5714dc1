import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, fonts, radii, sizes, spacing } from '../../theme';

interface SearchFieldProps {
  testID: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ testID, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('evidence');
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Search size={20} color={colors.textMuted} />
      <TextInput
        testID={testID}
        aria-label={t('list.searchLabel')}
        placeholder={t('list.search')}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        returnKeyType="search"
        autoCorrect={false}
        autoComplete="off"
        maxFontSizeMultiplier={1.4}
        cursorColor={colors.primary}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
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
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    color: colors.text,
    fontFamily: fonts.body,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
