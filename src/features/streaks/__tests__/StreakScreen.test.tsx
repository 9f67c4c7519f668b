import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { buildErrorReply, createInMemoryServer } from '@test/server';
import type { Streak } from '@/api/generated';

function createScenario({ isMember = true } = {}) {
  const server = createInMemoryServer();
  const user = server.addUser({ displayName: 'Maya Okafor', isMember });
  const streak: Streak = {
    weeks: 2,
    longestWeeks: 2,
    currentWeek: '2021-01-11',
    activeWeeks: ['2020-12-07', '2020-12-21', '2021-01-04'],
    frozenWeeks: ['2020-12-28'],
    freezeCount: 1,
    isFreezeEnabled: true,
  };
  server.addRoute('GET', '/streak', () => ({ body: streak }));
  return { server, user, streak };
}

test('the pill on Home opens a calendar of played, missed and frozen weeks', async () => {
  await renderApp(createScenario());

  await pressButton('2-week streak');

  const weeks = await screen.findAllByLabelText(/^Week of/);
  expect(weeks.map((week) => week.props['aria-label'] ?? week.props.accessibilityLabel)).toEqual([
    'Week of 4 Jan 2021: Played',
    'Week of 11 Jan 2021: This week',
    'Week of 18 Jan 2021: Not counted',
    'Week of 25 Jan 2021: Not counted',
    'Week of 7 Dec 2020: Played',
    'Week of 14 Dec 2020: Missed',
    'Week of 21 Dec 2020: Played',
    'Week of 28 Dec 2020: Frozen',
  ]);
});

test('a member turns freezes off', async () => {
  const { server, user, streak } = createScenario();
  server.addRoute<Partial<Streak>>('PUT', '/streak/freeze-setting', ({ body }) => ({
    body: Object.assign(streak, body),
  }));
  await renderApp({ server, user, url: '/streak' });

  fireEvent.press(await screen.findByRole('switch'));
  await advanceTime(100);

  expect(streak.isFreezeEnabled).toBe(false);
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('the switch reverts when the setting is not saved', async () => {
  const { server, user } = createScenario();
  server.addRoute('PUT', '/streak/freeze-setting', () => buildErrorReply(503, 'service_unavailable'));
  await renderApp({ server, user, url: '/streak' });

  fireEvent.press(await screen.findByRole('switch'));
  await advanceTime(100);

  expect(screen.getByRole('switch')).toBeChecked();
});

test('a free user is told how to get freezes', async () => {
  await renderApp({ ...createScenario({ isMember: false }), url: '/streak' });

  expect(await screen.findByRole('button', { name: 'See membership' })).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});
