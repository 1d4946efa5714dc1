import * as Notifications from 'expo-notifications';

import { createDeviceRemindersAdapters } from '../../../src/device/reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  AndroidNotificationVisibility: { PRIVATE: 2 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [{ identifier: 'check-in:due' }],
}));

const NOW_MS = 1_800_000_000_000;
const REMINDER = { id: 'check-in:due', title: 'Title', body: 'Body' };

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW_MS });
});

it('schedules a vibration without sound under the reminder id', async () => {
  const { reminders } = createDeviceRemindersAdapters();
  await reminders.scheduleReminder({ ...REMINDER, fireAtMs: NOW_MS + 60_000 });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'check-in:due',
    content: { title: 'Title', body: 'Body', sound: false, vibrate: [0, 250, 250, 250] },
    trigger: { type: 'date', date: NOW_MS + 60_000, channelId: 'reminders' },
  });
});

it('moves a past time into the future, because Android would drop it', async () => {
  const { reminders } = createDeviceRemindersAdapters();
  await reminders.scheduleReminder({ ...REMINDER, fireAtMs: NOW_MS - 60_000 });
  const [request] = jest.mocked(Notifications.scheduleNotificationAsync).mock.calls[0]!;
  expect(request.trigger).toMatchObject({ date: NOW_MS + 2_000 });
});

it('shows no banner while the app is open', async () => {
  createDeviceRemindersAdapters();
  const [handler] = jest.mocked(Notifications.setNotificationHandler).mock.calls[0]!;
  const behavior = await handler?.handleNotification({} as Notifications.Notification);
  expect(behavior).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false });
});

it('lists the scheduled ids', async () => {
  const { reminders } = createDeviceRemindersAdapters();
  expect(await reminders.getScheduledReminderIds()).toEqual(['check-in:due']);
});

it('removes fired notifications together with scheduled ones', async () => {
  await createDeviceRemindersAdapters().reminders.cancelAllReminders();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
