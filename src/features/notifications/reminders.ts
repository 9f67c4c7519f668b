import { addWeeks } from 'date-fns/addWeeks';
import { millisecondsInMinute } from 'date-fns/constants';
import i18next from 'i18next';

import type { Challenge, Draw, RecurringFixture, Tournament } from '@/api/generated';
import { formatTime } from '@/format/dates';
import { formatSideName } from '@/format/names';
import type { Sport } from '@/scoring';
import type { Reminder } from '@/services/notifications';

const DEFAULT_LEAD_MS = 60 * millisecondsInMinute;
const TOURNAMENT_LEAD_MS = 15 * millisecondsInMinute;
/** Several are scheduled, so that reminders continue through weeks in which the app is not opened. */
const FIXTURE_OCCURRENCE_COUNT = 4;
/** iOS keeps 64 scheduled notifications for an app. */
const MAX_REMINDER_COUNT = 60;

type Schedule = Pick<Draw, 'entrants' | 'fixtures'> & { tournament: Pick<Tournament, 'id' | 'name' | 'sport'> };

type Appointment = Pick<Reminder, 'body' | 'subject'> & { sport: Sport; startsAt: Date; leadMs?: number };

function buildReminder({ sport, startsAt, leadMs = DEFAULT_LEAD_MS, ...content }: Appointment): Reminder {
  const title = i18next.t('reminders.title', {
    ns: 'notifications',
    sport: i18next.t(`sports.${sport}`),
    time: formatTime(startsAt),
  });
  return { ...content, title, showAtMs: startsAt.getTime() - leadMs };
}

export function getChallengeReminders(challenge: Challenge, userId: string): Reminder[] {
  if (challenge.status !== 'accepted' || challenge.matchId !== null) return [];
  const opponent = challenge.sender.id === userId ? challenge.recipient : challenge.sender;
  return [
    buildReminder({
      sport: challenge.sport,
      startsAt: new Date(challenge.proposedAt),
      body: i18next.t('reminders.challenge', { ns: 'notifications', name: opponent.displayName }),
      subject: { subjectType: 'challenge', subjectId: challenge.id },
    }),
  ];
}

export function getFixtureReminders(fixture: RecurringFixture, userId: string): Reminder[] {
  const sides = [fixture.sideA, fixture.sideB];
  if (fixture.status !== 'active' || !sides.flat().some((player) => player.userId === userId)) return [];
  const pairing = sides.map((side) => formatSideName(side.map((player) => player.displayName))).join(' v ');
  const intervalWeeks = fixture.cadence === 'weekly' ? 1 : 2;
  const reminders = Array.from({ length: FIXTURE_OCCURRENCE_COUNT }, (_, index) =>
    buildReminder({
      sport: fixture.sport,
      startsAt: addWeeks(fixture.next.scheduledAt, index * intervalWeeks),
      body: i18next.t('reminders.fixture', { ns: 'notifications', pairing }),
      subject: { subjectType: 'fixture', subjectId: fixture.id },
    }),
  );
  return fixture.next.matchId === null ? reminders : reminders.slice(1);
}

export function getTournamentReminders({ tournament, entrants, fixtures }: Schedule, userId: string): Reminder[] {
  const entrant = entrants.find(({ players }) => players.some((player) => player.userId === userId));
  if (!entrant || entrant.isWithdrawn) return [];
  return fixtures.flatMap(({ seedA, seedB, status, scheduledAt, court }) => {
    const isOwnMatch = seedA === entrant.seed || seedB === entrant.seed;
    if (!isOwnMatch || status !== 'scheduled' || scheduledAt === null || court === null) return [];
    return buildReminder({
      sport: tournament.sport,
      startsAt: new Date(scheduledAt),
      leadMs: TOURNAMENT_LEAD_MS,
      body: i18next.t('reminders.tournament', { ns: 'notifications', tournament: tournament.name, court }),
      subject: { subjectType: 'tournament', subjectId: tournament.id },
    });
  });
}

/** Returns the soonest reminders that are still ahead, as many as the phone can hold. */
export function selectUpcomingReminders(reminders: Reminder[], nowMs: number): Reminder[] {
  return reminders
    .filter((reminder) => reminder.showAtMs > nowMs)
    .sort((first, second) => first.showAtMs - second.showAtMs)
    .slice(0, MAX_REMINDER_COUNT);
}
