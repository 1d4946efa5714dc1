import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AUDIO_BITS_PER_SECOND } from '../../src/adapters/evidence';
import { Banner } from '../../src/components/Banner';
import { EmptyState } from '../../src/components/EmptyState';
import { Screen } from '../../src/components/Screen';
import { Text } from '../../src/components/Text';
import { useRecording, type CaptureCallbacks } from '../../src/evidence/use-recording';
import { useFormatters } from '../../src/formatting/use-formatters';
import { useAdapters } from '../../src/runtime/hooks';
import { ShutterButton } from './ShutterButton';

/** Allows for the container and for an encoder that exceeds its bit rate. */
const MAX_BYTES_PER_MS = (AUDIO_BITS_PER_SECOND / 8 / 1000) * 1.25;

interface AudioStepProps extends CaptureCallbacks {
  limitBytes: number;
  onBack: () => void;
}

export function AudioStep({ limitBytes, onCapture, onError, onBack }: AudioStepProps): ReactElement {
  const { t } = useTranslation('evidence');
  const { formatDuration } = useFormatters();
  const { audioRecorder } = useAdapters().evidence;
  const { elapsedMs, toggleRecording } = useRecording({
    maxDurationMs: limitBytes / MAX_BYTES_PER_MS,
    onCapture,
    onError,
    async record(onStop) {
      const stopRequest = new Promise<void>((resolve) => onStop(resolve));
      const recording = await audioRecorder.startRecording();
      await stopRequest;
      return recording.stop();
    },
  });
  const isRecording = elapsedMs !== null;
  const label = t(isRecording ? 'capture.stop' : 'capture.start');

  return (
    <Screen testID="audio-screen" title={t('types.audio')} onBack={isRecording ? toggleRecording : onBack}>
      <EmptyState
        testID="recording-time"
        icon={isRecording ? AudioLines : Mic}
        tone={isRecording ? 'danger' : 'primary'}
        title={
          isRecording ? t('capture.recording', { duration: formatDuration(elapsedMs) }) : t('capture.ready')
        }
      />
      <ShutterButton label={label} isRecording={isRecording} onPress={toggleRecording} />
      <Text variant="captionStrong" color="textMuted" align="center" aria-hidden>
        {label}
      </Text>
      <Banner tone="neutral" message={t('capture.audioNotice')} />
    </Screen>
  );
}
