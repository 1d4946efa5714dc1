import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { locationProvider } from '../../../src/device/alerts/location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  hasStartedLocationUpdatesAsync: jest.fn(),
}));

const [taskName, runTask] = jest.mocked(TaskManager.defineTask).mock.calls[0]!;
const executionInfo = { eventId: '1', taskName };

function createLocation(timestamp: number, accuracy: number | null = 12) {
  const unknownValues = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
  return { timestamp, coords: { latitude: -26.2, longitude: 28.04, accuracy, ...unknownValues } };
}

it('passes the newest location of a batch to a listener that subscribes after a background launch', async () => {
  const listener = jest.fn().mockResolvedValue(undefined);
  const locations = [createLocation(1000), createLocation(2000.4)];
  const task = runTask({ data: { locations }, error: null, executionInfo });
  const unsubscribe = locationProvider.subscribe(listener);
  await task;
  unsubscribe();
  expect(listener.mock.calls).toEqual([[{ lat: -26.2, lng: 28.04, accuracyM: 12, timestampMs: 2000 }]]);
});

it('reports a task error', async () => {
  const error = { code: 1, message: 'denied' };
  await expect(runTask({ data: null, error, executionInfo })).rejects.toThrow('code=1');
});

it('never reports a fix of unknown accuracy as precise', async () => {
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(createLocation(1000, null));
  expect((await locationProvider.getLastKnownFix())?.accuracyM).toBe(5000);
});

it('requests a fix without the settings dialog', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(createLocation(1000));
  await locationProvider.getCurrentFix();
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

it('tracks in a foreground service that outlives the activity', async () => {
  await locationProvider.startTracking('precise', { title: 'Title', body: 'Body' });
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({
      distanceInterval: 0,
      foregroundService: {
        notificationTitle: 'Title',
        notificationBody: 'Body',
        killServiceOnDestroy: false,
      },
    }),
  );
});

it('does not stop a task that is not registered, which would throw', async () => {
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(false);
  await locationProvider.stopTracking();
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('rejects tracking while location is switched off', async () => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValueOnce(false);
  await expect(locationProvider.startTracking('precise', { title: '', body: '' })).rejects.toThrow(
    'disabled',
  );
});
