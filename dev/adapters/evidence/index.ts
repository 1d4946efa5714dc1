import type { EvidenceAdapters } from '../../../frontend/src/adapters/evidence';
import { fileChoosers, SyntheticCamera, syntheticAudioRecorder } from './capture';
import { canvasImageEncoder, downloadSharing, previewPrinter } from './documents';
import { createPreviewAudioPlayer, PreviewImageViewer, PreviewPhoto, PreviewVideoPlayer } from './media';

export function createPreviewEvidenceAdapters(): EvidenceAdapters {
  return {
    Camera: SyntheticCamera,
    audioRecorder: syntheticAudioRecorder,
    pickers: fileChoosers,
    Photo: PreviewPhoto,
    ImageViewer: PreviewImageViewer,
    VideoPlayer: PreviewVideoPlayer,
    createAudioPlayer: createPreviewAudioPlayer,
    printer: previewPrinter,
    sharing: downloadSharing,
    imageEncoder: canvasImageEncoder,
    // The preview has no screen timeout.
    WakeLock: () => null,
  };
}
