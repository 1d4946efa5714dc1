import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../src/components/Button';
import { Dialog } from '../../src/components/Dialog';
import { renderListScrollView } from '../../src/components/DividedScrollView';
import { IconButton } from '../../src/components/IconButton';
import { Screen } from '../../src/components/Screen';
import { SectionHeading } from '../../src/components/SectionHeading';
import { HelplineList } from '../../src/find-help/components/HelplineList';
import { ServiceCard } from '../../src/find-help/components/ServiceCard';
import { getHelplinesForFilter } from '../../src/find-help/helplines';
import type { NearbyService } from '../../src/find-help/services';
import { useDeviceOrigin } from '../../src/find-help/use-device-origin';
import { useNearbyServices } from '../../src/find-help/use-nearby-services';
import { usePlaceSearch } from '../../src/find-help/use-place-search';
import { useSearchReset } from '../../src/find-help/use-search-reset';
import { useAdapters } from '../../src/runtime/hooks';
import { spacing } from '../../src/theme';
import { useAppNavigation, useRouteParams } from '../navigation/hooks';
import { FilterChips } from './FilterChips';
import { PlaceField } from './PlaceField';
import { PlaceSuggestions } from './PlaceSuggestions';
import { SearchStatus } from './SearchStatus';
import { ServiceMapPanel } from './ServiceMapPanel';

export function FindHelpScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [resetCount, setResetCount] = useState(0);
  useSearchReset(() => {
    navigation.setParams({ filter: undefined });
    setResetCount((count) => count + 1);
  });
  return <ServiceSearch key={resetCount} />;
}

function ServiceSearch(): ReactElement {
  const { t } = useTranslation('findHelp');
  const navigation = useAppNavigation();
  const filter = useRouteParams<'FindHelp'>()?.filter ?? 'all';
  const { ServiceMap } = useAdapters().findHelp;
  const [mapState, setMapState] = useState<'hidden' | 'confirming' | 'shown'>('hidden');
  const device = useDeviceOrigin();
  const placeSearch = usePlaceSearch();
  const nearby = useNearbyServices({
    origin: placeSearch.place ?? device.origin,
    filter,
    isDeviceOrigin: placeSearch.place === null,
  });
  const isMapShown = mapState === 'shown';

  const openService = ({ service, distanceKm }: NearbyService): void =>
    navigation.navigate('ServiceDetail', { serviceId: service.id, service, distanceKm });
  const searchFromDevice = (): void => {
    Keyboard.dismiss();
    placeSearch.choosePlace(null);
    device.requestLocation();
  };

  const controls = placeSearch.isChoosing ? (
    <PlaceSuggestions search={placeSearch} />
  ) : (
    <View style={styles.section}>
      <FilterChips filter={filter} onChange={(nextFilter) => navigation.setParams({ filter: nextFilter })} />
      <SearchStatus nearby={nearby} device={device} filter={filter} />
      {isMapShown && ServiceMap && nearby.services.length > 0 && (
        <ServiceMapPanel ServiceMap={ServiceMap} services={nearby.services} onOpen={openService} />
      )}
    </View>
  );
  // The search field scrolls with the list, which needs the whole height of a small screen.
  const header = (
    <View style={styles.header}>
      <View style={styles.searchRow}>
        <PlaceField
          search={placeSearch}
          isLocated={device.status === 'located'}
          onLocate={searchFromDevice}
        />
        {ServiceMap && (
          <IconButton
            testID="map-toggle"
            variant={isMapShown ? 'primary' : 'surface'}
            icon={isMapShown ? List : MapIcon}
            label={t(isMapShown ? 'map.hide' : 'map.show')}
            isDisabled={!isMapShown && nearby.services.length === 0}
            onPress={() => setMapState(isMapShown ? 'hidden' : 'confirming')}
          />
        )}
      </View>
      {controls}
    </View>
  );
  const footer = (
    <View style={styles.section}>
      <SectionHeading>{t('helplines.section')}</SectionHeading>
      <HelplineList helplines={getHelplinesForFilter(filter)} />
      <Button
        testID="all-helplines"
        variant="text"
        label={t('helplines.all')}
        onPress={() => navigation.navigate('Helplines')}
      />
    </View>
  );

  return (
    <Screen testID="find-help-screen" title={t('title')} isScrollable={false} isPadded={false}>
      <FlatList
        testID="service-list"
        data={placeSearch.isChoosing ? [] : nearby.services}
        keyExtractor={({ service }) => service.id}
        renderItem={({ item }) => <ServiceCard {...item} onOpen={() => openService(item)} />}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        renderScrollComponent={renderListScrollView}
        contentContainerStyle={styles.list}
      />
      <Dialog
        testID="map-dialog"
        isVisible={mapState === 'confirming'}
        title={t('map.askTitle')}
        message={t('map.askMessage')}
        confirmLabel={t('map.show')}
        onConfirm={() => setMapState('shown')}
        onCancel={() => setMapState('hidden')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: 2 },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  list: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  section: { gap: spacing.sm },
});
