import * as Notifications from 'expo-notifications';
import i18next from 'i18next';
import { z } from 'zod';

import type { DeviceNotifications, NotificationPermission, Reminder } from './notifications';

const CHANNEL_ID = 'reminders';

const subjectSchema = z.object({ subjectType: z.string(), subjectId: z.string() });

let lastScheduleChange: Promise<void> = Promise.resolve();

/** Runs schedule changes in order, so that a cancellation never overtakes the reminders that it should remove. */
function queueScheduleChange(change: () => Promise<void>): Promise<void> {
  lastScheduleChange = lastScheduleChange.then(change, change);
  return lastScheduleChange;
}

// Android 13 reports "denied" before the first prompt, so `canAskAgain` decides and `status` does not.
function convertPermission({ granted, canAskAgain }: Notifications.PermissionResponse): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

/** Android shows neither its permission prompt nor a notification without a channel. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18next.t('reminders.channel', { ns: 'notifications' }),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function scheduleReminder({ title, body, showAtMs, subject }: Reminder): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data: subject, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: showAtMs, channelId: CHANNEL_ID },
  });
}

export const systemNotifications: DeviceNotifications = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  getPushToken: async () => String((await Notifications.getDevicePushTokenAsync()).data),

  replaceReminders: (reminders) =>
    queueScheduleChange(async () => {
      await createChannel();
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Promise.all(reminders.map(scheduleReminder));
    }),

  clearAll: () =>
    queueScheduleChange(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const subject = subjectSchema.safeParse(response?.notification.request.content.data).data;
      // Otherwise the next subscriber would be given the same tap.
      Notifications.clearLastNotificationResponse();
      if (subject) listener(subject);
    }

    // Without a handler, nothing is shown while the app is open.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
