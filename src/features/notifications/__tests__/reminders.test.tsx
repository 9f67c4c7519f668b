import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { Challenge, RecurringFixture, TournamentFixture } from '@/api/generated';
import { getDefaultOptions } from '@/scoring';
import type { NotificationPermission } from '@/services/notifications';
import { advanceTime, renderApp } from '@test/renderApp';
import { buildPageReply, createInMemoryServer } from '@test/server';

import { createRecordingNotifications } from '../../../../dev/services/recordingNotifications';
import { getFixtureReminders, getTournamentReminders, selectUpcomingReminders } from '../reminders';

const HOUR_MS = 3_600_000;
const MAYA = { id: randomUUID(), displayName: 'Maya Okafor', photoUrl: null };
const TOM = { id: randomUUID(), displayName: 'Tom Hartley', photoUrl: null };

function buildSide({ id, displayName }: typeof MAYA) {
  return [{ userId: id, displayName, photoUrl: null, isGuest: false }];
}

function buildChallenge(fields: Partial<Challenge> = {}): Challenge {
  const proposedAt = new Date(Date.now() + 24 * HOUR_MS).toISOString();
  const people = { sender: TOM, recipient: MAYA };
  const details = { sport: 'tennis', ladder: null, matchId: null, message: '' } as const;
  return { id: randomUUID(), status: 'accepted', proposedAt, expiresAt: proposedAt, ...people, ...details, ...fields };
}

type Options = { challenges?: Challenge[]; mutedCategories?: string[]; answer?: NotificationPermission };

async function openApp({ challenges = [buildChallenge()], mutedCategories = [], answer }: Options = {}) {
  const server = createInMemoryServer();
  server.addRoute('GET', '/challenges', () => buildPageReply(challenges));
  server.addRoute('GET', '/notifications/preferences', () => ({ body: { mutedCategories } }));
  const notifications = createRecordingNotifications({ answer });
  const app = await renderApp({ server, user: server.addUser(MAYA), url: '/settings', services: { notifications } });
  await screen.findByText('Sign out');
  await advanceTime(500);
  return { app, notifications };
}

test('an accepted challenge is scheduled an hour ahead, and the device is registered', async () => {
  const challenge = buildChallenge();

  const { app, notifications } = await openApp({ challenges: [challenge, buildChallenge({ status: 'pending' })] });

  expect(notifications.reminders).toEqual([
    {
      title: expect.stringMatching(/^Tennis at \d\d:\d\d$/),
      body: 'Your challenge with Tom Hartley starts in an hour.',
      showAtMs: Date.parse(challenge.proposedAt) - HOUR_MS,
      subject: { subjectType: 'challenge', subjectId: challenge.id },
    },
  ]);
  expect(app.services.pushGateway.registerDevice).toHaveBeenCalledTimes(1);
});

test.each<[string, Options]>([
  ['nothing is coming up', { challenges: [] }],
  ['the category is muted', { mutedCategories: ['challenges'] }],
])('the permission is not requested when %s', async (_, options) => {
  const { notifications } = await openApp(options);

  expect([notifications.promptCount, notifications.reminders]).toEqual([0, []]);
});

test('a declined permission is not requested again', async () => {
  const { app } = await openApp({ answer: 'requestable' });
  app.unmount();

  const { notifications } = await openApp();

  expect([notifications.promptCount, notifications.reminders]).toEqual([0, []]);
});

test('a tap opens the subject, or the inbox for an unknown one', async () => {
  const { app, notifications } = await openApp();

  act(() => notifications.tapNotification({ subjectType: 'streak', subjectId: MAYA.id }));
  expect(app.getPathname()).toBe('/streak');
  act(() => notifications.tapNotification({ subjectType: 'court', subjectId: randomUUID() }));
  expect(app.getPathname()).toBe('/notifications');
  await advanceTime(100);
});

test('the tap that launched the app opens its subject', async () => {
  const server = createInMemoryServer();
  const notifications = createRecordingNotifications();
  notifications.subscribeToTaps = (listener) => {
    listener({ subjectType: 'streak', subjectId: MAYA.id });
    return () => {};
  };

  const app = await renderApp({ server, user: server.addUser(), services: { notifications } });
  await advanceTime(500);

  expect(app.getPathname()).toBe('/streak');
});

test('reminders are cancelled on sign-out', async () => {
  const { notifications } = await openApp();
  expect(notifications.reminders).toHaveLength(1);

  fireEvent.press(screen.getByText('Sign out'));
  fireEvent.press(within(screen.getByLabelText('Sign out?')).getByText('Sign out'));
  await screen.findByText('Sign in or join for free');

  expect(notifications.reminders).toEqual([]);
});

describe('fixtures', () => {
  const fixture: RecurringFixture = {
    id: randomUUID(),
    groupId: null,
    groupName: null,
    sport: 'padel',
    format: 'singles',
    options: getDefaultOptions('padel'),
    sideA: buildSide(MAYA),
    sideB: buildSide(TOM),
    rated: true,
    status: 'active',
    cadence: 'fortnightly',
    timeZone: 'Europe/London',
    next: { id: randomUUID(), scheduledAt: new Date(2027, 2, 23, 19).toISOString(), matchId: null },
    canManage: true,
  };

  test('the next four dates keep their local time', () => {
    const times = getFixtureReminders(fixture, MAYA.id).map(({ showAtMs }) => new Date(showAtMs));

    expect(times).toEqual([0, 14, 28, 42].map((dayCount) => new Date(2027, 2, 23 + dayCount, 18)));
  });

  test('a paused fixture and one that the user only organises have none', () => {
    expect(getFixtureReminders({ ...fixture, status: 'paused' }, MAYA.id)).toEqual([]);
    expect(getFixtureReminders(fixture, randomUUID())).toEqual([]);
  });

  test('only the soonest 60 that are still ahead are kept', () => {
    const template = { title: '', body: '', subject: { subjectType: 'fixture', subjectId: fixture.id } };
    const reminders = Array.from({ length: 100 }, (_, index) => ({ ...template, showAtMs: 100 - index }));

    const times = selectUpcomingReminders(reminders, 10).map(({ showAtMs }) => showAtMs);

    expect(times).toEqual(Array.from({ length: 60 }, (_, index) => 11 + index));
  });
});

test('a tournament reminds the user of their own unplayed matches, 15 minutes ahead', () => {
  const scheduledAt = '2027-01-16T10:00:00Z';
  const buildFixture = (fields: Partial<TournamentFixture>): TournamentFixture => ({
    id: randomUUID(),
    round: 1,
    position: 0,
    seedA: 2,
    seedB: 1,
    scheduledAt,
    court: 3,
    status: 'scheduled',
    winner: null,
    endReason: null,
    matchId: null,
    sets: [],
    ...fields,
  });
  const draw = {
    tournament: { id: randomUUID(), name: 'Winter cup', sport: 'squash' } as const,
    entrants: [{ id: randomUUID(), seed: 1, players: buildSide(MAYA), rating: null, isWithdrawn: false }],
    fixtures: [buildFixture({}), buildFixture({ status: 'finished' }), buildFixture({ seedB: 3 })],
  };

  expect(getTournamentReminders(draw, MAYA.id)).toMatchObject([
    { body: 'Winter cup: you’re on court 3 in 15 minutes.', showAtMs: Date.parse('2027-01-16T09:45:00Z') },
  ]);
});
