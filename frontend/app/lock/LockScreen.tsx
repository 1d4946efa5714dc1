import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { Screen } from '../../src/components/Screen';
import { PinPrompt } from './PinPrompt';

export function LockScreen({ onForgotPin }: { onForgotPin?: () => void }): ReactElement {
  const { t } = useTranslation('vault');
  return (
    <Screen testID="lock-screen">
      <PinPrompt mode="unlock" title={t('lock.title')} subtitle={t('lock.subtitle')} />
      {onForgotPin && (
        <Button testID="forgot-pin" variant="text" label={t('lock.forgotPin')} onPress={onForgotPin} />
      )}
    </Screen>
  );
}
