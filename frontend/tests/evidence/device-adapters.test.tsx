import { render, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { deactivateKeepAwake } from 'expo-keep-awake';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createRef } from 'react';
import { AppState, Platform } from 'react-native';

import type { CameraHandle } from '../../src/adapters/evidence';
import { createDeviceEvidenceAdapters } from '../../src/device/evidence';

const mockCamera = {
  takePictureAsync: jest.fn(async () => ({ uri: 'file:///Camera/1.jpg' })),
  recordAsync: jest.fn(async () => ({ uri: 'file:///Camera/1.mov' })),
  stopRecording: jest.fn(),
};
const mockRecorder = {
  uri: 'file:///Audio/1.aac',
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
};
const mockInbox = { name: 'app.nawe-Inbox', delete: jest.fn() };
const mockOtherDirectory = { name: 'other', delete: jest.fn() };
const mockImage = {
  width: 3000,
  height: 4000,
  saveAsync: async () => ({ uri: 'file:///1.jpg' }),
  release: jest.fn(),
};
const mockContext = {
  renderAsync: async () => mockImage,
  resize: jest.fn().mockReturnThis(),
  release: jest.fn(),
};

jest.mock('expo-camera', () => ({
  CameraView({ ref }: { ref: object }) {
    require('react').useImperativeHandle(ref, () => mockCamera);
    return null;
  },
}));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  RecordingPresets: { HIGH_QUALITY: {} },
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: jest.fn(),
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image', () => ({ Image: require('react-native').View }));
jest.mock('expo-video', () => ({
  VideoView: require('react-native').View,
  useVideoPlayer: () => ({ addListener: () => ({ remove: jest.fn() }) }),
}));
jest.mock('react-native-image-viewing', () => () => null);
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ contentUri: 'content://letter' })),
  Directory: jest.fn(() => ({ list: () => [mockInbox, mockOtherDirectory] })),
  Paths: { document: {} },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///Print/1.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const adapters = createDeviceEvidenceAdapters();
const LETTER = { uri: 'file:///letter.pdf', fileName: 'letter.pdf', mimeType: 'application/pdf' };

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(AppState, { currentState: 'active' });
});

async function renderCamera() {
  const ref = createRef<CameraHandle>();
  await render(
    <adapters.Camera ref={ref} mode="video" facing="back" isMuted onReady={jest.fn()} onError={jest.fn()} />,
  );
  return ref.current!;
}

it('takes a photo without the shutter sound', async () => {
  expect(await (await renderCamera()).takePhoto()).toMatchObject({ mimeType: 'image/jpeg' });
  expect(mockCamera.takePictureAsync).toHaveBeenCalledWith(expect.objectContaining({ shutterSound: false }));
});

it('limits the size of a video and names it by its container', async () => {
  expect(await (await renderCamera()).recordVideo(1000)).toMatchObject({ mimeType: 'video/quicktime' });
  expect(mockCamera.recordAsync).toHaveBeenCalledWith(expect.objectContaining({ maxFileSize: 1000 }));
});

it('can stop a video after the view has unmounted', async () => {
  const camera = await renderCamera();
  await screen.unmount();
  camera.stopRecording();
  expect(mockCamera.stopRecording).toHaveBeenCalled();
});

it('releases the recorder and the wake lock after a recording', async () => {
  const recording = await adapters.audioRecorder.startRecording();
  expect(await recording.stop()).toMatchObject({ uri: mockRecorder.uri });
  expect(mockRecorder.release).toHaveBeenCalled();
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

it('records in a container that plays even if the recording is cut off', async () => {
  await adapters.audioRecorder.startRecording();
  expect(mockRecorder.prepareToRecordAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      extension: '.aac',
      android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
    }),
  );
});

it("removes iOS's second copy of a picked document", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [] });
  await adapters.pickers.pickDocuments();
  expect(mockInbox.delete).toHaveBeenCalled();
  expect(mockOtherDirectory.delete).not.toHaveBeenCalled();
});

it('releases a recorder that fails to start', async () => {
  mockRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('busy'));
  await expect(adapters.audioRecorder.startRecording()).rejects.toThrow('busy');
  expect(mockRecorder.release).toHaveBeenCalled();
});

