import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../src/components/Text';
import { useScreenSize } from '../../src/components/use-screen-size';
import { ServiceCard } from '../../src/find-help/components/ServiceCard';
import { useDeviceOrigin } from '../../src/find-help/use-device-origin';
import { useNearbyServices } from '../../src/find-help/use-nearby-services';
import { colors, radii, spacing } from '../../src/theme';
import { useAppNavigation } from '../navigation/hooks';

const CARE_DEADLINES = [
  { purpose: 'hiv', hours: 72 },
  { purpose: 'pregnancy', hours: 120 },
] as const;

export function CareDeadlines(): ReactElement {
  const { t } = useTranslation('guides');
  const { hasLargeText } = useScreenSize();
  return (
    <View testID="care-deadlines" style={[styles.deadlines, !hasLargeText && styles.row]}>
      {CARE_DEADLINES.map(({ purpose, hours }) => (
        <View key={purpose} accessible style={[styles.deadline, !hasLargeText && styles.column]}>
          <Text variant="heading" color="textInverse">
            {t('care.hours', { hours })}
          </Text>
          <Text variant="caption" color="textInverse">
            {t(`care.${purpose}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Renders nothing without a location; the screen's button then opens the search. */
export function NearestCareCentre(): ReactElement | null {
  const navigation = useAppNavigation();
  const { origin } = useDeviceOrigin();
  const [nearest] = useNearbyServices({ origin, filter: 'care_centre' }).services;
  if (!origin || !nearest) return null;
  const { service, distanceKm } = nearest;
  return (
    <ServiceCard
      {...nearest}
      onOpen={() => navigation.navigate('ServiceDetail', { serviceId: service.id, service, distanceKm })}
    />
  );
}

const styles = StyleSheet.create({
  deadlines: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  deadline: { gap: 2, padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.primary },
});
