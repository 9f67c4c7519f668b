import { randomUUID } from 'node:crypto';

import type { Page, WebSocketRoute } from '@playwright/test';
import { addDays } from 'date-fns';

import {
  confirmMatch,
  createLadder,
  createTournament,
  enableTournamentLink,
  getTournament,
  joinLadder,
  publishDraw,
  revokeTournamentLink,
  sendChallenge,
  syncMatch,
} from '@/api/generated';
import { getDefaultOptions } from '@/scoring';
import { buildLog } from '@test/scoreNotation';

import { API_URL } from './support/environment';
import { createClubOf, createPlayer } from './support/players';
import { expect, test } from './support/test';

/** Longer than the screen's guard against double taps. */
const TAP_INTERVAL_MS = 350;
/** Longer than the server's Redis timeouts and the app's ping interval. */
const IDLE_TIME_MS = 22_000;
const RULES = { sport: 'pickleball', format: 'singles', options: getDefaultOptions('pickleball') } as const;

/** Priya's knockout, in which Maya leads Tom 7–0 in the semi-final of seeds 2 and 3. */
async function createLiveSemiFinal() {
  const [priya, maya, tom] = await Promise.all([createPlayer('Priya'), createPlayer('Maya'), createPlayer('Tom')]);
  const { id: groupId } = await createClubOf(priya, maya, tom);
  const { client } = priya;
  const startsAt = new Date().toISOString();
  const [sideA, sideB] = [[{ userId: maya.id }], [{ userId: tom.id }]];
  const entrants = [[{ userId: priya.id }], sideA, sideB, [{ guestName: 'Ana' }]];
  const { data: tournament } = await createTournament({
    client,
    body: { ...RULES, groupId, name: 'Club cup', type: 'singleElim', startsAt, entrants },
  });
  const path = { id: tournament.id };
  const { data: bracket } = await publishDraw({ client, path, body: {} });
  const context = { contextType: 'tournament', contextId: bracket.fixtures[1]?.id } as const;
  const match = { id: randomUUID(), ...RULES, ...context, sideA, sideB, startedAt: startsAt } as const;
  const syncLog = (log: string, status: 'live' | 'awaitingConfirm' = 'live') =>
    syncMatch({ client: maya.client, body: { match: { ...match, status }, events: buildLog(log) } });
  await syncLog('A*7');
  return { priya, maya, tom, path, matchId: match.id, syncLog };
}

/** Relays the page's sockets to the real server, so that the test can count and drop them. Applies from the next load. */
async function relaySockets(page: Page) {
  const sockets: WebSocketRoute[] = [];
  let isDown = false;
  await page.routeWebSocket(/\/live$/, (socket) => {
    sockets.push(socket);
    if (isDown) void socket.close();
    else socket.connectToServer();
  });
  async function setIsDown(value: boolean) {
    isDown = value;
    if (isDown) await sockets.at(-1)?.close();
  }
  return { sockets, setIsDown };
}

function scorePoint(page: Page) {
  return page.getByRole('button', { name: 'Point to Maya' }).click({ delay: TAP_INTERVAL_MS });
}

test('a spectator sees each point and the confirmed result, also after idling and after a drop', async ({
  openApp,
}) => {
  const { priya, maya, tom, matchId } = await createLiveSemiFinal();
  const [scorer, spectator] = await Promise.all([openApp(maya, `/matches/${matchId}/score`), openApp(priya)]);
  const relay = await relaySockets(spectator);
  await spectator.reload();
  await spectator.getByRole('button', { name: /^Pickleball · Game 1/ }).click();
  const score = spectator.getByTestId('score-A');
  await expect(score).toHaveText('7');

  await scorePoint(scorer);
  await expect(score).toHaveText('8');

  await spectator.waitForTimeout(IDLE_TIME_MS);
  await scorePoint(scorer);
  await expect(score).toHaveText('9');
  expect(relay.sockets).toHaveLength(1);

  await relay.setIsDown(true);
  await expect(spectator.getByText('Reconnecting')).toBeVisible();
  await Promise.all([scorer.waitForResponse('**/matches/sync'), scorePoint(scorer)]);
  await expect(score).toHaveText('9');
  await relay.setIsDown(false);
  await expect(score).toHaveText('10');

  const opponent = await openApp(tom);
  await expect(opponent.getByText('In progress').first()).toBeVisible();
  await scorePoint(scorer);
  await expect(spectator.getByRole('heading', { name: 'Maya wins' })).toBeVisible();
  await scorer.getByRole('button', { name: 'Confirm result' }).click();
  await opponent.getByRole('button', { name: 'Confirm', exact: true }).click();

  await expect(spectator.getByText('The result is confirmed.')).toBeVisible();
  await expect(scorer.getByLabel('Maya, rating 1220, +20')).toBeVisible();
});

test('an open bracket shows a point, and advances the winner once the result is confirmed', async ({ openApp }) => {
  const { priya, tom, path, matchId, syncLog } = await createLiveSemiFinal();
  const page = await openApp(priya, `/tournaments/${path.id}`);
  const semiFinal = page.getByRole('button', { name: /: Maya v Tom/ });
  await expect(semiFinal).toContainText('7');

  await syncLog('A*9');
  await expect(semiFinal).toContainText('9');

  await syncLog('A*11', 'awaitingConfirm');
  await confirmMatch({ client: tom.client, path: { id: matchId }, body: { revision: 1 } });
  await expect(page.getByRole('button', { name: /^Final: .*Maya/ })).toBeAttached();
});

test('an open ladder shows a new entrant, and the bell counts a new challenge', async ({ openApp }) => {
  const [maya, tom] = await Promise.all([createPlayer('Maya'), createPlayer('Tom Hartley')]);
  const { id: groupId } = await createClubOf(maya, tom);
  const { sport, options } = RULES;
  const { data: ladder } = await createLadder({
    client: maya.client,
    body: { groupId, sport, options, name: 'Winter ladder' },
  });
  const [ladderPage, homePage] = await Promise.all([openApp(maya, `/ladders/${ladder.id}`), openApp(maya)]);
  await expect(ladderPage.getByText('Winter ladder').first()).toBeVisible();
  await expect(homePage.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();

  await joinLadder({ client: tom.client, path: { id: ladder.id } });
  await expect(ladderPage.getByText('Tom Hartley').first()).toBeVisible();

  const proposedAt = addDays(new Date(), 1).toISOString();
  await sendChallenge({ client: tom.client, body: { toId: maya.id, sport, proposedAt, message: '' } });
  await expect(homePage.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
});

test('the public page follows a live score without an account, until its link is revoked', async ({ page }) => {
  const { priya, path, syncLog } = await createLiveSemiFinal();
  await enableTournamentLink({ client: priya.client, path });
  const { data: draw } = await getTournament({ client: priya.client, path });
  await page.goto(`${API_URL}/t/${draw.tournament.publicToken}`);
  const scores = page.locator('#live .score');
  await expect(scores).toHaveText(['7', '0']);

  await syncLog('A*9');
  await expect(scores).toHaveText(['9', '0']);

  await revokeTournamentLink({ client: priya.client, path });
  await expect(page.getByRole('heading', { name: 'This link isn’t active' })).toBeVisible();
});
