import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ImageViewing from 'react-native-image-viewing';

import type { ImageViewerProps, MediaViewProps, VideoPlayerProps } from '../../adapters/evidence';

export function DevicePhoto({ uri, label, onError }: MediaViewProps): ReactElement {
  return (
    <Image
      source={{ uri }}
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
export function DeviceVideoPlayer({ uri, label, onError, onProgress }: VideoPlayerProps): ReactElement {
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
