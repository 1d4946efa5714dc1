import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../src/components/IconButton';
import { SearchField } from '../../src/components/SearchField';
import type { PlaceSearch } from '../../src/find-help/use-place-search';

interface PlaceFieldProps {
  search: PlaceSearch;
  isLocated: boolean;
  onLocate: () => void;
}

export function PlaceField({ search, isLocated, onLocate }: PlaceFieldProps): ReactElement {
  const { t } = useTranslation('findHelp');
  return (
    <View style={styles.field}>
      <SearchField
        testID="place-input"
        label={t('place.label')}
        placeholder={t('place.placeholder')}
        blurredPlaceholder={isLocated ? t('place.nearYou') : undefined}
        value={search.text}
        onChangeText={search.changeText}
        onSubmitEditing={search.submitQuery}
        selectTextOnFocus
        trailing={
          <IconButton
            testID="use-my-location"
            variant="plain"
            icon={LocateFixed}
            label={t('location.use')}
            onPress={onLocate}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
