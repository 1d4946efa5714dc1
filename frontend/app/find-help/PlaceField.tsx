import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '../../src/components/IconButton';
import { useScreenSize } from '../../src/components/use-screen-size';
import type { PlaceSearch } from '../../src/find-help/use-place-search';
import { colors, fonts, radii, sizes, spacing } from '../../src/theme';

const MAX_QUERY_LENGTH = 100;

interface PlaceFieldProps {
  search: PlaceSearch;
  isLocated: boolean;
  onLocate: () => void;
}

export function PlaceField({ search, isLocated, onLocate }: PlaceFieldProps): ReactElement {
  const { t } = useTranslation('findHelp');
  const { hasLargeText } = useScreenSize();
  const [isFocused, setIsFocused] = useState(false);
  const placeholder = isLocated && !isFocused ? 'place.nearYou' : 'place.placeholder';
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      {!hasLargeText && <Search size={20} color={colors.textMuted} />}
      <TextInput
        testID="place-input"
        aria-label={t('place.label')}
        placeholder={t(placeholder)}
        placeholderTextColor={colors.textMuted}
        value={search.text}
        onChangeText={search.changeText}
        onSubmitEditing={search.submit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        returnKeyType="search"
        selectTextOnFocus
        // Autocorrect and autofill would keep the place where another user of the phone sees it.
        autoCorrect={false}
        autoComplete="off"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.4}
        cursorColor={colors.primary}
        style={styles.input}
      />
      <IconButton
        testID="use-my-location"
        variant="plain"
        icon={LocateFixed}
        label={t('location.use')}
        onPress={onLocate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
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
    paddingLeft: spacing.sm,
    color: colors.text,
    fontFamily: fonts.body,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
