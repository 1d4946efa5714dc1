import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ServicePoint } from '../../api/generated';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { getHelpline } from '../helplines';
import { getDirectionsDestination } from '../services';
import { useOpenLink } from '../use-open-link';

export function ServiceActions({ service }: { service: ServicePoint }): ReactElement | null {
  const { t } = useTranslation('findHelp');
  const { failureMessage, dialNumber, openDirections } = useOpenLink();
  const isShelterHelpline = service.category === 'shelter' && service.phone === null;
  const number = isShelterHelpline ? getHelpline('shelter-helpline').number : service.phone;
  const destination = getDirectionsDestination(service);
  if (!number && !destination) return null;

  return (
    <>
      <ButtonRow>
        {number && (
          <Button
            testID={`service-call-${service.id}`}
            isCompact
            icon={Phone}
            label={t(isShelterHelpline ? 'service.callShelterHelpline' : 'service.call')}
            onPress={() => dialNumber(number)}
          />
        )}
        {destination && (
          <Button
            testID={`service-directions-${service.id}`}
            isCompact
            variant="secondary"
            icon={Navigation}
            label={t('service.directions')}
            onPress={() => openDirections(destination)}
          />
        )}
      </ButtonRow>
      {failureMessage && <Banner testID="link-failed" tone="danger" message={failureMessage} />}
    </>
  );
}
