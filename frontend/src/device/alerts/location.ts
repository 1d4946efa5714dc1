import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { LocationFix, LocationListener, LocationProvider, TrackingMode } from '../../adapters/alerts';
import { logError } from '../../runtime/log-error';

const LOCATION_TASK_NAME = 'location-updates';
/** Half the ping interval. */
const PRECISE_INTERVAL_MS = 5_000;
/** iOS ignores `timeInterval`. */
const TRACKING_OPTIONS: Record<TrackingMode, Location.LocationOptions> = {
  precise: { accuracy: Location.Accuracy.High, timeInterval: PRECISE_INTERVAL_MS, distanceInterval: 0 },
  'low-power': { accuracy: Location.Accuracy.Balanced, timeInterval: 60_000, distanceInterval: 0 },
};
/** Reported when the platform gives no accuracy, so that the fix is never shown as precise. */
const UNKNOWN_ACCURACY_M = 5_000;
const BACKGROUND_START_ERROR_CODE = 'ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED';

let shouldPoll = false;
let isPolling = false;
const listeners = new Set<LocationListener>();
let markSubscribed: () => void;
const firstSubscription = new Promise<void>((resolve) => {
  markSubscribed = resolve;
});

function toLocationFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy ?? UNKNOWN_ACCURACY_M,
    timestampMs: Math.round(timestamp),
  };
}

async function notifyListeners(location: Location.LocationObject): Promise<void> {
  const fix = toLocationFix(location);
  await Promise.all([...listeners].map((listener) => listener(fix)));
}

function requestLocation(options: Location.LocationOptions = {}): Promise<Location.LocationObject> {
  return Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    // The settings dialog would interrupt the panic hold.
    mayShowUserSettingsDialog: false,
    ...options,
  });
}

/**
 * Requests fixes back to back while `shouldPoll` is set. Timers stop in the background, so each
 * request paces the loop: `timeInterval: 0` excludes cached fixes. The next task run resumes a
 * loop that an error has ended.
 */
async function pollLocations(): Promise<void> {
  if (isPolling) return;
  isPolling = true;
  try {
    let reportedAtMs = 0;
    while (shouldPoll) {
      const location = await requestLocation({ timeInterval: 0 });
      if (!shouldPoll || Math.abs(location.timestamp - reportedAtMs) < PRECISE_INTERVAL_MS) continue;
      reportedAtMs = location.timestamp;
      // A listener waits for HTTP requests, which must not delay the next fix.
      notifyListeners(location).catch((error: unknown) => logError('Reporting a polled fix', error));
    }
  } catch (error) {
    logError('Polling the location', error);
  } finally {
    isPolling = false;
  }
}

async function isRefusedWhileTracking(error: unknown): Promise<boolean> {
  const isBackgroundStart =
    error instanceof Error && 'code' in error && error.code === BACKGROUND_START_ERROR_CODE;
  return isBackgroundStart && Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME);
}

// The task is defined at module scope because a background launch mounts no component.
TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
  LOCATION_TASK_NAME,
  async ({ data, error }) => {
    if (error) {
      throw new Error(`Location task failed with code=${error.code}: ${error.message}`);
    }
    const newestLocation = data.locations.at(-1);
    if (newestLocation) {
      // A background launch runs the task before the store has loaded, and ends 2 s after the task.
      await firstSubscription;
      void pollLocations();
      await notifyListeners(newestLocation);
    }
  },
);

export const locationProvider: LocationProvider = {
  async getLastKnownFix() {
    const location = await Location.getLastKnownPositionAsync();
    return location && toLocationFix(location);
  },

  async getCurrentFix() {
    return toLocationFix(await requestLocation());
  },

  async startTracking(mode, notification) {
    shouldPoll = false;
    try {
      await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
        ...TRACKING_OPTIONS[mode],
        pausesUpdatesAutomatically: false,
        foregroundService: {
          notificationTitle: notification.title,
          notificationBody: notification.body,
          killServiceOnDestroy: false,
        },
      });
    } catch (error) {
      // Android refuses new options in the background, but the running service allows single requests.
      if (!(await isRefusedWhileTracking(error))) throw error;
      shouldPoll = mode === 'precise';
      void pollLocations();
    }
    // With location switched off, Android accepts the request and never delivers a fix for it.
    if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location services are disabled');
  },

  async stopTracking() {
    shouldPoll = false;
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },

  subscribe(listener) {
    listeners.add(listener);
    markSubscribed();
    return () => listeners.delete(listener);
  },
};
