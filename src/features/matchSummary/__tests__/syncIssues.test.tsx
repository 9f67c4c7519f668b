import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { buildErrorReply } from '@test/server';
import { storeUnsyncedResult } from '@test/storeUnsyncedResult';

import { chooseMenuAction, createOpponents } from './summaryHelpers';

test('a result that is only on the phone shows in full while offline, marked as not synced', async () => {
  const { server, maya, tom } = createOpponents();
  const id = await storeUnsyncedResult(maya, tom);
  server.network.queueFault('dropRequest', '/matches/sync');
  await renderApp({ server, user: maya, url: `/matches/${id}` });

  expect(await screen.findByText('You won')).toBeOnTheScreen();
  expect(screen.getByText('Not synced')).toBeOnTheScreen();
  expect(screen.getByLabelText('Points won: Maya Okafor 11, Tom Hartley 0')).toBeOnTheScreen();
});

test('a result that is only on the phone reopens while offline', async () => {
  const { server, maya, tom } = createOpponents();
  const id = await storeUnsyncedResult(maya, tom);
  server.network.queueFault('dropRequest', '/matches/sync');
  const app = await renderApp({ server, user: maya, url: `/matches/${id}` });
  await screen.findByText('You won');
  server.network.isOffline = true;

  await chooseMenuAction(/^Reopen match/);
  await pressButton('Reopen');

  expect(app.getPathname()).toBe(`/matches/${id}/score`);
});

describe('a match refused for an unavailable player', () => {
  async function renderRefusedMatch() {
    const { server, maya } = createOpponents();
    const id = await storeUnsyncedResult(maya, server.addUser({ displayName: 'Priya Nair' }));
    const app = await renderApp({ server, user: maya, url: `/matches/${id}` });
    await screen.findByText(/^Priya Nair can’t be added/);
    return { app, server, id };
  }

  test('syncs with that player as a guest', async () => {
    const { server, id } = await renderRefusedMatch();

    await pressButton('Keep as guest');

    expect(server.getMatch(id)?.sideB).toMatchObject([{ displayName: 'Priya Nair', isGuest: true }]);
    expect(await screen.findByText('Played with a guest, so ratings don’t change.')).toBeOnTheScreen();
  });

  test('is discarded after a warning', async () => {
    const { app } = await renderRefusedMatch();

    await pressButton('Discard');
    await pressButton('Yes, discard');

    expect(app.getPathname()).toBe('/');
    expect(screen.queryByText('A match couldn’t be synced.')).toBeNull();
  });
});

test('a match refused for its fixture is sent again without it', async () => {
  const { server, maya, tom, club } = createOpponents();
  const id = await storeUnsyncedResult(maya, tom, { context: { type: 'fixture', id: club.id } });
  server.addRoute('POST', '/matches/sync', () => buildErrorReply(409, 'context_has_result'));
  await renderApp({ server, user: maya, url: `/matches/${id}` });

  await pressButton('Keep as a casual match');

  const uploads = server.requests.filter(({ path }) => path === '/matches/sync');
  expect(uploads.at(-1)?.body).toMatchObject({ match: { contextType: 'none' } });
});

describe('a revision conflict', () => {
  async function renderConflict() {
    const { server, maya, tom, result } = createOpponents();
    const id = await storeUnsyncedResult(maya, tom);
    const sets = [{ index: 0, gamesA: 0, gamesB: 0, pointsA: 11, pointsB: 7, tiebreak: false }];
    server.addMatch({ ...result, id, sport: 'pickleball', sets });
    await renderApp({ server, user: maya, url: `/matches/${id}` });
    await screen.findByText('There are two scores for this match');
    return { server, id };
  }

  test.each([
    ['Use this phone’s', 0],
    ['Use the saved score', 7],
  ])('shows both scores, and “%s” leaves that one', async (buttonName, pointsB) => {
    const { server, id } = await renderConflict();
    expect(screen.getByText('11–7')).toBeOnTheScreen();

    await pressButton(buttonName);

    expect(server.getMatch(id)?.sets).toMatchObject([{ pointsB }]);
    expect(await screen.findByLabelText(`Maya Okafor against Tom Hartley, 11–${pointsB}`)).toBeOnTheScreen();
  });
});
