import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ImageViewing from 'react-native-image-viewing';

import type { ImageViewerProps, MediaViewProps, VideoPlayerProps } from '../../adapters/evidence';
import { logError } from '../../runtime/log-error';
import { preparePlayback } from './audio';

export function DevicePhoto({ uri, label, onError }: MediaViewProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      accessible
      alt={label}
      cachePolicy="none"
      contentFit="contain"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function DeviceImageViewer({ uri, Header, onClose }: ImageViewerProps): ReactElement {
  return (
    <ImageViewing
      visible
      images={[{ uri }]}
      imageIndex={0}
      animationType="none"
      HeaderComponent={Header}
      onRequestClose={onClose}
    />
  );
}

/** Full screen, casting and picture-in-picture are off, because none of them has the quick exit. */
function NativeVideoPlayer({ uri, label, onError, onProgress }: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer({ uri }, (newPlayer) => {
    newPlayer.allowsExternalPlayback = false;
    newPlayer.timeUpdateEventInterval = 1;
  });

  useEffect(() => {
    const subscriptions = [
      player.addListener('timeUpdate', () => {
        if (player.playing) onProgress();
      }),
      player.addListener('statusChange', ({ status }) => {
        if (status === 'error') onError();
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [player, onError, onProgress]);

  return (
    <VideoView
      player={player}
      aria-label={label}
      nativeControls
      fullscreenOptions={{ enable: false }}
      allowsPictureInPicture={false}
      allowsVideoFrameAnalysis={false}
      style={StyleSheet.absoluteFill}
    />
  );
}

/**
 * On iOS, expo-video switches any audio session but `playAndRecord` to `playback` when its view mounts.
 * That would stop a silent alert's recording.
 */
export function DeviceVideoPlayer(props: VideoPlayerProps): ReactElement | null {
  const [isPrepared, setIsPrepared] = useState(false);
  const handleError = useEffectEvent(props.onError);
  useEffect(() => {
    preparePlayback().then(
      () => setIsPrepared(true),
      (error: unknown) => {
        logError('preparePlayback', error);
        handleError();
      },
    );
  }, []);
  return isPrepared ? <NativeVideoPlayer {...props} /> : null;
}
