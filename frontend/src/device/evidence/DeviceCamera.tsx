import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraProps } from '../../adapters/evidence';

/** About 10 minutes fit in one item. */
const VIDEO_BITS_PER_SECOND = 2_500_000;

export function DeviceCamera({ ref, mode, facing, isMuted, onReady, onError }: CameraProps): ReactElement {
  const viewRef = useRef<CameraView>(null);
  useKeepAwake();

  useImperativeHandle(ref, () => {
    // React clears `viewRef` at unmount, when a recording still has to be stopped.
    const view = viewRef.current;
    return {
      async takePhoto() {
        const photo = await view?.takePictureAsync({ quality: 0.9, shutterSound: false });
        if (!photo) throw new Error('takePictureAsync returned no file');
        return { uri: photo.uri, fileName: 'photo.jpg', mimeType: 'image/jpeg' };
      },
      async recordVideo(maxSizeBytes) {
        // iOS applies videoBitrate only together with a codec.
        const video = await view?.recordAsync({ maxFileSize: maxSizeBytes, codec: 'avc1' });
        if (!video) throw new Error('recordAsync returned no file');
        return video.uri.endsWith('.mov')
          ? { uri: video.uri, fileName: 'video.mov', mimeType: 'video/quicktime' }
          : { uri: video.uri, fileName: 'video.mp4', mimeType: 'video/mp4' };
      },
      stopRecording: () => view?.stopRecording(),
    };
  }, []);

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      mode={mode === 'photo' ? 'picture' : 'video'}
      facing={facing}
      mute={isMuted}
      flash="off"
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
