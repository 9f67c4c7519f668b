import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '@test/renderApp';
import { createInMemoryServer } from '@test/server';
import type { Achievement } from '@/api/generated';
import { Celebration } from '@/components/Celebration';

function createScenario() {
  const server = createInMemoryServer();
  const user = server.addUser({ displayName: 'Maya Okafor' });
  const addMatch = () => server.addMatch({ creator: user, sideA: [user], sideB: ['Sam'], status: 'confirmed' });
  const matchId = addMatch();
  const results: Achievement[] = [
    { rule: { code: 'matches50', title: 'Fifty', description: 'Play 50', target: 50 }, progress: 7, unlock: null },
    { rule: { code: 'matches10', title: 'Regular', description: 'Play 10', target: 10 }, progress: 7, unlock: null },
    {
      rule: { code: 'fromNewerServer', title: 'Globetrotter', description: 'Play abroad', target: 1 },
      progress: 1,
      unlock: { unlockedAt: new Date().toISOString(), matchId },
    },
  ];
  server.addRoute('GET', '/achievements', () => ({ body: { results } }));
  return { server, user, matchId, addMatch };
}

test('locked achievements show their progress, closest first', async () => {
  await renderApp({ ...createScenario(), url: '/achievements' });

  expect(await screen.findByText('1 of 3 unlocked')).toBeOnTheScreen();
  expect(screen.getAllByText(/^7 of/).map((text) => text.props.children)).toEqual(['7 of 10', '7 of 50']);
});

test('the summary of the unlocking match celebrates on the first view only', async () => {
  const { server, user, matchId } = createScenario();
  const celebrationCounts = [];

  for (let view = 0; view < 2; view += 1) {
    const app = await renderApp({ server, user, url: `/matches/${matchId}` });
    await screen.findByText('Globetrotter unlocked');
    await advanceTime(100);
    celebrationCounts.push(screen.UNSAFE_queryAllByType(Celebration).length);
    app.unmount();
  }

  expect(celebrationCounts).toEqual([1, 0]);
});

test('a lost match shows its achievement without confetti', async () => {
  const { server, user, matchId } = createScenario();
  server.updateMatch(matchId, { winner: 'B' });

  await renderApp({ server, user, url: `/matches/${matchId}` });
  await screen.findByText('Globetrotter unlocked');
  await advanceTime(100);

  expect(screen.UNSAFE_queryAllByType(Celebration)).toHaveLength(0);
});

test('the summary of another match shows no achievement', async () => {
  const { server, user, addMatch } = createScenario();
  await renderApp({ server, user, url: `/matches/${addMatch()}` });
  await screen.findByText('You won');
  await advanceTime(100);

  expect(screen.queryByText('Globetrotter unlocked')).toBeNull();
});
