import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { Screen } from '../../src/components/Screen';
import { useScreenSize } from '../../src/components/use-screen-size';
import { PinPrompt } from './PinPrompt';

export function LockScreen({ onForgotPin }: { onForgotPin?: () => void }): ReactElement {
  const { t } = useTranslation('vault');
  const { isShort } = useScreenSize();
  return (
    <Screen testID="lock-screen">
      <PinPrompt mode="unlock" title={t('lock.title')} subtitle={isShort ? undefined : t('lock.subtitle')} />
      {onForgotPin && (
        <Button testID="forgot-pin" variant="text" label={t('lock.forgotPin')} onPress={onForgotPin} />
      )}
    </Screen>
  );
}
