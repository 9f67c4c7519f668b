import { fireEvent, screen } from '@testing-library/react-native';

import { toPerson, waitForRequest } from '@test/arrangedMatches';
import { createClubMates } from '@test/clubMates';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { buildPageReply } from '@test/server';

test('a free user is shown what rivals are, and no request is made', async () => {
  const { server, maya } = createClubMates();
  await renderApp({ server, user: maya, url: '/challenges' });

  fireEvent.press(await screen.findByRole('radio', { name: 'Rivals' }));

  expect(await screen.findByText('Keep score with your rivals')).toBeOnTheScreen();
  expect(server.requests.map(({ path }) => path)).not.toContain('/rivals');
});

test('a member picks a rival', async () => {
  const { server, maya, tom } = createClubMates({ isMember: true });
  server.addRoute('GET', '/rivals', () => buildPageReply([]));
  server.addRoute('POST', '/rivals', () => ({ status: 204 }));
  await renderApp({ server, user: maya, url: '/challenges' });
  fireEvent.press(await screen.findByRole('radio', { name: 'Rivals' }));

  await pressButton('Add a rival');
  await pressButton(/Tom Hartley/);

  expect(await waitForRequest(server, 'POST', '/rivals')).toEqual({ userId: tom.id });
});

test('the head-to-head shows the record overall and by sport', async () => {
  const { server, maya, tom } = createClubMates({ isMember: true });
  const sports = [
    { sport: 'tennis', record: { wins: 1, losses: 3, form: [] } },
    { sport: 'squash', record: { wins: 1, losses: 0, form: [] } },
  ];
  const overall = { wins: 2, losses: 3, form: [] };
  server.addRoute('GET', '/rivals/:id', () => ({
    body: { opponent: toPerson(tom), isRival: true, overall, sports, recentMatches: [] },
  }));
  await renderApp({ server, user: maya, url: `/rivals/${tom.id}` });

  expect(await screen.findByText('Tom leads')).toBeOnTheScreen();
  expect(screen.getAllByText(/^\d–\d$/).map(({ props }) => props.children)).toEqual(['2–3', '1–3', '1–0']);
});

test("the head-to-head opens the opponent's profile", async () => {
  const { server, maya, tom } = createClubMates({ isMember: true });
  const overall = { wins: 0, losses: 0, form: [] };
  server.addRoute('GET', '/rivals/:id', () => ({
    body: { opponent: toPerson(tom), isRival: true, overall, sports: [], recentMatches: [] },
  }));
  const app = await renderApp({ server, user: maya, url: `/rivals/${tom.id}` });

  await pressButton('Tom');

  expect(app.getPathname()).toBe(`/players/${tom.id}`);
});
