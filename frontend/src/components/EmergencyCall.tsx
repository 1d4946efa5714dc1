import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../runtime/hooks';
import { Banner } from './Banner';
import { Button } from './Button';
import { EMERGENCY_NUMBER, POLICE_NUMBER } from './emergency-numbers';
import { Sheet } from './Sheet';
import { Text } from './Text';

const BUTTON_VARIANTS = { link: 'dangerText', outline: 'dangerOutline', solid: 'danger' } as const;

export function EmergencyCall({
  variant = 'outline',
}: {
  variant?: keyof typeof BUTTON_VARIANTS;
}): ReactElement {
  const { t } = useTranslation();
  const { linking } = useAdapters().platform;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [failedNumber, setFailedNumber] = useState<string | null>(null);

  const dialNumber = (number: string): void => {
    setFailedNumber(null);
    linking.openUrl(`tel:${number}`).then(
      () => setIsSheetVisible(false),
      () => setFailedNumber(number),
    );
  };

  return (
    <>
      <Button
        testID="emergency-call"
        variant={BUTTON_VARIANTS[variant]}
        icon={Phone}
        label={t(variant === 'link' ? 'emergency.link' : 'emergency.button')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        testID="emergency-sheet"
        isVisible={isSheetVisible}
        title={t('emergency.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        {failedNumber && <Banner tone="danger" message={t('emergency.failed', { number: failedNumber })} />}
        <Button
          testID="emergency-call-112"
          variant="danger"
          icon={Phone}
          label={t('emergency.callEmergency')}
          onPress={() => dialNumber(EMERGENCY_NUMBER)}
        />
        <Button
          testID="emergency-call-10111"
          variant="dangerOutline"
          icon={Phone}
          label={t('emergency.callPolice')}
          onPress={() => dialNumber(POLICE_NUMBER)}
        />
        <Text variant="caption" align="center" color="textMuted">
          {t('emergency.message')}
        </Text>
      </Sheet>
    </>
  );
}
