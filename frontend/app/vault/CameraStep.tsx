import CircleDot from 'lucide-react-native/icons/circle-dot';
import MicOff from 'lucide-react-native/icons/mic-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CameraHandle, CameraProps } from '../../src/adapters/evidence';
import { IconButton } from '../../src/components/IconButton';
import { Pill } from '../../src/components/Pill';
import { Screen } from '../../src/components/Screen';
import { useRecording, type CaptureCallbacks } from '../../src/evidence/use-recording';
import { useFormatters } from '../../src/formatting/use-formatters';
import { usePermission } from '../../src/permissions/use-permission';
import { useAdapters } from '../../src/runtime/hooks';
import { colors, radii, sizes, spacing } from '../../src/theme';
import { getCurrentTimestamp } from '../../src/vault/environment';
import { ShutterButton } from './ShutterButton';

interface CameraStepProps extends CaptureCallbacks {
  mode: CameraProps['mode'];
  limitBytes: number;
  onBack: () => void;
}

export function CameraStep({ mode, limitBytes, onCapture, onError, onBack }: CameraStepProps): ReactElement {
  const { t } = useTranslation('evidence');
  const { formatDuration } = useFormatters();
  const {
    evidence: { Camera },
    platform,
  } = useAdapters();
  const microphoneStatus = usePermission('microphone').status;
  const cameraRef = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState<CameraProps['facing']>('back');
  const [isReady, setIsReady] = useState(false);
  const [isTakingPhoto, setIsTakingPhoto] = useState(false);
  const isMuted = microphoneStatus !== 'granted';

  const { elapsedMs, toggleRecording } = useRecording({
    onCapture,
    onError,
    record(onStop) {
      const camera = cameraRef.current;
      if (!camera) throw new Error('the camera is not mounted');
      onStop(() => camera.stopRecording());
      return camera.recordVideo(limitBytes);
    },
  });
  const isRecording = elapsedMs !== null;

  function takePhoto(): void {
    const capturedAt = getCurrentTimestamp(platform);
    setIsTakingPhoto(true);
    cameraRef.current
      ?.takePhoto()
      .then((file) => onCapture({ file, capturedAt, hasReachedLimit: false }), onError);
  }

  const recordingLabel = t(isRecording ? 'capture.stop' : 'capture.start');
  return (
    <Screen
      testID="camera-screen"
      title={t(`types.${mode}`)}
      isScrollable={false}
      onBack={isRecording ? toggleRecording : onBack}
      footer={
        <View style={styles.controls}>
          <View style={styles.spacer} />
          <ShutterButton
            label={mode === 'photo' ? t('capture.takePhoto') : recordingLabel}
            isRecording={isRecording}
            isDisabled={!isReady || isTakingPhoto}
            onPress={mode === 'photo' ? takePhoto : toggleRecording}
          />
          <IconButton
            testID="camera-switch"
            icon={SwitchCamera}
            label={t('capture.switchCamera')}
            isDisabled={isRecording}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </View>
      }
    >
      <View style={styles.viewfinder}>
        {microphoneStatus !== null && (
          <Camera
            ref={cameraRef}
            mode={mode}
            facing={facing}
            isMuted={isMuted}
            onReady={() => setIsReady(true)}
            onError={onError}
          />
        )}
        <View style={styles.status}>
          {isRecording && (
            <Pill testID="recording-time" tone="danger" icon={CircleDot} label={formatDuration(elapsedMs)} />
          )}
          {mode === 'video' && isReady && isMuted && (
            <Pill
              testID="camera-muted"
              tone="warning"
              icon={MicOff}
              label={t('capture.muted')}
              maxFontSizeMultiplier={1.4}
            />
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, borderRadius: radii.card, overflow: 'hidden', backgroundColor: colors.text },
  status: { padding: spacing.md, gap: spacing.sm },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingVertical: spacing.sm,
  },
  spacer: { width: sizes.touchTarget },
});
