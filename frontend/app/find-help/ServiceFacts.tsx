import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ServicePoint } from '../../src/api/generated';
import { Banner } from '../../src/components/Banner';
import { Hero } from '../../src/components/Hero';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { formatPhoneNumber } from '../../src/contacts/phone-number';
import { SERVICE_ICONS } from '../../src/find-help/components/service-icons';
import { getServiceType, type NearbyService } from '../../src/find-help/services';
import { useServiceText } from '../../src/find-help/use-service-text';
import { useFormatters } from '../../src/formatting/use-formatters';

export function ServiceFacts({ service, distanceKm }: NearbyService): ReactElement {
  const { t } = useTranslation('findHelp');
  const { summary, hours } = useServiceText(service, distanceKm);
  const isShelter = service.category === 'shelter';
  const area = [service.town, service.province && t(`provinces.${service.province}`)]
    .filter(Boolean)
    .join(', ');

  return (
    <>
      <Hero icon={SERVICE_ICONS[getServiceType(service)]} title={service.name} message={summary} />
      {isShelter && (
        <Banner
          tone="warning"
          icon={EyeOff}
          title={t('service.addressPrivate')}
          message={t('detail.shelter')}
        />
      )}
      {service.kind === 'care_centre' && <Banner message={t('detail.careCentre')} />}
      <ListCard>
        <ListRow icon={Clock} title={hours} />
        {service.phone && <ListRow icon={Phone} title={formatPhoneNumber(service.phone)} />}
        {!service.phone && !isShelter && <ListRow icon={Phone} title={t('service.phoneUnknown')} />}
        <ListRow
          icon={MapPin}
          title={service.address ?? area}
          subtitle={service.address ? area : undefined}
        />
        <SourceRow service={service} />
      </ListCard>
    </>
  );
}

function SourceRow({ service }: { service: ServicePoint }): ReactElement {
  const { t } = useTranslation('findHelp');
  const { formatDate } = useFormatters();
  return (
    <ListRow
      testID="service-source"
      icon={service.verified ? BadgeCheck : CircleAlert}
      tone={service.verified ? 'primary' : 'warning'}
      title={t(`verification.${service.verification}`, {
        date: formatDate(service.confirmedOn ?? service.sourceDate),
      })}
      subtitle={t('detail.source', { source: service.source, date: formatDate(service.sourceDate) })}
    />
  );
}
