import type { MicrophoneCapture, PcmBuffer } from '../../adapters/alerts';
import { logError } from '../../runtime/log-error';
import { ChunkEncoder, type AudioChunk } from '../audio/chunk-encoder';
import { alertActions } from '../slice';
import type { LocalAlert, RecordingStatus } from '../state';
import type { AlertEngineDependencies } from './dependencies';

/** A phone call takes the microphone without an error. The buffers just stop. */
const STALL_TIMEOUT_MS = 10_000;

interface RecordingHandlers {
  onChunk(chunk: AudioChunk): void;
  onBuffer(): void;
}

/** The recording of one alert. Each chunk is stored encrypted and queued for the socket. */
export class Recording {
  private readonly encoder = new ChunkEncoder();
  private hasChunks = false;
  private capture: MicrophoneCapture | null = null;
  private isFinished = false;
  private lastBufferAtMs: number;
  private pendingWrites = Promise.resolve();

  constructor(
    private readonly dependencies: AlertEngineDependencies,
    private readonly alert: Pick<LocalAlert, 'id' | 'startedAtMs'>,
    private readonly handlers: RecordingHandlers,
  ) {
    this.lastBufferAtMs = dependencies.clock.getMonotonicTimeMs();
  }

  async startCapture(): Promise<void> {
    this.setStatus('recording');
    try {
      this.capture = await this.dependencies.adapters.microphone.startCapture(
        (buffer) => this.receiveBuffer(buffer),
        this.dependencies.getServiceNotification(),
      );
      if (this.isFinished) this.stopCapture();
    } catch (error) {
      logError('Starting the microphone', error);
      this.finishRecording();
    }
  }

  isStalled(): boolean {
    return this.dependencies.clock.getMonotonicTimeMs() - this.lastBufferAtMs >= STALL_TIMEOUT_MS;
  }

  /** Stops the microphone and saves what was recorded. Further calls do nothing. */
  finishRecording(): void {
    if (this.isFinished) return;
    this.stopCapture();
    this.encoder.flushChunks().forEach((chunk) => this.addChunk(chunk));
    if (!this.hasChunks) return this.setStatus('unavailable');

    const { recordingSink } = this.dependencies;
    void this.pendingWrites
      .then(() => recordingSink.finish(this.alert.id))
      .then(
        () => this.setStatus('saved'),
        (error: unknown) => {
          logError('Saving the panic recording', error);
          this.setStatus('save-failed');
        },
      );
  }

  stopCapture(): void {
    this.isFinished = true;
    this.capture?.stop();
    this.capture = null;
  }

  private receiveBuffer(buffer: PcmBuffer): void {
    if (this.isFinished) return;
    this.lastBufferAtMs = this.dependencies.clock.getMonotonicTimeMs();
    this.encoder.encodeBuffer(buffer).forEach((chunk) => this.addChunk(chunk));
    if (this.encoder.isComplete) this.finishRecording();
    this.handlers.onBuffer();
  }

  private addChunk({ sequenceNumber, samples }: AudioChunk): void {
    const { recordingSink } = this.dependencies;
    const { id: alertId, startedAtMs } = this.alert;
    this.hasChunks = true;
    this.enqueueWrite(() =>
      recordingSink.appendChunk({
        alertId,
        startedAt: new Date(startedAtMs).toISOString(),
        sequence: sequenceNumber,
        muLaw: samples,
      }),
    );
    this.handlers.onChunk({ sequenceNumber, samples });
  }

  /** A failed write, for example on a full disk, stops neither the stream nor the final save. */
  private enqueueWrite(write: () => Promise<void>): void {
    this.pendingWrites = this.pendingWrites.then(write).catch((error: unknown) => {
      logError('Saving an audio chunk', error);
    });
  }

  private setStatus(status: RecordingStatus): void {
    this.dependencies.store.dispatch(alertActions.recordingStatusChanged({ alertId: this.alert.id, status }));
  }
}
