import * as Notifications from 'expo-notifications';

import type { Reminder, RemindersAdapters } from '../../adapters/reminders';

const CHANNEL_ID = 'reminders';
/** Android drops a trigger date in the past. iOS rejects one, after rounding it down to a second. */
const MIN_TRIGGER_DELAY_MS = 2_000;
/** With neither a sound nor a pattern, Android posts the notification silently on any channel. */
const VIBRATION_PATTERN_MS = [0, 250, 250, 250];

async function scheduleReminder({ id, title, body, fireAtMs }: Reminder): Promise<void> {
  // Android lists the channel in its settings under this name. The call does nothing on iOS.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: title,
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: true,
    showBadge: false,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  });
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: false, vibrate: VIBRATION_PATTERN_MS },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: Math.max(fireAtMs, Date.now() + MIN_TRIGGER_DELAY_MS),
      channelId: CHANNEL_ID,
    },
  });
}

export function createDeviceRemindersAdapters(): RemindersAdapters {
  // While the app is open a reminder goes to the list only: a banner could cover the calculator.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowList: true,
        shouldShowBanner: false,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  return {
    reminders: {
      scheduleReminder,
      cancelReminder: Notifications.cancelScheduledNotificationAsync,

      async getScheduledReminderIds() {
        const requests = await Notifications.getAllScheduledNotificationsAsync();
        return requests.map((request) => request.identifier);
      },

      async cancelAllReminders() {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
      },
    },
  };
}
