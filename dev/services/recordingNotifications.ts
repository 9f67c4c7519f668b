import type {
  DeviceNotifications,
  NotificationPermission,
  NotificationSubject,
  Reminder,
} from '@/services/notifications';

type Options = { permission?: NotificationPermission; answer?: NotificationPermission };

type RecordingNotifications = DeviceNotifications & {
  reminders: Reminder[];
  promptCount: number;
  tapNotification(subject: NotificationSubject): void;
};

/** Records reminders and shows none, for the browser preview and for tests. `answer` is the reply to the prompt. */
export function createRecordingNotifications({
  permission = 'requestable',
  answer = 'granted',
}: Options = {}): RecordingNotifications {
  let currentPermission = permission;
  const listeners = new Set<(subject: NotificationSubject) => void>();
  const recorder: RecordingNotifications = {
    reminders: [],
    promptCount: 0,
    tapNotification: (subject) => listeners.forEach((listener) => listener(subject)),
    getPermission: async () => currentPermission,
    async requestPermission() {
      recorder.promptCount += 1;
      currentPermission = answer;
      return answer;
    },
    getPushToken: async () => 'recording-device-token',
    replaceReminders: async (reminders) => void (recorder.reminders = reminders),
    clearAll: () => recorder.replaceReminders([]),
    subscribeToTaps(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  return recorder;
}
