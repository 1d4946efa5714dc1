export interface LocationFix {
  lat: number;
  lng: number;
  accuracyM: number;
  /** Wall-clock time of the measurement. A cached fix can be hours old. */
  timestampMs: number;
}

/** Text of the notification that Android shows while a foreground service runs. */
export interface ServiceNotification {
  title: string;
  body: string;
}

/** `precise` reports every few seconds, `low-power` about once a minute. */
export type TrackingMode = 'precise' | 'low-power';

/** The operating system keeps the app running in the background until the promise settles. */
export type LocationListener = (fix: LocationFix) => Promise<void>;

/** No method shows a prompt. Each rejects if permission is missing or location is switched off. */
export interface LocationProvider {
  getLastKnownFix(): Promise<LocationFix | null>;
  getCurrentFix(): Promise<LocationFix>;
  /** Starts updates that continue in the background. On Android, only a change of mode works there. */
  startTracking(mode: TrackingMode, notification: ServiceNotification): Promise<void>;
  stopTracking(): Promise<void>;
  subscribe(listener: LocationListener): () => void;
}

/** Mono 16-bit PCM. The device chooses the buffer length and may change the sample rate. */
export interface PcmBuffer {
  samples: Int16Array;
  sampleRateHz: number;
}

export interface MicrophoneCapture {
  stop(): void;
}

export interface Microphone {
  /** Capture continues with the screen locked. Rejects, with no prompt, if permission is missing. */
  startCapture(
    onBuffer: (buffer: PcmBuffer) => void,
    notification: ServiceNotification,
  ): Promise<MicrophoneCapture>;
}

export interface SmsDraft {
  recipients: string[];
  body: string;
}

export interface SmsComposer {
  /**
   * Opens the system composer, and rejects if the device has none. There is no result because
   * Android does not report whether the user sent the message.
   */
  openDraft(draft: SmsDraft): Promise<void>;
}

export interface Battery {
  /** From 0 to 1, or null if the device does not report it. */
  getLevel(): Promise<number | null>;
  /** True if Android may suspend the app while the screen is off. Always false on iOS. */
  isOptimizationEnabled(): Promise<boolean>;
  openOptimizationSettings(): Promise<void>;
}

export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called once when the connection fails or ends, but not after `Socket.close`. */
  onClose(): void;
}

export interface Socket {
  send(frame: string | Uint8Array<ArrayBuffer>): void;
  close(): void;
}

export type OpenSocket = (url: string, listener: SocketListener) => Socket;

export interface AlertsAdapters {
  location: LocationProvider;
  microphone: Microphone;
  smsComposer: SmsComposer;
  battery: Battery;
  openSocket: OpenSocket;
}
