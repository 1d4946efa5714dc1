import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { HOLD_RETENTION_OFFSET } from '../../src/alerts/constants';
import type { Hold } from '../../src/alerts/use-hold';
import { useAdapters } from '../../src/runtime/hooks';
import { RoundButton, type RoundButtonProps } from './RoundButton';

interface HoldButtonProps extends Pick<RoundButtonProps, 'palette' | 'symbol'> {
  testID: string;
  /** Names the accessibility action. */
  label: string;
  hold: Hold;
}

/** Assistive technology cannot hold, so its action starts the same countdown and then stops it. */
export function HoldButton({ label, hold, ...buttonProps }: HoldButtonProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { haptics } = useAdapters().platform;
  const { remainingSeconds, startHold, cancelHold } = hold;
  const isHolding = remainingSeconds !== null;
  const toggleCountdown = isHolding ? cancelHold : startHold;

  useEffect(() => {
    if (remainingSeconds === null) return;
    haptics.play('light');
    AccessibilityInfo.announceForAccessibility(String(remainingSeconds));
  }, [remainingSeconds, haptics]);

  return (
    <RoundButton
      {...buttonProps}
      ring={isHolding ? 'filling' : 'empty'}
      caption={isHolding ? t('button.keepHolding', { seconds: remainingSeconds }) : t('button.hold')}
      accessibilityHint={t('button.hint')}
      accessibilityActions={[{ name: 'activate', label }]}
      onAccessibilityAction={toggleCountdown}
      onAccessibilityTap={toggleCountdown}
      onPressIn={startHold}
      onPressOut={cancelHold}
      pressRetentionOffset={HOLD_RETENTION_OFFSET}
      // Otherwise the scroll view takes the touch as soon as the finger moves.
      cancelable={false}
      blockNativeResponder
    />
  );
}
