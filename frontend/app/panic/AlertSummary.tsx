import type { LucideIcon } from 'lucide-react-native';
import Car from 'lucide-react-native/icons/car';
import Headset from 'lucide-react-native/icons/headset';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Mic from 'lucide-react-native/icons/mic';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AlertPhase } from '../../src/alerts/alert-phase';
import { ARRIVAL_TARGET_MINUTES, RECORDING_CHUNK_COUNT } from '../../src/alerts/constants';
import type { LocalAlert } from '../../src/alerts/state';
import { Hero } from '../../src/components/Hero';
import { Text } from '../../src/components/Text';
import { useScreenSize } from '../../src/components/use-screen-size';
import { colors, spacing, type Tone } from '../../src/theme';
import { ProgressRing } from './ProgressRing';

const PHASE_STYLES: Record<AlertPhase, { testID: string; icon: LucideIcon; tone: Tone }> = {
  connecting: { testID: 'alert-connecting', icon: RadioTower, tone: 'warning' },
  offline: { testID: 'alert-offline', icon: WifiOff, tone: 'danger' },
  active: { testID: 'alert-active', icon: RadioTower, tone: 'primary' },
  unanswered: { testID: 'alert-unanswered', icon: PhoneCall, tone: 'danger' },
  acknowledged: { testID: 'alert-acknowledged', icon: Headset, tone: 'primary' },
  responderSent: { testID: 'alert-responder-sent', icon: Car, tone: 'primary' },
  noResponder: { testID: 'alert-no-responder', icon: PhoneCall, tone: 'danger' },
  arrived: { testID: 'alert-arrived', icon: MapPinCheck, tone: 'primary' },
};

interface AlertSummaryProps {
  alert: LocalAlert;
  phase: AlertPhase;
  isPractice: boolean;
}

function RecordingCountdown({ alert, phase, isPractice }: AlertSummaryProps): ReactElement {
  const { t } = useTranslation('alerts');
  const isCompact = useScreenSize().isShort || phase === 'offline' || isPractice;
  const remainingSeconds = RECORDING_CHUNK_COUNT - alert.recordedChunkCount;
  const color = isPractice ? 'primary' : 'error';
  return (
    <View accessible role="timer" aria-label={t('recording.remaining', { count: remainingSeconds })}>
      <ProgressRing
        isPlaying
        size={isCompact ? 88 : 128}
        color={isPractice ? colors.primary : colors.panic}
        durationSeconds={RECORDING_CHUNK_COUNT}
        initialRemainingSeconds={remainingSeconds}
      >
        <Mic size={isCompact ? 18 : 24} color={colors[color]} />
        <Text
          testID="recording-countdown"
          variant={isCompact ? 'title' : 'display'}
          color={color}
          maxFontSizeMultiplier={1}
        >
          {remainingSeconds}
        </Text>
      </ProgressRing>
    </View>
  );
}

export function AlertSummary(props: AlertSummaryProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { alert, phase } = props;
  const isRecording = alert.recordingStatus === 'recording';
  const { testID, icon, tone } = PHASE_STYLES[phase];
  return (
    <View style={styles.summary}>
      {isRecording && <RecordingCountdown {...props} />}
      <View testID={testID} aria-live="polite">
        <Hero
          icon={isRecording ? undefined : icon}
          tone={tone}
          title={t(`phase.${phase}.title`)}
          message={t(`phase.${phase}.message`, { minutes: ARRIVAL_TARGET_MINUTES })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md } });
