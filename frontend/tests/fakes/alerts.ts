import type {
  AlertsAdapters,
  LocationFix,
  LocationListener,
  LocationProvider,
  Microphone,
  PcmBuffer,
  SmsDraft,
  TrackingMode,
} from '../../src/adapters/alerts';
import { FakeAlertServer } from './alert-server';

const TRACKING_INTERVALS_MS = { precise: 5_000, 'low-power': 60_000 };
const SAMPLE_RATE_HZ = 16_000;
const BUFFERS_PER_SECOND = 4;

type FakeFix = Omit<LocationFix, 'timestampMs'> & { timestampMs?: number };

class FakeLocationProvider implements LocationProvider {
  isPermitted = true;
  requestCount = 0;
  trackingMode: TrackingMode | null = null;
  private fix: FakeFix | null = { lat: -26.2041, lng: 28.0473, accuracyM: 12 };
  private trackingTimer?: ReturnType<typeof setInterval>;
  private readonly listeners = new Set<LocationListener>();

  /** A fix without `timestampMs` is always fresh. */
  setFix(fix: FakeFix | null) {
    this.fix = fix;
  }

  /** Runs the location task once. */
  async emitFix() {
    const fix = this.readFix();
    if (fix) await Promise.all([...this.listeners].map((listener) => listener(fix)));
  }

  async getLastKnownFix() {
    this.registerRequest();
    return this.readFix();
  }

  async getCurrentFix() {
    const fix = await this.getLastKnownFix();
    if (!fix) throw new Error('No location fix is available');
    return fix;
  }

  async startTracking(mode: TrackingMode) {
    this.registerRequest();
    this.trackingMode = mode;
    clearInterval(this.trackingTimer);
    this.trackingTimer = setInterval(() => void this.emitFix(), TRACKING_INTERVALS_MS[mode]);
  }

  async stopTracking() {
    this.trackingMode = null;
    clearInterval(this.trackingTimer);
  }

  subscribe(listener: LocationListener) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size === 0) clearInterval(this.trackingTimer);
    };
  }

  private readFix() {
    return this.fix && { timestampMs: Date.now(), ...this.fix };
  }

  private registerRequest() {
    this.requestCount += 1;
    if (!this.isPermitted) throw new Error('Location permission is not granted');
  }
}

class FakeMicrophone implements Microphone {
  isPermitted = true;
  isCapturing = false;
  /** Withholds buffers, as during a phone call. */
  isInterrupted = false;

  async startCapture(onBuffer: (buffer: PcmBuffer) => void) {
    if (!this.isPermitted) throw new Error('Microphone permission is not granted');
    this.isCapturing = true;
    const samples = new Int16Array(SAMPLE_RATE_HZ / BUFFERS_PER_SECOND).fill(1_000);
    const timer = setInterval(() => {
      if (!this.isInterrupted) onBuffer({ samples, sampleRateHz: SAMPLE_RATE_HZ });
    }, 1_000 / BUFFERS_PER_SECOND);
    return {
      stop: () => {
        this.isCapturing = false;
        clearInterval(timer);
      },
    };
  }
}

export function createFakeAlertsAdapters() {
  const server = new FakeAlertServer();
  const adapters = {
    server,
    location: new FakeLocationProvider(),
    microphone: new FakeMicrophone(),
    smsComposer: {
      drafts: [] as SmsDraft[],
      async openDraft({ recipients, body }: SmsDraft) {
        this.drafts.push({ recipients, body });
      },
    },
    battery: {
      isOptimized: false,
      settingsOpenCount: 0,
      getLevel: async () => 0.5,
      async isOptimizationEnabled() {
        return this.isOptimized;
      },
      async openOptimizationSettings() {
        this.settingsOpenCount += 1;
      },
    },
    openSocket: server.openSocket,
  };
  return adapters satisfies AlertsAdapters;
}
