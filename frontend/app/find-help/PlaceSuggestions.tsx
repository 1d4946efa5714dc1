import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { isNetworkError, useErrorMessage } from '../../src/api/errors';
import { Banner } from '../../src/components/Banner';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { LoadingState } from '../../src/components/LoadingState';
import { SectionHeading } from '../../src/components/SectionHeading';
import type { PlaceSearch } from '../../src/find-help/use-place-search';
import { spacing } from '../../src/theme';

export function PlaceSuggestions({ search }: { search: PlaceSearch }): ReactElement {
  const { t } = useTranslation('findHelp');
  const { t: tCommon } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (search.error) {
    return (
      <Banner
        testID="place-failed"
        tone="warning"
        message={isNetworkError(search.error) ? t('place.offline') : getErrorMessage(search.error)}
        action={{ testID: 'place-retry', label: tCommon('actions.retry'), onPress: search.submitQuery }}
      />
    );
  }
  if (!search.suggestions) return <LoadingState />;
  if (search.suggestions.length === 0) {
    return (
      <Banner
        testID="place-not-found"
        title={t('place.notFoundTitle')}
        message={t('place.notFoundMessage')}
      />
    );
  }
  return (
    <View style={styles.section}>
      <SectionHeading>{t('place.choose')}</SectionHeading>
      <ListCard testID="place-suggestions">
        {search.suggestions.map((place, index) => (
          <ListRow
            key={`${place.name} ${place.lat} ${place.lng}`}
            testID={`place-suggestion-${index}`}
            icon={MapPin}
            title={place.name}
            subtitle={t(`provinces.${place.province}`)}
            onPress={() => {
              Keyboard.dismiss();
              search.choosePlace(place);
            }}
          />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
