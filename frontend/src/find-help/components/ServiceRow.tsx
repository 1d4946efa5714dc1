import type { ReactElement } from 'react';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { findHelpline } from '../helplines';
import { getServiceType, type NearbyService } from '../services';
import { useServiceText } from '../use-service-text';
import { HelplineCard } from './HelplineCard';
import { SERVICE_ICONS } from './service-icons';
import { ServicePills } from './ServicePills';

/** A compact card for a referral. A helpline is called directly instead of opened. */
export function ServiceRow({
  service,
  distanceKm,
  onOpen,
}: NearbyService & { onOpen: () => void }): ReactElement {
  const { summary } = useServiceText(service, distanceKm);
  if (findHelpline(service.id)) return <HelplineCard helplineId={service.id} />;
  return (
    <ListCard>
      <ListRow
        testID={`service-open-${service.id}`}
        icon={SERVICE_ICONS[getServiceType(service)]}
        title={service.name}
        subtitle={summary}
        onPress={onOpen}
      >
        <ServicePills service={service} />
      </ListRow>
    </ListCard>
  );
}
