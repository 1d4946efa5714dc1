import { useMutation } from '@tanstack/react-query';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Flag from 'lucide-react-native/icons/flag';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../src/api/errors';
import { flagService, type FlagReason } from '../../src/api/generated';
import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';
import { Text } from '../../src/components/Text';

const REASONS = [
  { reason: 'wrong_number', icon: PhoneOff },
  { reason: 'closed', icon: DoorClosed },
] as const;

export function FlagService({ serviceId }: { serviceId: string }): ReactElement {
  const { t } = useTranslation('findHelp');
  const getErrorMessage = useErrorMessage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const flag = useMutation({
    mutationFn: (reason: FlagReason) => flagService({ path: { service_id: serviceId }, body: { reason } }),
  });

  if (flag.isSuccess) return <Banner testID="flag-sent" tone="success" message={t('flag.sent')} />;
  return (
    <>
      <Button
        testID="flag-service"
        variant="text"
        icon={Flag}
        label={t('flag.open')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        testID="flag-sheet"
        isVisible={isSheetVisible}
        title={t('flag.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <Text color="textMuted">{t('flag.message')}</Text>
        {flag.isError && <Banner testID="flag-failed" tone="danger" message={getErrorMessage(flag.error)} />}
        {REASONS.map(({ reason, icon }) => (
          <Button
            key={reason}
            testID={`flag-${reason.replace('_', '-')}`}
            variant="secondary"
            icon={icon}
            label={t(`flag.${reason}`)}
            isLoading={flag.isPending && flag.variables === reason}
            isDisabled={flag.isPending}
            onPress={() => flag.mutate(reason)}
          />
        ))}
      </Sheet>
    </>
  );
}
