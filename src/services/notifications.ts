import { registerPushDevice } from '@/api/generated';

/** What a tap on a notification opens. */
export type NotificationSubject = { subjectType: string; subjectId: string };

export type Reminder = { title: string; body: string; showAtMs: number; subject: NotificationSubject };

/** After `blocked`, only the phone's own settings can grant the permission. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

/** The operating system's notifications. */
export type DeviceNotifications = {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Rejects in a build that has no APNs or FCM configuration. */
  getPushToken(): Promise<string>;
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Cancels the scheduled reminders and dismisses the notifications on screen. */
  clearAll(): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (subject: NotificationSubject) => void): () => void;
};

/** The app's half of the push interface. `send` is the server's half, so that no phone can message another user. */
export type PushGateway = { registerDevice(token: string): Promise<void> };

export const apiPushGateway: PushGateway = {
  async registerDevice(token) {
    await registerPushDevice({ body: { token } });
  },
};
