import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../src/components/Card';
import { EmergencyCall } from '../../src/components/EmergencyCall';
import { Hero } from '../../src/components/Hero';
import { ProgressBar } from '../../src/components/ProgressBar';
import { Text } from '../../src/components/Text';
import { useFormatters } from '../../src/formatting/use-formatters';
import { spacing } from '../../src/theme';
import { LOCKOUT_DURATION_MS } from '../../src/vault/lock/attempt-counter';

export function LockoutCountdown({ remainingMs }: { remainingMs: number }): ReactElement {
  const { t } = useTranslation('vault');
  const { formatDuration } = useFormatters();
  return (
    <>
      <Hero icon={Timer} tone="warning" title={t('lockout.title')} message={t('lockout.message')} />
      <Card testID="pin-lockout" style={styles.card}>
        <Text color="textMuted" align="center">
          {t('lockout.countdownLabel')}
        </Text>
        <Text
          testID="pin-lockout-countdown"
          role="timer"
          variant="display"
          align="center"
          style={styles.countdown}
        >
          {formatDuration(Math.ceil(remainingMs / 1000) * 1000)}
        </Text>
        <ProgressBar progress={1 - remainingMs / LOCKOUT_DURATION_MS} label={t('lockout.title')} />
        <Text variant="caption" color="textMuted" align="center">
          {t('lockout.countdownHint')}
        </Text>
      </Card>
      <EmergencyCall variant="link" />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  countdown: { fontSize: 48, lineHeight: 56, fontVariant: ['tabular-nums'] },
});
