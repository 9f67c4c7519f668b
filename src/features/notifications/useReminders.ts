import type { Draw } from '@/api/generated';
import type { Reminder } from '@/services/notifications';
import { useCurrentUser } from '@/session/currentUser';
import { useFixtures } from '@/session/useFixtures';
import { useOpenChallenges } from '@/session/useOpenChallenges';

import { getChallengeReminders, getFixtureReminders, getTournamentReminders } from './reminders';
import { useNotificationPreferences } from './useNotificationPreferences';

/** The reminders of every category that is switched on, past ones included. Undefined until the lists have loaded. */
export function useReminders(draws: Draw[]): Reminder[] | undefined {
  const { id: userId } = useCurrentUser();
  const preferences = useNotificationPreferences();
  const challenges = useOpenChallenges();
  const fixtures = useFixtures();
  if (preferences.isPending || challenges.isPending || fixtures.isPending) return undefined;

  const remindersByCategory = {
    challenges: (challenges.data ?? []).flatMap((challenge) => getChallengeReminders(challenge, userId)),
    fixtures: (fixtures.data ?? []).flatMap((fixture) => getFixtureReminders(fixture, userId)),
    tournaments: draws.flatMap((draw) => getTournamentReminders(draw, userId)),
  };
  return Object.entries(remindersByCategory).flatMap(([category, reminders]) =>
    preferences.data?.mutedCategories.includes(category) ? [] : reminders,
  );
}
