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

describe('when Android refuses precise tracking in the background', () => {
  const NOTIFICATION = { title: '', body: '' };
  const REFUSAL = Object.assign(new Error('Refused'), { code: 'ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED' });
  let pendingRequests: { resolve(location: Location.LocationObject): void; reject(error: Error): void }[];
  const listener = jest.fn().mockResolvedValue(undefined);
  let unsubscribe: () => void;

  async function answerRequest(timestamp: number) {
    pendingRequests.shift()?.resolve(createLocation(timestamp));
    await new Promise(setImmediate);
  }

  beforeEach(async () => {
    pendingRequests = [];
    listener.mockClear();
    unsubscribe = locationProvider.subscribe(listener);
    jest
      .mocked(Location.getCurrentPositionAsync)
      .mockImplementation(() => new Promise((resolve, reject) => pendingRequests.push({ resolve, reject })));
    jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(true);
    jest.mocked(Location.startLocationUpdatesAsync).mockRejectedValueOnce(REFUSAL);
    await locationProvider.startTracking('precise', NOTIFICATION);
  });

  afterEach(async () => {
    unsubscribe();
    await locationProvider.stopTracking();
    await answerRequest(0);
  });

  it('reports a polled fix every 5 s', async () => {
    for (let second = 100; second <= 110; second++) await answerRequest(second * 1_000);
    expect(listener.mock.calls.map(([fix]) => fix.timestampMs)).toEqual([100_000, 105_000, 110_000]);
  });

  it.each([
    ['tracking stops', () => locationProvider.stopTracking()],
    ['the service accepts the mode', () => locationProvider.startTracking('precise', NOTIFICATION)],
  ])('stops polling when %s', async (_, changeTracking) => {
    await changeTracking();
    await answerRequest(100_000);
    expect([pendingRequests, listener.mock.calls]).toEqual([[], []]);
  });

  it('resumes polling at the next task run after a failed request', async () => {
    pendingRequests.shift()?.reject(new Error('No fix'));
    await new Promise(setImmediate);
    await runTask({ data: { locations: [createLocation(1_000)] }, error: null, executionInfo });
    expect(pendingRequests).toHaveLength(1);
  });

  it('rejects if no service is running', async () => {
    jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(false);
    jest.mocked(Location.startLocationUpdatesAsync).mockRejectedValueOnce(REFUSAL);
    await expect(locationProvider.startTracking('precise', NOTIFICATION)).rejects.toThrow('Refused');
  });
});
