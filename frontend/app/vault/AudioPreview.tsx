import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AudioPlayer, MediaViewProps, PlaybackStatus } from '../../src/adapters/evidence';
import { Card } from '../../src/components/Card';
import { IconButton } from '../../src/components/IconButton';
import { ProgressBar } from '../../src/components/ProgressBar';
import { Text } from '../../src/components/Text';
import { useFormatters } from '../../src/formatting/use-formatters';
import { useAdapters } from '../../src/runtime/hooks';
import { spacing } from '../../src/theme';
import { useVault } from '../../src/vault/hooks';

const SKIP_MS = 10_000;
const END_TOLERANCE_MS = 250;
const INITIAL_STATUS: PlaybackStatus = {
  isPlaying: false,
  positionMs: 0,
  durationMs: 0,
  isSeekable: true,
  hasFailed: false,
};

/** Makes no sound until the user presses play. */
export function AudioPreview({ uri, label, onError }: MediaViewProps): ReactElement {
  const { t } = useTranslation('evidence');
  const { formatDuration } = useFormatters();
  const { createAudioPlayer } = useAdapters().evidence;
  const vault = useVault();
  const playerRef = useRef<AudioPlayer>(null);
  const [{ isPlaying, positionMs, durationMs, isSeekable }, setStatus] = useState(INITIAL_STATUS);

  const handleStatus = useEffectEvent((status: PlaybackStatus) => {
    if (status.isPlaying) vault.autoLock.recordActivity();
    if (status.hasFailed) onError();
    setStatus(status);
  });
  useEffect(() => {
    const player = createAudioPlayer(uri, (status) => handleStatus(status));
    playerRef.current = player;
    return () => player.release();
  }, [createAudioPlayer, uri]);

  function seekTo(targetMs: number): void {
    playerRef.current?.seek(Math.max(0, Math.min(targetMs, durationMs || targetMs))).catch(onError);
  }

  function togglePlayback(): void {
    if (isPlaying) return playerRef.current?.pause();
    if (durationMs > 0 && positionMs >= durationMs - END_TOLERANCE_MS) seekTo(0);
    playerRef.current?.play();
  }

  return (
    <Card testID="preview-audio" style={styles.card}>
      <ProgressBar progress={durationMs > 0 ? positionMs / durationMs : 0} label={label} />
      <View style={styles.times}>
        <Text testID="audio-position" variant="caption" color="textMuted">
          {formatDuration(positionMs)}
        </Text>
        <Text testID="audio-duration" variant="caption" color="textMuted">
          {durationMs > 0 && formatDuration(durationMs)}
        </Text>
      </View>
      <View style={styles.controls}>
        {isSeekable && (
          <IconButton
            testID="audio-rewind"
            icon={RotateCcw}
            label={t('preview.rewind')}
            onPress={() => seekTo(positionMs - SKIP_MS)}
          />
        )}
        <IconButton
          testID={isPlaying ? 'audio-pause' : 'audio-play'}
          variant="primary"
          icon={isPlaying ? Pause : Play}
          label={t(isPlaying ? 'preview.pause' : 'preview.play')}
          onPress={togglePlayback}
        />
        {isSeekable && (
          <IconButton
            testID="audio-forward"
            icon={RotateCw}
            label={t('preview.forward')}
            onPress={() => seekTo(positionMs + SKIP_MS)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, paddingTop: spacing.xxl, gap: spacing.sm },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl },
});
