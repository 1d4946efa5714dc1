import { useCallback, useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapPin, ServiceMapProps } from '../../src/adapters/find-help';
import { Banner } from '../../src/components/Banner';
import { Spinner } from '../../src/components/Spinner';
import { Text } from '../../src/components/Text';
import { useScreenSize } from '../../src/components/use-screen-size';
import { ServiceRow } from '../../src/find-help/components/ServiceRow';
import { getPinPosition, type NearbyService } from '../../src/find-help/services';
import { colors, radii, spacing } from '../../src/theme';

const LOAD_TIMEOUT_MS = 15_000;

interface ServiceMapPanelProps {
  ServiceMap: ComponentType<ServiceMapProps>;
  services: NearbyService[];
  onOpen: (service: NearbyService) => void;
}

export function ServiceMapPanel({ ServiceMap, services, onOpen }: ServiceMapPanelProps): ReactElement {
  const { t } = useTranslation('findHelp');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const pins = services.flatMap(({ service }): MapPin[] => {
    const position = getPinPosition(service);
    return position ? [{ ...position, id: service.id, title: service.name }] : [];
  });
  const selected = services.find(({ service }) => service.id === selectedId);

  return (
    <View style={styles.panel}>
      {pins.length > 0 && (
        <MapFrame
          key={pins.map((pin) => pin.id).join()}
          ServiceMap={ServiceMap}
          pins={pins}
          onPinPress={setSelectedId}
        />
      )}
      {selected && <ServiceRow {...selected} onOpen={() => onOpen(selected)} />}
      {pins.length < services.length && (
        <Text testID="map-omissions" variant="caption" color="textMuted">
          {t('map.omissions')}
        </Text>
      )}
    </View>
  );
}

function MapFrame({
  ServiceMap,
  ...mapProps
}: Pick<ServiceMapPanelProps, 'ServiceMap'> & Omit<ServiceMapProps, 'onLoad'>): ReactElement {
  const { t } = useTranslation('findHelp');
  const { t: tCommon } = useTranslation();
  const { isShort } = useScreenSize();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const handleLoad = useCallback(() => setStatus('loaded'), []);

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  if (status === 'failed') {
    return (
      <Banner
        testID="map-failed"
        tone="warning"
        message={t('map.failed')}
        action={{ testID: 'map-retry', label: tCommon('actions.retry'), onPress: () => setStatus('loading') }}
      />
    );
  }
  return (
    <View testID="service-map" style={[styles.frame, { height: isShort ? 220 : 300 }]}>
      <ServiceMap {...mapProps} onLoad={handleLoad} />
      {status === 'loading' && <Spinner size="large" />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, marginTop: spacing.xs },
  frame: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.tint,
  },
});
