import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { LocationFix, LocationListener, LocationProvider, TrackingMode } from '../../adapters/alerts';

const LOCATION_TASK_NAME = 'location-updates';
/** iOS ignores `timeInterval`. The precise one is half the ping interval. */
const TRACKING_OPTIONS: Record<TrackingMode, Location.LocationOptions> = {
  precise: { accuracy: Location.Accuracy.High, timeInterval: 5_000, distanceInterval: 0 },
  'low-power': { accuracy: Location.Accuracy.Balanced, timeInterval: 60_000, distanceInterval: 0 },
};
/** Reported when the platform gives no accuracy, so that the fix is never shown as precise. */
const UNKNOWN_ACCURACY_M = 5_000;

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
      const fix = toLocationFix(newestLocation);
      await Promise.all([...listeners].map((listener) => listener(fix)));
    }
  },
);

export const locationProvider: LocationProvider = {
  async getLastKnownFix() {
    const location = await Location.getLastKnownPositionAsync();
    return location && toLocationFix(location);
  },

  async getCurrentFix() {
    const location = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // The settings dialog would interrupt the panic hold.
      mayShowUserSettingsDialog: false,
    });
    return toLocationFix(location);
  },

  async startTracking(mode, notification) {
    await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      ...TRACKING_OPTIONS[mode],
      pausesUpdatesAutomatically: false,
      foregroundService: {
        notificationTitle: notification.title,
        notificationBody: notification.body,
        killServiceOnDestroy: false,
      },
    });
    // With location switched off, Android accepts the request and never delivers a fix for it.
    if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location services are disabled');
  },

  async stopTracking() {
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
