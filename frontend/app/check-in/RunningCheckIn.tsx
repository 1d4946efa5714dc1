import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClockReading } from '../../src/alerts/use-clock-reading';
import { useErrorMessage } from '../../src/api/errors';
import { getCheckInService } from '../../src/check-in/service';
import type { CheckInTimer } from '../../src/check-in/slice';
import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Hero } from '../../src/components/Hero';
import { OfflineBanner } from '../../src/components/OfflineBanner';
import { Screen } from '../../src/components/Screen';
import { Sheet } from '../../src/components/Sheet';
import { Text } from '../../src/components/Text';
import { useScreenSize } from '../../src/components/use-screen-size';
import { useFormatters } from '../../src/formatting/use-formatters';
import { useService } from '../../src/runtime/hooks';
import { colors } from '../../src/theme';
import { PinStep } from '../panic/PinStep';
import { ProgressRing } from '../panic/ProgressRing';
import { DEFAULT_DURATION_MINUTES, DurationChips, MINUTE_MS } from './DurationChips';
import { PermissionNotice } from './PermissionNotice';

type TimerChange = 'end' | 'extend';

function TimerSummary({ timer }: { timer: CheckInTimer }): ReactElement {
  const { t } = useTranslation('checkIn');
  const { formatTime, formatDuration } = useFormatters();
  const { isShort } = useScreenSize();
  const remainingMs = Math.max(0, timer.deadlineAtMs - useClockReading().wallTimeMs);
  return (
    <>
      <ProgressRing
        // The ring's animation pauses in the background, so each second redraws it instead.
        restartKey={remainingMs}
        isPlaying={false}
        size={isShort ? 164 : 220}
        color={remainingMs > 0 ? colors.primary : colors.panic}
        durationSeconds={Math.max(timer.deadlineAtMs - timer.startedAtMs, remainingMs, 1) / 1_000}
        initialRemainingSeconds={remainingMs / 1_000}
      >
        <Text
          testID="check-in-remaining"
          variant={isShort ? 'display' : 'countdown'}
          maxFontSizeMultiplier={1.1}
        >
          {formatDuration(remainingMs)}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
          {t('running.remaining')}
        </Text>
      </ProgressRing>
      {remainingMs > 0 ? (
        <Hero
          title={t('runningDetail', { time: formatTime(timer.deadlineAtMs) })}
          message={t('running.message')}
        />
      ) : (
        <Hero title={t('overdue.title')} message={t('overdue.message')} />
      )}
    </>
  );
}

export function RunningCheckIn({ timer }: { timer: CheckInTimer }): ReactElement {
  const { t } = useTranslation('checkIn');
  const { t: tCommon } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const service = useService(getCheckInService);
  const [addedMinutes, setAddedMinutes] = useState(DEFAULT_DURATION_MINUTES);
  const [step, setStep] = useState<'timer' | 'duration' | TimerChange>('timer');
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: ({ change, isDuress }: { change: TimerChange; isDuress: boolean }) =>
      change === 'end'
        ? service.endTimer(timer, { isDuress })
        : service.extendTimer(timer, addedMinutes * MINUTE_MS, { isDuress }),
  });

  if (step === 'end' || step === 'extend') {
    return (
      <PinStep
        subtitle={t(`pin.${step}`)}
        onBack={() => setStep('timer')}
        onAccepted={({ isDuress }) => {
          mutate({ change: step, isDuress });
          setStep('timer');
        }}
      />
    );
  }
  return (
    <Screen
      testID="check-in-running-screen"
      title={t('title')}
      footer={
        <>
          <Button
            testID="extend-check-in"
            variant="secondary"
            icon={Plus}
            label={t('running.extend')}
            isLoading={isPending && variables.change === 'extend'}
            isDisabled={isPending}
            onPress={() => setStep('duration')}
          />
          <Button
            testID="end-check-in"
            label={t('running.end')}
            isLoading={isPending && variables.change === 'end'}
            isDisabled={isPending}
            onPress={() => setStep('end')}
          />
        </>
      }
    >
      {error && (
        <Banner
          testID="check-in-error"
          tone="danger"
          title={t('running.failed')}
          message={getErrorMessage(error)}
        />
      )}
      <TimerSummary timer={timer} />
      <OfflineBanner message={t('running.offline')} />
      <PermissionNotice name="notifications" />
      <PermissionNotice name="location" />
      <Sheet
        testID="extend-check-in-sheet"
        isVisible={step === 'duration'}
        title={t('running.extend')}
        onClose={() => setStep('timer')}
        footer={
          <Button
            testID="confirm-extension"
            label={tCommon('actions.continue')}
            onPress={() => setStep('extend')}
          />
        }
      >
        <DurationChips selectedMinutes={addedMinutes} onSelect={setAddedMinutes} />
      </Sheet>
    </Screen>
  );
}
