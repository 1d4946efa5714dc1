import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { tones, type Tone } from '../theme';

interface SpinnerProps {
  tone?: Tone;
  size?: 'small' | 'large';
}

export function Spinner({ tone = 'primary', size = 'small' }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('states.loading')} color={tones[tone].foreground} size={size} />;
}
