import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { FORMER_PLAYER } from '@test/server/storedMatch';
import { getDefaultOptions } from '@/scoring';

import { buildEvents, chooseMenuAction, createOpponents } from './summaryHelpers';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'file:///result.png' }));

/** 6-0 6-0, with Tom taking the first point. */
const STRAIGHT_SETS = buildEvents('B A*48');

describe('an unconfirmed result', () => {
  test('tells its scorer who must confirm, and offers them no Confirm button', async () => {
    const { server, maya, result } = createOpponents();
    await renderApp({ server, user: maya, url: `/matches/${server.addMatch(result)}` });

    expect(await screen.findByText(/^Waiting for Tom Hartley to confirm/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
  });

  test('shows both rating changes once the opponent confirms', async () => {
    const { server, tom, result } = createOpponents();
    await renderApp({ server, user: tom, url: `/matches/${server.addMatch(result)}` });

    await pressButton('Confirm');

    expect(await screen.findByLabelText('Maya Okafor, rating 1220, +20')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tom Hartley, rating 1180, −20')).toBeOnTheScreen();
  });

  test('is disputed with the typed reason', async () => {
    const { server, tom, result } = createOpponents();
    const id = server.addMatch(result);
    await renderApp({ server, user: tom, url: `/matches/${id}` });

    await pressButton('Dispute');
    fireEvent.changeText(screen.getByLabelText('What’s wrong? (optional)'), ' <b>I</b> won set 2 ');
    await pressButton('Send dispute');

    expect(await screen.findByText('“<b>I</b> won set 2”')).toBeOnTheScreen();
    expect(server.getMatch(id)).toMatchObject({ status: 'disputed', ratingChanges: [] });
  });

  test('that was edited after it was shown is not confirmed, and the new score appears', async () => {
    const { server, tom, result } = createOpponents();
    const id = server.addMatch(result);
    await renderApp({ server, user: tom, url: `/matches/${id}` });
    await screen.findByText('You lost');
    server.updateMatch(id, { revision: 2, winner: 'B' });

    await pressButton('Confirm');

    expect(await screen.findByText('You won')).toBeOnTheScreen();
    expect(server.getMatch(id)?.status).toBe('awaitingConfirm');
  });

  test('is deleted after a warning', async () => {
    const { server, maya, result } = createOpponents();
    const id = server.addMatch(result);
    const app = await renderApp({ server, user: maya, url: `/matches/${id}` });

    await chooseMenuAction('Delete match');
    expect(server.getMatch(id)).toBeDefined();
    await pressButton('Delete');

    expect(server.getMatch(id)).toBeUndefined();
    expect(app.getPathname()).toBe('/');
  });

  test('scored on another device reopens in Live scoring with its log', async () => {
    const { server, maya, result } = createOpponents();
    const id = server.addMatch({ ...result, events: STRAIGHT_SETS });
    const app = await renderApp({ server, user: maya, url: `/matches/${id}` });

    await chooseMenuAction(/^Reopen match/);
    await pressButton('Reopen');

    expect(app.getPathname()).toBe(`/matches/${id}/score`);
    expect(server.getMatch(id)).toMatchObject({ status: 'live', revision: 2, highestSeq: 49 });
  });
});

describe('a confirmed result', () => {
  test('Rematch opens Live scoring with the same players and options', async () => {
    const { server, maya, tom, club, result } = createOpponents();
    const options = { ...getDefaultOptions('tennis'), deuceRule: 'goldenPoint' } as const;
    const context = { contextType: 'club', contextId: club.id } as const;
    const id = server.addMatch({ ...result, ...context, options, status: 'confirmed' });
    const app = await renderApp({ server, user: tom, url: `/matches/${id}` });

    await pressButton('Rematch');

    const [, rematchId = ''] = /^\/matches\/(.+)\/score$/.exec(app.getPathname()) ?? [];
    expect(server.getMatch(rematchId)).toMatchObject({
      ...context,
      options,
      status: 'live',
      sideA: [{ userId: maya.id }],
      sideB: [{ userId: tom.id }],
      highestSeq: 0,
    });
    expect(screen.getByRole('button', { name: 'Point to Maya Okafor' })).toBeOnTheScreen();
  });

  test('of a challenge is rematched outside that challenge', async () => {
    const { server, maya, club, result } = createOpponents();
    const id = server.addMatch({ ...result, status: 'confirmed', contextType: 'challenge', contextId: club.id });
    await renderApp({ server, user: maya, url: `/matches/${id}` });

    await pressButton('Rematch');

    const upload = server.requests.find(({ path }) => path === '/matches/sync');
    expect(upload?.body).toMatchObject({ match: { contextType: 'none', contextId: null } });
  });

  test('against a deleted account offers no rematch', async () => {
    const { server, maya, result } = createOpponents();
    const id = server.addMatch({ ...result, status: 'confirmed' });
    server.updateMatch(id, { sideB: [FORMER_PLAYER] });

    await renderApp({ server, user: maya, url: `/matches/${id}` });

    expect(await screen.findByText('You won')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Rematch' })).toBeNull();
  });

  test('cannot be edited or deleted', async () => {
    const { server, maya, result } = createOpponents();
    await renderApp({ server, user: maya, url: `/matches/${server.addMatch({ ...result, status: 'confirmed' })}` });

    await pressButton('Match options');

    expect(screen.getByText('Rematch with changes')).toBeOnTheScreen();
    expect(screen.queryByText(/Edit score|Delete match/)).toBeNull();
  });

  test('links each player to their profile', async () => {
    const { server, maya, tom, result } = createOpponents();
    await renderApp({ server, user: maya, url: `/matches/${server.addMatch({ ...result, status: 'confirmed' })}` });
    const push = jest.spyOn(router, 'push').mockImplementationOnce(() => undefined);

    await pressButton(/^Tom Hartley, rating/);

    expect(push).toHaveBeenCalledWith(`/players/${tom.id}`);
  });

  test('is shared as an image', async () => {
    const { server, maya, result } = createOpponents();
    const id = server.addMatch({ ...result, status: 'confirmed' });
    const { services } = await renderApp({ server, user: maya, url: `/matches/${id}` });

    await pressButton('Share this result');
    expect(screen.getByText('Maya Okafor won')).toBeOnTheScreen();
    await pressButton('Share image');

    expect(services.sharing.shareImage).toHaveBeenCalledWith('file:///result.png');
  });
});

test('a scored match shows its statistics', async () => {
  const { server, maya, result } = createOpponents();
  await renderApp({ server, user: maya, url: `/matches/${server.addMatch({ ...result, events: STRAIGHT_SETS })}` });

  expect(await screen.findByLabelText('Points won: Maya Okafor 48, Tom Hartley 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Break points won: Maya Okafor 6/6, Tom Hartley 0/0')).toBeOnTheScreen();
});

test('a set expands to every game and point', async () => {
  const { server, maya, result } = createOpponents();
  await renderApp({ server, user: maya, url: `/matches/${server.addMatch({ ...result, events: STRAIGHT_SETS })}` });

  await pressButton(/^Set 1/);

  expect(screen.getAllByText('Maya Okafor broke')).toHaveLength(3);
  expect(screen.getByLabelText('Point to Tom Hartley, 0–15')).toBeOnTheScreen();
});

test('a match that ran out of time keeps its partial score, is labelled and is unrated', async () => {
  const { server, maya, result } = createOpponents();
  const events = buildEvents('AB*15 A*6 AB*9 AAA');
  const id = server.addMatch({ ...result, sport: 'badminton', events, status: 'confirmed', endReason: 'timeUp' });
  await renderApp({ server, user: maya, url: `/matches/${id}` });

  expect(await screen.findByLabelText('Maya Okafor against Tom Hartley, 21–15, 12–9')).toBeOnTheScreen();
  expect(screen.getByText(/Time up/)).toBeOnTheScreen();
  expect(screen.getByText('The match ended early, so ratings don’t change.')).toBeOnTheScreen();
});

test('an unknown match says that it is not available', async () => {
  const { server, maya } = createOpponents();
  await renderApp({ server, user: maya, url: `/matches/${maya.id}` });

  expect(await screen.findByText('This match isn’t available')).toBeOnTheScreen();
});

test('the scorer of a disputed result is offered Edit score in place of Rematch', async () => {
  const { server, maya, result } = createOpponents();
  const id = server.addMatch({ ...result, status: 'disputed' });

  await renderApp({ server, user: maya, url: `/matches/${id}` });

  expect(await screen.findByRole('button', { name: 'Edit score' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Rematch' })).toBeNull();
});

test('the momentum chart rises with the lead of a viewer on side B', async () => {
  const { server, tom, result } = createOpponents();
  const id = server.addMatch({ ...result, events: buildEvents('A*48') });

  await renderApp({ server, user: tom, url: `/matches/${id}` });

  expect(await screen.findByText('Above the line: Tom Hartley ahead')).toBeOnTheScreen();
});
