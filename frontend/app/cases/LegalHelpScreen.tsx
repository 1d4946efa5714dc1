import BookOpen from 'lucide-react-native/icons/book-open';
import Building from 'lucide-react-native/icons/building';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { Screen } from '../../src/components/Screen';
import { SectionHeading } from '../../src/components/SectionHeading';
import { HelplineList } from '../../src/find-help/components/HelplineList';
import { ServiceRow } from '../../src/find-help/components/ServiceRow';
import { getHelplinesForFilter } from '../../src/find-help/helplines';
import { useDeviceOrigin } from '../../src/find-help/use-device-origin';
import { useNearbyServices } from '../../src/find-help/use-nearby-services';
import { SearchStatus } from '../find-help/SearchStatus';
import { useAppNavigation } from '../navigation/hooks';

const MAX_SERVICE_COUNT = 4;

/** These have no confirmed phone number. A website is text: a link would leave browser history. */
const ORGANISATIONS = [
  { key: 'probono', name: 'ProBono.Org' },
  { key: 'womensLegalCentre', name: "Women's Legal Centre" },
  { key: 'humanRights', name: 'Lawyers for Human Rights' },
] as const;

export function LegalHelpScreen(): ReactElement {
  const { t } = useTranslation('cases');
  const navigation = useAppNavigation();
  const device = useDeviceOrigin();
  const nearby = useNearbyServices({ origin: device.origin, filter: 'legal_aid' });
  // Courts share the category, and would otherwise displace the advice offices from the truncated list.
  const services = [...nearby.services]
    .sort((first, second) => Number(first.service.kind === 'court') - Number(second.service.kind === 'court'))
    .slice(0, MAX_SERVICE_COUNT);

  return (
    <Screen testID="legal-help-screen" title={t('legalHelp.title')}>
      <HelplineList helplines={getHelplinesForFilter('legal_aid')} />
      <SearchStatus nearby={nearby} device={device} filter="legal_aid" />
      {services.map(({ service, distanceKm }) => (
        <ServiceRow
          key={service.id}
          service={service}
          distanceKm={distanceKm}
          onOpen={() => navigation.navigate('ServiceDetail', { serviceId: service.id, service, distanceKm })}
        />
      ))}
      <Button
        testID="legal-help-search"
        variant="secondary"
        icon={MapPin}
        label={t('legalHelp.search')}
        onPress={() => navigation.navigate('FindHelp', { filter: 'legal_aid' })}
      />
      <SectionHeading>{t('legalHelp.organisations')}</SectionHeading>
      <ListCard>
        {ORGANISATIONS.map(({ key, name }) => (
          <ListRow key={key} icon={Building} title={name} subtitle={t(`legalHelp.scopes.${key}`)} />
        ))}
        <ListRow
          testID="legal-help-guide"
          icon={BookOpen}
          title={t('legalHelp.guide')}
          onPress={() => navigation.navigate('Guide', { guideId: 'free-legal-help' })}
        />
      </ListCard>
    </Screen>
  );
}
