import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '../../src/adapters/find-help';
import { Banner } from '../../src/components/Banner';
import { Spinner } from '../../src/components/Spinner';
import { HelplineCard } from '../../src/find-help/components/HelplineCard';
import { ServiceRow } from '../../src/find-help/components/ServiceRow';
import { findHelpline } from '../../src/find-help/helplines';
import { getServiceDistanceKm } from '../../src/find-help/services';
import { useServicesById } from '../../src/find-help/use-services-by-id';
import { useAppNavigation } from '../navigation/hooks';

interface ReferralsProps {
  referralIds: string[];
  origin: Coordinates | null;
}

export function Referrals({ referralIds, origin }: ReferralsProps): ReactElement {
  const { t } = useTranslation('chat');
  const { t: tCommon } = useTranslation();
  const navigation = useAppNavigation();
  // Helplines are bundled, so their cards need no request.
  const helplineIds = referralIds.filter(findHelpline);
  const services = useServicesById(referralIds.filter((id) => !helplineIds.includes(id)));
  // A service in an earlier conversation may have lost its verification since.
  const verifiedServices = services.data?.filter((service) => service.verified) ?? [];

  return (
    <>
      {services.isLoading && <Spinner />}
      {services.isError && (
        <Banner
          testID="referrals-failed"
          tone="warning"
          message={t('referralsFailed')}
          action={{
            testID: 'referrals-retry',
            label: tCommon('actions.retry'),
            onPress: () => void services.refetch(),
          }}
        />
      )}
      {verifiedServices.map((service) => {
        const distanceKm = getServiceDistanceKm(service, origin);
        return (
          <ServiceRow
            key={service.id}
            service={service}
            distanceKm={distanceKm}
            onOpen={() =>
              navigation.navigate('ServiceDetail', { serviceId: service.id, service, distanceKm })
            }
          />
        );
      })}
      {helplineIds.map((id) => (
        <HelplineCard key={id} helplineId={id} />
      ))}
    </>
  );
}
