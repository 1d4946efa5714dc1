import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import type { ServiceMapProps } from '../../../frontend/src/adapters/find-help';
import { computeMapBounds } from '../../../frontend/src/find-help/geo';
import { colors } from '../../../frontend/src/theme';
import { previewControls } from '../../preview/controls';

const PIN_SIZE = 36;

/** Places the pins on a grid. Like the real map, it does not load while offline. */
export function PreviewServiceMap({ pins, onPinPress, onLoad }: ServiceMapProps): ReactElement {
  const { centre, latSpan, lngSpan } = computeMapBounds(pins);
  useEffect(() => {
    if (previewControls.getState().isOnline) onLoad();
  }, [onLoad]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" aria-hidden>
        <Defs>
          <Pattern id="grid" width={44} height={44} patternUnits="userSpaceOnUse">
            <Path d="M0 22H44M22 0V44" stroke={colors.surface} strokeWidth={3} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#grid)" />
      </Svg>
      {pins.map((pin) => (
        <Pressable
          key={pin.id}
          testID={`map-pin-${pin.id}`}
          role="button"
          aria-label={pin.title}
          onPress={() => onPinPress(pin.id)}
          style={[
            styles.pin,
            {
              left: `${50 + (100 * (pin.lng - centre.lng)) / lngSpan}%`,
              top: `${50 - (100 * (pin.lat - centre.lat)) / latSpan}%`,
            },
          ]}
        >
          <MapPin size={PIN_SIZE} color={colors.surface} fill={colors.primary} strokeWidth={1.5} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute', marginLeft: -PIN_SIZE / 2, marginTop: -PIN_SIZE },
});
