import { createElement, useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import type {
  CameraProps,
  ImageViewerProps,
  LocalFile,
  MediaViewProps,
  PlaybackStatus,
} from '../../src/adapters/evidence';
import { encodeUtf8 } from '../../src/crypto/bytes';
import type { FakeFiles } from './vault';

export const CAPTURED_CONTENT = 'CAPTURED-MARKER';
export const REENCODED_CONTENT = 'REENCODED-MARKER';

export function createFakeEvidenceAdapters(files: FakeFiles) {
  let fileCount = 0;
  function createFile(
    directory: string,
    fileName: string,
    mimeType: string,
    content = CAPTURED_CONTENT,
  ): LocalFile {
    const uri = `${files.cacheDirectory}/${directory}/${(fileCount += 1)}-${fileName}`;
    files.contents.set(uri, encodeUtf8(content));
    return { uri, fileName, mimeType };
  }
  const readFile = ({ uri, fileName, mimeType }: LocalFile) => ({
    fileName,
    mimeType,
    bytes: files.getContents(uri),
  });

  function Camera({ ref, onReady }: CameraProps) {
    const finishRecording = useRef<() => void>(undefined);
    useEffect(onReady, [onReady]);
    useImperativeHandle(ref, () => ({
      takePhoto: () => Promise.resolve(createFile('Camera', 'photo.jpg', 'image/jpeg')),
      recordVideo: () =>
        new Promise((resolve) => {
          finishRecording.current = () => resolve(createFile('Camera', 'video.mp4', 'video/mp4'));
        }),
      stopRecording: () => finishRecording.current?.(),
    }));
    return createElement(View, { testID: 'fake-camera' });
  }

  const pickFiles = () => Promise.resolve(pickers.nextFiles.splice(0));
  const pickers = { nextFiles: [] as LocalFile[], pickMedia: pickFiles, pickDocuments: pickFiles };
  const printedHtml: string[] = [];
  const sharedFiles: ReturnType<typeof readFile>[] = [];
  const viewedFiles: ReturnType<typeof readFile>[] = [];

  return {
    Camera,
    audioRecorder: {
      startRecording: () =>
        Promise.resolve({ stop: () => Promise.resolve(createFile('Audio', 'recording.aac', 'audio/aac')) }),
    },
    pickers,
    Photo: ({ uri }: MediaViewProps) => createElement(View, { testID: 'fake-photo', id: uri }),
    ImageViewer: ({ Header }: ImageViewerProps) => createElement(Header),
    VideoPlayer: ({ uri }: MediaViewProps) => createElement(View, { testID: 'fake-video', id: uri }),
    createAudioPlayer(_uri: string, onStatus: (status: PlaybackStatus) => void) {
      let status = {
        isPlaying: false,
        positionMs: 0,
        durationMs: 20_000,
        isSeekable: true,
        hasFailed: false,
      };
      const update = (changes: Partial<PlaybackStatus>) => onStatus((status = { ...status, ...changes }));
      return {
        play: () => update({ isPlaying: true }),
        pause: () => update({ isPlaying: false }),
        seek: (positionMs: number) => Promise.resolve(update({ positionMs })),
        release: () => undefined,
      };
    },
    printer: {
      printedHtml,
      printToFile(html: string) {
        printedHtml.push(html);
        return Promise.resolve(createFile('Print', 'document.pdf', 'application/pdf', html).uri);
      },
    },
    sharing: {
      sharedFiles,
      viewedFiles,
      shareFile: async (file: LocalFile) => void sharedFiles.push(readFile(file)),
      viewFile: async (file: LocalFile) => void viewedFiles.push(readFile(file)),
    },
    WakeLock: () => createElement(View, { testID: 'fake-wake-lock' }),
    imageEncoder: {
      encodeJpeg: (_uri: string, _options: { maxEdgePx: number }) =>
        Promise.resolve(createFile('ImageManipulator', 'image.jpg', 'image/jpeg', REENCODED_CONTENT).uri),
    },
  };
}
