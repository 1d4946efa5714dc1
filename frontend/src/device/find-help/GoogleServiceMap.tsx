import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type MapStyleElement } from 'react-native-maps';

import type { ServiceMapProps } from '../../adapters/find-help';
import { computeMapBounds } from '../../find-help/geo';
import { colors } from '../../theme';

const HIDDEN = [{ visibility: 'off' }];

/** Draws only roads, water and place names. */
const LOW_DATA_STYLE: MapStyleElement[] = [
  { featureType: 'poi', stylers: HIDDEN },
  { featureType: 'transit', stylers: HIDDEN },
  { featureType: 'landscape.man_made', stylers: HIDDEN },
  { featureType: 'landscape.natural.terrain', stylers: HIDDEN },
  { featureType: 'administrative.land_parcel', stylers: HIDDEN },
  { elementType: 'labels.icon', stylers: HIDDEN },
];

export function GoogleServiceMap({ pins, onPinPress, onLoad }: ServiceMapProps): ReactElement {
  const { centre, latSpan, lngSpan } = computeMapBounds(pins);
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={LOW_DATA_STYLE}
      initialRegion={{
        latitude: centre.lat,
        longitude: centre.lng,
        latitudeDelta: latSpan,
        longitudeDelta: lngSpan,
      }}
      showsBuildings={false}
      showsIndoors={false}
      toolbarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      moveOnMarkerPress={false}
      onMapLoaded={() => onLoad()}
    >
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
          title={pin.title}
          pinColor={colors.primary}
          onPress={() => onPinPress(pin.id)}
        />
      ))}
    </MapView>
  );
}
