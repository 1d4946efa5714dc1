import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhoneNumber } from '../contacts/phone-number';
import { useAdapters } from '../runtime/hooks';

interface LinkOpener {
  /** Says what to do instead, after no app could open the last link. */
  failureMessage: string | null;
  dialNumber: (number: string) => void;
  openDirections: (destination: string) => void;
}

export function useOpenLink(): LinkOpener {
  const { t } = useTranslation('findHelp');
  const { t: tCommon } = useTranslation();
  const { platform, findHelp } = useAdapters();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  const openUrl = (url: string, message: string): void => {
    setFailureMessage(null);
    platform.linking.openUrl(url).catch(() => setFailureMessage(message));
  };
  return {
    failureMessage,
    dialNumber(number) {
      // Helplines and USSD codes are already in their display format; services are in E.164.
      const displayNumber = number.startsWith('+') ? formatPhoneNumber(number) : number;
      openUrl(`tel:${number.replaceAll(' ', '')}`, tCommon('emergency.failed', { number: displayNumber }));
    },
    openDirections: (destination) =>
      openUrl(findHelp.buildDirectionsUrl(destination), t('service.directionsFailed')),
  };
}
