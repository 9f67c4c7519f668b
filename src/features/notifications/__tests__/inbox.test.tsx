import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import type { MarkRead, Notification } from '@/api/generated';
import { pressButton } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { buildPageReply, createInMemoryServer } from '@test/server';

function buildNotification(fields: Partial<Notification> = {}): Notification {
  return {
    id: randomUUID(),
    kind: 'streakFrozen',
    title: 'A freeze saved your streak',
    body: 'You missed a week.',
    subjectType: 'streak',
    subjectId: randomUUID(),
    createdAt: new Date().toISOString(),
    isRead: false,
    ...fields,
  };
}

async function openApp(rows: Notification[], url = '/notifications') {
  const server = createInMemoryServer();
  server.addRoute('GET', '/notifications', () => buildPageReply(rows));
  server.addRoute('GET', '/notifications/unread-count', () => ({
    body: { count: rows.filter((row) => !row.isRead).length },
  }));
  server.addRoute<MarkRead>('POST', '/notifications/read', ({ body }) => {
    rows.filter((row) => body.ids?.includes(row.id) ?? true).forEach((row) => (row.isRead = true));
    return { status: 204 };
  });
  return renderApp({ server, user: server.addUser(), url });
}

test('the bell counts unread notifications and opens the inbox', async () => {
  await openApp([buildNotification(), buildNotification({ title: 'Older', isRead: true })], '/');

  await pressButton('Notifications, 1 unread');

  expect(await screen.findByText('Older')).toBeVisible();
});

test('a tap opens the subject and marks only that row', async () => {
  const rows = [buildNotification(), buildNotification({ title: 'Other' })];
  const app = await openApp(rows);

  fireEvent.press(await screen.findByText('A freeze saved your streak'));
  await advanceTime(0);

  expect(app.getPathname()).toBe('/streak');
  expect(rows.map((row) => row.isRead)).toEqual([true, false]);
});

test('a kind from a later release is shown and can be marked', async () => {
  const row = buildNotification({ kind: 'courtBooked', subjectType: 'court', body: '<b>Al</b> booked court 2.' });
  const app = await openApp([row]);

  fireEvent.press(await screen.findByText('<b>Al</b> booked court 2.'));
  await advanceTime(0);

  expect([app.getPathname(), row.isRead]).toEqual(['/notifications', true]);
});

test('Mark all read clears the unread count', async () => {
  await openApp([buildNotification(), buildNotification()]);

  fireEvent.press(await screen.findByText('Mark all read'));
  await advanceTime(100);

  expect(screen.queryByText(/unread|New ·/)).toBeNull();
});

test('an empty inbox says what will appear', async () => {
  await openApp([]);

  expect(await screen.findByText('Nothing here yet')).toBeVisible();
});
