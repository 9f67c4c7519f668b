import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { buildPageReply, createInMemoryServer } from '@test/server';

function createScenario() {
  const server = createInMemoryServer();
  const user = server.addUser({ displayName: 'Maya Okafor' });
  const other = server.addUser({ displayName: 'Tom Hartley' });
  server.addRoute('POST', '/reports', () => ({ status: 204 }));
  return { server, user, other };
}

test('a report needs a reason', async () => {
  const { server, user, other } = createScenario();
  await renderApp({ server, user, url: `/report?userId=${other.id}&name=Tom` });

  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeTruthy();
});

test('a report is sent with its reason and details', async () => {
  const { server, user, other } = createScenario();
  await renderApp({ server, user, url: `/report?userId=${other.id}&name=Tom` });

  await pressButton('False results');
  fireEvent.changeText(screen.getByLabelText('What happened? (optional)'), 'We never played.');
  await pressButton('Send report');

  expect(await screen.findByText('Thanks. We’ll look into it.')).toBeTruthy();
  expect(server.requests.find(({ path }) => path === '/reports')?.body).toEqual({
    userId: other.id,
    reason: 'falseResults',
    details: 'We never played.',
  });
});

test('an unblocked player leaves the list', async () => {
  const { server, user, other } = createScenario();
  const blockedPlayers = [{ id: other.id, displayName: other.displayName, photoUrl: null }];
  server.addRoute('GET', '/blocks', () => buildPageReply(blockedPlayers));
  server.addRoute('DELETE', `/blocks/${other.id}`, () => {
    blockedPlayers.pop();
    return { status: 204 };
  });
  await renderApp({ server, user, url: '/settings/blocked' });

  await pressButton('Unblock Tom Hartley');

  expect(await screen.findByText('No one is blocked')).toBeTruthy();
});
