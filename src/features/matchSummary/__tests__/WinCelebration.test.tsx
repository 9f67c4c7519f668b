import { screen } from '@testing-library/react-native';
import { requestReview } from 'expo-store-review';

import { advanceTime, renderApp } from '@test/renderApp';
import { Celebration } from '@/components/Celebration';

import { recordSeenWin } from '../winHistory';
import { createOpponents } from './summaryHelpers';

jest.mock('expo-store-review', () => ({ isAvailableAsync: async () => true, requestReview: jest.fn() }));

const DAY_MS = 86_400_000;

beforeEach(() => jest.mocked(requestReview).mockClear());

test.each([
  ['with confetti the first time', false, 1],
  ['without confetti afterwards', true, 0],
])('a new tier is shown %s', async (_description, isSeen, expectedCelebrationCount) => {
  const { server, maya, result } = createOpponents();
  const promotion = { userId: maya.id, change: 20, rating: 1260, tierBefore: 'baseline', tierAfter: 'rally' } as const;
  const id = server.addMatch({ ...result, status: 'confirmed', ratingChanges: [promotion] });
  if (isSeen) await recordSeenWin(maya.id, id);
  await renderApp({ server, user: maya, url: `/matches/${id}` });

  expect(await screen.findByText('New tier: Rally')).toBeOnTheScreen();
  await advanceTime(50);
  expect(screen.UNSAFE_queryAllByType(Celebration)).toHaveLength(expectedCelebrationCount);
});

test.each([
  ['a third confirmed win asks', 'maya', 'confirmed', 1],
  ['an unconfirmed win does not ask', 'maya', 'awaitingConfirm', 0],
  ['a defeat does not ask', 'tom', 'confirmed', 0],
] as const)('%s for a store review', async (_description, viewer, status, expectedPromptCount) => {
  const { server, result, ...users } = createOpponents();
  await recordSeenWin(users[viewer].id, 'first');
  await recordSeenWin(users[viewer].id, 'second');
  await renderApp({ server, user: users[viewer], url: `/matches/${server.addMatch({ ...result, status })}` });
  await screen.findByText(/^You (won|lost)$/);

  await advanceTime(50);
  await advanceTime(3_000);

  expect(requestReview).toHaveBeenCalledTimes(expectedPromptCount);
});

test('with a win every day, the review prompt is due on the third day and then every 180 days', async () => {
  jest.useFakeTimers();
  const dueDays = [];
  for (let day = 1; day <= 365; day += 1) {
    jest.setSystemTime(Date.now() + DAY_MS);
    if ((await recordSeenWin('user', `match${day}`)).isReviewDue) dueDays.push(day);
  }

  expect(dueDays).toEqual([3, 183, 363]);
});
