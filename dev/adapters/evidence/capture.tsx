import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';

import type {
  AudioRecorder,
  CameraProps,
  FilePickers,
  LocalFile,
} from '../../../frontend/src/adapters/evidence';
import { drawJpeg, storeBlob } from './blobs';

const FRAME = { width: 720, height: 960, intervalMs: 100 };
const TIMESLICE_MS = 500;

/** Draws a room with a door, and the time, so that no two captures are equal. */
function drawFrame(context: CanvasRenderingContext2D, facing: CameraProps['facing']): void {
  const shapes = [
    [facing === 'back' ? '#d9cfbf' : '#bfcfd9', 0, 0, 720, 960],
    ['#8a735a', 0, 760, 720, 200],
    ['#f4efe6', 190, 180, 340, 580],
    ['#6d4c35', 210, 200, 300, 560],
    ['#5b3e2a', 245, 240, 230, 210],
    ['#5b3e2a', 245, 520, 230, 200],
    ['#d8b75a', 455, 476, 42, 14],
  ] as const;
  for (const [color, x, y, width, height] of shapes) {
    context.fillStyle = color;
    context.fillRect(x, y, width, height);
  }
  context.fillStyle = 'white';
  context.font = '26px monospace';
  context.textAlign = 'center';
  context.fillText(`Simulated camera ${new Date().toISOString().slice(11, 21)}`, 360, 815);
}

function recordStream(
  stream: MediaStream,
  mimeType: string,
  maxSizeBytes: number,
): { recorder: MediaRecorder; result: Promise<Blob> } {
  const recorder = new MediaRecorder(stream, { mimeType });
  const parts: Blob[] = [];
  recorder.ondataavailable = ({ data }) => {
    parts.push(data);
    if (new Blob(parts).size >= maxSizeBytes) recorder.stop();
  };
  const result = new Promise<Blob>((resolve) => {
    recorder.onstop = () => resolve(new Blob(parts, { type: mimeType }));
  });
  recorder.start(TIMESLICE_MS);
  return { recorder, result };
}

export function SyntheticCamera({ ref, facing, onReady }: CameraProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (!context) return undefined;
    drawFrame(context, facing);
    const timer = setInterval(() => drawFrame(context, facing), FRAME.intervalMs);
    return () => clearInterval(timer);
  }, [facing]);
  useEffect(onReady, [onReady]);

  useImperativeHandle(ref, () => {
    const canvas = canvasRef.current as HTMLCanvasElement;
    let activeRecorder: MediaRecorder | undefined;
    return {
      takePhoto: async () =>
        storeBlob('Camera', 'photo.jpg', await drawJpeg(canvas, FRAME.width, FRAME.height, 0.9)),
      async recordVideo(maxSizeBytes) {
        const { recorder, result } = recordStream(canvas.captureStream(), 'video/webm', maxSizeBytes);
        activeRecorder = recorder;
        return storeBlob('Camera', 'video.webm', await result);
      },
      stopRecording: () => activeRecorder?.stop(),
    };
  }, []);

  return (
    <canvas
      ref={canvasRef}
      width={FRAME.width}
      height={FRAME.height}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}

export const syntheticAudioRecorder: AudioRecorder = {
  async startRecording() {
    const context = new AudioContext();
    await context.resume();
    const destination = context.createMediaStreamDestination();
    const oscillator = new OscillatorNode(context, { frequency: 262 });
    oscillator.connect(new GainNode(context, { gain: 0.1 })).connect(destination);
    oscillator.start();
    const { recorder, result } = recordStream(destination.stream, 'audio/webm', Infinity);
    return {
      async stop() {
        recorder.stop();
        const blob = await result;
        await context.close();
        return storeBlob('Audio', 'recording.webm', blob);
      },
    };
  },
};

async function chooseFiles(directoryName: string, accept: string): Promise<LocalFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true, accept });
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  // Reading the bytes makes a copy, as the phone's pickers do.
  const storeCopy = async (file: File): Promise<LocalFile> =>
    storeBlob(directoryName, file.name, new Blob([await file.arrayBuffer()], { type: file.type }));
  return Promise.all([...(input.files ?? [])].map(storeCopy));
}

export const fileChoosers: FilePickers = {
  pickMedia: () => chooseFiles('ImagePicker', 'image/*,video/*'),
  pickDocuments: () => chooseFiles('DocumentPicker', ''),
};
