import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { MatchStatus, OrganiserReview } from '@/api/generated';
import { getDefaultOptions } from '@/scoring';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { parseScore } from '@test/scoreNotation';
import { createInMemoryServer } from '@test/server';

async function renderSummary(status: MatchStatus, review: Partial<OrganiserReview>) {
  const server = createInMemoryServer();
  const user = server.addUser({ displayName: 'Maya Okafor' });
  const ana = server.addUser({ displayName: 'Ana Petrova' });
  const tom = server.addUser({ displayName: 'Tom Hartley' });
  const club = server.addClub({ members: [user, ana, tom] });
  const sets = parseScore(getDefaultOptions('tennis'), '6-3 6-4');
  const fields = { clubId: club.id, status, sets, revision: 1, confirmedAt: review.actedAt ?? null };
  const id = server.addMatch({ creator: user, sideA: [ana], sideB: [tom], ...fields });
  server.addRoute('GET', '/matches/:id/organiser-review', () => ({
    body: { lastAction: null, organiserName: null, actedAt: null, availableActions: [], ...review },
  }));
  server.addRoute('POST', `/matches/${id}/:action`, () => ({ body: server.getMatch(id, user) }));
  await renderApp({ server, user, url: `/matches/${id}` });
  return (action: string) => server.requests.find(({ path }) => path === `/matches/${id}/${action}`)?.body;
}

test('a player sees who corrected the match, and no tools', async () => {
  await renderSummary('confirmed', {
    lastAction: 'corrected',
    organiserName: 'Priya Nair',
    actedAt: new Date().toISOString(),
  });

  expect(await screen.findByText(/^Corrected by Priya Nair on/)).toBeTruthy();
  expect(screen.queryByText('Organiser’s tools')).toBeNull();
});

test('a voided match is labelled as voided, not as ended early', async () => {
  await renderSummary('abandoned', { lastAction: 'voided', actedAt: new Date().toISOString() });

  expect(await screen.findByText(/^Voided by an organiser on/)).toBeTruthy();
  expect(screen.queryByText(/Abandoned|ended early/)).toBeNull();
});

test('an organiser corrects a score, starting from the stored one', async () => {
  const getRequestBody = await renderSummary('confirmed', { availableActions: ['corrected'] });

  await pressButton('Correct score');
  fireEvent.changeText(await screen.findByLabelText('Set 2, Tom Hartley'), '2');
  await pressButton('Save result');

  await waitFor(() =>
    expect(getRequestBody('correct')).toMatchObject({ revision: 1, result: { sets: [{ gamesB: 3 }, { gamesB: 2 }] } }),
  );
});

test('an organiser confirms a disputed result as it is', async () => {
  const getRequestBody = await renderSummary('disputed', { availableActions: ['settled'] });

  await pressButton('Confirm as is');
  await pressButton('Confirm');

  await waitFor(() => expect(getRequestBody('settle')).toEqual({ revision: 1 }));
});

test('voiding states its consequence first', async () => {
  const getRequestBody = await renderSummary('confirmed', { availableActions: ['corrected', 'voided'] });

  await pressButton('Void result');
  expect(await screen.findByText(/its rating changes will be reversed/)).toBeTruthy();
  expect(getRequestBody('void')).toBeUndefined();
  await pressButton('Void');

  await waitFor(() => expect(getRequestBody('void')).toEqual({ revision: 1 }));
});
