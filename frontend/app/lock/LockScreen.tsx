import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { Screen } from '../../src/components/Screen';
import { useScreenSize } from '../../src/components/use-screen-size';
import { PinPrompt } from './PinPrompt';

interface LockScreenProps {
  onAddEvidence?: () => void;
  onForgotPin?: () => void;
}

export function LockScreen({ onAddEvidence, onForgotPin }: LockScreenProps): ReactElement {
  const { t } = useTranslation('vault');
  const { t: tEvidence } = useTranslation('evidence');
  const { isShort } = useScreenSize();
  return (
    <Screen testID="lock-screen">
      <PinPrompt mode="unlock" title={t('lock.title')} subtitle={isShort ? undefined : t('lock.subtitle')} />
      {onAddEvidence && (
        <Button
          testID="add-evidence-locked"
          variant="secondary"
          isCompact
          icon={Plus}
          label={tEvidence('add.withoutPin')}
          onPress={onAddEvidence}
        />
      )}
      {onForgotPin && (
        <Button testID="forgot-pin" variant="text" label={t('lock.forgotPin')} onPress={onForgotPin} />
      )}
    </Screen>
  );
}
