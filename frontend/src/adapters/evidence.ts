import type { ComponentType, ReactElement, Ref } from 'react';

export interface LocalFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface CameraHandle {
  takePhoto(): Promise<LocalFile>;
  /** Resolves after `stopRecording`, or when the file reaches `maxSizeBytes`. */
  recordVideo(maxSizeBytes: number): Promise<LocalFile>;
  stopRecording(): void;
}

export interface CameraProps {
  ref: Ref<CameraHandle>;
  mode: 'photo' | 'video';
  facing: 'back' | 'front';
  isMuted: boolean;
  onReady: () => void;
  onError: (error: Error) => void;
}

export const AUDIO_BITS_PER_SECOND = 64_000;

export interface AudioRecording {
  stop(): Promise<LocalFile>;
}

export interface AudioRecorder {
  startRecording(): Promise<AudioRecording>;
}

/** Both resolve to copies in the cache directory, or to an empty list if the user cancels. */
export interface FilePickers {
  pickMedia(): Promise<LocalFile[]>;
  pickDocuments(): Promise<LocalFile[]>;
}

export interface MediaViewProps {
  uri: string;
  label: string;
  /** Called if the platform cannot decode the file. */
  onError: () => void;
}

export interface ImageViewerProps {
  uri: string;
  Header: () => ReactElement;
  onClose: () => void;
}

export interface VideoPlayerProps extends MediaViewProps {
  /** Called about once a second during playback. */
  onProgress: () => void;
}

export interface PlaybackStatus {
  isPlaying: boolean;
  positionMs: number;
  durationMs: number;
  isSeekable: boolean;
  hasFailed: boolean;
}

export interface AudioPlayer {
  play(): void;
  pause(): void;
  seek(positionMs: number): Promise<void>;
  release(): void;
}

export interface Printer {
  /** Returns the URI of an A4 PDF in the cache directory. */
  printToFile(html: string): Promise<string>;
}

/** Both resolve once the user is back in the app. */
export interface Sharing {
  shareFile(file: LocalFile): Promise<void>;
  /** Rejects if no installed app can show the file. */
  viewFile(file: LocalFile): Promise<void>;
}

export interface ImageEncoder {
  /** Writes the pixels alone, with no metadata, to a JPEG in the cache directory and returns its URI. */
  encodeJpeg(uri: string, options: { maxEdgePx: number; quality: number }): Promise<string>;
}

export interface EvidenceAdapters {
  Camera: ComponentType<CameraProps>;
  audioRecorder: AudioRecorder;
  pickers: FilePickers;
  Photo: ComponentType<MediaViewProps>;
  /** Full screen, with zoom. */
  ImageViewer: ComponentType<ImageViewerProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  createAudioPlayer: (uri: string, onStatus: (status: PlaybackStatus) => void) => AudioPlayer;
  printer: Printer;
  sharing: Sharing;
  imageEncoder: ImageEncoder;
  /** Keeps the screen on while mounted, because a screen timeout locks the vault. */
  WakeLock: ComponentType;
}
