import { skipToken, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { Draw } from '@/api/generated';
import { useServices } from '@/services/context';
import type { Reminder } from '@/services/notifications';
import { usePreference } from '@/session/usePreference';

import { selectUpcomingReminders } from './reminders';
import { getSubjectHref } from './subjects';
import { usePermission } from './usePermission';
import { useReminders } from './useReminders';

/** Everything in the inbox, on Home and in mail works without the phone's notifications. */
function ignoreFailure(): void {}

/** Mounted while a user is signed in: schedules reminders, registers for push, and opens what is tapped. */
export function DeviceNotificationSync({ draws }: { draws: Draw[] }): null {
  const { notifications } = useServices();
  const reminders = useReminders(draws);
  const isGranted = usePermission().permission === 'granted';

  usePermissionPrompt(Boolean(reminders?.length));
  useScheduledReminders(isGranted ? reminders : undefined);
  usePushRegistration(isGranted);
  useEffect(
    () => notifications.subscribeToTaps((subject) => router.push(getSubjectHref(subject) ?? '/notifications')),
    [notifications],
  );
  return null;
}

/** Mounted with the sign-in screen. An unmount cannot stand for sign-out, since Android also unmounts on exit. */
export function DeviceNotificationCleanup(): null {
  const { notifications } = useServices();
  useEffect(() => void notifications.clearAll().catch(ignoreFailure), [notifications]);
  return null;
}

/** Asks once, when the user first has something to be reminded of. */
function usePermissionPrompt(isUseful: boolean): void {
  const { permission, requestPermission } = usePermission();
  const [promptedAt, setPromptedAt] = usePreference('notificationPromptedAt');
  const isDue = isUseful && permission === 'requestable' && promptedAt === null;
  const showPrompt = useEffectEvent(() => {
    setPromptedAt(new Date().toISOString());
    requestPermission();
  });
  useEffect(() => {
    if (isDue) showPrompt();
  }, [isDue]);
}

function useScheduledReminders(reminders: Reminder[] | undefined): void {
  const { notifications } = useServices();
  const scheduleReminders = useEffectEvent(() => {
    if (reminders) notifications.replaceReminders(selectUpcomingReminders(reminders, Date.now())).catch(ignoreFailure);
  });
  // Compared by value, because a draw changes with every live point while its times stay the same.
  const serializedReminders = JSON.stringify(reminders);
  useEffect(() => scheduleReminders(), [serializedReminders]);
}

/** A query, so that a registration that failed offline is tried again on reconnect. */
function usePushRegistration(isGranted: boolean): void {
  const { notifications, pushGateway } = useServices();
  const { data: token } = useQuery({
    queryKey: ['pushToken'],
    queryFn: () => notifications.getPushToken().catch(() => null),
    enabled: isGranted,
    staleTime: 'static',
  });
  useQuery({
    queryKey: ['pushRegistration', token],
    queryFn: token ? () => pushGateway.registerDevice(token).then(() => token) : skipToken,
    staleTime: 'static',
  });
}
