import type { Href } from 'expo-router';

import type { Notification } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import type { NotificationSubject } from '@/services/notifications';

const SUBJECT_TYPES: Partial<Record<string, { icon: IconName; buildHref(id: string): Href }>> = {
  match: { icon: 'scoreboard-outline', buildHref: (id) => `/matches/${id}` },
  challenge: { icon: 'sword-cross', buildHref: (id) => `/challenges/${id}` },
  ladder: { icon: 'ladder', buildHref: (id) => `/ladders/${id}` },
  fixture: { icon: 'calendar-sync', buildHref: (id) => `/fixtures/${id}` },
  tournament: { icon: 'tournament', buildHref: (id) => `/tournaments/${id}` },
  club: { icon: 'account-group', buildHref: (id) => `/clubs/${id}` },
  friend: { icon: 'account-plus', buildHref: () => '/friends' },
  streak: { icon: 'snowflake', buildHref: () => '/streak' },
};

const KIND_ICONS: Partial<Record<string, IconName>> = {
  achievementUnlocked: 'medal',
  resultConfirmed: 'check-circle-outline',
  resultDisputed: 'alert-circle-outline',
  tournamentChampion: 'trophy',
};

/** Returns undefined for a subject that has no screen in this release. */
export function getSubjectHref({ subjectType, subjectId }: NotificationSubject): Href | undefined {
  return SUBJECT_TYPES[subjectType]?.buildHref(subjectId);
}

export function getNotificationIcon({ kind, subjectType }: Notification): IconName {
  return KIND_ICONS[kind] ?? SUBJECT_TYPES[subjectType]?.icon ?? 'bell-outline';
}
