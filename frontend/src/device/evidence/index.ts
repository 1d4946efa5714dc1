import type { EvidenceAdapters } from '../../adapters/evidence';
import { audioRecorder, createDeviceAudioPlayer } from './audio';
import { DeviceCamera } from './DeviceCamera';
import { DeviceWakeLock } from './DeviceWakeLock';
import { imageEncoder, printer, sharing } from './documents';
import { DeviceImageViewer, DevicePhoto, DeviceVideoPlayer } from './media-views';
import { pickers } from './pickers';

export function createDeviceEvidenceAdapters(): EvidenceAdapters {
  return {
    Camera: DeviceCamera,
    audioRecorder,
    pickers,
    Photo: DevicePhoto,
    ImageViewer: DeviceImageViewer,
    VideoPlayer: DeviceVideoPlayer,
    createAudioPlayer: createDeviceAudioPlayer,
    printer,
    sharing,
    imageEncoder,
    WakeLock: DeviceWakeLock,
  };
}
