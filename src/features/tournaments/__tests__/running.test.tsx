import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getDefaultOptions } from '@/scoring';
import { pressButton } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { parseScore } from '@test/scoreNotation';
import { buildErrorReply } from '@test/server';

import { buildFixture, buildId, createKnockoutScenario, TOURNAMENT_URL } from './testDraws';

const OWN_FIXTURE = /^Semi-final: Maya Okafor v Ana Bello/;
const OWN_FIXTURE_PATH = `/fixtures/${buildId(1000)}`;
const WON_BY_A = {
  status: 'finished',
  winner: 'A',
  endReason: 'completed',
  matchId: buildId(9),
  sets: parseScore(getDefaultOptions('tennis'), '6-3 6-4'),
} as const;

test('the bracket names who may reach an undecided match', async () => {
  const { server, maya } = createKnockoutScenario();

  await renderApp({ server, user: maya, url: TOURNAMENT_URL });

  expect(await screen.findByRole('button', { name: /^Final: Maya or Ana v Tom or Chen/ })).toBeOnTheScreen();
});

test('the bracket opens at the round of the user’s own match', async () => {
  const { server, maya, draw } = createKnockoutScenario();
  draw.fixtures[0] = buildFixture(1, 0, { seedA: 1, seedB: 4, ...WON_BY_A });
  draw.fixtures[2] = buildFixture(2, 0, { seedA: 1, seedB: 2 });

  await renderApp({ server, user: maya, url: TOURNAMENT_URL });

  expect(await screen.findByRole('button', { name: 'Final', selected: true })).toBeOnTheScreen();
});

test('after a cold start with no network, the next match is scored and later syncs with its fixture', async () => {
  const { server, maya } = createKnockoutScenario();
  const { services, unmount } = await renderApp({ server, user: maya });
  await screen.findByText('v Ana Bello');
  await advanceTime(5000);
  unmount();
  server.network.isOffline = true;

  await renderApp({ server, services });
  await pressButton('See draw');
  await pressButton(OWN_FIXTURE);
  fireEvent.press((await screen.findAllByRole('button', { name: 'Start scoring' })).at(-1)!);
  await pressButton('Point to Ana Bello');
  server.network.isOffline = false;
  await advanceTime(60_000);

  expect(server.requests.findLast(({ path }) => path === '/matches/sync')?.body).toMatchObject({
    match: { contextType: 'tournament', contextId: buildId(1000), sideB: [{ guestName: 'Ana Bello' }] },
    events: [{ type: 'point', side: 'B' }],
  });
});

test('a result typed with no network shows in the bracket at once', async () => {
  const { server, maya } = createKnockoutScenario();
  await renderApp({ server, user: maya, url: TOURNAMENT_URL });
  await pressButton(OWN_FIXTURE);
  server.network.isOffline = true;

  await pressButton(/^Enter the score/);
  for (const setName of ['Set 1', 'Set 2']) {
    fireEvent.changeText(await screen.findByLabelText(`${setName}, Maya Okafor`), '6');
    fireEvent.changeText(screen.getByLabelText(`${setName}, Ana Bello`), '2');
  }
  await pressButton('Save result');

  expect(await screen.findByRole('button', { name: /Awaiting confirmation · 6–2, 6–2$/ })).toBeOnTheScreen();
});

test('a player is offered no walkover and no move', async () => {
  const { server, maya } = createKnockoutScenario();
  await renderApp({ server, user: maya, url: TOURNAMENT_URL });

  await pressButton(OWN_FIXTURE);

  expect(await screen.findByText('Enter the score')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Walkover|Move match)$/)).toBeNull();
});

test('an organiser awards a walkover against the absent side', async () => {
  const { server, maya, acceptWrite } = createKnockoutScenario({ canManage: true });
  const getRequest = acceptWrite('PUT', `${OWN_FIXTURE_PATH}/walkover`);
  await renderApp({ server, user: maya, url: TOURNAMENT_URL });

  await pressButton(OWN_FIXTURE);
  await pressButton(/^Walkover/);
  await pressButton(/^Ana Bello didn’t turn up/);

  await waitFor(() => expect(getRequest()?.body).toEqual({ absentSides: ['B'] }));
});

