import { microphoneService } from '../../../modules/microphone-service';
import { microphone } from '../../../src/device/alerts/microphone';

const mockStream = {
  addListener: jest.fn((_name: string, _listener: (buffer: unknown) => void) => ({
    remove: jest.fn(),
  })),
  start: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
};
jest.mock('expo-audio', () => ({ AudioModule: { AudioStream: jest.fn(() => mockStream) } }));
jest.mock('../../../modules/microphone-service', () => ({
  microphoneService: { start: jest.fn(), stop: jest.fn() },
}));

const NOTIFICATION = { title: 'Title', body: 'Body' };

beforeEach(() => jest.clearAllMocks());

it('passes on samples with the rate that the device chose', async () => {
  const onBuffer = jest.fn();
  await microphone.startCapture(onBuffer, NOTIFICATION);
  const [eventName, emitBuffer] = mockStream.addListener.mock.calls[0]!;
  emitBuffer({ data: Int16Array.of(1, -2).buffer, sampleRate: 48000, channels: 1, timestamp: 0 });
  expect(eventName).toBe('audioStreamBuffer');
  expect(onBuffer).toHaveBeenCalledWith({ samples: Int16Array.of(1, -2), sampleRateHz: 48000 });
});

it('runs the foreground service for the duration of the capture', async () => {
  const capture = await microphone.startCapture(jest.fn(), NOTIFICATION);
  expect(microphoneService?.start).toHaveBeenCalledWith('Title', 'Body');
  capture.stop();
  expect(microphoneService?.stop).toHaveBeenCalled();
  expect(mockStream.stop).toHaveBeenCalled();
});

it('starts no service and releases the stream when permission is missing', async () => {
  mockStream.start.mockRejectedValueOnce(new Error('RECORD_AUDIO is not granted'));
  await expect(microphone.startCapture(jest.fn(), NOTIFICATION)).rejects.toThrow('RECORD_AUDIO');
  expect(microphoneService?.start).not.toHaveBeenCalled();
  expect(mockStream.release).toHaveBeenCalled();
});
