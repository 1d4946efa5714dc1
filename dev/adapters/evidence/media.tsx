import { useEffect, useState, type ReactElement } from 'react';
import { Modal } from 'react-native';

import type {
  AudioPlayer,
  ImageViewerProps,
  MediaViewProps,
  PlaybackStatus,
  VideoPlayerProps,
} from '../../../frontend/src/adapters/evidence';
import { readPreviewFile } from '../vault/files';

const FILL_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' } as const;

function useObjectUrl(uri: string): string | undefined {
  const [url, setUrl] = useState<string>();
  useEffect(() => {
    const pendingUrl = readPreviewFile(uri).then((blob) => URL.createObjectURL(blob));
    void pendingUrl.then(setUrl);
    return () => void pendingUrl.then((objectUrl) => URL.revokeObjectURL(objectUrl));
  }, [uri]);
  return url;
}

export function PreviewPhoto({ uri, label, onError }: MediaViewProps): ReactElement {
  return <img src={useObjectUrl(uri)} alt={label} onError={onError} style={FILL_STYLE} />;
}

/** A double click stands in for the pinch. */
export function PreviewImageViewer({ uri, Header, onClose }: ImageViewerProps): ReactElement {
  const [isZoomed, setIsZoomed] = useState(false);
  const style = { ...FILL_STYLE, background: 'black', transform: `scale(${isZoomed ? 2 : 1})` };
  return (
    <Modal aria-label="Image viewer" onRequestClose={onClose}>
      <img src={useObjectUrl(uri)} alt="" onDoubleClick={() => setIsZoomed(!isZoomed)} style={style} />
      <Header />
    </Modal>
  );
}

export function PreviewVideoPlayer({ uri, label, onError, onProgress }: VideoPlayerProps): ReactElement {
  return (
    <video
      controls
      src={useObjectUrl(uri)}
      aria-label={label}
      onError={onError}
      onTimeUpdate={onProgress}
      style={FILL_STYLE}
    />
  );
}

export function createPreviewAudioPlayer(
  uri: string,
  onStatus: (status: PlaybackStatus) => void,
): AudioPlayer {
  const audio = new Audio();
  const listeners = new AbortController();
  for (const eventName of ['durationchange', 'timeupdate', 'play', 'pause', 'error']) {
    const reportStatus = (): void =>
      onStatus({
        isPlaying: !audio.paused,
        positionMs: audio.currentTime * 1000,
        durationMs: Number.isFinite(audio.duration) ? audio.duration * 1000 : 0,
        isSeekable: true,
        hasFailed: audio.error !== null,
      });
    audio.addEventListener(eventName, reportStatus, { signal: listeners.signal });
  }
  const loading = readPreviewFile(uri).then((blob) => (audio.src = URL.createObjectURL(blob)));
  return {
    play: () => void loading.then(() => audio.play()),
    pause: () => audio.pause(),
    async seek(positionMs) {
      await loading;
      audio.currentTime = positionMs / 1000;
    },
    release() {
      listeners.abort();
      audio.pause();
      void loading.then((url) => URL.revokeObjectURL(url));
    },
  };
}