it('reports playback in milliseconds', () => {
  const addListener = jest.fn();
  const onStatus = jest.fn();
  jest.mocked(createAudioPlayer).mockReturnValue({ addListener } as never);
  adapters.createAudioPlayer('file:///1.wav', onStatus);
  addListener.mock.calls[0][1]({
    playing: true,
    didJustFinish: false,
    currentTime: 1.5,
    duration: 20,
    error: null,
  });
  expect(onStatus).toHaveBeenCalledWith({
    isPlaying: true,
    positionMs: 1500,
    durationMs: 20_000,
    isSeekable: true,
    hasFailed: false,
  });
});

it('sets an audio mode that allows playback before it plays on iOS', async () => {
  const play = jest.fn();
  jest.mocked(createAudioPlayer).mockReturnValue({ addListener: jest.fn(), play } as never);

  adapters.createAudioPlayer('file:///1.wav', jest.fn()).play();

  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  expect(play).not.toHaveBeenCalled();
  await waitFor(() => expect(play).toHaveBeenCalled());
});

it('asks the gallery for the original bytes of several files', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///ImagePicker/1.mp4', type: 'video', width: 1, height: 1 }],
  });
  expect(await adapters.pickers.pickMedia()).toMatchObject([{ fileName: '1.mp4', mimeType: 'video/*' }]);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      quality: 1,
      allowsMultipleSelection: true,
      preferredAssetRepresentationMode: 'current',
    }),
  );
});

it('returns no files from a cancelled document picker', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await adapters.pickers.pickDocuments()).toEqual([]);
});

it('keeps a photo out of the image cache', async () => {
  await render(<adapters.Photo uri="file:///1.jpg" label="Photo" onError={jest.fn()} />);
  expect(screen.root).toHaveProp('cachePolicy', 'none');
});

it('plays video without full screen or picture-in-picture', async () => {
  await render(
    <adapters.VideoPlayer uri="file:///1.mp4" label="Video" onError={jest.fn()} onProgress={jest.fn()} />,
  );
  expect(screen.root?.props).toMatchObject({
    fullscreenOptions: { enable: false },
    allowsPictureInPicture: false,
  });
});

it("mounts no video on iOS until the audio mode keeps an alert's microphone on", async () => {
  jest.mocked(setAudioModeAsync).mockReturnValueOnce(new Promise(() => {}));

  await render(
    <adapters.VideoPlayer uri="file:///1.mp4" label="Video" onError={jest.fn()} onProgress={jest.fn()} />,
  );

  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ allowsRecording: true }));
  expect(screen.toJSON()).toBeNull();
});

it("exposes a photo's label to screen readers", async () => {
  await render(<adapters.Photo uri="file:///1.jpg" label="Photo" onError={jest.fn()} />);
  expect(screen.root).toHaveProp('accessible', true);
});

it('prints on A4', async () => {
  expect(await adapters.printer.printToFile('<p></p>')).toBe('file:///Print/1.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842 }));
});

it('finishes sharing only when the app is active again', async () => {
  Object.assign(AppState, { currentState: 'background' });
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  const onFinished = jest.fn();
  const sharing = adapters.sharing.shareFile(LETTER).then(onFinished);
  await new Promise((resolve) => setTimeout(resolve));
  expect(onFinished).not.toHaveBeenCalled();
  addEventListener.mock.calls[0]![1]('active');
  await sharing;
  expect(onFinished).toHaveBeenCalled();
});

it('declares no media type on iOS, so that no staged copy outlives the file', async () => {
  await adapters.sharing.shareFile(LETTER);
  expect(shareAsync).toHaveBeenCalledWith(LETTER.uri, {});
});

it('opens a document on Android with a read-only content URI', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await adapters.sharing.viewFile(LETTER);
  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content://letter',
    type: 'application/pdf',
    flags: 1,
  });
});

it.each([
  [800, 800],
  [9000, 4000],
])('with maxEdgePx=%i resizes the longer edge to %i', async (maxEdgePx, height) => {
  await adapters.imageEncoder.encodeJpeg('file:///1.heic', { maxEdgePx, quality: 0.6 });
  expect(mockContext.resize).toHaveBeenCalledWith({ height });
  expect(mockContext.release).toHaveBeenCalled();
});
