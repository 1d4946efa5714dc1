import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../src/api/errors';
import { EmptyState } from '../../src/components/EmptyState';
import { ErrorState } from '../../src/components/ErrorState';
import { LoadingState } from '../../src/components/LoadingState';
import { Screen } from '../../src/components/Screen';
import { SectionHeading } from '../../src/components/SectionHeading';
import { HelplineCard } from '../../src/find-help/components/HelplineCard';
import { HelplineList } from '../../src/find-help/components/HelplineList';
import { ServiceActions } from '../../src/find-help/components/ServiceActions';
import { findHelpline, getHelplinesForFilter } from '../../src/find-help/helplines';
import { useSearchReset } from '../../src/find-help/use-search-reset';
import { useServicesById } from '../../src/find-help/use-services-by-id';
import { useAppNavigation, useRouteParams } from '../navigation/hooks';
import { FlagService } from './FlagService';
import { ServiceFacts } from './ServiceFacts';

export function ServiceDetailScreen(): ReactElement {
  const { t } = useTranslation('findHelp');
  const getErrorMessage = useErrorMessage();
  const navigation = useAppNavigation();
  useSearchReset(() => {
    if (navigation.isFocused()) navigation.goBack();
  });
  const { serviceId, service: listedService, distanceKm } = useRouteParams<'ServiceDetail'>();
  const isHelpline = findHelpline(serviceId) !== undefined;
  const query = useServicesById(isHelpline ? [] : [serviceId]);
  const service = query.data ? query.data[0] : listedService;

  const renderContent = (): ReactElement => {
    if (isHelpline) return <HelplineCard helplineId={serviceId} />;
    if (service) return <ServiceFacts service={service} distanceKm={distanceKm} />;
    if (query.isError)
      return <ErrorState message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />;
    if (query.isPending) return <LoadingState />;
    return (
      <EmptyState
        testID="service-retired"
        icon={SearchX}
        title={t('detail.retiredTitle')}
        message={t('detail.retiredMessage')}
      />
    );
  };

  return (
    <Screen testID="service-detail-screen" footer={service && <ServiceActions service={service} />}>
      {renderContent()}
      <SectionHeading>{t(service || isHelpline ? 'detail.noAnswer' : 'helplines.section')}</SectionHeading>
      <HelplineList
        helplines={getHelplinesForFilter(service?.category ?? 'all').filter(({ id }) => id !== serviceId)}
      />
      {service && <FlagService serviceId={service.id} />}
    </Screen>
  );
}
