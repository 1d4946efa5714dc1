import type {
  LocationFix,
  LocationListener,
  LocationProvider,
  TrackingMode,
} from '../../../frontend/src/adapters/alerts';
import { previewControls } from '../../preview/controls';

const UPDATE_INTERVALS_MS: Record<TrackingMode, number> = { precise: 1_000, 'low-power': 60_000 };

function readFix(): LocationFix | null {
  const { location, permissions } = previewControls.getState();
  if (permissions.location !== 'granted') throw new Error('Location permission is not granted');
  return location && { ...location, timestampMs: Date.now() };
}

/** Reports the position that the control panel sets. */
export function createPreviewLocationProvider(): LocationProvider {
  const listeners = new Set<LocationListener>();
  let trackingTimer: ReturnType<typeof setInterval> | undefined;

  const emitFix = (): void => {
    const fix = previewControls.getState().permissions.location === 'granted' && readFix();
    if (fix) listeners.forEach((listener) => void listener(fix));
  };

  return {
    getLastKnownFix: async () => readFix(),
    async getCurrentFix() {
      const fix = readFix();
      if (!fix) throw new Error('No location fix is available');
      return fix;
    },
    async startTracking(mode) {
      readFix();
      clearInterval(trackingTimer);
      trackingTimer = setInterval(emitFix, UPDATE_INTERVALS_MS[mode]);
    },
    stopTracking: async () => clearInterval(trackingTimer),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
