import { randomUUID } from 'node:crypto';

import { fireEvent, screen, within } from '@testing-library/react-native';

import type { Watch } from '@/api/generated';
import { pressButton } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { buildErrorReply, buildPageReply, createInMemoryServer } from '@test/server';

async function openWatchSettings() {
  const server = createInMemoryServer();
  const watches: Watch[] = [];
  server.addRoute('GET', '/watches', () => buildPageReply(watches));
  server.addRoute<{ code: string }>('POST', '/watch-pairings/approve', ({ body }) => {
    if (body.code.toUpperCase() !== 'ABC234') return buildErrorReply(400, 'invalid_pairing_code');
    watches.push({ id: randomUUID(), pairedAt: new Date().toISOString() });
    return { body: watches[0] };
  });
  server.addRoute('DELETE', '/watches/:id', ({ params }) => {
    if (params.id !== watches[0]?.id) return buildErrorReply(404, 'not_found');
    watches.pop();
    return { status: 204 };
  });
  await renderApp({ server, user: server.addUser({ displayName: 'Maya' }), url: '/settings/watch' });
  await advanceTime(100);
}

async function submitCode(code: string) {
  fireEvent.changeText(screen.getByLabelText('Code on your watch'), code);
  await pressButton('Pair watch');
  await advanceTime(100);
}

test('a code typed with a space pairs the watch', async () => {
  await openWatchSettings();

  await submitCode(' abc 234');

  expect(screen.getByText('Wear OS watch')).toBeOnTheScreen();
});

test.each([
  ['ABC', /Enter the 6 characters/],
  ['ZZZ999', /isn’t right or has expired/],
])('the code %s is refused and stays in the field', async (code, message) => {
  await openWatchSettings();

  await submitCode(code);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(code)).toBeOnTheScreen();
});

test('unpairing states its consequence, then removes the watch', async () => {
  await openWatchSettings();
  await submitCode('ABC234');

  await pressButton('Unpair');
  await advanceTime(100);
  const dialog = within(screen.getByLabelText('Unpair this watch?'));
  expect(dialog.getByText(/It will stop syncing/)).toBeOnTheScreen();
  fireEvent.press(dialog.getByRole('button', { name: 'Unpair' }));
  await advanceTime(100);

  expect(screen.queryByText('Wear OS watch')).toBeNull();
});
