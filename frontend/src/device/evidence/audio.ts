import {
  AudioModule,
  createAudioPlayer,
  RecordingPresets,
  setAudioModeAsync,
  type RecordingOptions,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import {
  AUDIO_BITS_PER_SECOND,
  type AudioPlayer,
  type AudioRecorder,
  type PlaybackStatus,
} from '../../adapters/evidence';
import { logError } from '../../runtime/log-error';

const KEEP_AWAKE_TAG = 'evidence-audio';
const STATUS_INTERVAL_MS = 250;
const ADTS_EXTENSION = '.aac';
/** ADTS plays up to its last frame if the app dies. MP4 needs an index that only `stop` writes. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  // iOS chooses the container by extension.
  extension: ADTS_EXTENSION,
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
  numberOfChannels: 1,
  bitRate: AUDIO_BITS_PER_SECOND,
};

/** On iOS this mode both plays and records, so playback leaves the microphone to an alert. */
const AUDIO_MODE = { allowsRecording: true, playsInSilentMode: true };

/** An alert leaves iOS's session in a category that only records. */
export async function preparePlayback(): Promise<void> {
  if (Platform.OS === 'ios') await setAudioModeAsync(AUDIO_MODE);
}

export const audioRecorder: AudioRecorder = {
  async startRecording() {
    await setAudioModeAsync(AUDIO_MODE);
    const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
    try {
      // Only this call, not the constructor, applies the options under `ios` and `android`.
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      recorder.record();
    } catch (error) {
      recorder.release();
      throw error;
    }
    return {
      async stop() {
        const { uri } = recorder;
        try {
          await recorder.stop();
        } finally {
          recorder.release();
          await deactivateKeepAwake(KEEP_AWAKE_TAG);
        }
        if (!uri) throw new Error('the recorder has no uri');
        return { uri, fileName: 'recording.aac', mimeType: 'audio/aac' };
      },
    };
  },
};

export function createDeviceAudioPlayer(
  uri: string,
  onStatus: (status: PlaybackStatus) => void,
): AudioPlayer {
  const player = createAudioPlayer(
    { uri },
    { updateInterval: STATUS_INTERVAL_MS, allowsExternalPlayback: false },
  );
  // expo-audio leaves ExoPlayer's constant-bitrate seeking off, so a seek in ADTS returns to the start.
  const isSeekable = Platform.OS !== 'android' || !uri.endsWith(ADTS_EXTENSION);
  const subscription = player.addListener('playbackStatusUpdate', (status) =>
    onStatus({
      isPlaying: status.playing && !status.didJustFinish,
      positionMs: status.currentTime * 1000,
      durationMs: status.duration * 1000,
      isSeekable,
      hasFailed: Boolean(status.error),
    }),
  );
  async function startPlayback(): Promise<void> {
    await preparePlayback();
    player.play();
  }
  return {
    play: () => void startPlayback().catch((error: unknown) => logError('startPlayback', error)),
    pause: () => player.pause(),
    seek: (positionMs) => player.seekTo(positionMs / 1000),
    release() {
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}
