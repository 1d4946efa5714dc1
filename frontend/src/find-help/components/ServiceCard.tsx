import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../theme';
import { getServiceType, type NearbyService } from '../services';
import { useServiceText } from '../use-service-text';
import { SERVICE_ICONS } from './service-icons';
import { ServiceActions } from './ServiceActions';
import { ServicePills } from './ServicePills';

export function ServiceCard({
  service,
  distanceKm,
  onOpen,
}: NearbyService & { onOpen: () => void }): ReactElement {
  const { summary, hours } = useServiceText(service, distanceKm);
  return (
    <Card testID={`service-card-${service.id}`} style={styles.card}>
      <ListRow
        testID={`service-open-${service.id}`}
        icon={SERVICE_ICONS[getServiceType(service)]}
        title={service.name}
        subtitle={`${summary}\n${hours}`}
        onPress={onOpen}
      />
      <View style={styles.pills}>
        <ServicePills service={service} />
      </View>
      <ServiceActions service={service} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: spacing.sm },
  pills: { marginTop: -spacing.md, marginBottom: spacing.xs },
});
