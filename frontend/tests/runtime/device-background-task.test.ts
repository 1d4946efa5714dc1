import { refresh } from '@react-native-community/netinfo';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTask, defineBackgroundTask } from '../../src/device/platform/background-task';

jest.mock('@react-native-community/netinfo', () => ({ refresh: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function defineAndGetTask(runTask: () => Promise<void>) {
  defineBackgroundTask(runTask);
  const [taskName, executor] = jest.mocked(defineTask).mock.calls[0]!;
  const body = { data: null, error: null, executionInfo: { taskName, eventId: 'event' } };
  return { taskName, executeTask: () => executor(body) };
}

it('schedules and cancels the task that it defined', async () => {
  const { taskName } = defineAndGetTask(jest.fn());

  await backgroundTask.schedule();
  await backgroundTask.cancel();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

it('refreshes the network state before the task runs', async () => {
  const { executeTask } = defineAndGetTask(async () => expect(refresh).toHaveBeenCalled());

  expect(await executeTask()).toBe(BackgroundTaskResult.Success);
});

it('reports a failure, as when the keychain is unavailable before the first unlock', async () => {
  const { executeTask } = defineAndGetTask(() => Promise.reject(new Error('errSecInteractionNotAllowed')));

  expect(await executeTask()).toBe(BackgroundTaskResult.Failed);
});