test('a refused move gives its reason and stays open', async () => {
  const { server, maya } = createKnockoutScenario({ canManage: true });
  server.addRoute('PUT', `${TOURNAMENT_URL}${OWN_FIXTURE_PATH}/slot`, () => buildErrorReply(409, 'court_clash'));
  await renderApp({ server, user: maya, url: TOURNAMENT_URL });

  await pressButton(OWN_FIXTURE);
  await pressButton(/^Move match/);
  await pressButton('Save');

  expect(await screen.findByText('That court has another match at that time.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('moving to the slot of another match offers a swap', async () => {
  const { server, maya, acceptWrite } = createKnockoutScenario({ canManage: true });
  const getRequest = acceptWrite('PUT', `${OWN_FIXTURE_PATH}/slot`);
  await renderApp({ server, user: maya, url: TOURNAMENT_URL });

  await pressButton(OWN_FIXTURE);
  await pressButton(/^Move match/);
  await pressButton('Increase Court');
  expect(await screen.findByText(/^Tom Hartley v Chen Sato is on then/)).toBeOnTheScreen();
  await pressButton('Swap matches');

  await waitFor(() => expect(getRequest()?.body).toMatchObject({ court: 2, swapFixtureId: buildId(1001) }));
});

test('a fixture that another phone left live can be scored on this one', async () => {
  const { server, maya, draw } = createKnockoutScenario();
  draw.fixtures[0] = buildFixture(1, 0, { seedA: 1, seedB: 4, status: 'live', matchId: buildId(9) });
  await renderApp({ server, user: maya, url: TOURNAMENT_URL });

  await pressButton(OWN_FIXTURE);
  await pressButton(/^Score on this phone/);

  expect(await screen.findByRole('button', { name: 'Point to Ana Bello' })).toBeOnTheScreen();
});

test('a withdrawal states its consequence before it is sent', async () => {
  const { server, maya, acceptWrite } = createKnockoutScenario();
  const getRequest = acceptWrite('POST', `/entrants/${buildId(100)}/withdraw`);
  await renderApp({ server, user: maya, url: TOURNAMENT_URL });

  await pressButton('More');
  await pressButton('Withdraw');
  expect(await screen.findByText(/becomes a walkover/)).toBeOnTheScreen();
  expect(getRequest()).toBeUndefined();
  await pressButton('Withdraw');

  await waitFor(() => expect(getRequest()).toBeDefined());
});

test('the public link says what it shows before it is turned on, and can then be shared', async () => {
  const { server, maya, draw, acceptWrite } = createKnockoutScenario({ canManage: true });
  acceptWrite('PUT', '/public-link', () => void (draw.tournament.publicToken = 'abc123'));
  const { services } = await renderApp({ server, user: maya, url: TOURNAMENT_URL });

  await pressButton('Public link');
  expect(await screen.findByText(/entrants’ names, the draw, times, courts and live scores/)).toBeOnTheScreen();
  await pressButton('Turn on public link');
  await pressButton('Share link');

  expect(services.sharing.shareText).toHaveBeenCalledWith('https://api.rallybook.test/t/abc123');
});

test('the standings say which rule broke a tie', async () => {
  const { server, maya, draw } = createKnockoutScenario({ type: 'roundRobin' });
  const tally = { won: 2, lost: 1 };
  draw.standings = [
    { rank: 1, seed: 2, matches: tally, sets: tally, points: tally, tiebreak: { rule: 'setRatio', won: 5, lost: 3 } },
  ];

  await renderApp({ server, user: maya, url: TOURNAMENT_URL });

  expect(await screen.findByText('Sets against those level: 5–3')).toBeOnTheScreen();
});

test('the champion’s screen opens when the last result arrives', async () => {
  const { server, maya, draw, acceptWrite } = createKnockoutScenario({ canManage: true });
  draw.fixtures = [
    buildFixture(1, 0, { seedA: 1, seedB: 4, ...WON_BY_A }),
    buildFixture(1, 1, { seedA: 2, seedB: 3, ...WON_BY_A }),
    buildFixture(2, 0, { seedA: 1, seedB: 2 }),
  ];
  acceptWrite('PUT', `/fixtures/${buildId(2000)}/walkover`, () => {
    Object.assign(draw.tournament, { status: 'complete', championSeed: 2 });
    Object.assign(draw.fixtures[2]!, { status: 'finished', winner: 'B', endReason: 'walkover' });
  });
  await renderApp({ server, user: maya, url: TOURNAMENT_URL });

  await pressButton(/^Final: /);
  await pressButton(/^Walkover/);
  await pressButton(/^Maya Okafor didn’t turn up/);

  expect(await screen.findByText('Beat Maya Okafor in the final')).toBeOnTheScreen();
});
