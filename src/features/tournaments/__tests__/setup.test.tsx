import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Tournament } from '@/api/generated';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { buildPageReply } from '@test/server';

import { buildEntrants, buildId, createKnockoutScenario, TOURNAMENT_URL } from './testDraws';

function createUndrawnScenario(fields: Partial<Tournament>) {
  const scenario = createKnockoutScenario(fields);
  const { fixtures } = scenario.draw;
  scenario.draw.fixtures = [];

  function addPreview(fitsDates: boolean, matchCount = fixtures.length) {
    const body = { draw: { ...scenario.draw, fixtures }, matchCount, endsAt: '2027-01-16T13:00:00Z', fitsDates };
    scenario.server.addRoute('GET', `${TOURNAMENT_URL}/bracket/preview`, () => ({ body }));
  }
  return { ...scenario, addPreview };
}

test('an organiser creates a tournament from the club’s empty list', async () => {
  const { server, maya, club, draw } = createUndrawnScenario({ status: 'draft', canManage: true });
  server.addRoute('GET', '/tournaments', () => buildPageReply([]));
  server.addRoute('POST', '/tournaments', () => ({ status: 201, body: draw.tournament }));
  await renderApp({ server, user: maya, url: '/clubs?section=tournaments' });

  await pressButton('New tournament');
  fireEvent.changeText(await screen.findByLabelText('Name'), ' Winter league ');
  fireEvent.press(screen.getByRole('radio', { name: 'Round robin' }));
  await pressButton('Create and add entrants');

  expect(await screen.findByText('Only organisers can see a draft.')).toBeOnTheScreen();
  expect(server.requests.find(({ method }) => method === 'POST')?.body).toMatchObject({
    groupId: club.id,
    name: 'Winter league',
    type: 'roundRobin',
    dailyStartTime: '10:00:00',
    dailyEndTime: '18:00:00',
  });
});

test('a missing name and hours too short for a match are refused beside their fields', async () => {
  const { server, maya, club } = createUndrawnScenario({});
  await renderApp({ server, user: maya, url: `/tournaments/new?groupId=${club.id}` });

  await pressButton(/^Play ends/);
  fireEvent.changeText(screen.getByTestId('dateTimePicker'), '2099-01-01T10:30:00');
  await pressButton('Create and add entrants');

  expect(await screen.findByText('Give it a name of 2 to 60 characters.')).toBeOnTheScreen();
  expect(screen.getByText('Leave time for at least one match each day.')).toBeOnTheScreen();
});

test('shortening the matches clears the error about the hours', async () => {
  const { server, maya, club } = createUndrawnScenario({});
  await renderApp({ server, user: maya, url: `/tournaments/new?groupId=${club.id}` });
  await pressButton(/^Play ends/);
  fireEvent.changeText(screen.getByTestId('dateTimePicker'), '2099-01-01T10:55:00');
  await pressButton('Create and add entrants');
  await screen.findByText('Leave time for at least one match each day.');

  await pressButton('Decrease Time per match');

  expect(screen.queryByText('Leave time for at least one match each day.')).toBeNull();
});

test('closing a half-built pair asks before discarding it', async () => {
  const { server, maya, draw } = createUndrawnScenario({ status: 'draft', canManage: true, format: 'doubles' });
  draw.entrants = [];
  await renderApp({ server, user: maya, url: TOURNAMENT_URL });
  await pressButton('Add pair');
  await pressButton(/Add player/);
  await pressButton(/Tom Hartley/);

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('a pasted list enters members under their accounts and the rest as guests', async () => {
  const { server, maya, tom, draw, acceptWrite } = createUndrawnScenario({ status: 'draft', canManage: true });
  draw.entrants = [];
  const getRequest = acceptWrite('POST', '/entrants');
  await renderApp({ server, user: maya, url: TOURNAMENT_URL });

  await pressButton('Paste a list');
  fireEvent.changeText(await screen.findByLabelText('Names'), '1. tom hartley\n2. Ana Bello\n');
  await screen.findByText('Members: 1 · Guests: 1');
  await pressButton('Add 2 entrants');

  await waitFor(() =>
    expect(getRequest()?.body).toEqual({ entrants: [[{ userId: tom.id }], [{ guestName: 'Ana Bello' }]] }),
  );
});

test('a member enters an open tournament', async () => {
  const { server, maya, draw, acceptWrite } = createUndrawnScenario({ status: 'open', isEntered: false });
  draw.entrants = [];
  const getRequest = acceptWrite('POST', '/entrants', () => void (draw.entrants = buildEntrants(maya)));
  await renderApp({ server, user: maya, url: TOURNAMENT_URL });

  await pressButton('Enter');

  expect(await screen.findByRole('button', { name: 'Leave tournament' })).toBeOnTheScreen();
  expect(getRequest()?.body).toEqual({ entrants: [[{ userId: maya.id }]] });
});

test('giving an entrant another seed moves those in between down', async () => {
  const { server, maya, acceptWrite } = createUndrawnScenario({ status: 'open', canManage: true });
  const getRequest = acceptWrite('PUT', '/seeding');
  await renderApp({ server, user: maya, url: TOURNAMENT_URL });

  await pressButton('Seed 4, Ana Bello');
  await pressButton('Change seed');
  await pressButton('2');

  await waitFor(() => expect(getRequest()?.body).toEqual({ entrantIds: [100, 103, 101, 102].map(buildId) }));
});

test('publishing sends the previewed seeding', async () => {
  const { server, maya, addPreview } = createUndrawnScenario({ status: 'open', canManage: true });
  addPreview(true);
  server.addRoute('POST', `${TOURNAMENT_URL}/bracket`, () => ({ body: { fixtures: [] } }));
  const app = await renderApp({ server, user: maya, url: TOURNAMENT_URL });

  await pressButton('Preview draw');
  await pressButton('Publish draw');
  await pressButton('Publish');

  await waitFor(() => expect(app.getPathname()).toBe(TOURNAMENT_URL));
  expect(server.requests.find(({ method }) => method === 'POST')?.body).toEqual({
    entrantIds: [100, 101, 102, 103].map(buildId),
  });
});

test('a preview that holds only the first matches says so', async () => {
  const { server, maya, addPreview } = createUndrawnScenario({ status: 'open', canManage: true });
  addPreview(true, 190);

  await renderApp({ server, user: maya, url: `${TOURNAMENT_URL}/preview` });

  expect(await screen.findByText(/^190 matches, finishing .* Here are the first 3\.$/)).toBeOnTheScreen();
});

test('a draw that overruns the dates cannot be published', async () => {
  const { server, maya, addPreview } = createUndrawnScenario({ status: 'open', canManage: true });
  addPreview(false);

  await renderApp({ server, user: maya, url: `${TOURNAMENT_URL}/preview` });

  expect(await screen.findByText(/past your last day/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish draw' })).toBeDisabled();
});
