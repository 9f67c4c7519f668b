import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { MuteCategory } from '@/api/generated';
import type { NotificationPermission } from '@/services/notifications';
import { pressButton } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { buildErrorReply, createInMemoryServer } from '@test/server';

import { createRecordingNotifications } from '../../../../dev/services/recordingNotifications';

type Options = { contactEmail?: string | null; permission?: NotificationPermission };

async function openSettings({ contactEmail = null, permission }: Options = {}) {
  const server = createInMemoryServer();
  const user = server.addUser({ contactEmail });
  const preferences = { mutedCategories: new Array<string>() };
  server.addRoute('GET', '/notifications/preferences', () => ({ body: preferences }));
  server.addRoute<MuteCategory>('POST', '/notifications/preferences', ({ body }) => {
    preferences.mutedCategories = body.isMuted ? [body.category] : [];
    return { body: preferences };
  });
  const notifications = createRecordingNotifications({ permission });
  await renderApp({ server, user, url: '/settings/notifications', services: { notifications } });
  await screen.findByText('Fixtures');
  return { server, user, preferences };
}

async function pressSwitch(name: RegExp) {
  fireEvent.press(screen.getByRole('switch', { name }));
  await advanceTime(100);
}

async function optInToEmail(address: string) {
  await pressSwitch(/Email me/);
  fireEvent.changeText(await screen.findByLabelText('The address that you sign in with'), address);
  await pressButton('Turn on email');
  await advanceTime(100);
}

test('a category can be switched off', async () => {
  const { preferences } = await openSettings();

  await pressSwitch(/Fixtures/);

  expect(preferences.mutedCategories).toEqual(['fixtures']);
  expect(screen.getByRole('switch', { name: /Fixtures/ })).not.toBeChecked();
});

test('a switch that could not be saved goes back', async () => {
  const { server } = await openSettings();
  server.network.isOffline = true;

  await pressSwitch(/Fixtures/);

  expect(screen.getByRole('switch', { name: /Fixtures/ })).toBeChecked();
});

test('opting in to email saves the trimmed address', async () => {
  const { server, user } = await openSettings();

  await optInToEmail(' maya@example.com ');

  expect(server.getUser(user.id).contactEmail).toBe('maya@example.com');
});

test('an address other than the sign-in one is refused beside the field', async () => {
  const { server } = await openSettings();
  server.addRoute('PATCH', '/me', () => buildErrorReply(400, 'contact_email_mismatch'));

  await optInToEmail('other@example.com');

  expect(screen.getByText('Use the address that you sign in with.')).toBeOnTheScreen();
});

test('opting out removes the address', async () => {
  const { server, user } = await openSettings({ contactEmail: 'maya@example.com' });

  await pressSwitch(/Email me/);

  expect(server.getUser(user.id).contactEmail).toBeNull();
});

test('the reminders switch asks for the permission', async () => {
  await openSettings();

  await pressSwitch(/Reminders on this phone/);

  expect(screen.getByRole('switch', { name: /Reminders on this phone/ })).toBeChecked();
});

test('a blocked permission opens the settings of the phone', async () => {
  await openSettings({ permission: 'blocked' });

  await pressSwitch(/Reminders on this phone/);

  expect(Linking.openSettings).toHaveBeenCalled();
});
